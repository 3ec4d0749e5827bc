export interface PickedFile {
    name: string;
    bytes: Uint8Array;
}

export type FilesPicked = {status: 'picked'; files: PickedFile[]} | {status: 'cancelled' | 'tooLarge'};

/** The system's picker. Files that total over `maxBytes` are not read. No copies are left behind. */
export type PickFiles = (maxBytes: number) => Promise<FilesPicked>;

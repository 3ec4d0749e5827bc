export interface PickedFile {
    name: string;
    bytes: Uint8Array;
}

export type FilesPicked = {status: 'picked'; files: PickedFile[]} | {status: 'cancelled' | 'tooLarge'};

/** The system's picker. Files that together pass `maxBytes` are not read, and no copy of any is left behind. */
export type PickFiles = (maxBytes: number) => Promise<FilesPicked>;

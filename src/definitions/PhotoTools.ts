export type PhotoSource = 'library' | 'camera';

export type PickResult = {status: 'picked'; uri: string} | {status: 'cancelled' | 'denied' | 'unavailable'};

/** Files that survive a restart. They are identified by name, because iOS moves the folder when the app updates. */
export interface PhotoFiles {
    write(name: string, bytes: Uint8Array): Promise<void>;
    /** An address that an image view can show. */
    uri(name: string): Promise<string>;
    /** Adds the file to a multipart form. */
    attach(form: FormData, field: string, name: string): Promise<void>;
    /** Removing a missing file is not an error. */
    remove(name: string): Promise<void>;
}

export interface PhotoTools {
    pick(source: PhotoSource, maxSide: number): Promise<PickResult>;
    /** An upright JPEG. It may still hold the camera's metadata, which the caller strips. */
    compress(uri: string, maxSide: number): Promise<Uint8Array>;
    files: PhotoFiles;
}

import type {Point} from '@sevenish/contract';

export type Unsubscribe = () => void;

export interface AppSettings {
    /** The server's PUBLIC_URL, with no slash at the end. */
    serverUrl: string;
    version: string;
    build: string;
    os: 'ios' | 'android';
}

/** A boolean that changes. The listener also gets the current value, as soon as it is known. */
export interface Signal {
    watch(listener: (value: boolean) => void): Unsubscribe;
}

/** The keychain's one entry. */
export interface Secrets {
    read(): Promise<string | null>;
    write(secret: string): Promise<void>;
    clear(): Promise<void>;
}

/** The share sheet. Closing it without sharing is no error. */
export interface Share {
    link(content: {message: string; url: string}): Promise<void>;
    /** Downloads a file, offers it, and deletes the copy. Rejects with `DownloadFailed` when there is no file. */
    download(file: {url: string; headers: Record<string, string>; name: string; type: string}): Promise<void>;
    /** Deletes any copy that is still waiting for another app to read it. */
    deleteCopies(): void;
}

export interface Links {
    open(url: string): Promise<void>;
    openDirections(place: Point & {name: string}): Promise<void>;
    /** Searches the maps app for that name, near that position. */
    lookUp(place: Point & {name: string}): Promise<void>;
    openPhoneSettings(): Promise<void>;
    /** Reports each link into the app, including the link that launched it. */
    watch(listener: (url: string) => void): Unsubscribe;
}

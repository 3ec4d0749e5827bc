// Stands in for expo-file-system, and is as strict about what exists.

export const disk = new Map<string, unknown>();

export const Paths = {cache: {uri: 'file:///cache'}, document: {uri: 'file:///documents'}};

class Entry {
    uri: string;
    folder: string;
    name: string;

    constructor(parent: {uri: string}, name: string) {
        this.folder = parent.uri;
        this.name = name;
        this.uri = `${parent.uri}/${name}`;
    }

    get exists() {
        return disk.has(this.uri);
    }

    delete() {
        if (!this.exists) {
            throw new Error(`${this.uri} does not exist`);
        }
        [...disk.keys()].filter(uri => `${uri}/`.startsWith(`${this.uri}/`)).forEach(uri => disk.delete(uri));
    }
}

export class Directory extends Entry {
    list() {
        const inside = [...disk.keys()].filter(uri => uri.startsWith(`${this.uri}/`));
        return inside.map(uri => new File(this, uri.slice(this.uri.length + 1)));
    }

    create({idempotent = false, overwrite = false} = {}) {
        if (this.exists && overwrite) {
            this.delete();
        }
        if (this.exists && !idempotent) {
            throw new Error(`${this.uri} already exists`);
        }
        disk.set(this.uri, 'folder');
    }
}

export class File extends Entry {
    static downloadFileAsync = jest.fn(async (url: string, file: File) => {
        file.write(url);
        return file;
    });

    static pickFileAsync = jest.fn(async () => ({canceled: true, result: null}));

    /** What Android's storage provider calls a document. */
    displayName?: string;

    get size() {
        return (disk.get(this.uri) as Uint8Array).length;
    }

    async bytes() {
        return disk.get(this.uri);
    }

    async copy(folder: Directory) {
        new File(folder, this.displayName ?? this.name).write(disk.get(this.uri));
    }

    write(content: unknown) {
        if (!disk.has(this.folder)) {
            throw new Error(`${this.folder} does not exist`);
        }
        disk.set(this.uri, content);
    }
}

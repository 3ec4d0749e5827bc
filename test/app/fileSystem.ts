// Stands in for expo-file-system, and is as strict about what exists.

export const disk = new Map<string, unknown>();

export const Paths = {cache: {uri: 'file:///cache'}, document: {uri: 'file:///documents'}};

class Entry {
    uri: string;
    folder: string;

    constructor(parent: {uri: string}, name: string) {
        this.folder = parent.uri;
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
    create({idempotent = false} = {}) {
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

    write(content: unknown) {
        if (!disk.has(this.folder)) {
            throw new Error(`${this.folder} does not exist`);
        }
        disk.set(this.uri, content);
    }
}

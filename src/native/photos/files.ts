import {Directory, File, Paths} from 'expo-file-system';
import type {PhotoFiles} from '../../definitions/PhotoTools';

// The system may empty the cache folder, where the picker writes, at any time.
const folder = new Directory(Paths.document, 'queued-photos');

const fileNamed = (name: string) => new File(folder, name);

export const files: PhotoFiles = {
    async write(name, bytes) {
        folder.create({idempotent: true});
        fileNamed(name).write(bytes);
    },
    uri: async name => fileNamed(name).uri,
    async attach(form, field, name) {
        const file = fileNamed(name);
        // Sending a missing file would fail like a lost connection, and be tried for ever.
        if (!file.exists) {
            throw new Error('This photo is no longer on the phone.');
        }
        form.append(field, {uri: file.uri, name, type: 'image/jpeg'});
    },
    async remove(name) {
        const file = fileNamed(name);
        if (file.exists) {
            file.delete();
        }
    },
};

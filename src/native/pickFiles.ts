import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {sumBy} from 'es-toolkit';
import {Directory, File, Paths} from 'expo-file-system';
import {Platform} from 'react-native';
import type {PickedFile, PickFiles} from '../definitions/FilePicker';

// Expo's decoder knows only UTF-8, and a picked file may have been saved on Windows.
Object.assign(globalThis, {TextDecoder});

const copies = new Directory(Paths.cache, 'picked');

const read = async (file: File): Promise<PickedFile> => ({name: file.name, bytes: await file.bytes()});

/** Android's address for a document may be only a number. A copy of it gets the name that the person knows. */
async function readThroughCopy(file: File): Promise<PickedFile> {
    copies.create({overwrite: true});
    try {
        await file.copy(copies);
        return await read(copies.list()[0] as File);
    } finally {
        copies.delete();
    }
}

export const pickFiles: PickFiles = async maxBytes => {
    // No types are named, since storage providers disagree about that of a CSV file, and would grey it out.
    const {result: picked} = await File.pickFileAsync({multipleFiles: true});
    if (!picked) {
        return {status: 'cancelled'};
    }
    try {
        if (sumBy(picked, file => file.size) > maxBytes) {
            return {status: 'tooLarge'};
        }
        const files = [];
        for (const file of picked) {
            files.push(await (Platform.OS === 'ios' ? read(file) : readThroughCopy(file)));
        }
        return {status: 'picked', files};
    } finally {
        // iOS hands over copies, and Android the person's own files.
        if (Platform.OS === 'ios') {
            picked.forEach(copy => copy.delete());
        }
    }
};

import {debounce} from 'es-toolkit';
import {Directory, File, Paths} from 'expo-file-system';
import {Platform} from 'react-native';
import ShareSheet from 'react-native-share';
import type {Share} from '../definitions/System';

/** Android answers as soon as an app is chosen, before that app has read the file. */
export const ANDROID_READING_TIME_MS = 5 * 60_000;

const copies = new Directory(Paths.cache, 'shared');

function deleteCopies(): void {
    if (copies.exists) {
        copies.delete();
    }
}

const deleteCopiesLater = debounce(deleteCopies, ANDROID_READING_TIME_MS);

export const share: Share = {
    async link({message, url}) {
        await ShareSheet.open({message, url, failOnCancel: false});
    },
    async download({url, headers, name, type}) {
        deleteCopiesLater.cancel();
        copies.create({idempotent: true});
        try {
            const copy = await File.downloadFileAsync(url, new File(copies, name), {headers, idempotent: true});
            await ShareSheet.open({url: copy.uri, type, failOnCancel: false});
        } finally {
            (Platform.OS === 'android' ? deleteCopiesLater : deleteCopies)();
        }
    },
    deleteCopies,
};

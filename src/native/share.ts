import {debounce} from 'es-toolkit';
import {Directory, File, Paths} from 'expo-file-system';
import {Platform} from 'react-native';
import ShareSheet from 'react-native-share';
import type {Share} from '../definitions/System';
import {DownloadFailed} from '../services/api/errors';

/** Android answers as soon as an app is chosen, before that app has read the file. */
export const ANDROID_READING_TIME_MS = 5 * 60_000;

const copies = new Directory(Paths.cache, 'shared');

function deleteCopies(): void {
    if (copies.exists) {
        copies.delete();
    }
}

const deleteCopiesLater = debounce(deleteCopies, ANDROID_READING_TIME_MS);

/** The library gives a refusal's status only in its message, with a colon on Android. */
function failDownload({message}: Error): never {
    const status = /response has status:? (\d+)/.exec(message)?.[1];
    throw new DownloadFailed(status ? Number(status) : undefined);
}

export const share: Share = {
    async link({message, url}) {
        await ShareSheet.open({message, url, failOnCancel: false});
    },
    async download({url, headers, name, type}) {
        deleteCopiesLater.cancel();
        copies.create({idempotent: true});
        try {
            const copy = new File(copies, name);
            await File.downloadFileAsync(url, copy, {headers, idempotent: true}).catch(failDownload);
            await ShareSheet.open({url: copy.uri, type, failOnCancel: false});
        } finally {
            (Platform.OS === 'android' ? deleteCopiesLater : deleteCopies)();
        }
    },
    deleteCopies,
};

import {countOf, PHOTO_LIMITS, Refusal, type Photo} from '@sevenish/contract';
import {noop} from 'es-toolkit';
import {createStore} from 'zustand/vanilla';
import {bareJpeg} from '../../utils/bareJpeg';
import {newId} from '../../utils/newId';
import {messageOf, Unreachable} from '../api/errors';
import {invalidate} from '../api/keys';
import type {CallOptions} from '../api/send';
import type {Core} from '../createCore';
import type {StoredValue, UserStorage} from '../session/userStorage';

// A weak connection keeps reconnecting, and endless retries would use up someone's data.
const AUTOMATIC_TRIES = 3;

interface QueuedPhoto {
    clientId: string;
    /** Null for a profile photo. */
    place: Photo['place'];
}

export interface Upload extends QueuedPhoto {
    uri: string;
    /** From 0 to 1. */
    progress: number;
    failure?: string;
    automaticTriesLeft: number;
}

const fileOf = ({clientId}: QueuedPhoto) => `${clientId}.jpg`;
const queueIn = (storage: UserStorage) => storage.unsentValue<QueuedPhoto[]>('uploads', 1);

/** The upload queue. Photos go one at a time, and stay on the phone until the server has them. */
export function createPhotoService({platform, api, queries, connection, session, notices}: Core) {
    const {files} = platform.photos;
    const store = createStore<{uploads: Upload[]}>(() => ({uploads: []}));
    const queued = () => store.getState().uploads;
    let stored: StoredValue<QueuedPhoto[]> | undefined;
    let inFlight: {clientId: string; request: AbortController} | undefined;

    async function toUpload(photo: QueuedPhoto): Promise<Upload> {
        return {...photo, uri: await files.uri(fileOf(photo)), progress: 0, automaticTriesLeft: AUTOMATIC_TRIES};
    }

    async function keep(uploads: Upload[]) {
        store.setState({uploads});
        await stored?.write(uploads.map(({clientId, place}) => ({clientId, place})));
    }

    function change({clientId}: Upload, changes: Partial<Upload>) {
        store.setState({uploads: queued().map(each => (each.clientId === clientId ? {...each, ...changes} : each))});
    }

    async function discard(upload: Upload) {
        // Once its session has ended, the stored queue still needs the file.
        if (!queued().some(({clientId}) => clientId === upload.clientId)) {
            return;
        }
        if (inFlight?.clientId === upload.clientId) {
            inFlight.request.abort();
        }
        await keep(queued().filter(({clientId}) => clientId !== upload.clientId));
        await files.remove(fileOf(upload));
    }

    async function send(upload: Upload, signal: AbortSignal) {
        const {clientId, place} = upload;
        const wasOnline = connection.isOnline();
        const options: CallOptions = {
            signal,
            attach: (form, field) => files.attach(form, field, fileOf(upload)),
            onProgress: progress => change(upload, {progress}),
        };
        try {
            await (place
                ? api.call('uploadPhoto', {clientId, restaurantId: place.id}, options)
                : api.call('uploadProfilePhoto', {clientId}, options));
            notices.toast('Photo sent. Others will see it once it’s reviewed.');
            await invalidate(queries, 'listPlacePhotos', 'listMyPhotos', 'getProfilePhoto', 'getMyStats');
            await discard(upload);
        } catch (error) {
            const automaticTriesLeft = error instanceof Unreachable ? upload.automaticTriesLeft - Number(wasOnline) : 0;
            change(upload, {failure: messageOf(error), progress: 0, automaticTriesLeft});
            if (!signal.aborted) {
                notices.toast(
                    automaticTriesLeft > 0
                        ? 'Your photo will be sent when you reconnect.'
                        : 'Your photo wasn’t sent. It’s kept in the You tab.',
                );
            }
        }
    }

    function sendNext() {
        const next = queued().find(upload => !upload.failure);
        if (next && !inFlight) {
            inFlight = {clientId: next.clientId, request: new AbortController()};
            void send(next, inFlight.request.signal).then(() => {
                inFlight = undefined;
                sendNext();
            });
        }
    }

    function retry(upload: Upload) {
        change(upload, {failure: undefined});
        sendNext();
    }

    connection.watch(
        online =>
            online &&
            queued()
                .filter(upload => upload.automaticTriesLeft > 0)
                .forEach(retry),
    );
    session.join({
        async start({storage}) {
            const own = queueIn(storage);
            stored = own;
            const uploads = await Promise.all(((await own.read()) ?? []).map(toUpload));
            if (stored === own) {
                store.setState({uploads});
                sendNext();
            }
        },
        unsent: () => (queued().length > 0 ? countOf(queued().length, 'photo') : null),
        wipe() {
            stored = undefined;
            inFlight?.request.abort();
            store.setState({uploads: []});
        },
        async deleteUnsentFiles(storage) {
            await Promise.all(((await queueIn(storage).read()) ?? []).map(photo => files.remove(fileOf(photo))));
        },
    });

    return {
        store,
        retry,
        discard,

        /** Only a re-encoded copy of the photo, without metadata, is ever kept or sent. */
        async add(pickedUri: string, place: QueuedPhoto['place']) {
            const owner = stored;
            const jpeg = await platform.photos.compress(pickedUri, PHOTO_LIMITS.side).then(bareJpeg, noop);
            if (!jpeg) {
                throw new Refusal('UNSUPPORTED_FILE', 'This file can’t be read as a photo. Try another.');
            }
            const photo = {clientId: newId(), place: place && {id: place.id, name: place.name}};
            await files.write(fileOf(photo), jpeg);
            const upload = await toUpload(photo);
            if (!owner || stored !== owner) {
                // The photo's owner signed out meanwhile, and it must not be sent from the next person's account.
                return files.remove(fileOf(photo));
            }
            await Promise.all(
                queued()
                    .filter(earlier => !place && !earlier.place)
                    .map(discard),
            );
            await keep([...queued(), upload]).finally(sendNext);
        },
    };
}

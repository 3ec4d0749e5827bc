import {countOf, listLink, PHOTOS_PER_CARD, placeCardSchema, type PlaceCard} from '@sevenish/contract';
import {pick, without} from 'es-toolkit';
import type {ListChange, ListEdit} from '../../entities/listChanges';
import {refusalTitle} from '../../entities/listWording';
import type {Api} from '../api/createApi';
import {messageOf} from '../api/errors';
import type {Core} from '../createCore';
import type {Notifications} from '../notifications/createNotifications';
import {createQueueSender} from '../session/queueSender';
import {createUnsentList} from '../session/unsentList';
import {keepLists} from './keepLists';
import {cacheChange, reloadAfterChanges} from './listCache';

const NOT_STORED = 'This change couldn’t be stored on this phone. Keep the app open until it is sent.';

function request(api: Api, change: ListChange) {
    const entry = {id: change.listId, restaurantId: change.place.id};
    return change.kind === 'remove'
        ? api.call('removeListPlace', {...entry, onlyOwnWithoutNote: !change.confirmed})
        : api.call('putListPlace', change.kind === 'note' ? {...entry, note: change.note} : entry);
}

const isRetryOf = ({refusal, kind, listId, place}: ListChange, change: ListChange) =>
    Boolean(refusal) && kind === change.kind && listId === change.listId && place.id === change.place.id;

/** Saves, notes and removals. They show at once, are sent in order, and stay on the phone until sent. */
export function createListService(core: Core, notifications: Notifications) {
    const {api, queries, connection, session, notices} = core;
    const queue = createUnsentList<ListChange>(() => notices.toast(NOT_STORED));
    const toSend = () => queue.all().filter(({refusal}) => !refusal);
    const changedListIds = new Set<string>();

    const {sendAll, stop} = createQueueSender(connection, {
        toSend,
        request(change) {
            changedListIds.add(change.listId);
            return request(api, change);
        },
        onSent(change) {
            // A change that has left the queue belongs to an ended session, and the cache may be someone else's.
            if (queue.all().includes(change)) {
                cacheChange(queries, change);
                queue.keep(without(queue.all(), change));
            }
        },
        onRefused(change, error) {
            const refusal = messageOf(error);
            queue.keep(queue.all().map(each => (each === change ? {...change, refusal} : each)));
            notifications.warn({title: refusalTitle(change), body: refusal, link: listLink(change.listId)});
        },
        onEmptied() {
            reloadAfterChanges(queries, changedListIds);
            changedListIds.clear();
        },
    });

    session.join({
        async start({storage}) {
            await queue.open(storage.unsentValue('listChanges', 1), changes => changes);
            sendAll();
        },
        unsent: () => (toSend().length > 0 ? `${countOf(toSend().length, 'change')} to your lists` : null),
        wipe() {
            stop();
            queue.close();
        },
    });

    return {
        changes: queue.store,
        /** The server's last version, without the unsent changes. */
        listed: keepLists(core),

        change(listId: string, card: PlaceCard, edit: ListEdit) {
            // What is handed in may be a whole place, or a row with another list's note.
            const photos = card.photos.slice(0, PHOTOS_PER_CARD);
            const place = placeCardSchema.cast({...card, photos}, {stripUnknown: true});
            const by = pick(session.store.getState().user!, ['id', 'displayName', 'photoUrl']);
            const change = {...edit, listId, place, by, madeAt: new Date().toISOString()};
            queue.keep([...queue.all().filter(earlier => !isRetryOf(earlier, change)), change]);
            sendAll();
        },

        dismiss: (refused: ListChange) => queue.keep(without(queue.all(), refused)),
    };
}

import {randomUUID} from 'node:crypto';
import {boxCenter, checksumOfLists, metersBetween, Refusal, SAVED_LIST_NAME} from '@sevenish/contract';
import {pick, sortBy} from 'es-toolkit';
import {ME} from './accounts';
import {onePage, type FakeRoutes} from './fakeServer';

const MYSELF = {id: ME.id, displayName: ME.displayName, photoUrl: null};

export const anEntry = <T extends object>(fields: T) => ({
    entryId: randomUUID(),
    note: '',
    addedBy: MYSELF,
    addedAt: new Date().toISOString(),
    ...fields,
});

/** Its places are cards, with any of an entry's fields, the last added first. */
export function aList(name: string, {places = [], names = [], owner = MYSELF, friends = [], ...changes} = {}) {
    const members = [...new Set([owner, MYSELF, ...friends])];
    const entries = {places: places.map(anEntry), names: names.map(anEntry)};
    const changedAt = new Date().toISOString();
    return {id: randomUUID(), kind: 'named', name, owner, members, changedAt, ...entries, ...changes};
}

const detailsOf = ({places, names, ...list}) => ({
    ...list,
    mine: list.owner?.id === ME.id,
    placeCount: places.length,
    nameCount: names.length,
    memberCount: list.members.length,
    hidden: false,
});

/** Saved places and any other lists, which `held` lets a test inspect. `cards` are the places that can be added. */
export function fakeLists({saved = [], lists = [], cards = []} = {}) {
    const savedList = aList(SAVED_LIST_NAME, {id: ME.id, kind: 'saved', places: saved});
    const held = {saved: savedList, lists: [savedList, ...lists]};

    function find({id}) {
        const list = held.lists.find(each => each.id === id && each.members.some(member => member.id === ME.id));
        if (!list) {
            throw new Refusal('NOT_FOUND', 'This list is no longer available.');
        }
        return list;
    }

    function search({q = '', openNow, withUnknownHours, ...input}) {
        const found = find(input).places.filter(({name, note}) => `${name} ${note}`.toLowerCase().includes(q));
        const places = found.filter(({openState}) => !openNow || (openState ? openState.isOpen : withUnknownHours));
        return {places, unknownHours: found.filter(place => !place.openState && !places.includes(place)).length};
    }

    const routes: FakeRoutes = {
        listLists: ({restaurantId}) =>
            onePage(
                held.lists
                    .filter(({members}) => members.some(({id}) => id === ME.id))
                    .map(list => ({...detailsOf(list), entry: list.places.find(({id}) => id === restaurantId)})),
            ),
        getListedPlaces({checksum}) {
            const own = held.lists.map(({id, places}) => ({
                id,
                placeIds: places.filter(({addedBy}) => addedBy.id === ME.id).map(place => place.id),
            }));
            return checksum === checksumOfLists(own) ? {lists: [], unchanged: true} : {lists: own};
        },
        getList: input => detailsOf(find(input)),
        createList({name}) {
            held.lists.push(aList(name));
            return pick(held.lists.at(-1), ['id']);
        },
        renameList(input) {
            find(input).name = input.name;
        },
        deleteList(input) {
            held.lists.splice(held.lists.indexOf(find(input)), 1);
        },
        listListPlaces({bbox, cursor = '0', limit, ...input}) {
            const {places, unknownHours} = search(input);
            const ordered = bbox ? sortBy(places, [place => metersBetween(boxCenter(bbox), place)]) : places;
            const end = Number(cursor) + limit;
            const nextCursor = end < places.length ? String(end) : null;
            return {items: ordered.slice(Number(cursor), end), nextCursor, unknownHours};
        },
        getListPins: input => ({pins: search(input).places.map(place => pick(place, ['id', 'name', 'lat', 'lng']))}),
        putListPlace({restaurantId, note, ...input}) {
            const {places} = find(input);
            if (!places.some(({id}) => id === restaurantId)) {
                places.unshift(anEntry(cards.find(({id}) => id === restaurantId)));
            }
            const entry = places.find(({id}) => id === restaurantId);
            entry.note = note ?? entry.note;
        },
        removeListPlace(input) {
            find(input).places = find(input).places.filter(({id}) => id !== input.restaurantId);
        },
        listListNames: ({q = '', ...input}) =>
            onePage(find(input).names.filter(({name}) => name.toLowerCase().includes(q))),
        editListName(input) {
            find(input).names.find(({entryId}) => entryId === input.entryId).note = input.note;
        },
        removeListName(input) {
            find(input).names = find(input).names.filter(({entryId}) => entryId !== input.entryId);
        },
        removeListMember(input) {
            find(input).members = find(input).members.filter(({id}) => id !== input.userId);
        },
    };
    return {routes, held};
}

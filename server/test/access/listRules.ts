import {randomUUID} from 'node:crypto';
import type {Fixture} from '../fixture';
import {SIGNED_IN} from '../fixture/cast';
import {TOWN} from '../places';
import type {Rule} from './endpointRules';

const OWNER = ['ana'];
const MEMBERS = ['ana', 'friend'];

// prettier-ignore
export function listRules({cast, places, addition, lists: {own, shared, entryId}}: Fixture): Record<string, Rule[]> {
    const saved = {id: cast.ana.id};
    const [listed, other] = [{restaurantId: places[0].id}, {restaurantId: places[2].id}];
    const inLists = (input = {}, allowed = MEMBERS): Rule[] => [[allowed, {...shared, ...input}], [OWNER, {...own, ...input}], [OWNER, {...saved, ...input}]];
    const asOwner = (input = {}): Rule[] => [[OWNER, {...shared, ...input}], [[], {...saved, ...input}]];
    const filters = {q: 'Telltale', openNow: true, withUnknownHours: true};
    const note = {note: 'Telltale tip'};

    return {
        listLists:        [[SIGNED_IN, listed]],
        getListedPlaces:  [[SIGNED_IN]],
        createList:       [[SIGNED_IN, {name: 'Telltale lunches', clientId: randomUUID()}]],
        getList:          inLists(),
        renameList:       asOwner({name: 'Telltale dinners'}),
        deleteList:       asOwner(),
        listListPlaces:   inLists({...filters, bbox: TOWN.bbox}),
        getListPins:      inLists(filters),
        putListPlace:     [...inLists({...other, ...note}), [OWNER, {...shared, ...listed, ...note}], [[], {...shared, restaurantId: addition.id}]],
        removeListPlace:  inLists(listed, OWNER),
        listListNames:    inLists({q: 'Telltale'}),
        editListName:     [[OWNER, {...shared, entryId, ...note}], [[], {...own, entryId, ...note}]],
        removeListName:   [[OWNER, {...shared, entryId}]],
        addListEntries:   inLists({items: [{...other, ...note, name: 'Zest', address: '3 Elm St'}, {name: 'Diner', restaurantId: addition.id}]}),
        addListMember:    [...asOwner({userId: cast.cousin.id}), [[], {...shared, userId: cast.blocked.id}], [[], {...shared, userId: cast.stranger.id}]],
        removeListMember: [[MEMBERS, {...shared, userId: cast.friend.id}], [OWNER, {...shared, userId: cast.suspended.id}], [[], {...shared, userId: cast.ana.id}]],
        exportList:       inLists(),
        listMyRatings:    [[SIGNED_IN]],
    };
}

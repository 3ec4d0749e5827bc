import type {EndpointName} from '@sevenish/contract';
import type {Tour} from '.';

export const LIST_BUDGETS = {
    listMyRatings: [1, 14],
    createList: [7],
    renameList: [7],
    addListEntries: [12],
    addListMember: [17],
    putListPlace: [18],
    removeListPlace: [10],
    listLists: [1, 2],
    getListedPlaces: [1, 4],
    getList: [2],
    listListPlaces: [2, 17],
    getListPins: [4, 5],
    listListNames: [2],
    editListName: [9],
    removeListName: [10],
    exportList: [4, 7],
    removeListMember: [9],
    deleteList: [8],
} satisfies Partial<Record<EndpointName, [statements: number, kilobytes?: number]>>;

export async function keepLists({call, ben, placeIds, premiumPlace}: Tour) {
    await call('listMyRatings', {});
    const list = await call('createList', {name: 'Lunch'});
    await call('renameList', {...list, name: 'Lunches'});
    const found = placeIds.slice(0, 40).map(restaurantId => ({restaurantId, name: 'Kitchen', note: 'Try the soup'}));
    await call('addListEntries', {...list, items: [...found, {name: 'Lantern & Ladle'}]});
    await call('addListMember', {...list, userId: ben.id});

    const place = {...list, restaurantId: premiumPlace.id};
    await call('putListPlace', {...place, note: 'Book ahead'});
    await call('listLists', {restaurantId: premiumPlace.id});
    await call('removeListPlace', place);
    await call('getListedPlaces');
    for (const read of ['getList', 'listListPlaces', 'getListPins', 'exportList'] as const) {
        await call(read, list);
    }

    const name = {...list, entryId: (await call('listListNames', list)).items[0]!.entryId};
    await call('editListName', {...name, note: 'By the harbour'});
    await call('removeListName', name);
    await call('removeListMember', {...list, userId: ben.id});
    await call('deleteList', list);
}

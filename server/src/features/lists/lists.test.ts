import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {MAX_LISTED_PLACES, MAX_LISTS, nearbySearchBox} from '@sevenish/contract';
import {range} from 'es-toolkit';
import Papa from 'papaparse';
import {untilWaiting} from '../../../test/database';
import {addPerson} from '../../../test/people';
import {addPlaces, changePlace, everyDay, metersNorth, TOWN_CENTER} from '../../../test/places';
import {startTestServer} from '../../../test/server';
import {updatePlaces} from '../places';

const server = await startTestServer();
after(() => server.stop());

async function aList(places = []) {
    const ana = await addPerson(server, 'Ana');
    const {id} = await ana.call('createList', {name: 'Want to go'});
    const placeIds =
        places.length > 0
            ? await addPlaces(
                  server,
                  places.map(([place]) => place),
              )
            : [];
    for (const [index, restaurantId] of placeIds.entries()) {
        await ana.call('putListPlace', {id, restaurantId, note: places[index][1]});
    }
    const read = async (endpoint, input = {}) => {
        const {items, nextCursor: cursor} = await ana.call(endpoint, {id, limit: 2, ...input});
        return cursor ? [...items, ...(await read(endpoint, {...input, cursor}))] : items;
    };
    const notes = async endpoint => Object.fromEntries((await read(endpoint)).map(({name, note}) => [name, note]));
    const names = async (input, endpoint = 'listListPlaces') => (await read(endpoint, input)).map(({name}) => name);
    return {ana, id, placeIds, notes, names};
}

test('a list is paged, searched, filtered by hours, sorted by distance and mapped', async () => {
    const {ana, id, names} = await aList([
        [
            {name: 'Tony’s', cuisines: ['pizza'], hours: everyDay('00:00', '00:00'), ...metersNorth(2000)},
            'Crème\nbrûlée 🍮',
        ],
        [{name: 'Night Owl', hours: everyDay('02:00', '03:00'), ...metersNorth(3000)}, '100% worth it'],
        [{name: 'Al Di Là', ...metersNorth(1000)}],
    ]);
    assert.deepEqual(await names(), ['Al Di Là', 'Night Owl', 'Tony’s']);
    assert.deepEqual(await names({bbox: nearbySearchBox(TOWN_CENTER)}), ['Al Di Là', 'Tony’s', 'Night Owl']);
    const searches = {
        tonys: ['Tony’s'],
        'BRULEE piz': ['Tony’s'],
        '🍮': ['Tony’s'],
        'di la': ['Al Di Là'],
        '%': ['Night Owl'],
        'owl creme': [],
        "'\\": [],
    };
    for (const [q, found] of Object.entries(searches)) {
        assert.deepEqual(await names({q}), found, q);
    }

    const open = await ana.call('listListPlaces', {id, openNow: true});
    assert.deepEqual([open.items.map(({note}) => note), open.unknownHours], [['Crème\nbrûlée 🍮'], 1]);
    assert.deepEqual(await names({openNow: true, withUnknownHours: true}), ['Al Di Là', 'Tony’s']);
    const pinned = async filter => (await ana.call('getListPins', {id, ...filter})).pins.map(({name}) => name).sort();
    assert.deepEqual([await pinned({}), await pinned({q: 'zzyzx'})], [['Al Di Là', 'Night Owl', 'Tony’s'], []]);
});

test('a place that is taken down neither shows nor counts, and comes back with its note', async () => {
    const {ana, id, placeIds, notes} = await aList([[{name: 'Lucali'}, 'Cash only'], [{name: 'Zest'}]]);
    const seen = async () => [
        await notes('listListPlaces'),
        (await ana.call('getList', {id})).placeCount,
        (await ana.call('getMyStats')).placesSaved,
        (await ana.call('getListedPlaces')).lists[0].placeIds.length,
    ];
    await changePlace(server, placeIds[0], {status: 'hidden'});
    await server.finishJobs();
    assert.deepEqual(await seen(), [{Zest: ''}, 1, 1, 1]);
    await changePlace(server, placeIds[0], {status: 'live'});
    await server.finishJobs();
    assert.deepEqual(await seen(), [{Zest: '', Lucali: 'Cash only'}, 2, 2, 2]);
});

test('an import that takes places down locks no list, and what is saved while it runs drops off too', async () => {
    const {ana, id, placeIds} = await aList([[{name: 'Lucali', source: 'osm'}], [{name: 'Zest'}]]);
    const [unsaved] = await addPlaces(server, [{source: 'osm'}]);
    await server.db.transaction(async trx => {
        const changes = [placeIds[0], unsaved].map(placeId => ({id: placeId, status: 'hidden' as const}));
        await updatePlaces(server.context, trx, changes, 'osm');
        await server.db('lists').where({id}).forUpdate().noWait();
        await ana.call('putListPlace', {id, restaurantId: unsaved});
    });
    await server.finishJobs();
    assert.equal((await ana.call('getList', {id})).placeCount, 1);
});

test('a save that began before a takedown and ends after it stops counting', async () => {
    const {ana, id} = await aList();
    const [restaurantId] = await addPlaces(server, [{}]);
    const gate = await server.db.transaction();
    await gate.raw('lock table list_entries in share mode');
    const saving = ana.call('putListPlace', {id, restaurantId});
    await untilWaiting(server.db, 1);
    await changePlace(server, restaurantId, {status: 'hidden'});
    await server.finishJobs().finally(() => gate.commit());
    await saving;

    await server.advance({minutes: 1});
    assert.equal((await ana.call('getList', {id})).placeCount, 0);
});

test('importing again adds nothing and overwrites no note, and a name that is found becomes its place', async () => {
    const {ana, id, notes, names} = await aList();
    const [lucali, alDiLa] = await addPlaces(server, [{name: 'Lucali'}, {name: 'al di la Trattoria'}]);
    const add = (...items) => ana.call('addListEntries', {id, items});
    const file = [
        {name: 'Lucali', restaurantId: lucali, note: 'Cash only'},
        {name: 'Al Di Là', note: 'Brunch'},
        {name: 'AL DI LA', note: 'Dinner'},
    ];

    assert.deepEqual(await add(...file), {added: 2, resolved: 0, skipped: 1});
    assert.deepEqual(await notes('listListNames'), {'Al Di Là': 'Brunch\n\nDinner'});
    assert.deepEqual(
        [await names({q: 'la brunch'}, 'listListNames'), await names({q: 'cash'}, 'listListNames')],
        [['Al Di Là'], []],
    );
    const [{entryId}] = (await ana.call('listListNames', {id})).items;
    await ana.call('editListName', {id, entryId, note: 'Mine'});
    await ana.call('putListPlace', {id, restaurantId: lucali, note: 'Cards now'});

    assert.deepEqual(await add({...file[1], restaurantId: alDiLa}), {added: 0, resolved: 1, skipped: 0});
    assert.deepEqual(await add(...file), {added: 0, resolved: 0, skipped: 3});
    assert.deepEqual(await notes('listListPlaces'), {Lucali: 'Cards now', 'al di la Trattoria': 'Mine'});
    const {placeCount, nameCount} = await ana.call('getList', {id});
    assert.deepEqual([placeCount, nameCount], [2, 0]);

    for (const name of ['Lucali Pizza', 'Lucali Pizza', 'Lucali Brooklyn']) {
        await add({name, restaurantId: lucali, note: 'Bring wine'});
    }
    assert.equal((await notes('listListPlaces')).Lucali, 'Cards now\n\nBring wine');
});

test('requests at the same moment fill a person’s lists and places to their limits, and no further', async () => {
    const {ana, id} = await aList();
    const placeIds = await addPlaces(server, [{}, {}, {}]);
    const statuses = async replies => (await Promise.all(replies)).map(({status}) => status).sort();
    const once = {name: 'Once', clientId: randomUUID()};
    const [other, again] = await Promise.all([ana.call('createList', once), ana.call('createList', once)]);
    assert.deepEqual(again, other);

    const changedAt = server.clock.now();
    await server
        .db('lists')
        .insert(range(MAX_LISTS - 3).map(() => ({ownerId: ana.id, kind: 'named', name: 'Old', changedAt})));
    assert.deepEqual(await statuses(range(3).map(() => ana.send('createList', {name: 'New'}))), [201, 409, 409]);

    await server.db.raw(
        'insert into list_entries (list_id, added_by, added_at, name) select ?, ?, ?, n from generate_series(2, ?) n',
        [id, ana.id, changedAt, MAX_LISTED_PLACES],
    );
    const saves = [id, other.id, ana.id].map((listId, at) =>
        ana.send('putListPlace', {id: listId, restaurantId: placeIds[at]}),
    );
    assert.deepEqual(await statuses(saves), [204, 409, 409]);
    assert.match((await ana.refusal('addListEntries', {...other, items: [{name: 'One more'}]})).message, /10,000/);
    assert.equal((await ana.call('getList', other)).nameCount, 0);
});

test('an exported list has no cell that a spreadsheet would run', async () => {
    const {ana, id, placeIds} = await aList([[{name: '+39 Café', address: '1 Elm St'}, '=1+1\n"Two", lines']]);
    await ana.call('addListEntries', {id, items: [{name: '@home', note: 'a;=cmd'}]});

    const response = await ana.send('exportList', {id});
    const text = Buffer.from(await response.arrayBuffer()).toString();
    assert.equal(response.headers.get('content-type'), 'text/csv; charset=utf-8');
    assert.ok(text.startsWith('\ufeff') && text.includes('"a;=cmd"'));
    assert.deepEqual(Papa.parse(text, {skipEmptyLines: true}).data, [
        ['Title', 'Note', 'Address', 'Latitude', 'Longitude', 'URL', 'Added by'],
        ["'+39 Café", `'=1+1\n"Two", lines`, '1 Elm St', '40.7', '-73.95', `${server.url}/p/${placeIds[0]}`, 'Ana'],
        ["'@home", 'a;=cmd', '', '', '', '', 'Ana'],
    ]);
});

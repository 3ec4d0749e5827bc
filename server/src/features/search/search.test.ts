import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {describeOpenState} from '@sevenish/contract';
import {range} from 'es-toolkit';
import {addPerson} from '../../../test/people';
import {addPlaces, everyDay, metersNorth, TOWN} from '../../../test/places';
import {startTestServer} from '../../../test/server';
import {statementsDuring} from '../../../test/statements';
import {LONGEST_WALK} from './nearest';

// 18:30 on a Friday in New York.
const NOW = '2027-01-08T23:30:00Z';

const server = await startTestServer();
after(() => server.stop());
const diner = await addPerson(server);

beforeEach(async () => {
    server.clock.set(NOW);
    await server.db('restaurants').delete();
});

const search = query => diner.call('searchRestaurants', {bbox: TOWN.bbox, ...query});
const names = async query => (await search(query)).items.map(place => place.name);

/** Each one a little further from the centre than the last. */
const addInOrder = places =>
    addPlaces(
        server,
        places.map((place, index) => ({...metersNorth(index), ...(place.name ? place : {name: place})})),
    );

test('a name is found whatever its case, accents, punctuation and script', async () => {
    const queries = {
        "McDonald's": ['mcdonalds', 'McDonald’s', 'MC DONALD', 'donal'],
        'Café Łódź': ['cafe lodz', 'CAFÉ ŁÓDŹ', 'cafe\u0301'],
        'Ben & Jerry’s': ['ben and jerrys', 'ben&jerry', 'ben jerry'],
        'Salt and Straw': ['salt & straw'],
        'In N Out': ['innout', 'in-n-out'],
        'Chick-fil-A': ['chick fil a', 'fil a'],
        'Phở Hòa': ['pho', 'pho hoa'],
        'Chop House': ['op ho', 'chophouse'],
        'Straße & Œuf™': ['strasse oeuf'],
        Пушкинъ: ['ПУШКИН', 'pushkin'],
        Οδυσσέας: ['ΟΔΥΣΣΕΑΣ'],
        兰州拉面: ['拉面', '面'],
        Damiano: ['mian'],
        ラーメン一番: ['ﾗｰﾒﾝ'],
        '김밥 천국': ['김밥천국'],
        'مَطعم بيروت': ['مطعم'],
        ร้านส้มตำ: ['ส้มตำ'],
        '🍕': ['🍕'],
    };
    await addInOrder(Object.keys(queries));
    for (const [name, texts] of Object.entries(queries)) {
        for (const q of texts) {
            const {items, approximate} = await search({q});
            assert.deepEqual([items.map(place => place.name), approximate], [[name], false], q);
        }
    }
});

test('a cuisine’s name finds its places', async () => {
    await addInOrder([
        {name: 'Cedar House', cuisines: ['lebanese']},
        'Lebanese Corner',
        {name: 'Scoop', cuisines: ['ice_cream']},
        {name: 'Smoke', cuisines: ['barbecue']},
    ]);
    assert.deepEqual(await names({q: 'lebanese'}), ['Cedar House', 'Lebanese Corner']);
    assert.deepEqual(await names({q: 'Leban'}), ['Cedar House', 'Lebanese Corner']);
    assert.deepEqual(await names({q: 'Lebanese food near me'}), ['Cedar House', 'Lebanese Corner']);
    assert.deepEqual(await names({q: 'ice cream shop'}), ['Scoop']);
    assert.deepEqual(await names({q: 'BBQ'}), ['Smoke']);
});

test('wildcards and patterns are plain text', async () => {
    await addInOrder(['100% Taco', 'Under_score', 'Back\\slash', 'Plain']);
    assert.deepEqual(await names({q: '%'}), ['100% Taco']);
    assert.deepEqual(await names({q: '_'}), ['Under_score']);
    assert.deepEqual(await names({q: '\\'}), ['Back\\slash']);
    for (const q of ['%%', 'p%n', '.*', '(', "'; drop table areas; --", '$center ?', 'ﷺ'.repeat(120)]) {
        assert.deepEqual(await names({q}), [], q);
    }
});

test('a typo is forgiven only when nothing matches', async () => {
    await addInOrder(['Night Owl Noodles', 'Noodels Bar', 'Pizza Uno', 'Pizza Due', 'Olympia', 'Pier 39']);
    assert.deepEqual(await names({q: 'noodels'}), ['Noodels Bar']);
    for (const q of ['nigth owl', 'night oll', 'nigt owl', 'nightt owl']) {
        assert.deepEqual(await names({q}), ['Night Owl Noodles'], q);
    }
    assert.deepEqual(await search({q: 'pier 38'}), {items: [], nextCursor: null, approximate: false, cut: false});

    const first = await search({q: 'piza', limit: 1});
    const second = await search({q: 'piza', limit: 1, cursor: first.nextCursor});
    assert.deepEqual([first.items[0].name, second.items[0].name], ['Pizza Uno', 'Pizza Due']);
    assert.deepEqual([first.approximate, second.approximate, second.nextCursor], [true, true, null]);
});

test('prices and cuisines are alternatives, amenities all hold, and unknown values never pass', async () => {
    await addInOrder([
        {name: 'A', priceLevel: 1, cuisines: ['thai'], amenities: ['wifi'], starCounts: [0, 0, 0, 1, 0]},
        {name: 'B', priceLevel: 2, cuisines: ['pizza'], amenities: ['wifi', 'vegan'], starCounts: [0, 0, 1, 9, 0]},
        {name: 'C', priceLevel: 3, cuisines: ['greek'], hours: everyDay('00:00', '00:00')},
        'Unknown',
    ]);
    assert.deepEqual(await names({price: [1, 2, 4]}), ['A', 'B']);
    assert.deepEqual(await names({cuisine: ['Thai', 'greek']}), ['A', 'C']);
    assert.deepEqual(await names({amenities: ['wifi', 'vegan']}), ['B']);
    assert.deepEqual(await names({minRating: 4}), ['A']);
    assert.deepEqual(await names({openNow: true}), ['C']);
    assert.deepEqual(await names({openNow: false}), ['A', 'B', 'C', 'Unknown']);
});

test('open at a later time leaves out a place that will have closed', async () => {
    await addInOrder([
        {name: 'Early', hours: everyDay('12:00', '19:00')},
        {name: 'Late', hours: everyDay('19:30', '02:00')},
    ]);
    assert.deepEqual(await names({openNow: true}), ['Early']);
    const openAt = '2027-01-08T20:00:00-05:00';
    const [late, ...others] = (await search({openAt})).items;
    assert.deepEqual(others, []);
    assert.deepEqual((await search({openAtLocal: '2027-01-08T20:00'})).items, [late]);
    assert.equal(describeOpenState(late.openState, new Date(NOW)).detail, 'opens at 7:30 PM');
    assert.equal(describeOpenState(late.openStateThen, new Date(openAt)).detail, 'until 2 AM');
});

test('Saturday’s hours run into Sunday, and the card changes with the clock', async () => {
    await addInOrder([{name: 'Club', hours: [{weekday: 6, opens: '19:00', closes: '02:00'}]}]);
    for (const [time, isOpen] of Object.entries({
        '09T22:45': true,
        '10T01:59': true,
        '10T02:00': false,
        '09T01:00': false,
    })) {
        server.clock.set(`2027-01-${time}:00-05:00`);
        assert.equal((await search()).items[0].openState.isOpen, isOpen, time);
        assert.deepEqual(await names({openNow: true}), isOpen ? ['Club'] : [], time);
    }
});

test('a featured place rises two positions, within its page', async () => {
    await addInOrder(['A', 'B', 'C', {name: 'Featured', featured: true}, 'E']);
    assert.deepEqual(await names(), ['A', 'Featured', 'B', 'C', 'E']);
    assert.deepEqual(await names({limit: 3}), ['A', 'B', 'C']);
});

test('a box whose west is above its east crosses the date line', async () => {
    await addPlaces(
        server,
        [179.99, -179.99, 0].map(lng => ({name: `Pier ${lng}`, lat: -16.8, lng})),
    );
    for (const q of [undefined, 'pier']) {
        assert.deepEqual((await names({q, bbox: [179.9, -17, -179.9, -16]})).sort(), ['Pier -179.99', 'Pier 179.99']);
    }
});

test('bad input is refused with the field that is wrong', async () => {
    const inputs = {
        bbox: [undefined, '1,2,3', '0,5,1,4', '0,0,181,1', 'a,b,c,d'],
        price: [0, 5, 'cheap'],
        cuisine: ['martian'],
        amenities: ['helipad'],
        minRating: [0, 6, 'good'],
        openNow: ['maybe'],
        openAt: ['tonight', '2027-02-30T10:00:00Z'],
        openAtLocal: ['19:00', '2027-01-08T20:00Z'],
        sort: ['price'],
        unknown: ['cuisine'],
        limit: [0, 201],
        cursor: ['nonsense', btoa('{"distance":-1}')],
        q: ['x'.repeat(121), 'a\0b'],
    };
    for (const [field, values] of Object.entries(inputs)) {
        for (const value of values) {
            const {status, fields} = await diner.refusal('searchRestaurants', {bbox: TOWN.bbox, [field]: value});
            assert.deepEqual([status, Object.keys(fields)[0].replace('[0]', '')], [400, field], `${field}=${value}`);
        }
    }
    assert.equal((await server.nobody.refusal('searchRestaurants', {bbox: TOWN.bbox})).status, 401);
});

test('among many places, a search takes few statements, and says when it stopped short', async () => {
    await addInOrder([
        ...range(LONGEST_WALK).map(() => ({name: 'Diner', priceLevel: 2})),
        {name: 'Zq Kitchen', priceLevel: 4},
    ]);
    const statements = async query => (await statementsDuring(() => search(query))).length;

    const first = await search({q: 'zq'});
    assert.deepEqual([first.items, first.cut], [[], true]);
    const second = await search({q: 'zq', cursor: first.nextCursor});
    assert.deepEqual([second.items[0].name, second.cut, second.nextCursor], ['Zq Kitchen', false, null]);
    assert.deepEqual(await names({price: [4]}), ['Zq Kitchen']);

    const broad = {q: 'zq', price: [2, 4]};
    const {items, cut, nextCursor} = await search(broad);
    assert.deepEqual([items, cut, await names({...broad, cursor: nextCursor})], [[], true, ['Zq Kitchen']]);

    for (const query of [{limit: 200}, {q: 'kitchen'}, {q: 'kitchne'}, {openNow: true}, {cuisine: ['thai']}]) {
        assert.equal(await statements(query), 1);
    }
});

import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {boxAround, boxContains, searchText} from '@sevenish/contract';
import fc from 'fast-check';
import {SEEDED} from '../../../test/arbitraries';
import {addPerson} from '../../../test/people';
import {addArea, addPlaces, everyDay, metersNorth, TOWN} from '../../../test/places';
import {startTestServer} from '../../../test/server';
import {statementsDuring} from '../../../test/statements';
import {storeNeighbourhoods} from '../areas';

// 18:30 on a Friday in New York.
const server = await startTestServer({now: '2027-01-08T23:30:00Z'});
after(server.stop);
const diner = await addPerson(server);

beforeEach(async () => {
    await server.db('restaurants').delete();
});

const search = (q, more) => diner.call('searchRestaurants', {bbox: TOWN.bbox, q, ...more});
const names = async (q, more) => (await search(q, more)).items.map(place => place.name);

/** By name, each one a little further from the centre than the last. */
const addInOrder = places =>
    addPlaces(
        server,
        Object.entries(places).map(([name, place], index) => ({name, address: null, ...metersNorth(index), ...place})),
    );

async function assertFinds(textsByName, approximate) {
    for (const [name, texts] of Object.entries(textsByName)) {
        for (const q of texts) {
            const found = await search(q);
            assert.deepEqual([q, found.items.map(place => place.name), found.approximate], [q, [name], approximate]);
        }
    }
}

const KNOWN_PLACES = {
    'Tony’s Famous Pizza': {},
    Subway: {kind: 'fast_food', cuisines: ['sandwich']},
    'Half Moon Cookie Company': {cuisines: ['bakery'], neighbourhood: 'Red Hook'},
    'Five Leaves': {},
    'St. Anselm': {},
    金龍: {otherNames: ['Golden Dragon', 'Kam Lung']},
    'Night Owl Noodles': {address: '9 Alder St'},
    'Trattoria Nonna Pia': {},
    'Krispy Krunchy Chicken': {},
    'Joe’s Pizza of Park Slope': {address: '483 5th Avenue'},
    'Dunkin’': {otherNames: ['Dunkin’ Donuts']},
    'L’Artusi': {},
    Oaxaca: {cuisines: ['mexican'], amenities: ['delivery']},
    'The Grill': {},
    'Leo’s Kitchen': {address: '8 03rd St, 2nd Floor'},
    Oasis: {cuisines: ['middle_eastern', 'ice_cream'], amenities: ['gluten_free']},
    北京烤鸭餐厅: {},
    'Harbor Bar & Grill': {},
};

test('words match in any order, over names, cuisine, kind, street and neighbourhood', async () => {
    await addInOrder(KNOWN_PLACES);
    const texts = {
        'Tony’s Famous Pizza': ['tonys pizza', 'pizza tonys', 'famous tony', 'tony piz'],
        Subway: ['fast food subway', 'subway sandwich', 'sandwiches near me'],
        'Half Moon Cookie Company': ['half moon bakery', 'cookie co', 'bakeries red hook', 'halfmoon bakery'],
        'Five Leaves': ['the five leaves', 'five leaves restaurant', '5 leaves'],
        'St. Anselm': ['saint anselm', 'saint'],
        金龍: ['golden dragon', 'kam lung', '金龍 restaurant'],
        'Night Owl Noodles': ['noodles on alder street', 'owl 9 alder st'],
        'Joe’s Pizza of Park Slope': ['joes pizza park slope', '5th avenue', 'fifth ave', '5 av joes'],
        'Dunkin’': ['dunkin donuts', 'doughnuts dunkin'],
        'L’Artusi': ['artusi restaurant'],
        'Leo’s Kitchen': ['leos 03rd st', 'leos third street'],
        北京烤鸭餐厅: ['北京烤鸭 near me', '餐厅 北京'],
    };
    await assertFinds(texts, false);
});

test('only when nothing matches is a slip, a spelling by ear or a spare word forgiven', async () => {
    await addInOrder(KNOWN_PLACES);
    const texts = {
        'Five Leaves': ['fiv leavs', 'five leaves greenpoint', 'leaves five resta'],
        'Night Owl Noodles': ['nite owl', 'night owl ramen', 'nite owl ramen', 'nodles nigth'],
        'Trattoria Nonna Pia': ['tratoria nona pia'],
        'Krispy Krunchy Chicken': ['crispy crunchy chicken'],
        'Tony’s Famous Pizza': ['tonys diner'],
        'Joe’s Pizza of Park Slope': ['fith avenu'],
        Oaxaca: ['mexcan', 'delivrey', 'tex mex', `mexican ${TOWN.name}, NY`],
        'Leo’s Kitchen': ['leos kitchen roseville', 'leos 3rd st 2nd floor', 'leos 3rd st ste 28'],
        Oasis: ['falafel', 'oasis frozen yogurt', 'gluten', 'gluten fr'],
    };
    await assertFinds(texts, true);
    for (const q of ['zzyzx grill', 'zzyzx bar and grill', 'golden zzyzx', 'zzyzx trattoria', 'sushi alder', 'deli']) {
        assert.deepEqual(await names(q), [], q);
    }
});

test('a street tells namesakes apart, lists its places, and is offered', async () => {
    const [onBedford] = await addPlaces(server, [
        {name: 'The Barista', address: '12 Bedford Avenue', ...metersNorth(500)},
        {name: 'The Barista', address: '3 Smith Street'},
        {name: 'Oasis', address: '161 Bedford Ave', ...metersNorth(900)},
    ]);
    for (const q of ['barista bedford', 'Barista, Bedford Avenue']) {
        assert.deepEqual(
            (await search(q)).items.map(place => place.id),
            [onBedford],
        );
    }
    for (const q of ['bedford ave', 'bedfrod avenue']) {
        const {items, goTo} = await search(q, {explain: true});
        assert.deepEqual(
            items.map(place => place.name),
            ['The Barista', 'Oasis'],
        );
        assert.deepEqual(
            goTo.map(({kind, name}) => [kind, name]),
            [['street', 'Bedford Avenue']],
        );
        assert.ok(items.every(place => boxContains(goTo[0].bbox, place)));
    }
});

test('words that name a filter apply it, and still find a place that is named so', async () => {
    const open = everyDay('12:00', '22:00');
    await addInOrder({
        Greenhouse: {amenities: ['vegan', 'gluten_free', 'outdoor_seating'], cuisines: ['coffee']},
        Beans: {amenities: ['vegan', 'wifi'], cuisines: ['coffee']},
        Lotus: {cuisines: ['thai'], priceLevel: 1, hours: open, happyHours: everyDay('17:00', '19:00')},
        Orchid: {cuisines: ['thai'], priceLevel: 3, hours: open},
        Moon: {cuisines: ['thai'], priceLevel: 1, hours: everyDay('20:00', '03:00')},
        'The Patio': {lacks: ['outdoor_seating']},
        'Cheap Charlie’s': {priceLevel: 3, amenities: ['wifi']},
        'Open Late Deli': {},
        Sprout: {cuisines: ['vegan']},
    });
    const expected = {
        vegan: ['Greenhouse', 'Beans', 'Sprout'],
        'gluten free': ['Greenhouse'],
        'coffee with wifi': ['Beans'],
        'vegan with a patio': ['Greenhouse'],
        'cheap thai open now': ['Lotus'],
        'happy hour': ['Lotus'],
        'open late': ['Moon', 'Open Late Deli'],
        patio: ['Greenhouse', 'The Patio'],
        'the patio': ['The Patio'],
        'charlies cheap wifi': ['Cheap Charlie’s'],
    };
    for (const [q, found] of Object.entries(expected)) {
        assert.deepEqual([q, await names(q)], [q, found]);
    }
});

test('by rating, one five doesn’t beat forty at 4.7, and the unrated come last', async () => {
    await addInOrder({
        'New Pizza': {},
        'Poor Pizza': {starCounts: [9, 0, 0, 0, 0], featured: true},
        'Lucky Pizza': {starCounts: [0, 0, 0, 0, 1]},
        'Proven Pizza': {starCounts: [0, 0, 0, 12, 28]},
    });
    const byRating = ['Proven Pizza', 'Lucky Pizza', 'Poor Pizza', 'New Pizza'];
    assert.deepEqual(await names('best pizza'), byRating);
    assert.deepEqual(await names(undefined, {sort: 'rating'}), byRating);
});

test('a thin result counts what the filters hide, and the unknown can be asked for', async () => {
    await addInOrder({
        'Thai Open': {hours: everyDay('12:00', '22:00'), amenities: ['wifi']},
        'Thai Closed': {hours: everyDay('07:00', '11:00'), lacks: ['wifi']},
        'Thai Unknown': {},
        Chai: {priceLevel: 1},
    });
    const leftOut = async (q, more) => (await search(q, {explain: true, ...more})).leftOut;
    assert.equal(await leftOut('thai'), undefined);
    assert.deepEqual(await leftOut('thai open now'), {
        count: 2,
        unknown: [{detail: 'hours', count: 1, noneKnown: false}],
    });
    assert.deepEqual(await leftOut('thai', {price: [1]}), {
        count: 3,
        unknown: [{detail: 'price', count: 3, noneKnown: true}],
    });
    assert.deepEqual(await leftOut('unknwon', {cuisine: ['pizza']}), {count: 1, unknown: []});
    assert.deepEqual(await names('cheap thai'), []);

    assert.deepEqual(await names('thai open now', {unknown: ['hours']}), ['Thai Open', 'Thai Unknown']);
    assert.deepEqual(await names('thai wifi', {unknown: ['amenities']}), ['Thai Open', 'Thai Unknown']);
    assert.equal((await names(undefined, {price: [2], minRating: 4, unknown: ['price', 'rating']})).length, 3);
});

test('with no happy hour on, the next 5 PM is offered, and places with unknown hours are not', async () => {
    await addInOrder({Early: {hours: everyDay('12:00', '22:00'), happyHours: everyDay('16:45', '17:15')}, Untold: {}});
    const {items, leftOut} = await search('happy hour now', {explain: true});
    assert.deepEqual([items, leftOut.unknown, leftOut.later.count], [[], [], 1]);
    assert.equal(leftOut.later.openAtLocal, '2027-01-09T17:00');
    assert.deepEqual(await names('happy hour', {openAtLocal: leftOut.later.openAtLocal, unknown: ['hours']}), [
        'Early',
    ]);
});

test('an area or a neighbourhood is offered, also misspelt, and "in" searches there', async () => {
    const center = {lat: 45.5, lng: -122.6};
    await addArea(server, {name: 'Fernhill', bbox: boxAround({lat: 44, lng: -123}, 0.2, 0.2)});
    await addArea(server, {name: 'Alderport', bbox: boxAround(center, 0.2, 0.2)});
    const parkSlope = {name: 'Park Slope', bbox: boxAround(center, 0.02, 0.02)};
    const stMichel = {name: 'Saint-Michel-lès-Prés', bbox: boxAround(center, 0.01, 0.01)};
    await server.db.transaction(trx => storeNeighbourhoods(trx, 'Alderport', [parkSlope, stMichel]));
    await addPlaces(server, [
        {name: 'Here', cuisines: ['ramen']},
        {name: 'Made in Fernhill'},
        {name: 'There', cuisines: ['ramen'], ...center},
        {name: 'Past There', cuisines: ['ramen'], ...center, lat: 45.55},
    ]);

    const offers = {
        Fernhill: ['Fern hill', 'Fernhull', 'fernh'],
        Alderport: ['Alderport, OR', 'alderport or'],
        'Park Slope': ['park slope', 'prak slop', 'park s'],
        [stMichel.name]: ['st michel les pres'],
    };
    for (const [name, texts] of Object.entries(offers)) {
        for (const q of texts) {
            assert.deepEqual(
                (await search(q, {explain: true})).goTo.map(offer => offer.name),
                [name],
                q,
            );
        }
    }
    assert.equal((await diner.call('listAreas', {q: 'Fernhull'})).items[0].name, 'Fernhill');

    const {items, within} = await search('ramen in park slope');
    assert.deepEqual([items.length, items[0].name], [1, 'There']);
    assert.deepEqual(within, {kind: 'neighbourhood', areaName: 'Alderport', ...parkSlope});
    assert.deepEqual(await names('ramen near aldreport'), ['There', 'Past There']);
    await assertFinds({Here: ['ramen in greenpoint']}, true);
    assert.deepEqual(await names('made in fernhill'), ['Made in Fernhill']);
});

test('whatever a name holds, it finds its place, and a slip in it breaks nothing', async () => {
    const anyPart = fc.oneof(
        fc.constantFrom(' ', ' in ', 'the ', ' vegan ', 'open now', 'best ', 'st', '5', 'a', "'", '\\', ':*', '&', '-'),
        fc.string({unit: 'grapheme', maxLength: 3}),
        fc.string({maxLength: 5}),
    );
    const texts = fc
        .sample(fc.array(anyPart, {minLength: 1, maxLength: 5}), {...SEEDED, numRuns: 60})
        .map(parts => searchText().cast(parts.join('')))
        .filter(Boolean);
    await addInOrder(Object.fromEntries(texts.map(text => [text, {address: text}])));
    for (const text of texts) {
        assert.ok((await names(text, {limit: 200})).includes(text), text);
        await search(`${text}x zzyzx`, {explain: true});
    }
});

test('a name that is run together may be unfinished, or have a slip', async () => {
    await addInOrder({'Pok Pok': {}, 'Wo Hop': {}, 'Shake Shack': {address: '1 Bedford Avenue'}});
    for (const [q, name] of Object.entries({pokpk: 'Pok Pok', wohpo: 'Wo Hop', 'bedford shakesh': 'Shake Shack'})) {
        assert.deepEqual(await names(q), [name], q);
    }
});

test('too many words are refused before any statement', async () => {
    const refused = await statementsDuring(async () => {
        const {fields} = await diner.refusal('searchRestaurants', {bbox: TOWN.bbox, q: 'ab,'.repeat(21)});
        assert.deepEqual(fields, {q: 'A search can have at most 20 words.'});
    });
    assert.equal(refused.length, 0);
});

import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {MATCH_LIMITS, soughtBox} from '@sevenish/contract';
import {range} from 'es-toolkit';
import {addPerson} from '../../../test/people';
import {addPlaces, metersNorth, TOWN} from '../../../test/places';
import {startTestServer} from '../../../test/server';
import {statementsDuring} from '../../../test/statements';

const FAR_AWAY = {lat: 48.85, lng: 2.35};
const NORTH_END = metersNorth(5_000);

const server = await startTestServer();
after(() => server.stop());
const ana = await addPerson(server);
await addPlaces(server, [
    {name: 'Night Owl Noodles', address: '214 Alder Street'},
    {name: 'Colibrí', address: '8 Union Street'},
    {name: 'Half Moon'},
    {name: 'Lakeside'},
    {name: '金龍', otherNames: ['Golden Dragon']},
    {name: 'Birch Cafe', address: '10 Union Street'},
    {name: 'Sam’s Tavern'},
    {name: 'The Place'},
    {name: 'Secret Supper', status: 'pending'},
    {name: 'Chez Odile', ...FAR_AWAY},
    {name: 'Mura'},
    {name: 'Mura', ...FAR_AWAY},
    {name: 'Wren', address: null, ...NORTH_END},
    {name: 'Barista', address: null, ...NORTH_END},
    ...range(1, 40).map(house => ({name: 'Barista', address: `${house} Bedford Avenue`})),
]);

const match = async items => (await ana.call('matchPlaces', {area: TOWN.name, items})).items;
const inShort = ({match: verdict, places}) => [verdict, ...places.map(place => place.name)];

test('names are answered in order, and only one that can mean nothing else is sure', async () => {
    const cases = [
        [{name: 'night owl noodles'}, 'sure', 'Night Owl Noodles'],
        [{name: 'Halfmoon'}, 'sure', 'Half Moon'],
        [{name: 'Lake Side'}, 'sure', 'Lakeside'],
        [{name: 'Golden Dragon'}, 'sure', '金龍'],
        [{name: '金龍'}, 'sure', '金龍'],
        [{name: 'The Place'}, 'sure', 'The Place'],
        [{name: 'Colibri Rooftop'}, 'choose', 'Colibrí'],
        [{name: 'Colibri Rooftop', address: '8 Union St, Testville, NY 11215'}, 'sure', 'Colibrí'],
        [{name: 'Night Owl Noodles', address: '9 Elm Street'}, 'choose', 'Night Owl Noodles'],
        [{name: 'Mura'}, 'choose', 'Mura'],
        [{name: 'Wren', address: '4 Summit Road', bbox: soughtBox(NORTH_END)}, 'sure', 'Wren'],
        [{name: 'Wren Bistro', address: '4 Summit Road', bbox: soughtBox(NORTH_END)}, 'choose', 'Wren'],
        [{name: 'Wren', address: '8 rue des Lilas, Paris'}, 'choose', 'Wren'],
        [{name: 'Union Cafe'}, 'none'],
        [{name: 'Sam’s Grill'}, 'none'],
        [{name: 'Secret Supper'}, 'none'],
        [{name: 'Chez Odile'}, 'none'],
        [{name: 'Chez Odile', bbox: soughtBox(FAR_AWAY)}, 'sure', 'Chez Odile'],
        [{name: '🍕'}, 'none'],
        [{name: `!(a) & 'b':* <-> \\`}, 'none'],
    ];
    const found = await match(cases.map(([item]) => item));
    assert.deepEqual(
        found.map((result, at) => [cases[at][0], ...inShort(result)]),
        cases,
    );
});

test('a chain’s branch is chosen by the person, unless its address names it', async () => {
    const [bare, byAddress, byBox] = await match([
        {name: 'Barista'},
        {name: 'Barista', address: '37 Bedford Ave, Testville'},
        {name: 'Barista', address: '1 Summit Road', bbox: soughtBox(NORTH_END)},
    ]);
    assert.deepEqual([bare.match, bare.places.length], ['choose', MATCH_LIMITS.places]);
    assert.deepEqual([byAddress.match, byAddress.places[0].address], ['sure', '37 Bedford Avenue']);
    // The map may lack the branch that was saved.
    assert.deepEqual(inShort(byBox), ['choose', 'Barista']);
});

test('a full batch costs as many statements as three names, a sure name fewer, and a larger batch is refused', async () => {
    const names = count => range(count).map(at => ({name: ['Barista', 'Colibri Rooftop', `Nowhere ${at}`][at % 3]}));
    const costOf = async count => (await statementsDuring(() => match(names(count)))).length;
    assert.equal(await costOf(MATCH_LIMITS.items), await costOf(3));
    assert.equal(await costOf(1), (await costOf(3)) - 1);
    const tooMany = await ana.refusal('matchPlaces', {area: TOWN.name, items: names(MATCH_LIMITS.items + 1)});
    assert.match(tooMany.message, /at most 100 names/);
    const tooWide = await ana.refusal('matchPlaces', {
        area: TOWN.name,
        items: [{name: 'Pizza', bbox: [-80, 40, -70, 41]}],
    });
    assert.match(tooWide.message, /at most a degree/);
    assert.equal((await ana.refusal('matchPlaces', {area: 'Atlantis', items: names(1)})).code, 'UNKNOWN_AREA');
});

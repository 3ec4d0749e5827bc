import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {soughtBox} from '@sevenish/contract';
import {countBy} from 'es-toolkit';
import {importFile} from '../../server/src/features/imports/importService';
import {addPerson} from '../../server/test/people';
import {startTestServer} from '../../server/test/server';
import {readFiles} from '../../src/factories/takeout/readFiles';
import {findMatches} from '../../src/services/takeout/findMatches';
import {saveFindings} from '../../src/services/takeout/saveFindings';

const inData = (...path) => join(process.env.DATA_FOLDER, ...path);
const run = {onProgress() {}};

const server = await startTestServer();
after(server.stop);
const diner = await addPerson(server);
const api = {call: (name, input) => diner.call(name, input)};

async function importCity(file, area) {
    await importFile(server.context, inData(file), {area, now: server.clock.now()});
    const [{id: areaId}] = (await diner.call('listAreas', {q: area})).items;
    return server.db('restaurants').where({areaId, status: 'live'});
}

const brooklyn = await importCity('brooklyn.overpass.json', 'Brooklyn');
const sanFrancisco = await importCity('san-francisco.osmium.geojson', 'San Francisco');
const inBrooklyn = entries => findMatches(api, 'Brooklyn', entries, run);
const download = async ({id, name}) => ({
    name: `${name}.csv`,
    bytes: new Uint8Array(await (await diner.send('exportList', {id})).arrayBuffer()),
});

const takeout = readFiles(
    readdirSync(inData('takeout')).map(name => ({name, bytes: readFileSync(inData('takeout', name))})),
);
const findings = await inBrooklyn(takeout.entries);
const found = name => findings.find(({entry}) => entry.name === name);

test('Takeout’s files are matched against Brooklyn', () => {
    for (const name of ['Lucali', 'Haenyeo', 'Bricolage']) {
        assert.deepEqual([found(name).match, found(name).places[0].name.toLowerCase()], ['sure', name.toLowerCase()]);
    }
    assert.equal(found("Joe's Pizza").match, 'sure');
    assert.match(found("Joe's Pizza").places[0].address, /^349 5th Avenue/);
    assert.equal(found('Al Di Là').places[0].name, 'al di la Trattoria');
    assert.equal(found('Bogota Latin Bistro').places[0].name, 'Bogota');
    assert.deepEqual([found('Starbucks').match, found('Starbucks').chosenIds], ['choose', []]);
    assert.equal(found('Starbucks').places.length, brooklyn.filter(({name}) => name.startsWith('Starbucks')).length);
    assert.equal(found('Harbor Dental Clinic').match, 'none');
});

test('the pin, the address and 0,0 are left on the phone, and so is every exact position', () => {
    assert.deepEqual([takeout.entries.length, takeout.withheld], [8, 3]);
    assert.doesNotMatch(JSON.stringify(takeout), /Example|Dropped|40\.6701|73\.9801|\.\d{5}/);
});

test('lists keep their notes, and neither a second import nor a list’s own export adds anything', async () => {
    assert.equal(await saveFindings(api, findings, run), 8);
    const lists = (await diner.call('listLists', {})).items;
    assert.deepEqual(lists.map(({name, placeCount, nameCount}) => [name, placeCount + nameCount]).sort(), [
        ['Favoriten', 1],
        ['Saved places', 2],
        ['Want to go', 5],
    ]);
    const listed = await Promise.all(lists.map(({id}) => diner.call('listListPlaces', {id})));
    const notes = listed.flatMap(({items}) => items.map(({note}) => note)).filter(Boolean);
    assert.deepEqual(notes.sort(), ['Früh reservieren', 'Go at 4, cash only,\nBring wine']);
    assert.equal(await saveFindings(api, findings, run), 0);

    const exported = readFiles(await Promise.all(lists.map(download)));
    assert.equal(exported.entries.length, 8);
    assert.equal(await saveFindings(api, await inBrooklyn(exported.entries), run), 0);
});

test('Brooklyn’s own places are all found, and none is surely taken for another', async t => {
    const ways = {
        'by name': ({name}) => ({name}),
        'with an address and a box': place => ({name: place.name, address: place.address, bbox: soughtBox(place)}),
    };
    for (const [way, asSaved] of Object.entries(ways)) {
        const results = await inBrooklyn(brooklyn.map(asSaved));
        t.diagnostic(`${way}: ${JSON.stringify(countBy(results, ({match}) => match))}`);
        const missed = brooklyn.filter(({id}, at) => !results[at].places.some(place => place.id === id));
        assert.deepEqual(
            missed.map(({name}) => name),
            [],
        );
    }
});

test('a list of all Brooklyn is read back from its export as the same places', async () => {
    const {id} = await diner.call('createList', {name: 'All'});
    const filling = brooklyn.map(place => ({
        entry: {list: 'All', name: place.id, note: '=1+1\n- go'},
        chosenIds: [place.id],
    }));
    await saveFindings(api, filling, run);
    const {entries} = readFiles([await download({id, name: 'All'})]);
    const again = await inBrooklyn(entries.filter(({note, mayBePrivate}) => note === '=1+1\n- go' && !mayBePrivate));
    assert.deepEqual(again.flatMap(({chosenIds}) => chosenIds).sort(), brooklyn.map(place => place.id).sort());
    assert.equal(await saveFindings(api, again, run), 0);
});

test('no place of one city is sure in the other, with or without its address', async () => {
    for (const [area, places] of Object.entries({Brooklyn: sanFrancisco, 'San Francisco': brooklyn})) {
        const entries = places.flatMap(({name, address}) => [{name}, {name, address}]);
        const results = await findMatches(api, area, entries, run);
        assert.deepEqual(
            results.filter(({match}) => match === 'sure').map(({entry}) => entry),
            [],
        );
    }
});

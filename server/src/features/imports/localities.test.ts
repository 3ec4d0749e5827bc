import assert from 'node:assert/strict';
import {test} from 'node:test';
import {boxContains} from '@sevenish/contract';
import {importWorkshop, osmNode, overpass} from '../../../test/imports';

const {db, load, places} = await importWorkshop();

const middleOf = (name, place, lat) => ({...osmNode(Math.round(lat * 1000), name, {}, lat), tags: {name, place}});
const neighbourhoods = () => db('neighbourhoods').select('name', 'bbox').orderBy(['name', 'bbox']);

test('a place keeps its kind and its other names, each once', async () => {
    const tags = {
        amenity: 'fast_food',
        'name:en': 'Golden Dragon',
        'name:zh-Hans': '金龙',
        'name:etymology': 'A dragon',
        alt_name: 'Kam Lung; golden dragon',
        brand: '金龍',
        'brand:wikidata': 'Q1',
    };
    await load(overpass(osmNode(1, '金龍', tags)));
    assert.deepEqual(await places('otherNames', 'kind'), [
        {name: '金龍', otherNames: ['Golden Dragon', 'Kam Lung', '金龙'], kind: 'fast_food'},
    ]);
});

test('a place is in the neighbourhood of its address, or else in the nearest that reaches it', async () => {
    const file = overpass(
        osmNode(1, 'Addressed', {'addr:suburb': 'Gowanus'}, 40.7),
        osmNode(2, 'Between', {}, 40.709),
        osmNode(3, 'Far', {}, 40.8),
        middleOf('Park Slope', 'neighbourhood', 40.7),
        middleOf('Midwood', 'suburb', 40.72),
    );
    await load(file);
    assert.deepEqual(
        (await places('neighbourhood')).map(place => place.neighbourhood),
        ['Gowanus', 'Park Slope', null],
    );
    const stored = await neighbourhoods();
    assert.deepEqual(
        stored.map(({name}) => name),
        ['Gowanus', 'Midwood', 'Park Slope'],
    );
    assert.deepEqual(
        stored.map(({bbox}) => boxContains(bbox, {lat: 40.709, lng: -73.99})),
        [false, false, true],
    );

    await load(file);
    assert.deepEqual(await neighbourhoods(), stored);
    await load(overpass(middleOf('Midwood', 'quarter', 40.81)));
    assert.equal((await neighbourhoods()).length, 4);
});

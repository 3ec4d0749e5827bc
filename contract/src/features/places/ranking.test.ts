import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {SEEDED} from '../../../../server/test/arbitraries';
import {formatDistance} from './distance';
import {promoteFeatured, rankPlaces} from './ranking';

test('distance is in feet under a tenth of a mile, and in miles from there', () => {
    const shown = [0, 30, 159, 161, 1_609, 19_900].map(formatDistance);
    assert.deepEqual(shown, ['0 ft', '100 ft', '520 ft', '0.1 mi', '1.0 mi', '12.4 mi']);
});

test('featured places, here in capitals, rise as far as they may', () => {
    const promoted = order =>
        promoteFeatured([...order].map(id => ({id, featured: id < 'a'})))
            .map(({id}) => id)
            .join('');
    assert.deepEqual(['abcD', 'aB', 'abCDE', 'abcDefG'].map(promoted), ['aDbc', 'Ba', 'CDabE', 'aDbcGef']);
});

test('places rank by true distance, across the date line, and by id when level', () => {
    const places = Object.entries({far: 179.5, b: -179.9, a: -179.9}).map(([id, lng]) => ({
        id,
        lat: 0,
        lng,
        featured: false,
    }));
    assert.deepEqual(
        rankPlaces(places, {lat: 0, lng: 179.9}).map(({id}) => id),
        ['a', 'b', 'far'],
    );
});

test('promotion keeps every place, moves none by more than two, and keeps each sort in its order', () => {
    const property = fc.property(fc.array(fc.boolean(), {maxLength: 40, size: 'max'}), flags => {
        const places = flags.map((featured, rank) => ({featured, rank}));
        const ranked = promoteFeatured(places);
        for (const ofSort of [place => place.featured, place => !place.featured]) {
            assert.deepEqual(ranked.filter(ofSort), places.filter(ofSort));
        }
        ranked.forEach(({featured, rank}, position) =>
            assert.ok([0, 1, 2].includes(featured ? rank - position : position - rank)),
        );
    });
    fc.assert(property, {...SEEDED, numRuns: 500});
});

import assert from 'node:assert/strict';
import {test} from 'node:test';
import {boxCenter, boxContains, metersBetween} from '@sevenish/contract';
import {range, sortBy} from 'es-toolkit';
import fc from 'fast-check';
import {anyBox, anyPoint, SEEDED} from '../../../../test/arbitraries';
import {indexedPlace, indexOf, lookedUp, WORLD} from '../../../../test/placeIndex';
import {findBestRated} from '../bestRated';
import {atLeast} from '../filters';
import {findNearest} from '../nearest';
import {cuisineTag} from './tags';

const CUISINES = ['pizza', 'thai', 'ramen'];
const WORDS = ['golden', 'owl', 'zinc'];

const anyDetails = fc.record({
    name: fc.subarray(WORDS, {minLength: 1}).map(words => words.join(' ')),
    cuisines: fc.subarray(CUISINES),
    ratingAvg: fc.constantFrom(1, 3.5, 4.2, 5),
    ratingCount: fc.nat(3),
});
const anyPlace = fc.tuple(anyPoint, anyDetails).map(([point, details]) => ({...point, ...details}));

const idsOf = places => places.map(place => place.id);

test('after any changes, each key lists the places that have it, once', () => {
    const anyChange = fc.tuple(fc.constantFrom('a', 'b', 'c'), fc.option(anyPlace));
    const property = fc.property(fc.array(anyChange, {maxLength: 20}), changes => {
        const index = indexOf([]);
        changes.forEach(([id, place]) => (place ? index.put(indexedPlace({id, ...place})) : index.remove(id)));
        const having = isWanted => [...new Map(changes)].flatMap(([id, place]) => (place && isWanted(place) ? id : []));
        const assertLists = (listed, isWanted) => assert.deepEqual(idsOf(listed).sort(), having(isWanted).sort());

        assertLists([...index.nearestFirst(WORLD)], () => true);
        assertLists(lookedUp(index, index.withTag([cuisineTag('thai')]).among), place =>
            place.cuisines.includes('thai'),
        );
        assertLists(lookedUp(index, index.withWord(['owl']).among), place => place.name.includes('owl'));
        assertLists(lookedUp(index, index.mayHaveInName('inc')), place => place.name.includes('zinc'));
    });
    fc.assert(property, SEEDED);
});

test('among thousands of places, a page from any cursor is the brute-force one, in either order', async () => {
    const index = indexOf(
        fc.sample(anyPlace, {...SEEDED, numRuns: 4_000}).map((place, at) => ({id: `${at}`, ...place})),
    );
    const places = index.ids().map(id => index.get(id));
    const anyQuery = fc.record({box: anyBox, least: fc.nat(3), byRating: fc.boolean(), skip: fc.nat()});

    const property = fc.asyncProperty(anyQuery, async ({box, least, byRating, skip}) => {
        const matching = places
            .filter(place => boxContains(box, place) && place.tags.filter(tag => tag[0] === 'c').length >= least)
            .map(place => ({
                id: place.id,
                score: byRating ? place.score : 0,
                distance: metersBetween(boxCenter(box), place),
            }));
        const expected = sortBy(matching, [({score}) => -score, 'distance', 'id']);
        const start = skip % (expected.length + 1);
        const filter = atLeast(
            least,
            CUISINES.map(cuisine => index.withTag([cuisineTag(cuisine)])),
        );

        const find = byRating ? findBestRated : findNearest;
        const {hits} = await find(index, {box, filter, after: expected[start - 1], count: 5});
        assert.deepEqual(idsOf(hits), idsOf(expected.slice(start, start + 5)));
    });
    await fc.assert(property, {...SEEDED, numRuns: 200});
});

test('a place is looked up once, however many of a filter’s lists it is in', () => {
    const index = indexOf([{id: 'a', name: 'Ramen Ya', cuisines: ['ramen']}]);
    const tags = ['ramen', 'ramen'].map(cuisineTag);
    const {among} = atLeast(1, [index.withTag(tags), index.withWord(['ramen', 'ya'])]);
    assert.deepEqual([index.withTag(tags).among.reach, idsOf(lookedUp(index, among))], [1, ['a']]);
});

test('a walk that has paused still finds the places that were rated meanwhile', () => {
    const places = fc.sample(anyPlace, {...SEEDED, numRuns: 300}).map((place, at) => ({id: `${at}`, ...place}));
    const index = indexOf(places);
    const expected = idsOf([...index.nearestFirst(WORLD)]);
    const walk = index.nearestFirst(WORLD);
    const first = walk.next().value;
    places.forEach(place => index.put(indexedPlace({...place, ratingCount: 9})));
    assert.deepEqual(idsOf([first, ...walk]), expected);
});

test('a long look-up pauses, and then leaves out the places that were removed or moved away meanwhile', async t => {
    let now = 0;
    t.mock.method(performance, 'now', () => (now += 10));
    const places = range(100).map(at => ({id: `${at}`, name: 'Owl', lat: at / 10, lng: 0}));
    const index = indexOf(places);

    const lookingUp = index.lookUpInOrder([-1, -10, 1, 10], index.withWord(['owl']).among, Infinity);
    index.remove('98');
    index.put(indexedPlace({...places[99], lng: 50}));
    assert.deepEqual(idsOf([...(await lookingUp)]), idsOf(places.slice(0, 98)));
});

test('a search by rating lets other work run between long grades, however quick each is', async t => {
    t.mock.method(performance, 'now', () => 0);
    const index = indexOf(range(600).map(at => ({id: `${at}`, lat: at / 10, ratingAvg: 4 + (at % 2), ratingCount: 9})));
    let otherWorkRan = false;
    setImmediate(() => (otherWorkRan = true));
    await findBestRated(index, {box: WORLD, filter: atLeast(0, []), count: 600});
    assert.ok(otherWorkRan);
});

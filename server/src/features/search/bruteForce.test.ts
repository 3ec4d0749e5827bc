import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {boxCenter, boxContains, MAX_FEATURED_SHIFT, metersBetween} from '@sevenish/contract';
import {pick, sortBy} from 'es-toolkit';
import fc from 'fast-check';
import {anyBox, anyHours, anyMoment, anyPoint, anyTimeZone, isOpenByTheRows, SEEDED} from '../../../test/arbitraries';
import {addPerson} from '../../../test/people';
import {cameraPhoto, decidePhotos} from '../../../test/photos';
import {addArea, addPlaces, changePlace} from '../../../test/places';
import {startTestServer} from '../../../test/server';
import {placesWithHours} from '../places/placeQueries';

const WORLD = [-180, -90, 180, 90];
const SAME_DISTANCE_METERS = 0.001;
const CARD_COLUMNS = ['name', 'lat', 'lng', 'cuisines', 'priceLevel', 'featured', 'ratingAvg', 'ratingCount'];

const server = await startTestServer();
after(() => server.stop());
const {db} = server;
const diner = await addPerson(server);
await addArea(server, {name: 'Earth', bbox: WORLD});

const anyWord = fc.constantFrom('Golden', 'Noodles', 'Pizza', 'Owl', 'Kitchen', 'Zinc', '拉面', '100%');
const anyCuisines = fc.subarray(['pizza', 'thai', 'lebanese', 'ramen'], {maxLength: 2});
const anyAmenities = fc.subarray(['wifi', 'vegan', 'halal', 'step_free']);
const placeFields = {
    name: fc.array(anyWord, {minLength: 1, maxLength: 2}).map(words => words.join(' ')),
    cuisines: anyCuisines,
    amenities: anyAmenities,
    priceLevel: fc.constantFrom(null, 1, 2, 3, 4),
    featured: fc.boolean(),
    hours: anyHours,
};
const anyPlace = fc
    .tuple(
        anyPoint,
        fc.record({
            ...placeFields,
            timeZone: anyTimeZone,
            starCounts: fc.array(fc.constantFrom(0, 0, 1, 7), {minLength: 5, maxLength: 5}),
        }),
    )
    .map(([point, fields]) => ({...point, ...fields}));

const MEANT = {noodels: 'noodles', kithcen: 'kitchen', piza: 'pizza'};
const anySearch = fc
    .record({
        bbox: anyBox,
        limit: fc.constantFrom(1, 3, 30, 200),
        refinements: fc.array(
            fc.oneof(
                fc.record({
                    q: fc.constantFrom(
                        'pizza',
                        'olden',
                        'ow',
                        'z',
                        'owl kit',
                        '面',
                        '%',
                        'absent',
                        ...Object.keys(MEANT),
                    ),
                }),
                fc.record({cuisine: anyCuisines}),
                fc.record({amenities: anyAmenities}),
                fc.record({price: fc.subarray([1, 2, 3, 4], {maxLength: 2})}),
                fc.record({minRating: fc.constantFrom(1, 3, 3.7, 4.5, 5)}),
                fc.record({openAt: anyMoment.map(at => at.toISOString())}),
            ),
            {maxLength: 3},
        ),
    })
    .map(({refinements, ...rest}) => Object.assign(rest, ...refinements));

function bruteForce(places, {bbox, q = '', cuisine = [], amenities = [], price = [], minRating = 0, openAt}) {
    return places.filter(
        place =>
            place.status === 'live' &&
            boxContains(bbox, place) &&
            (place.name.toLowerCase().includes(MEANT[q] ?? q) || place.cuisines.includes(q)) &&
            (cuisine.length === 0 || cuisine.some(one => place.cuisines.includes(one))) &&
            (price.length === 0 || price.includes(place.priceLevel)) &&
            amenities.every(amenity => place.amenities.includes(amenity)) &&
            place.ratingAvg >= minRating &&
            (!openAt || isOpenByTheRows(place.hours, place.timeZone, new Date(openAt))),
    );
}

/** Follows the cursors, and holds each page to be the nearest of what is left. Gives the cards that it saw. */
async function assertPagesAreRight(places, search, maxPages = 6) {
    const meters = place => metersBetween(boxCenter(search.bbox), place);
    let left = sortBy(bruteForce(places, search), [meters]);
    let cursor;
    const cards = [];
    for (let page = 0; page < maxPages && cursor !== null; page++) {
        const {items, nextCursor} = await diner.call('searchRestaurants', {...search, cursor});
        const expected = left.slice(0, search.limit).map(meters);
        const stillLeft = left.filter(place => !items.some(item => item.id === place.id));
        assert.deepEqual([items.length, left.length - stillLeft.length], [expected.length, expected.length]);
        items.forEach((item, position) => {
            const first = item.featured ? position : position - MAX_FEATURED_SHIFT;
            const allowed = expected.slice(Math.max(0, first), first + MAX_FEATURED_SHIFT + 1);
            assert.ok(
                allowed.some(distance => Math.abs(distance - meters(item)) < SAME_DISTANCE_METERS),
                'out of order',
            );
        });
        assert.equal(nextCursor === null, stillLeft.length === 0);
        [left, cursor] = [stillLeft, nextCursor];
        cards.push(...items);
    }
    return cards;
}

test('every kind of search pages through the brute-force answer, at poles, ties and the date line', async () => {
    await addPlaces(server, fc.sample(anyPlace, {...SEEDED, numRuns: 800}));
    const places = await placesWithHours(db);
    const property = fc.asyncProperty(anySearch, async search => {
        await assertPagesAreRight(places, search);
    });
    await fc.assert(property, {...SEEDED, numRuns: 150, endOnFailure: true});
});

test('straight after each kind of write, every kind of search shows it', async () => {
    await db('restaurants').delete();
    const ids = await addPlaces(server, fc.sample(anyPlace, {...SEEDED, numRuns: 12}));
    const photo = await cameraPhoto();
    let author = await addPerson(server);
    const writes = {
        edit: (id, place) => changePlace(server, id, pick(place, Object.keys(placeFields))),
        move: (id, {lat, lng}) => changePlace(server, id, {lat, lng}),
        hide: id => changePlace(server, id, {status: 'hidden'}),
        restore: id => changePlace(server, id, {status: 'live'}),
        rate: id => diner.call('rateRestaurant', {id, stars: 2}),
        rateAgain: id => author.call('rateRestaurant', {id, stars: 5}),
        removeRating: id => diner.call('removeRating', {id}),
        approvePhoto: async restaurantId =>
            decidePhotos(server, await author.call('uploadPhoto', {restaurantId, photo})),
        async deleteAccount() {
            await author.call('deleteAccount');
            author = await addPerson(server);
        },
    };

    const property = fc.asyncProperty(fc.constantFrom(...ids), anyPlace, anyMoment, async (id, newDetails, at) => {
        for (const [kind, write] of Object.entries(writes)) {
            await write(id, newDetails);
            const places = await placesWithHours(db);
            const place = places.find(other => other.id === id);
            const ownTraits = [
                {q: place.name.toLowerCase().split(' ')[0]},
                {cuisine: place.cuisines},
                {amenities: place.amenities, minRating: place.ratingAvg || undefined},
                {openAt: at.toISOString()},
            ];
            for (const traits of ownTraits) {
                await assertPagesAreRight(places, {bbox: WORLD, limit: 30, ...traits});
            }
            const card = (await assertPagesAreRight(places, {bbox: WORLD, limit: 30})).find(other => other.id === id);
            if (kind !== 'hide') {
                assert.deepEqual(pick(card, CARD_COLUMNS), pick(place, CARD_COLUMNS), kind);
                assert.equal(card.photos.length, kind === 'approvePhoto' ? 1 : 0, kind);
            }
        }
    });
    await fc.assert(property, {...SEEDED, numRuns: 5, endOnFailure: true});
});

import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {boxCenter, boxContains, MAX_FEATURED_SHIFT, metersBetween, ratingScore} from '@sevenish/contract';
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
    otherNames: fc.constantFrom([], [], ['Dragon']),
    address: fc.constantFrom(null, '12 Bedford Avenue', '3 Court Street'),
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

const MEANT = {noodels: 'noodles', kithcen: 'kitchen', piza: 'pizza', zink: 'zinc', bedphord: 'bedford'};
const SPARE = 'absent';
const FILLER = ['the', 'restaurant'];
const CHIPS = ['wifi', 'cheap', 'best'];
const TYPED_WORDS = ['golden', 'owl', 'pizza', 'thai', 'bedford', 'dragon', SPARE, ...Object.keys(MEANT), ...CHIPS];
const anyText = fc.oneof(
    fc.constantFrom('pizza', 'olden', 'ow', 'z', 'owl kit', 'the owl restaurant', '面', '%'),
    ...[1, 2, 3].map(length =>
        fc.shuffledSubarray(TYPED_WORDS, {minLength: length, maxLength: length}).map(words => words.join(' ')),
    ),
);
const anySearch = fc
    .record({
        bbox: anyBox,
        q: fc.oneof(fc.constant(undefined), anyText, anyText),
        limit: fc.constantFrom(1, 3, 30, 200),
        refinements: fc.array(
            fc.oneof(
                fc.record({sort: fc.constant('rating')}),
                fc.record({unknown: fc.subarray(['hours', 'price', 'rating', 'amenities'])}),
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

const wordsIn = text => text?.toLowerCase().split(' ') ?? [];

/** The tests of a text, from the strictest to the most forgiving. */
function waysOfMatching(q) {
    const typed = wordsIn(q).filter(word => !CHIPS.includes(word) && !FILLER.includes(word));
    const meant = typed.map(word => MEANT[word] ?? word);
    const namesOf = place => [place.name, ...place.otherNames];
    const unmatched = (place, words) => {
        const own = [...namesOf(place), place.address, ...place.cuisines].flatMap(wordsIn);
        return words.filter(word => !own.some(other => other.startsWith(word)));
    };
    const isDistinctive = word => !['pizza', 'thai', 'noodles', 'kitchen'].includes(word);
    function hasSpareWord(place) {
        const [spare, ...others] = unmatched(place, meant);
        const names = namesOf(place)
            .map(wordsIn)
            .filter(words => words.some(word => meant.includes(word) && isDistinctive(word)));
        return (
            others.length === 0 &&
            names.some(words => !isDistinctive(spare) || words.every(word => meant.includes(word)))
        );
    }
    return [
        place => unmatched(place, typed).length === 0 || namesOf(place).some(name => name.toLowerCase().includes(q)),
        place => unmatched(place, meant).length === 0,
        hasSpareWord,
    ];
}

function passesFilters(place, {q, cuisine = [], amenities = [], price = [], minRating = 0, openAt, unknown = []}) {
    const excused = (detail, isUntold) => unknown.includes(detail) && isUntold;
    const costs = levels => levels.includes(place.priceLevel) || excused('price', !place.priceLevel);
    const has = amenity => place.amenities.includes(amenity) || excused('amenities', !place.lacks.includes(amenity));
    return (
        (cuisine.length === 0 || cuisine.some(one => place.cuisines.includes(one))) &&
        (price.length === 0 || costs(price)) &&
        (!wordsIn(q).includes('cheap') || costs([1])) &&
        amenities.every(has) &&
        (!wordsIn(q).includes('wifi') || has('wifi')) &&
        (place.ratingAvg >= minRating || excused('rating', place.ratingCount === 0)) &&
        (!openAt ||
            isOpenByTheRows(place.hours, place.timeZone, new Date(openAt)) ||
            excused('hours', place.hours.length === 0))
    );
}

function bruteForce(places, search) {
    const inBox = places.filter(place => place.status === 'live' && boxContains(search.bbox, place));
    const ways = waysOfMatching(search.q);
    const way = ways.find(matches => inBox.some(matches));
    const found = inBox.filter(place => way?.(place) && passesFilters(place, search));
    return {found, approximate: found.length > 0 && way !== ways[0]};
}

/** Follows the cursors, and holds each page to be the first of what is left. Gives the cards that it saw. */
async function assertPagesAreRight(places, search, maxPages = 6) {
    const byRating = search.sort === 'rating' || wordsIn(search.q).includes('best');
    const shift = byRating ? 0 : MAX_FEATURED_SHIFT;
    const score = place => (byRating ? ratingScore(place) : 0);
    const meters = place => metersBetween(boxCenter(search.bbox), place);
    const ranksAs = (one, other) =>
        score(one) === score(other) && Math.abs(meters(one) - meters(other)) < SAME_DISTANCE_METERS;
    const answer = bruteForce(places, search);
    let left = sortBy(answer.found, [place => -score(place), meters]);
    let cursor;
    const cards = [];
    for (let page = 0; page < maxPages && cursor !== null; page++) {
        const {items, nextCursor, approximate} = await diner.call('searchRestaurants', {...search, cursor});
        const expected = left.slice(0, search.limit);
        const stillLeft = left.filter(place => !items.some(item => item.id === place.id));
        assert.deepEqual([items.length, left.length - stillLeft.length], [expected.length, expected.length]);
        items.forEach((item, position) => {
            const first = item.featured ? position : position - shift;
            const allowed = expected.slice(Math.max(0, first), first + shift + 1);
            assert.ok(
                allowed.some(place => ranksAs(place, item)),
                'out of order',
            );
        });
        assert.deepEqual([nextCursor === null, approximate], [stillLeft.length === 0, answer.approximate]);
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
    await fc.assert(property, {...SEEDED, numRuns: 250, endOnFailure: true});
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

import assert from 'node:assert/strict';
import {test} from 'node:test';
import {CUISINES, NEED_TOPICS, NO_NEEDS, PLACE_KINDS, questionOn, weekSpans} from '@sevenish/contract';
import {compact, range, uniq} from 'es-toolkit';
import fc from 'fast-check';
import {anyHours, anyMoment, anyTimeZone, isOpenByTheRows, SEEDED} from '../../../test/arbitraries';
import {everyDay, metersNorth, TOWN_CENTER} from '../../../test/places';
import {suggestPlaces} from './suggestPlaces';

const ALWAYS = everyDay('00:00', '00:00');
const DINNER = {
    meal: 'dinner',
    times: ['2027-01-16T00:00:00Z'],
    center: TOWN_CENTER,
    needs: NO_NEEDS,
    tastes: new Map(),
    ballotIds: [],
};

function aPlace(name, {hours = ALWAYS, timeZone = 'America/New_York', ...fields} = {}) {
    const blank = {priceLevel: null, cuisines: [], ratingAvg: 0, ratingCount: 0};
    return {id: name, name, ...TOWN_CENTER, ...blank, hours, schedule: {timeZone, spans: weekSpans(hours)}, ...fields};
}

const namesFor = (places, occasion = {}) => suggestPlaces(places, {...DINNER, ...occasion}).map(({name}) => name);

const anyAnswer = topic => fc.constantFrom(undefined, ...questionOn(topic).answers.map(([fact]) => fact));
const anyPlace = fc
    .record({
        id: fc.uuid(),
        name: fc.constantFrom(...'Alba Birch Cedar Dune Elm Fig Gorse Heath Iris Juniper Kelp Larch'.split(' ')),
        cuisines: fc.uniqueArray(fc.constantFrom(...CUISINES), {maxLength: 2}),
        kind: fc.constantFrom(undefined, ...PLACE_KINDS),
        facts: fc.tuple(...NEED_TOPICS.map(anyAnswer)).map(compact),
        priceLevel: fc.constantFrom(null, 1, 2, 3, 4),
        featured: fc.boolean(),
        hours: fc.oneof(anyHours, fc.constantFrom([], ALWAYS)),
        timeZone: anyTimeZone,
        taste: fc.record(
            {onCrewList: fc.boolean(), runnerUp: fc.boolean(), justWent: fc.boolean()},
            {requiredKeys: []},
        ),
    })
    .map(fields => aPlace(fields.name, fields));
const anyNeeds = fc.record({
    amenities: fc.subarray(NEED_TOPICS, {maxLength: 3}),
    maxPrice: fc.constantFrom(null, 1, 2, 3),
});

test('no suggestion breaks a known need or is known to be closed, however fond of it the group is', () => {
    const anyTown = fc.uniqueArray(anyPlace, {minLength: 8, maxLength: 24, selector: ({id}) => id});
    const anyTimes = fc.array(anyMoment, {minLength: 1, maxLength: 2});
    let suggested = 0;
    fc.assert(
        fc.property(anyTown, anyNeeds, anyTimes, (places, needs, moments) => {
            const occasion = {
                ...DINNER,
                needs,
                times: moments.map(moment => moment.toISOString()),
                tastes: new Map(places.map(({id, taste}) => [id, taste])),
                ballotIds: [places[0].id],
            };
            const picks = suggestPlaces(places, occasion);
            suggested += picks.length;
            for (const {facts, priceLevel, hours, schedule, taste, reasons, unknowns} of picks) {
                assert.ok(!needs.amenities.some(need => facts.includes(`no_${need}`)));
                assert.ok((priceLevel ?? 0) <= (needs.maxPrice ?? 4));
                const meal = moments.flatMap(start =>
                    [0, 30, 60, 89].map(minutes => new Date(+start + minutes * 60_000)),
                );
                assert.ok(hours.length === 0 || meal.every(at => isOpenByTheRows(hours, schedule.timeZone, at)));
                assert.equal(unknowns.includes('Hours unknown'), hours.length === 0);
                assert.ok(reasons.length > 0 && !taste.justWent);
            }
            const inDoubt = picks.map(({unknowns}) => unknowns.length > 0);
            assert.deepEqual(inDoubt, inDoubt.toSorted());
            const names = [places[0], ...picks].map(({name}) => name);
            assert.deepEqual(names, uniq(names));
            const flipped = places.map(place => ({...place, featured: !place.featured}));
            assert.deepEqual(
                suggestPlaces(flipped, occasion).map(({id}) => id),
                picks.map(({id}) => id),
            );
        }),
        {...SEEDED, numRuns: 200},
    );
    assert.ok(suggested > 300, `only ${suggested} were suggested`);
});

test('each cuisine comes once before any comes twice, counting the ballot and a cuisine’s varieties', () => {
    const cuisines = {Alba: 'thai', Birch: 'thai', Cedar: 'sushi', Dune: 'ramen', Elm: 'greek'};
    const places = Object.entries(cuisines).map(([name, cuisine], index) =>
        aPlace(name, {cuisines: [cuisine], ...metersNorth(100 * index)}),
    );
    assert.deepEqual(namesFor(places, {ballotIds: ['Alba']}), ['Cedar', 'Elm', 'Birch', 'Dune']);
});

test('two places are alike if each cooks the other’s main cuisine, or if only a name says so', () => {
    const cuisines = {
        Alba: ['italian', 'pizza'],
        Birch: ['pizza', 'italian'],
        Cedar: ['steak'],
        'Tad’s Steaks': [],
        Elm: [],
    };
    const places = Object.keys(cuisines).map((name, index) =>
        aPlace(name, {cuisines: cuisines[name], ...metersNorth(100 * index)}),
    );
    assert.deepEqual(namesFor(places), ['Alba', 'Cedar', 'Elm', 'Birch', 'Tad’s Steaks']);
});

test('two favourites that are in doubt follow the sure places, however many those are', () => {
    const sure = ['Alba', 'Birch', 'Cedar', 'Dune', 'Elm', 'Fig'];
    const listed = ['Gorse', 'Heath', 'Iris'];
    const places = [...listed.map(name => aPlace(name, {hours: []})), ...sure.map(name => aPlace(name))];
    const tastes = new Map(listed.map(id => [id, {onCrewList: true}]));
    assert.deepEqual(namesFor(places, {tastes}), [...sure.slice(0, 4), 'Gorse', 'Heath']);
    assert.deepEqual(namesFor(places, {tastes, meal: 'late dinner'}), sure);
});

test('a meal gets places that serve it, and a table before a counter or a chain', () => {
    const places = [
        aPlace('Scoops', {cuisines: ['ice_cream'], kind: 'cafe'}),
        aPlace('Dunk', {cuisines: ['donuts', 'coffee'], kind: 'fast_food'}),
        aPlace('Beans', {kind: 'cafe'}),
        ...range(2).map(id => aPlace('Patty', {id, cuisines: ['burger'], kind: 'fast_food'})),
        aPlace('Slice', {cuisines: ['pizza'], kind: 'fast_food', ...metersNorth(300)}),
        aPlace('Alba', {cuisines: ['diner'], kind: 'restaurant', ...metersNorth(900)}),
    ];
    assert.deepEqual(namesFor(places), ['Alba', 'Slice', 'Patty']);
    assert.deepEqual(namesFor(places, {meal: 'breakfast'}).slice(0, 2), ['Alba', 'Beans']);
    const sushi = aPlace('Sushi', {cuisines: ['sushi'], kind: 'restaurant'});
    assert.deepEqual(namesFor([sushi, places[2]], {meal: 'breakfast'}), ['Beans', 'Sushi']);
});

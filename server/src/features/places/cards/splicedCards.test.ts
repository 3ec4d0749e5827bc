import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {endpoints, openStateAt} from '@sevenish/contract';
import fc from 'fast-check';
import {addPlaces, everyDay} from '../../../../test/places';
import {startTestServer} from '../../../../test/server';
import {cardsByIds} from './cardQueries';
import {readSchedule} from '../hours/schedules';
import {cardPage, listWithPlaces} from './splicedCards';

const server = await startTestServer();
after(server.stop);

const NOW = new Date('2027-01-08T23:30:00Z');
const THEN = new Date('2027-01-09T15:00:00Z');
const awkwardText = fc.string({
    unit: fc.constantFrom('a', 'é', '龍', '🍕', '"', '\\', '}', ']', ',', '\u2028', '$&'),
    minLength: 1,
    maxLength: 20,
});
const places = fc.array(
    fc.record({
        name: awkwardText.map(text => `A${text}z`),
        priceLevel: fc.constantFrom(null, 2),
        hours: fc.constantFrom([], everyDay('18:00', '02:00'), everyDay('00:00', '00:00')),
    }),
    {maxLength: 3},
);
const readAs = (name, {text}) => endpoints[name].output.validateSync(JSON.parse(text), {strict: true});

test('spliced cards fit the contract, and equal the cards that are built as objects', async () => {
    const property = fc.asyncProperty(places, awkwardText, async (given, title) => {
        const ids = await addPlaces(server, given);
        const stored = await server.db('searchRows').whereIn('id', ids);
        const byId = await cardsByIds({db: server.db, clock: {now: () => NOW}}, ids);
        const cards = stored.map(row => byId.get(row.id));
        assert.deepEqual(
            ids.map(placeId => byId.get(placeId).name),
            given.map(place => place.name),
        );

        assert.deepEqual(readAs('listSavedPlaces', cardPage({items: stored, nextCursor: 'next'}, NOW)), {
            items: cards,
            nextCursor: 'next',
        });

        const found = readAs(
            'searchRestaurants',
            cardPage({items: stored, nextCursor: null, approximate: false, cut: false}, NOW, THEN),
        );
        assert.deepEqual(
            found.items,
            cards.map((card, index) => ({
                ...card,
                openStateThen: openStateAt(readSchedule(stored[index].schedule), THEN),
            })),
        );

        const days = {today: {date: '2027-01-08', endsAt: THEN.toISOString()}, markedDays: []};
        const fields = {id: randomUUID(), title, endsAt: THEN.toISOString()};
        const overview = listWithPlaces(
            days,
            'tonight',
            stored.map(place => ({fields, place})),
            NOW,
        );
        assert.deepEqual(readAs('getHappeningOverview', overview), {
            ...days,
            tonight: cards.map(place => ({...fields, place})),
        });
    });
    await fc.assert(property, {seed: 7, numRuns: 25});
});

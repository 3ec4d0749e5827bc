import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {FITS} from './fit';
import {bestTime, leaderOf, MEAL_HOURS, passedOverIn, rankByVotes} from './tally';
import {
    defaultTitle,
    describeMealHours,
    formatHeadcount,
    formatMealTime,
    formatMove,
    formatTally,
    formatTimeChoice,
    formatTurnout,
} from './wording';

const placesOf = (...tallies) =>
    tallies.map(([yes, fine, no, hoursByTime = ['open']], index) => ({index, tally: {yes, fine, no}, hoursByTime}));

test('the winner suits the most, then has the fewest No, then the most Yes, then came first', () => {
    const winnerOf = (...tallies) => leaderOf(placesOf(...tallies))?.index;
    assert.equal(winnerOf([3, 0, 0], [0, 4, 2]), 1);
    assert.equal(winnerOf([3, 0, 1], [0, 3, 0]), 1);
    assert.equal(winnerOf([1, 2, 1], [2, 1, 1]), 1);
    assert.equal(winnerOf([0, 1, 0], [2, 1, 1], [2, 1, 1]), 1);
    assert.equal(winnerOf([0, 0, 0], [0, 1, 9]), 1);
    assert.equal(winnerOf([0, 0, 2], [0, 0, 0]), undefined);
});

test('a place that is closed at every time on offer can’t win', () => {
    assert.equal(leaderOf(placesOf([3, 0, 0, ['closed', 'closed']], [1, 0, 2, ['closed', 'unknown']])).index, 1);
});

test('a place known not to suit someone never wins by itself over one that does, and the votes settle the rest', () => {
    const aPlace = fc.record({
        tally: fc.record({yes: fc.nat(2), fine: fc.nat(1), no: fc.nat(2)}),
        hoursByTime: fc.tuple(fc.constantFrom(...MEAL_HOURS)),
        fit: fc.constantFrom(...FITS),
    });
    fc.assert(
        fc.property(fc.array(aPlace, {maxLength: 6}), places => {
            const open = places.filter(({hoursByTime}) => hoursByTime[0] !== 'closed');
            const liked = rankByVotes(open.filter(({tally}) => tally.yes + tally.fine > 0));
            const maySuit = liked.filter(({fit}) => fit !== 'no');
            const winner = leaderOf(places);
            if (maySuit.length > 0 || open.some(({fit}) => fit === 'yes')) {
                assert.notEqual(winner?.fit, 'no');
                assert.equal(winner, maySuit[0]);
            } else {
                assert.equal(winner, liked[0]);
            }
            assert.equal(passedOverIn(places) ?? winner, liked[0]);
            assert.equal(passedOverIn(places)?.fit ?? 'no', 'no');
        }),
        {seed: 22, numRuns: 1000},
    );
});

test('no time at which the place may be open suits more than the best, or as many and comes earlier', () => {
    const aTime = fc.record({hour: fc.nat(200), count: fc.nat(3), hours: fc.constantFrom(...MEAL_HOURS)});
    fc.assert(
        fc.property(fc.uniqueArray(aTime, {maxLength: 6, selector: ({hour}) => hour}), drawn => {
            const times = drawn.map(time => ({...time, startsAt: new Date(time.hour * 3_600_000).toISOString()}));
            const best = bestTime(
                times,
                times.map(({hours}) => hours),
            );
            const possible = times.filter(({hours}) => hours !== 'closed');
            assert.ok(best ? possible.includes(best) : possible.length === 0);
            assert.ok(
                possible.every(({count, hour}) => count < best.count || (count === best.count && hour >= best.hour)),
            );
        }),
        {seed: 20},
    );
});

test('places that suit nobody still rank by the fewest No', () => {
    assert.deepEqual(
        rankByVotes(placesOf([0, 0, 2], [0, 0, 1], [1, 0, 0])).map(({index}) => index),
        [2, 1, 0],
    );
});

test('a meal’s day and time are the place’s', () => {
    const inLosAngeles = (startsAt, now) => formatMealTime({startsAt, utcOffset: -480}, new Date(now));
    assert.equal(inLosAngeles('2027-01-16T03:15Z', '2027-01-15T09:00Z'), 'Tonight, 7:15 PM');
    assert.equal(inLosAngeles('2027-01-16T03:00Z', '2027-01-15T07:59Z'), 'Tomorrow (Fri), 7 PM');
    assert.equal(inLosAngeles('2027-01-15T20:00Z', '2027-01-16T00:30Z'), 'Today, noon');
    assert.equal(inLosAngeles('2027-01-16T03:00Z', '2027-01-12T12:00Z'), 'Fri, Jan 15, 7 PM');
    assert.equal(inLosAngeles('2027-01-16T08:05Z', '2027-01-16T07:50Z'), 'Tonight, 12:05 AM');
    assert.equal(inLosAngeles('2027-01-16T08:05Z', '2027-01-15T09:00Z'), 'Tomorrow (Sat), 12:05 AM');
    assert.equal(defaultTitle({startsAt: '2027-01-16T08:05Z', utcOffset: -480}), 'Friday late dinner');
});

test('times on offer, moves and hours name their days', () => {
    const now = new Date('2027-01-15T23:04Z');
    const times = ['16T00:00', '16T01:00', '16T17:30', '23T00:00'].map(at => ({
        startsAt: `2027-01-${at}Z`,
        utcOffset: -300,
    }));
    assert.deepEqual(
        times.map(time => formatTimeChoice(time, now)),
        ['Tonight 7 PM', 'Tonight 8 PM', 'Sat 12:30 PM', 'Fri, Jan 22, 7 PM'],
    );
    assert.deepEqual([defaultTitle(times[0]), defaultTitle(times[2])], ['Friday dinner', 'Saturday lunch']);
    assert.equal(formatMove(times[0], times[1]), 'from 7 PM to 8 PM');
    assert.equal(formatMove(times[0], times[3]), 'from Fri, Jan 15, 7 PM to Fri, Jan 22, 7 PM');
    const labelOf = (...hoursByTime) =>
        describeMealHours({hoursByTime}, {state: 'open', times: times.slice(0, 3)}, now).label;
    assert.equal(labelOf('open', 'open', 'open'), 'Open at all three times');
    assert.equal(labelOf('open', 'open', 'closed'), 'Not open Sat 12:30 PM');
    assert.equal(labelOf('open', 'unknown', 'open'), 'Hours unknown');
});

test('the tally and the time left are put in few words', () => {
    assert.equal(formatTally({yes: 1, fine: 0, no: 2}), '1 yes, 2 no');
    assert.equal(formatTally({yes: 0, fine: 0, no: 0}), 'No votes');
    const plan = {state: 'open', votedCount: 3, voterCount: 4, closesAt: '2027-01-15T18:00Z'};
    const lines = ['15T17:59:30', '15T17:48', '15T14:10', '12T12:00'].map(at =>
        formatTurnout(plan, new Date(`2027-01-${at}Z`)),
    );
    assert.deepEqual(
        lines,
        ['1 min', '12 min', '3 hours', '3 days'].map(left => `3 of 4 voted · closes in ${left}`),
    );
});

test('the headcount of a plan that is over says what people answered, and not who went', () => {
    for (const [over, headcount, maybeCount, unansweredCount, words] of [
        [false, 0, 0, 5, '0 going · 5 not answered'],
        [true, 0, 0, 5, '5 didn’t answer'],
        [true, 3, 1, 2, '3 planned to go · 1 maybe · 2 didn’t answer'],
        [true, 0, 0, 0, 'Nobody planned to go'],
    ]) {
        assert.equal(formatHeadcount({over, headcount, maybeCount, unansweredCount}), words);
    }
});

import assert from 'node:assert/strict';
import {test} from 'node:test';
import {leaderOf, rankByVotes} from './tally';
import {formatMealTime, formatTally, formatTurnout} from './wording';

const placesOf = (...tallies) => tallies.map(([yes, fine, no], index) => ({index, tally: {yes, fine, no}}));

test('the winner suits the most, then has the fewest No, then the most Yes, then came first', () => {
    const winnerOf = (...tallies) => leaderOf(placesOf(...tallies))?.index;
    assert.equal(winnerOf([3, 0, 0], [0, 4, 2]), 1);
    assert.equal(winnerOf([3, 0, 1], [0, 3, 0]), 1);
    assert.equal(winnerOf([1, 2, 1], [2, 1, 1]), 1);
    assert.equal(winnerOf([0, 1, 0], [2, 1, 1], [2, 1, 1]), 1);
    assert.equal(winnerOf([0, 0, 0], [0, 1, 9]), 1);
    assert.equal(winnerOf([0, 0, 2], [0, 0, 0]), undefined);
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
    assert.equal(inLosAngeles('2027-01-16T03:00Z', '2027-01-15T07:59Z'), 'Tomorrow, 7 PM');
    assert.equal(inLosAngeles('2027-01-15T20:00Z', '2027-01-16T00:30Z'), 'Today, noon');
    assert.equal(inLosAngeles('2027-01-16T03:00Z', '2027-01-12T12:00Z'), 'Fri, Jan 15, 7 PM');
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

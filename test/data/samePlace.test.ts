import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {comparePlaces} from '../../server/src/features/places/samePlace/comparePlaces';

const lines = readFileSync(join(process.env.DATA_FOLDER, 'same-place.jsonl'), 'utf8').trim().split('\n');
const pairs = lines.map(line => JSON.parse(line));

const HALVES = {
    'the half that the rule was tuned on': pairs.filter((_, index) => index % 2 === 0),
    'the other half': pairs.filter((_, index) => index % 2 === 1),
    'all pairs': pairs,
};

/** The pairs have no positions, so they are judged both without any and as next-door neighbours. */
function judge(half, positions) {
    const listing = (given, position) => ({...given, contactPhone: given.phone, ...position});
    const judged = half.map(({a, b, same}) => ({
        same,
        verdict: comparePlaces(listing(a, positions[0]), listing(b, positions[1])),
    }));
    const found = judged.filter(({verdict}) => verdict !== 'different');
    const sure = judged.filter(({verdict}) => verdict === 'sure');
    const right = list => list.filter(({same}) => same).length;
    return {f1: (2 * right(found)) / (found.length + right(judged)), sure: sure.length, sureAndRight: right(sure)};
}

for (const [how, positions] of Object.entries({
    'without positions': [],
    '22 m apart': [
        {lat: 40, lng: 0},
        {lat: 40.0002, lng: 0},
    ],
})) {
    test(`real pairs ${how} are matched with an F1 of 0.92, and 98% of the sure ones are right`, t => {
        for (const [name, half] of Object.entries(HALVES)) {
            const {f1, sure, sureAndRight} = judge(half, positions);
            t.diagnostic(`${name}: F1 ${f1.toFixed(3)}, ${sureAndRight} of ${sure} sure ones right`);
            assert.ok(f1 >= 0.92, name);
        }
        const {sure, sureAndRight} = judge(pairs, positions);
        assert.ok(sure > 90 && sureAndRight / sure >= 0.98);
    });
}

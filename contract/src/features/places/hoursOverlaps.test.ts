import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {weekSpans} from './hours';
import {findOverlaps} from './hoursOverlaps';

test('hours overlap exactly when joining them loses minutes', () => {
    const time = fc.constantFrom('00:00', '02:00', '11:30', '14:00', '18:00', '23:59');
    const row = fc.record({weekday: fc.nat(6), opens: time, closes: time});
    const minutesIn = spans => spans.reduce((sum, [start, end]) => sum + end - start, 0);
    fc.assert(
        fc.property(fc.array(row, {maxLength: 5}), hours => {
            const apart = minutesIn(hours.flatMap(each => weekSpans([each])));
            assert.equal(findOverlaps(hours).length > 0, minutesIn(weekSpans(hours)) < apart);
        }),
        {seed: 7, numRuns: 500},
    );
});

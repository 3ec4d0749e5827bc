import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {ageOn} from './age';

const asText = date => date.toISOString().slice(0, 10);

test('29 February counts from 1 March, and from the day itself in a leap year', () => {
    const ages = ['2025-02-28', '2025-03-01', '2028-02-28', '2028-02-29'].map(today => ageOn(today, '2012-02-29'));
    assert.deepEqual(ages, [12, 13, 15, 16]);
});

test('a person is n from their nth birthday until the eve of the next', () => {
    const births = fc.date({min: new Date('1900-01-01'), max: new Date('2100-01-01'), noInvalidDate: true});
    fc.assert(
        fc.property(births, fc.integer({min: -1, max: 120}), fc.nat(364), (born, age, days) => {
            // Date.UTC rolls a missing 29 February over to 1 March.
            const after = (years, extraDays) =>
                asText(
                    new Date(
                        Date.UTC(born.getUTCFullYear() + years, born.getUTCMonth(), born.getUTCDate() + extraDays),
                    ),
                );
            for (const today of [after(age, 0), after(age, days), after(age + 1, -1)]) {
                assert.equal(ageOn(today, asText(born)), age);
            }
        }),
        {seed: 13, numRuns: 5000},
    );
});

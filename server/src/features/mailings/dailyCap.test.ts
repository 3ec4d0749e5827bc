import assert from 'node:assert/strict';
import {test} from 'node:test';
import {countBy} from 'es-toolkit';
import fc from 'fast-check';
import {earliestSending, MAIL_CAP} from './dailyCap';

const HOUR_MS = 3_600_000;

const claims = fc.record({
    senderId: fc.constantFrom('ana', 'ben', 'cleo', null),
    link: fc.constantFrom('lunch', 'dinner', 'supper'),
    isReliedOn: fc.boolean(),
    secondsLater: fc.nat(600),
});

test('in any day, other mail keeps to the cap, and an outcome that is relied on waits an hour at most', () => {
    const property = fc.property(fc.array(claims, {minLength: 40, maxLength: 120}), day => {
        const sent = [];
        let now = new Date('2026-06-12T00:00:00Z');
        for (const claim of day) {
            now = new Date(+now + 1000 * claim.secondsLater);
            const wait = earliestSending(claim, sent, now) - now;
            assert.ok(!claim.isReliedOn || (wait >= 0 && wait <= HOUR_MS));
            if (wait === 0) {
                sent.push({...claim, sentAt: now.toISOString()});
            }
        }
        const others = sent.filter(({isReliedOn}) => !isReliedOn);
        const bySender = countBy(
            others.flatMap(({senderId}) => senderId ?? []),
            String,
        );
        assert.ok(others.length <= MAIL_CAP.aDay);
        assert.ok(Object.values(bySender).every(count => count <= MAIL_CAP.fromOnePerson));
    });
    fc.assert(property, {seed: 23});
});

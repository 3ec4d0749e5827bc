import {range} from 'es-toolkit';
import fc from 'fast-check';
import {dayAndTime, dayOrTime, needsSeparator} from './chatWording';
import {shortened, withMessage, withNewestPage} from './thread';

const PAGE = 4;

function newestPage(count: number) {
    const items = range(count, Math.max(0, count - PAGE), -1).map(seq => ({seq}));
    return {items, nextCursor: count > PAGE ? 'older' : null};
}

it('holds an unbroken run up to the newest message after catching up, whichever frames were lost, late or repeated', () => {
    const step = fc.tuple(fc.constantFrom('live', 'live', 'lost', 'lost', 'late', 'stalePage', 'leave'), fc.nat(3));
    const property = fc.property(fc.array(step, {maxLength: 60, size: 'max'}), steps => {
        let count = 1;
        let tail = withNewestPage(undefined, newestPage(count));
        for (const [kind, lag] of steps) {
            const earlier = Math.max(1, count - lag);
            tail = {
                live: () => withMessage(tail, {seq: ++count}),
                lost: () => ++count && tail,
                late: () => withMessage(tail, {seq: earlier}),
                stalePage: () => withNewestPage(tail, newestPage(earlier)),
                leave: () => shortened(tail, PAGE),
            }[kind]();
        }
        const {messages, hasOlder, completeSeq} = withNewestPage(tail, newestPage(count));
        expect(messages.map(({seq}) => seq)).toEqual(range(messages[0].seq, count + 1));
        expect({hasOlder, completeSeq}).toEqual({hasOlder: messages[0].seq > 1, completeSeq: count});
    });
    fc.assert(property, {seed: 4, numRuns: 500});
});

describe('times in a thread', () => {
    const now = new Date('2027-01-15T00:10');

    it.each([
        ['2027-01-15T00:05', 'Today 12:05 AM', '12:05 AM'],
        ['2027-01-14T23:55', 'Yesterday 11:55 PM', 'Yesterday'],
        ['2027-01-09T18:31', 'Saturday 6:31 PM', 'Saturday'],
        ['2027-01-08T18:31', 'Jan 8 6:31 PM', 'Jan 8'],
        ['2026-12-31T18:31', 'Dec 31, 2026 6:31 PM', 'Dec 31, 2026'],
    ])('words %s', (instant, long, short) => {
        expect([dayAndTime(instant, now), dayOrTime(instant, now)]).toEqual([long, short]);
    });

    it('separates at midnight and after an hour’s pause', () => {
        expect(needsSeparator('2027-01-15T00:01', '2027-01-14T23:59')).toBe(true);
        expect(needsSeparator('2027-01-15T19:00', '2027-01-15T18:00')).toBe(true);
        expect(needsSeparator('2027-01-15T18:59', '2027-01-15T18:00')).toBe(false);
    });
});

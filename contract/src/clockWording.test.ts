import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
    describeHappyHour,
    describeOpenState,
    formatDistance,
    formatMealDate,
    formatMealTime,
    formatMinuteOfDay,
    formatMove,
    formatPostTimes,
    formatSpanBriefly,
    onReadersClock,
    set24HourClock,
    timeOnReadersClock,
} from '.';

function on24Hours(read) {
    set24HourClock(true);
    try {
        return read();
    } finally {
        set24HourClock(false);
    }
}

const startAt = minutes => ({startsAt: new Date(Date.UTC(2027, 0, 15, 0, minutes)).toISOString(), utcOffset: 0});

test('hours and posts are worded on the 24-hour clock', () => {
    on24Hours(() => {
        assert.deepEqual([0, 30, 540, 720, 1110].map(formatMinuteOfDay), [
            'midnight',
            '00:30',
            '09:00',
            '12:00',
            '18:30',
        ]);
        assert.equal(formatSpanBriefly({opens: '16:00', closes: '22:00'}), '16:00 – 22:00');
        assert.equal(formatPostTimes({startTime: '19:30', endTime: '22:00'}), '19:30 – 22:00');
    });
});

test('at any time of day, what the server worded reads as if the phone had worded it', () => {
    for (let minutes = 0; minutes < 24 * 60; minutes += 5) {
        const [start, later] = [startAt(minutes), startAt(minutes + 90)];
        const word = () => [
            `It’s decided: Bagels, 7 AM, ${formatMealDate(start)}`,
            `Alex moved it ${formatMove(start, later)} and renamed it “From 7 PM to 9 PM”`,
            `Alex switched to 9 AM, which moves it ${formatMove(start, later)}`,
            `The plan is now “Friday dinner”, Greenhouse, ${formatMealDate(start)}`,
            ...[15, 14, 1].map(
                day => `Drinks, 9 PM, maybe · ${formatMealTime(start, new Date(Date.UTC(2027, 0, day)))}`,
            ),
        ];
        const [time, sentences] = [formatMinuteOfDay(minutes), word()];
        on24Hours(() => {
            assert.equal(timeOnReadersClock(time), formatMinuteOfDay(minutes));
            assert.deepEqual(sentences.map(onReadersClock), word());
        });
    }
});

test('names and titles keep the times that they were written with', () => {
    for (const words of [
        'Alex picked Cafe 7 AM',
        'Alex renamed it “Drinks, 9 PM, then food”',
        'High noon',
        '2 AM Club is back',
        'noon',
        'Drinks, 9 PM',
        'Brunch from 11 AM to 2 PM has changed',
        'Alex invites you to 9 AM.',
        'Alex left a note: “Ask for “Lee”, who moved it from 7 PM to 8 PM”',
    ]) {
        assert.equal(
            on24Hours(() => onReadersClock(words)),
            words,
        );
    }
});

test('a card’s open state and happy hour follow the reader’s clock', () => {
    const [now, at] = [new Date('2027-01-15T17:00Z'), '2027-01-15T19:00:00Z'];
    on24Hours(() => {
        assert.equal(
            describeOpenState({isOpen: true, changes: [{at, day: 'Fri', time: '7 PM'}]}, now).detail,
            'until 19:00',
        );
        assert.equal(describeHappyHour({happyHour: {endsAt: at, until: '7 PM'}}, now), 'Happy hour until 19:00');
    });
});

test('a distance in kilometres starts in tens of metres', () => {
    const distances = [0, 96, 994, 995, 12_340].map(meters => formatDistance(meters, {metric: true}));
    assert.deepEqual(distances, ['0 m', '100 m', '990 m', '1.0 km', '12.3 km']);
});

test('a far distance groups its thousands', () => {
    const far = [999_900, 1_000_000, 20_015_000].map(meters => formatDistance(meters, {metric: true}));
    assert.deepEqual([...far, formatDistance(3_987_954)], ['999.9 km', '1,000.0 km', '20,015.0 km', '2,478.0 mi']);
});

import assert from 'node:assert/strict';
import {test} from 'node:test';
import {formatPostTimes} from './posts';

test('times share their AM or PM only within one half of a day', () => {
    for (const [startTime, endTime, words] of [
        ['19:30', '22:00', '7:30 – 10 PM'],
        ['11:00', '14:00', '11 AM – 2 PM'],
        ['10:00', '02:00', '10 AM – 2 AM'],
        ['12:00', '15:00', 'Noon – 3 PM'],
        ['21:00', '00:00', '9 PM – midnight'],
        ['19:00', null, '7 PM'],
        [null, '21:00', 'Until 9 PM'],
        [null, null, ''],
    ]) {
        assert.equal(formatPostTimes({startTime, endTime}), words);
    }
});

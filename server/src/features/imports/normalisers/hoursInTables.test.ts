import assert from 'node:assert/strict';
import {test} from 'node:test';
import {importWorkshop} from '../../../../test/imports';

const {load, places} = await importWorkshop();

test('a table brings dates and a happy hour, and what can’t be read is unknown and counted', async () => {
    const {doubts} = await load(
        [
            'Name,Latitude,Longitude,Opening hours,Happy hour',
            'Corner Bar,40.70,-73.99,Fri 4pm-11pm; December 25 closed,Fri 4pm-7pm',
            'Sunset Grill,40.71,-73.99,Mo-Su 10:00-sunset,ask us',
        ].join('\n'),
    );
    assert.deepEqual(await places('hours', 'hoursRules', 'happyHours'), [
        {
            name: 'Corner Bar',
            hours: [{weekday: 5, opens: '16:00', closes: '23:00'}],
            hoursRules: [{dates: {from: {month: 12, day: 25}}, effect: 'set', spans: []}],
            happyHours: [{weekday: 5, opens: '16:00', closes: '19:00'}],
        },
        {name: 'Sunset Grill', hours: [], hoursRules: [], happyHours: []},
    ]);
    assert.deepEqual([doubts.hours, doubts.happyHour], [[3], [3]]);
});

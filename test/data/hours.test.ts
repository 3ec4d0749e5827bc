import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {isOpenFor, openStateAt, weekSpans} from '@sevenish/contract';
import {range, sortBy, uniq} from 'es-toolkit';
import OsmHours from 'opening_hours';
import {readHappyHours, readHours} from '../../server/src/features/imports/normalisers/hours';
import {scheduleOf} from '../../server/src/features/places/hours/schedules';

// The library reads hours by the process's own clock.
process.env.TZ = 'America/New_York';

const BROOKLYN = {lat: 40.674, lng: -73.98, timeZone: process.env.TZ, happyHours: [], closedForGood: false};
const FOR_LIBRARY = {lat: BROOKLYN.lat, lon: BROOKLYN.lng, address: {country_code: 'us', state: 'New York'}};
const [START, END] = [new Date(2027, 0, 1), new Date(2028, 0, 1)];
const WEEK_MINUTES = 7 * 24 * 60;
const LONE_SPAN = 'Mo-We 17:00-20:45; Th 11:30-14:30; 17:00-20:45; Fr-Sa 11:30-14:30, 17:00-21:30';

const dataFile = name => readFileSync(join(process.env.DATA_FOLDER, name), 'utf8');
const samples = dataFile('opening-hours.jsonl')
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));

function libraryIntervals(text) {
    try {
        return new OsmHours(text, FOR_LIBRARY).getOpenIntervals(START, END);
    } catch {
        return [];
    }
}

function ourChanges(schedule) {
    const changes = [];
    for (let at = START; at < END; at = new Date(openStateAt(schedule, at)?.changes[0]?.at ?? END)) {
        changes.push(at);
    }
    return changes;
}

/** The difference's name in the docs, or else the value itself. */
function explain(text, at, weSayOpen) {
    const day = `${at.getMonth() + 1}/${at.getDate()}`;
    if ((day === '3/15' && !weSayOpen && at.getHours() === 0) || (day === '11/7' && at.getHours() === 1)) {
        return 'the clocks change';
    }
    if (weSayOpen && at.getHours() + at.getMinutes() === 0 && text.includes(';')) {
        return 'a night runs into the next rule’s day';
    }
    return text;
}

/** Both sides are steady between their changes, so comparing at each of those compares every minute of the year. */
function disagreements(text) {
    const schedule = scheduleOf({...BROOKLYN, ...readHours(text)});
    const intervals = libraryIntervals(text);
    const moments = [...ourChanges(schedule), ...intervals.flatMap(([from, to]) => [from, to])].filter(at => at < END);
    let index = 0;
    const disputed = sortBy(moments, [Number]).filter(at => {
        while (intervals[index]?.[1] <= at) {
            index++;
        }
        const [from, , isUnknown] = intervals[index] ?? [];
        const isOpen = from <= at;
        return !(isOpen && isUnknown) && isOpen !== isOpenFor(schedule, at, 1) && !openStateAt(schedule, at)?.doubt;
    });
    return uniq(disputed.map(at => explain(text, at, isOpenFor(schedule, at, 1))));
}

test('a year of open states agrees with the opening_hours library, but for what doc/hours.md names', () => {
    assert.equal(samples.length, 935);
    assert.deepEqual(uniq(samples.flatMap(({hours}) => disagreements(hours))).sort(), [
        'Mo-Fr 11:00-16:00 "cafe"||Mo-Tu 17:00-23:00; We-Th 17:00-24:00; Fr-Sa 17:00-02:00; Su 16:00-22:00 "bar"',
        LONE_SPAN,
        'We; Th; Fr; Sa',
        'a night runs into the next rule’s day',
        'open; 2022 Jul off',
        'the clocks change',
    ]);
});

test('real weeks match the file’s own reading, except where that misreads the tagger', () => {
    const minutesIn = (spans, shift) =>
        String(
            sortBy(uniq(spans.flatMap(span => range(...span)).map(minute => (minute + shift) % WEEK_MINUTES)), [
                Number,
            ]),
        );
    const weeks = samples.filter(week => week.open);
    const different = weeks.filter(
        ({hours, open}) => minutesIn(weekSpans(readHours(hours).hours), 0) !== minutesIn(open, 1440),
    );
    assert.deepEqual([weeks.length, different.map(week => week.hours)], [821, [LONE_SPAN]]);
});

test('each of Brooklyn’s happy hours is read', () => {
    const values = JSON.parse(dataFile('brooklyn.overpass.json')).elements.flatMap(({tags}) => tags?.happy_hours ?? []);
    assert.deepEqual([values.length, values.filter(value => readHappyHours(value).length === 0)], [41, []]);
});

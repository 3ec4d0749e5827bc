import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {dayOf, hoursOn, openStatusOf, Refusal} from '@sevenish/contract';
import {range} from 'es-toolkit';
import fc from 'fast-check';
import {SEEDED} from '../../../test/arbitraries';
import {fieldErrors, signInModerator, signInOwner, submit} from '../../../test/console';
import {addLonePremiumPlace, addPost, addSponsoredCard} from '../../../test/happening';
import {HOURS_SAMPLES} from '../../../test/hoursSamples';
import {addPerson} from '../../../test/people';
import {changePlace} from '../../../test/places';
import {addPlan, listenAs} from '../../../test/plans';
import {startTestServer} from '../../../test/server';
import {readHours} from '../../features/imports/normalisers/hours';
import {readDaySpans} from '../parsers/times';
import {formatRuleDays} from './dayWording';
import {allHoursForm} from './form';
import {readRuleDays} from './typedDays';

const HERE = {today: '2027-01-08', country: 'US'};

// Friday at 6 PM in New York.
const server = await startTestServer({now: '2027-01-08T23:00:00Z'});
after(server.stop);
const {browser, place, at} = await signInOwner(server);
const diner = await addPerson(server);

const asDinersSeeIt = () => diner.call('getRestaurant', {id: place.id});
const chip = async () =>
    Object.values(openStatusOf(await asDinersSeeIt(), server.clock.now()))
        .slice(1)
        .join(', ');

async function openWith(text) {
    await changePlace(server, place.id, {...readHours(text), tier: 'free', happyHours: [], closedForGood: false});
    await browser.open(at('hours'));
}

const readBack = (typed, yearly) => readRuleDays(typed, yearly, HERE).map(formatRuleDays).join('; ');

test('days are read as people type them', () => {
    for (const [typed, once, yearly] of [
        ['Dec. 25th', 'Dec 25, 2027', 'Dec 25'],
        ['12/25', 'Dec 25, 2027', 'Dec 25'],
        ['Fri, Jan 15', 'Jan 15, 2027', 'Jan 15'],
        ['New Year’s Day', 'Jan 1, 2028', 'Jan 1'],
        ['Aug 1-15', 'Aug 1, 2027 – Aug 15, 2027', 'Aug 1 – Aug 15'],
        ['1st to 15th August 2028', 'Aug 1, 2028 – Aug 15, 2028', 'Aug 1 – Aug 15'],
        ['from Dec 20 until Jan 10', 'Dec 20, 2026 – Jan 10, 2027', 'Dec 20 – Jan 10'],
        ['2027-03-01 - 2027-03-05', 'Mar 1, 2027 – Mar 5, 2027', 'Mar 1 – Mar 5'],
        ['Sept', 'Sep 1, 2027 – Sep 30, 2027', 'Sep 1 – Sep 30'],
        ['weekends in May', 'May 1, 2027 – May 31, 2027, Sat and Sun', 'May 1 – May 31, Sat and Sun'],
        ['May–Sep, Fri–Sun', 'May 1, 2027 – Sep 30, 2027, Fri to Sun', 'May 1 – Sep 30, Fri to Sun'],
        ['good friday', 'Good Friday 2027', 'Good Friday'],
        ['the 4th Thursday in November', 'Fourth Thursday of Nov 2027', 'Fourth Thursday of Nov'],
        ['day after Thanksgiving', '1 day after fourth Thursday of Nov 2027', '1 day after fourth Thursday of Nov'],
        ['last Monday of the month', 'Last Monday of each month', 'Last Monday of each month'],
        ['Labor Day', 'First Monday of Sep 2027', 'First Monday of Sep'],
        ['Dec 24, 25 and 31', 'Dec 24, 2027; Dec 25, 2027; Dec 31, 2027', 'Dec 24; Dec 25; Dec 31'],
        ['24 & 25 Dec, 1 Jan', 'Dec 24, 2027; Dec 25, 2027; Jan 1, 2028', 'Dec 24; Dec 25; Jan 1'],
        ['Good Friday, Easter Monday', 'Good Friday 2027; Easter Monday 2027', 'Good Friday; Easter Monday'],
        ['holidays, Dec 24', 'Public holidays; Dec 24, 2027', 'Public holidays; Dec 24'],
        ['bank holidays', 'Public holidays', 'Public holidays'],
    ]) {
        assert.deepEqual([readBack(typed, false), readBack(typed, true)], [once, yearly], typed);
    }
    for (const [typed, message] of [
        ['3/4', /either number could be the month/],
        ['Feb 30', /February has no day 30/],
        ['Aug 15-1', /last day is before the first/],
        ['Dec 25 2026', /has passed/],
        ['summer', /Enter days such as/],
        ['Fridays', /Enter days such as/],
    ]) {
        assert.throws(() => readBack(typed, false), message, typed);
    }
});

test('any jumble of words gives days or a refusal', () => {
    const words = [
        'Feb',
        '29',
        '31',
        '-',
        ',',
        'to',
        '2028',
        '2099',
        'last',
        'fifth',
        'Monday',
        'of',
        'month',
        'Easter',
        'day after',
        'every',
        'holidays',
    ];
    const property = fc.property(fc.array(fc.constantFrom(...words), {maxLength: 5}), fc.boolean(), (typed, yearly) => {
        try {
            assert.doesNotMatch(readBack(typed.join(' '), yearly), /NaN|undefined/);
        } catch (error) {
            assert.ok(error instanceof Refusal, error);
        }
    });
    fc.assert(property, {...SEEDED, numRuns: 1_000});
});

test('an open end is read however it is typed', () => {
    for (const typed of ['from 5 PM', '5pm till late', '17:00+', '5 p.m. – close', '5pm onwards']) {
        assert.deepEqual(readDaySpans(typed), [{opens: '17:00', closes: null}], typed);
    }
});

test('the form shows all that an import brought, so saving it changes no day', () => {
    const {fill, read} = allHoursForm(HERE);
    const twoYearsOf = hours =>
        range(730).map(later =>
            hoursOn({...hours, holidayOn: day => (day % 10 ? undefined : 'yes')}, dayOf(2027, 1, 8 + later)),
        );
    for (const text of HOURS_SAMPLES) {
        const imported = readHours(text);
        assert.notDeepEqual(imported.hoursRules, [], text);
        assert.deepEqual(twoYearsOf(read(fill({...imported, happyHours: []}))), twoYearsOf(imported), text);
    }
});

test('an owner on the free tier sets holidays, dates, an open end and a happy hour', async () => {
    await openWith('Mo-Su 12:00-22:00');
    await submit(browser, 'Save', {
        Friday: 'from 5pm',
        hours0: 'closed',
        days1: 'Jan 12',
        hours1: '12-3pm',
        happyFriday: '5-7pm',
    });

    const {comingDays, happyHour} = await asDinersSeeIt();
    assert.deepEqual(
        comingDays.filter(day => day.exception),
        [
            {date: '2027-01-12', spans: [{opens: '12:00', closes: '15:00'}], exception: 'different'},
            {date: '2027-01-18', spans: [], exception: 'different'},
        ],
    );
    assert.deepEqual([await chip(), happyHour.until], ['Open, from 5 PM', '7 PM']);
});

test('a refusal names each bad line and loses nothing, and an older tab overwrites nothing', async () => {
    await openWith('Mo-Su 12:00-22:00');
    await submit(browser, 'Save', {
        days1: 'Jan 9',
        hours1: 'closed',
        days2: 'soon',
        hours2: '9-5',
        hours3: 'closed',
        days4: 'Jan 20',
    });
    assert.deepEqual(Object.keys(fieldErrors(browser)), ['days2', 'hours2', 'days3', 'hours4']);
    await submit(browser, 'Save', {days2: '', hours2: '', hours3: '', days4: ''});
    assert.deepEqual((await asDinersSeeIt()).comingDays[2], {date: '2027-01-09', spans: [], exception: 'different'});

    await changePlace(server, place.id, {closedForGood: true});
    await submit(browser, 'Save', {Monday: 'closed'});
    assert.deepEqual([browser.status, await chip()], [409, 'Closed for good']);
});

test('a place closes until a day, for now or for good, and opens again with its hours', async () => {
    await openWith('Mo-Su 12:00-22:00');
    for (const [typed, expected] of [
        [{trading: 'paused', reopensOn: 'March 1'}, 'Closed, opens Mar 1 at noon'],
        [{}, 'Closed, opens Mar 1 at noon'],
        [{reopensOn: ''}, 'Temporarily closed'],
        [{trading: 'closed'}, 'Closed for good'],
        [{trading: 'open'}, 'Open, until 10 PM'],
    ]) {
        await submit(browser, 'Save', typed);
        assert.equal(await chip(), expected);
        assert.ok(browser.text.includes(expected));
    }
});

test('a moderator has the same page, and the log names the change', async () => {
    await openWith('Mo-Su 12:00-22:00');
    const dana = await signInModerator(server);
    await dana.open(`${server.url}/console/places/${place.id}/hours`);
    await submit(dana, 'Save', {trading: 'closed'});
    assert.equal(await chip(), 'Closed for good');
    await dana.open(`${server.url}/console/log`);
    assert.match(dana.text, /Changed closed for good/);
});

test('a place that is closed for good leaves Happening', async () => {
    const {area, premiumPlace} = await addLonePremiumPlace(server, {lat: 42, lng: -75});
    await addPost(server, premiumPlace);
    await addSponsoredCard(server, premiumPlace);
    const counts = async () => [
        (await diner.call('listHappening', {area})).items.length,
        (await diner.call('listComingPosts', {id: premiumPlace.id})).items.length,
    ];
    assert.deepEqual(await counts(), [2, 1]);
    await changePlace(server, premiumPlace.id, {closedForGood: true});
    assert.deepEqual(await counts(), [0, 0]);
});

test('an owner’s closure tells the plan that falls on it, and no other', async () => {
    await openWith('Mo-Su 12:00-22:00');
    const planOn = day => addPlan(server, {startsAt: `2027-01-${day}T19:00:00-05:00`, restaurantIds: [place.id]});
    const [hit, spared] = [await planOn(15), await planOn(16)];
    const told = await listenAs(server, hit.ben);
    await submit(browser, 'Save', {days1: 'Jan 15', hours1: 'closed'});
    await server.finishJobs();
    await server.advance({seconds: 31});

    const news = [`${place.name} won’t be open for the whole meal.`];
    assert.deepEqual([await told(), await hit.lines(hit.ben), await spared.lines(spared.ben)], [news, news, []]);
    assert.equal((await hit.read()).places[0].mealHours, 'closed');
});

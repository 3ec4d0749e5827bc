import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {EDIT_LIMITS} from '@sevenish/contract';
import {range} from 'es-toolkit';
import {befriend, connectAs} from '../../../test/chat';
import {signInModerator, signInOwner, submit} from '../../../test/console';
import {addPerson, MODERATOR} from '../../../test/people';
import {addPlace, changePlace, everyDay, metersNorth} from '../../../test/places';
import {startTestServer} from '../../../test/server';
import {readHours} from '../imports/normalisers/hours';
import {mergePlaces, updatePlaces} from '../places';
import {countWaiting} from '../stats';
import {decideEdit, decideOwnEdit, listOwnEdits} from './reviewService';

const server = await startTestServer();
after(() => server.stop());
const {context, db} = server;
const LUNCH = everyDay('11:00', '15:00');
const DINNER = everyDay('17:00', '23:00');

async function fixture(fields = {}) {
    await db('placeEdits').delete();
    const ana = await addPerson(server, 'Ana Ruiz');
    const {id} = fields.id ? fields : await addPlace(server, fields);
    const suggest = changes => ana.call('suggestEdit', {id, ...changes});
    return {ana, id, suggest, shown: () => ana.call('getRestaurant', {id})};
}

const decide = ({id}, state = 'approved') => decideEdit(context, MODERATOR, {editId: id, state});
const statesOf = async person => (await person.call('listMyEdits', {})).items.map(edit => edit.state);

test('an edit keeps only what differs, changes nothing until it is approved, and its author is told', async () => {
    const {ana, id, suggest, shown} = await fixture({hours: LUNCH, priceLevel: 2});
    const phone = await connectAs(server, ana);
    const changes = {name: 'Day Owl', address: '2 Fir St', ...metersNorth(80), cuisines: ['thai'], hours: DINNER};
    const edit = await suggest({...changes, priceLevel: 2, tier: 'premium'});
    assert.deepEqual([edit.state, edit.changes, edit.previous.hours], ['pending', changes, LUNCH]);
    assert.deepEqual([(await shown()).hours, (await countWaiting(context, MODERATOR)).edits], [LUNCH, 1]);

    const outcomes = await Promise.allSettled([decide(edit), decide(edit)]);

    assert.deepEqual(
        outcomes.flatMap(outcome => outcome.reason?.code ?? []),
        ['CONFLICT'],
    );
    const place = await shown();
    assert.deepEqual(place, {...place, ...changes, tier: 'none'});
    assert.match(place.checkedOn, /^20\d\d-/);
    assert.equal((await phone.waitFor('notice'))[0].body, 'Your edit was approved. Thank you!');
    assert.deepEqual(await statesOf(ana), ['approved']);
    assert.deepEqual(await db('moderationLog').where({restaurantId: id}).select('action', 'detail', 'personId'), [
        {action: 'Approved an edit', detail: 'Name, Address, Pin, Cuisine, Hours', personId: ana.id},
    ]);
});

test('approved hours show at once, also while a season’s were in force', async () => {
    const {suggest, shown} = await fixture(readHours('Mo-Su 11:00-15:00; May-Sep Mo-Su 09:00-16:00'));
    await decide(await suggest({hours: DINNER}));
    const {hours, comingDays} = await shown();
    assert.deepEqual([hours, comingDays], [DINNER, undefined]);
});

test('a declined edit changes nothing, and no import undoes an approved one', async () => {
    const {ana, id, suggest, shown} = await fixture({source: 'osm', hours: LUNCH});
    await decide(await suggest({priceLevel: 4}), 'rejected');
    await decide(await suggest({hours: DINNER, lacks: ['wifi']}));
    const imported = {id, hours: LUNCH, amenities: ['vegan', 'wifi'], lacks: []};
    await db.transaction(trx => updatePlaces(context, trx, [imported], 'osm'));

    const {priceLevel, hours, amenities, lacks} = await shown();
    assert.deepEqual([priceLevel, hours, amenities, lacks], [null, DINNER, ['vegan'], ['wifi']]);
    assert.deepEqual((await statesOf(ana)).sort(), ['approved', 'rejected']);
});

test('an edit of some facts leaves alone those that were corrected while it waited', async () => {
    const {id, suggest, shown} = await fixture({amenities: ['step_free', 'wifi']});
    const edit = await suggest({lacks: ['step_free']});
    await changePlace(server, id, {amenities: ['step_free', 'vegan', 'vegan_only'], lacks: ['wifi']});
    await decide(edit);
    assert.deepEqual((await shown()).facts, ['vegan_only', 'no_step_free', 'no_wifi']);
});

test('a place can be closed for now or for good and opened again, and new hours don’t reopen it', async () => {
    const {suggest, shown} = await fixture({hours: LUNCH});
    const steps = [
        [{closure: 'temporary'}, 'temporary'],
        [{hours: DINNER}, 'temporary'],
        [{closure: 'permanent'}, 'permanent'],
        [{closure: null}, undefined],
    ];
    for (const [changes, closure] of steps) {
        await decide(await suggest(changes));
        assert.equal((await shown()).closure, closure);
    }
    assert.deepEqual((await shown()).hours, DINNER);
});

test('a place that is closed until a day stays so through new hours, and can be reopened early', async () => {
    const until = {effect: 'set', spans: [], dates: {to: {year: 2027, month: 12, day: 1}}};
    const {id, suggest, shown} = await fixture({hours: LUNCH, hoursRules: [until]});
    await decide(await suggest({hours: DINNER}));
    assert.deepEqual((await db('restaurants').where({id}).first()).hoursRules, [until]);

    await decide(await suggest({closure: null}));
    const place = await shown();
    assert.deepEqual([place.closure, place.openState.changes[0].time], [undefined, '5 PM']);
});

test('a resend is one edit, a correction replaces it, and approval settles everyone’s like it', async () => {
    const {ana, id, suggest} = await fixture();
    const [first, resent] = await Promise.all([suggest({hours: LUNCH}), suggest({hours: LUNCH})]);
    assert.equal(first.id, resent.id);
    await suggest({amenities: ['wifi']});
    await suggest({amenities: ['halal']});
    await suggest({hours: DINNER});
    await assert.rejects(decide(first), {code: 'CONFLICT'});

    await decide(await (await addPerson(server)).call('suggestEdit', {id, hours: DINNER}));
    assert.deepEqual((await statesOf(ana)).sort(), ['approved', 'pending', 'pending']);
});

test('an edit that could never be approved is refused with its cause, and so is one too many', async () => {
    const {ana, id} = await fixture({priceLevel: 2});
    const refusals = [
        [{}, /already says/],
        [{priceLevel: 2}, /already says/],
        [{name: ' '}, /Enter the place’s name/],
        [{name: 'Shit Noodles'}, /may offend/],
        [{priceLevel: 1, note: 'Fuck this'}, /may offend/],
        [{lat: 40.71}, /both the latitude and the longitude/],
        [metersNorth(30_000), /at most/],
        [{hours: [...LUNCH, {weekday: 1, opens: '14:00', closes: '20:00'}]}, /overlap/],
        [{amenities: ['vegan_only'], lacks: ['vegan']}, /both have/],
        [{lacks: ['cash', 'cards']}, /can’t both be true/],
    ];
    for (const [changes, cause] of refusals) {
        assert.match((await ana.refusal('suggestEdit', {id, ...changes})).message, cause);
    }
    await Promise.all(range(EDIT_LIMITS.perDay).map(() => ana.send('suggestEdit', {id})));
    assert.equal((await ana.refusal('suggestEdit', {id, priceLevel: 1})).code, 'RATE_LIMITED');
});

test('a moderator sees old beside new, and can’t approve over a change that they haven’t read', async () => {
    const {id, suggest, shown} = await fixture({priceLevel: 1});
    await suggest({priceLevel: 2, note: 'Ate there today'});
    const browser = await signInModerator(server);
    await browser.open('/console/edits');
    const cells = () => browser.page.querySelectorAll('.differences td').map(cell => cell.text);
    assert.deepEqual(cells(), ['$', '$$']);
    assert.match(browser.text, /Ate there today/);

    await changePlace(server, id, {priceLevel: 3});
    await submit(browser, 'Approve');
    assert.deepEqual([cells(), (await shown()).priceLevel], [['$$$Changed since', '$$'], 3]);
    await submit(browser, 'Approve');
    assert.equal((await shown()).priceLevel, 2);
});

test('an owner is mailed once and decides, but reads no note, moves no pin and hears nothing from the blocked', async () => {
    const {owner, place, at, browser} = await signInOwner(server, {tier: 'free'});
    const {ana, suggest, shown} = await fixture(place);
    const pest = await addPerson(server);
    await befriend(owner, pest);
    await owner.call('blockPerson', {userId: pest.id});
    const mailCount = async () => {
        await server.finishJobs();
        return server.inbox.mails.filter(mail => mail.subject.includes('suggested an edit')).length;
    };
    await pest.call('suggestEdit', {id: place.id, name: 'Rat Palace'});
    assert.deepEqual([await mailCount(), (await listOwnEdits(context, owner, place.id, {})).items], [0, []]);

    await suggest({hours: DINNER, note: 'The waiter told me'});
    const move = await suggest(metersNorth(50));
    const elsewhere = await ana.call('suggestEdit', {id: (await addPlace(server)).id, priceLevel: 1});
    assert.equal(await mailCount(), 1);
    await browser.open(at('edits'));
    assert.doesNotMatch(browser.text, /waiter|Ana|Rat Palace/);
    await submit(browser, 'Approve');
    assert.deepEqual((await shown()).hours, DINNER);
    const approve = ({id}) => decideOwnEdit(context, owner, place.id, {editId: id, state: 'approved'});
    await assert.rejects(approve(move), {code: 'FORBIDDEN'});
    await assert.rejects(approve(elsewhere), {code: 'CONFLICT'});
});

test('an edit follows its place into a merge, and shows what differs in the place that is kept', async () => {
    const {ana, id: goneId, suggest} = await fixture({priceLevel: 1});
    const {id: keptId} = await addPlace(server, {priceLevel: 3});
    const edit = await suggest({priceLevel: 2});
    await mergePlaces(context, MODERATOR, {keptId, goneId});
    assert.deepEqual((await decide(edit)).differences, [
        {label: 'Price', before: '$$$', after: '$$', changedSince: true},
    ]);
    assert.equal((await ana.call('getRestaurant', {id: keptId})).priceLevel, 2);
});

test('deleting an account takes its edits away, and leaves the place as it was corrected', async () => {
    const {ana, id, suggest} = await fixture();
    await decide(await suggest({priceLevel: 3}));
    await suggest({hours: LUNCH});
    await ana.call('deleteAccount');
    assert.deepEqual(
        [await db('placeEdits'), await db('restaurants').where({id}).first('priceLevel')],
        [[], {priceLevel: 3}],
    );
});

import {randomUUID} from 'node:crypto';
import {Refusal} from '@sevenish/contract';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {LONGEST_WAIT_MS} from '../../src/services/cache/createOfflineCopies';
import {BANNER_MS} from '../../src/services/notices';
import {memoryCalendar} from '../app/platform';
import {pass, press, startApp} from '../app/startApp';
import {areaRoutes} from '../fakeRoutes/areas';
import {fakeChat} from '../fakeRoutes/chat';
import {onePage} from '../fakeRoutes/fakeServer';
import {anItem, happeningRoutes} from '../fakeRoutes/happening';
import {aCard, aPlace, placeRoutes} from '../fakeRoutes/places';
import {aPlan, planRoutes} from '../fakeRoutes/plans';

function aCalendar() {
    const calendar = memoryCalendar();
    return {
        ...calendar,
        all: field => calendar.entries().map(entry => entry[field]),
        edit: changes => calendar.set({calendar: calendar.entries().map(entry => ({...entry, ...changes}))}),
    };
}

/** Waits for the checks of the calendar that this sets off. */
async function returnTo({platform, services: {queries, offlineCopies}}) {
    const settled = () => waitFor(() => expect(queries.isFetching()).toBe(0));
    await act(async () => offlineCopies.load());
    await settled();
    await act(async () => [false, true].forEach(platform.foreground.set));
    await settled();
}

const banner = name => screen.findByRole('button', {name});
const refuse = code => () => Promise.reject(new Refusal(code, 'Refused.'));

describe('a plan in the calendar', () => {
    async function addDecidedPlan() {
        const [plan, calendar] = [aPlan({state: 'decided'}), aCalendar()];
        plan.winnerId = plan.places[0].id;
        const chat = fakeChat();
        chat.addGroup(plan);
        let app = await startApp({routes: {...chat.routes, ...planRoutes(plan)}, platform: {calendar}});
        await app.push('Plans/Show', {planId: plan.id});
        await press(/^Add to calendar/);
        await screen.findByText('Added to your calendar.');

        async function comeBackTo(changes) {
            Object.assign(plan, changes);
            app = await app.restart({calendar});
            await app.push('Plans/Show', {planId: plan.id});
            await pass(LONGEST_WAIT_MS);
            return app;
        }
        return {app, plan, calendar, comeBackTo, switched: {winnerId: plan.places[2].id}};
    }

    const moved = {startsAt: '2027-01-09T20:30:00.000Z'};

    async function signOutAndIn({services: {session}}) {
        await act(() => session.signOut());
        await act(() => session.signIn('email'));
    }

    it('follows a switch and a new time unasked, though its old time passed while the app was closed', async () => {
        const {calendar, comeBackTo, switched} = await addDecidedPlan();
        const [id] = calendar.all('id');
        await comeBackTo(switched);
        await banner('Calendar updated: New place: Friday dinner at Greenhouse');
        jest.setSystemTime(new Date('2027-01-08T17:00:00Z'));
        await comeBackTo(moved);
        await banner('Calendar updated: Moved to Sat, Jan 9, 8:30 PM: Friday dinner at Greenhouse');
        expect(calendar.entries()).toMatchObject([
            {id, ...moved, endsAt: '2027-01-09T22:00:00.000Z', alertMinutes: 60},
        ]);
        expect(calendar.requestAccess).toHaveBeenCalledTimes(1);
    });

    it('keeps the person’s own title, notes and alert through a move', async () => {
        const {calendar, comeBackTo} = await addDecidedPlan();
        const own = {title: 'Mara’s birthday', notes: `Bring the cake\n\n${calendar.all('notes')}`, alertMinutes: 5};
        calendar.edit(own);
        await comeBackTo(moved);
        await banner(/^Calendar updated/);
        expect(calendar.entries()).toMatchObject([{...own, ...moved}]);
    });

    it('says once that it is out of date while access is withdrawn, until a tap has changed the same entry', async () => {
        const {calendar, comeBackTo, switched} = await addDecidedPlan();
        const [id] = calendar.all('id');
        calendar.set({calendarAllowed: false});
        await comeBackTo(switched);
        await banner(/^Your calendar is out of date: New place/);
        await comeBackTo({});
        expect(screen.queryByText('Your calendar is out of date')).toBeNull();

        calendar.set({calendarAllowed: true});
        calendar.update.mockRejectedValueOnce(new Error('That calendar is read-only.'));
        await press(/^Update calendar/);
        await screen.findByText('That calendar is read-only.');
        await press(/^Update calendar/);
        await screen.findByRole('button', {name: /^In your calendar/});
        expect(calendar.entries()).toMatchObject([{id, title: 'Friday dinner at Greenhouse'}]);
    });

    it('is offered again once the person has deleted it, and doesn’t come back by itself', async () => {
        const {app, plan, calendar} = await addDecidedPlan();
        calendar.set({calendar: []});
        Object.assign(plan, moved);
        await returnTo(app);
        await screen.findByRole('button', {name: /^Add to calendar/});
        expect(calendar.entries()).toEqual([]);
    });

    it('is known again after signing out and in, and follows what changed meanwhile', async () => {
        const {app, plan, calendar} = await addDecidedPlan();
        plan.note = 'Booked for 4';
        await returnTo(app);
        calendar.edit({title: 'Mara’s birthday'});
        await signOutAndIn(app);
        Object.assign(plan, moved, {note: 'Booked for 6'});
        await app.push('Plans/Show', {planId: plan.id});
        await returnTo(app);
        await press(/^In your calendar/);
        await screen.findByText('This is already in your calendar.');
        expect(calendar.entries()).toMatchObject([
            {...moved, title: 'Mara’s birthday', notes: expect.stringMatching(/^Booked for 6\n/)},
        ]);
    });

    it('isn’t doubled after signing out and in when its notes have no mark', async () => {
        const {app, plan, calendar} = await addDecidedPlan();
        await signOutAndIn(app);
        calendar.edit({notes: ''});
        await app.push('Plans/Show', {planId: plan.id});
        await press(/^Add to calendar/);
        await screen.findByText('This is already in your calendar.');
        expect(calendar.entries()).toHaveLength(1);
    });

    it('is left alone when it was made for another account', async () => {
        const {app, calendar} = await addDecidedPlan();
        await signOutAndIn(app);
        calendar.edit({notes: calendar.all('notes')[0].replace(/ref=\w+/, 'ref=5eb0d1e5')});
        app.server.routes.getPlan = refuse('UNKNOWN_PLAN');
        await returnTo(app);
        expect(calendar.entries()).toHaveLength(1);
    });

    it('goes when the person leaves the plan, with no prompt', async () => {
        const {app, calendar} = await addDecidedPlan();
        await returnTo(app);
        app.server.routes.leavePlan = () => {
            app.server.routes.getPlan = refuse('UNKNOWN_PLAN');
        };
        await press('More');
        await press('Leave this plan');
        await press('Leave');
        await app.push('Settings/List');
        await banner('Removed from calendar: No longer in your plans: Friday dinner at Night Owl');
        expect(calendar.entries().length).toBe(0);
        expect(calendar.requestAccess).toHaveBeenCalledTimes(1);
    });

    it('stays when the request reaches a wrong address', async () => {
        const {app, calendar} = await addDecidedPlan();
        app.server.routes.getPlan = refuse('NOT_FOUND');
        await returnTo(app);
        expect(calendar.entries().length).toBe(1);
        app.server.routes.getPlan = refuse('UNKNOWN_PLAN');
        await returnTo(app);
        expect(calendar.entries().length).toBe(0);
    });

    it('stays while the plan has lost its winner, and goes at the launch after it is cancelled', async () => {
        const {calendar, comeBackTo} = await addDecidedPlan();
        await returnTo(await comeBackTo({state: 'undecided', winnerId: null}));
        expect(calendar.entries()).toMatchObject([{title: 'Friday dinner', location: ''}]);
        await comeBackTo({state: 'cancelled'});
        await banner('Removed from calendar: Cancelled for Jan 7: Friday dinner');
        expect([calendar.entries().length, screen.queryByText(/still in your calendar/)]).toEqual([0, null]);
    });

    it('is told of once when it has to stay, and a tap takes it out', async () => {
        const {calendar, comeBackTo} = await addDecidedPlan();
        calendar.edit({title: 'Mara’s birthday'});
        await comeBackTo({state: 'cancelled', winnerId: null});
        await banner('Still in your calendar: Cancelled for Jan 7: Friday dinner at Night Owl');
        await returnTo(await comeBackTo({}));
        expect(screen.queryByText(/^Cancelled for/)).toBeNull();
        expect(calendar.requestAccess).toHaveBeenCalledTimes(1);

        calendar.requestAccess.mockResolvedValueOnce(false);
        await press('Remove it');
        await press('Open Settings');
        expect(calendar.entries().length).toBe(1);
        await press('Remove it');
        await screen.findByText('Removed from your calendar.');
        expect([calendar.entries().length, screen.queryByText(/still in your calendar/)]).toEqual([0, null]);
    });
});

describe('an event in the calendar', () => {
    const place = aPlace({tier: 'premium', claimed: true});
    const at = (day, hour) => `2999-01-${day}T${hour}:00:00.000Z`;
    const anEvent = changes => anItem({place: aCard(place), kind: 'event', startTime: '19:00', ...changes});

    async function openFeed(items) {
        const calendar = aCalendar();
        const routes = {...areaRoutes, ...happeningRoutes(items), ...placeRoutes([place])};
        const app = await startApp({routes, platform: {calendar}});
        await app.push('Happening/Feed');
        return {app, calendar};
    }

    async function pressOneOf(name, index) {
        const buttons = await screen.findAllByRole('button', {name});
        await act(async () => fireEvent.press(buttons[index]));
    }

    it('follows a move as soon as Place shows it, and the feed doesn’t move it back', async () => {
        const event = anEvent({startsAt: at(11, 19)});
        const {app, calendar} = await openFeed([event]);
        await press(/^Add to calendar/);
        await screen.findByText('Added to your calendar.');
        await returnTo(app);
        event.startsAt = at(25, 20);
        await app.push('Places/Show', {placeId: place.id});
        await banner(/^Calendar updated: Moved to Fri, Jan 25, 8 PM/);
        await app.back();
        await press(/^In your calendar/);
        expect(calendar.all('startsAt')).toEqual([at(25, 20)]);
    });

    it('has an entry for each week, and each follows its own date', async () => {
        const id = randomUUID();
        const dates = [11, 18].map(day => anEvent({id, weekly: true, date: `2999-01-${day}`, startsAt: at(day, 19)}));
        const {app, calendar} = await openFeed(dates);
        await pressOneOf(/^Add to calendar/, 0);
        await screen.findByRole('button', {name: /^In your calendar/});
        await press(/^Add to calendar/);
        await waitFor(() => expect(calendar.all('startsAt')).toEqual([at(11, 19), at(18, 19)]));

        [10, 17].forEach((day, week) => Object.assign(dates[week], {date: `2999-01-${day}`, startsAt: at(day, 20)}));
        await returnTo(app);
        expect(calendar.all('startsAt')).toEqual([at(10, 20), at(17, 20)]);
    });

    async function addAll(items) {
        const {app, calendar} = await openFeed(items);
        for (const count of items.keys()) {
            await pressOneOf(/^Add to calendar/, 0);
            await waitFor(() => expect(screen.getAllByText('In your calendar')).toHaveLength(count + 1));
        }
        await returnTo(app);
        return {app, calendar};
    }

    function weeklyOn(...days) {
        const id = randomUUID();
        return days.map(day => anEvent({id, weekly: true, date: `2999-01-${day}`, startsAt: at(day, 19)}));
    }

    it('loses a skipped date on a refresh, then one that is cut from the series, and follows one that moved', async () => {
        const dates = weeklyOn(11, 18, 25);
        const {app, calendar} = await addAll(dates);
        dates[0].startsAt = at(12, 20);
        dates.splice(1, 1);
        const list = screen.UNSAFE_getAllByType(ScrollView).find(({props}) => props.refreshControl);
        await act(async () => list.props.refreshControl.props.onRefresh());
        await banner(/^Calendar updated/);
        await pass(BANNER_MS);
        await banner(/^Removed from calendar: Cancelled for Jan 18:/);
        expect(calendar.all('startsAt')).toEqual([at(12, 20), at(25, 19)]);

        dates.pop();
        dates[0].weekly = false;
        await returnTo(app);
        expect(calendar.all('startsAt')).toEqual([at(12, 20)]);
    });

    it('goes with its post, and each banner has its turn', async () => {
        const items = [anEvent({date: '2999-01-10', startsAt: at(10, 19)}), ...weeklyOn(11, 18)];
        const {app, calendar} = await addAll(items);
        items.length = 0;
        await returnTo(app);
        expect(calendar.entries().length).toBe(0);
        expect(calendar.requestAccess).toHaveBeenCalledTimes(3);
        await banner(/Cancelled for Jan 10:/);
        await pass(BANNER_MS);
        screen.getByText(/^Cancelled for 2 dates:/);
        await pass(BANNER_MS);
        expect(screen.queryByText(/^Cancelled for/)).toBeNull();
    });

    it('isn’t offered again by a screen that was loaded before it was cancelled', async () => {
        const items = [anEvent({startsAt: at(11, 19)})];
        const {app} = await addAll(items);
        await app.push('Places/Show', {placeId: place.id});
        await screen.findByText('Coming up');
        items.pop();
        await returnTo(app);
        await banner(/^Removed from calendar/);
        await waitFor(() => expect(screen.queryAllByText('Add to calendar', {hidden: true}).length).toBe(0));
    });

    it('keeps its banner through a message, and through opening that message’s thread', async () => {
        const items = [anEvent({startsAt: at(11, 19)})];
        const {app} = await addAll(items);
        const {notifications} = app.services;
        const link = `sevenish://thread/${randomUUID()}`;
        items.pop();
        await returnTo(app);
        await act(async () => notifications.warn({title: 'Mara', body: 'Sevenish?', link}));
        await banner('Mara: Sevenish?');
        await pass(BANNER_MS);
        await act(async () => notifications.mute(link));
        expect(await banner(/^Removed from calendar/)).toBeVisible();
    });

    it.each([
        ['the feed lacks it', {listHappening: () => onePage([])}],
        [
            'it has become a special',
            {getPostSchedule: () => ({schedule: {weekly: false, starts: [at(30, 19)]}, event: null})},
        ],
        ['it is only out of sight', {getPostSchedule: () => ({schedule: null, event: null})}],
        ['the server fails', {getPostSchedule: refuse('INTERNAL')}],
        ['the request reaches a wrong address', {getPostSchedule: refuse('NOT_FOUND')}],
    ])('stays when %s', async (_, routes) => {
        const {app, calendar} = await addAll([anEvent({startsAt: at(11, 19)})]);
        Object.assign(app.server.routes, routes);
        app.server.calls.length = 0;
        await act(() => app.services.queries.invalidateQueries());
        expect([app.server.inputsOf('getPostSchedule').length, calendar.entries().length]).toEqual([1, 1]);
    });

    it('stays while the phone is offline, and goes on reconnecting', async () => {
        const items = [anEvent({startsAt: at(11, 19)})];
        const {app, calendar} = await addAll(items);
        await app.setOnline(false);
        items.pop();
        await returnTo(app);
        expect(calendar.entries().length).toBe(1);
        await app.setOnline(true);
        await banner(/^Removed from calendar/);
        expect(calendar.entries().length).toBe(0);
    });

    it('stays where it was once it is over, though the place uses the post again or cancels it', async () => {
        const event = anEvent({startsAt: '2027-01-06T19:00:00.000Z'});
        const {app, calendar} = await openFeed([event]);
        await press(/^Add to calendar/);
        await screen.findByRole('button', {name: /^In your calendar/});
        event.startsAt = at(11, 19);
        await act(() => app.services.queries.invalidateQueries());
        await press(/^Add to calendar/);
        await waitFor(() => expect(calendar.all('startsAt')).toEqual(['2027-01-06T19:00:00.000Z', at(11, 19)]));
        app.server.routes.getPostSchedule = () => ({schedule: {weekly: false, starts: []}, event: null});
        await returnTo(app);
        expect(calendar.all('startsAt')).toEqual(['2027-01-06T19:00:00.000Z']);
    });
});

it('opens a long post to its whole text', async () => {
    const body = 'Bring a team of four. '.repeat(20).trim();
    const app = await startApp({routes: {...areaRoutes, ...happeningRoutes([anItem({body})])}});
    await app.push('Happening/Feed');
    expect(await screen.findByText(body)).toHaveProp('numberOfLines', 2);
    await press(/Read more/);
    expect(screen.getByText(body).props.numberOfLines).toBeUndefined();
});

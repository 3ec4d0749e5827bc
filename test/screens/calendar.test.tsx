import {randomUUID} from 'node:crypto';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {press, startApp} from '../app/startApp';
import {areaRoutes} from '../fakeRoutes/areas';
import {anItem, happeningRoutes} from '../fakeRoutes/happening';
import {aPlan, planRoutes} from '../fakeRoutes/plans';
import {aCard, aPlace, restaurantRoutes} from '../fakeRoutes/restaurants';

const OUT_OF_DATE = /your calendar is out of date/i;

function memoryCalendar() {
    const entries = new Map();
    return {
        entries,
        list: field => [...entries.values()].map(entry => entry[field]),
        requestAccess: jest.fn(async () => true),
        async add(entry) {
            const id = randomUUID();
            entries.set(id, entry);
            return id;
        },
        has: async id => entries.has(id),
        update: jest.fn(async (id, entry) => entries.has(id) && Boolean(entries.set(id, entry))),
        remove: async id => entries.delete(id),
    };
}

describe('a plan in the calendar', () => {
    async function addDecidedPlan() {
        const [plan, calendar] = [aPlan({state: 'decided'}), memoryCalendar()];
        plan.winnerId = plan.places[0].id;
        let app = await startApp({routes: planRoutes(plan), platform: {calendar}});
        await app.push('Plans/Show', {planId: plan.id});
        await press(/^Add to calendar/);
        await screen.findByText('Added to your calendar.');

        async function comeBackTo(changes) {
            Object.assign(plan, changes);
            app = await app.restart({calendar});
            await app.push('Plans/Show', {planId: plan.id});
        }
        return {calendar, comeBackTo, switched: {winnerId: plan.places[2].id}};
    }

    it('is out of date after a switch, until a tap has changed the same entry', async () => {
        const {calendar, comeBackTo, switched} = await addDecidedPlan();
        const [entryId] = calendar.entries.keys();
        await comeBackTo(switched);
        calendar.update.mockRejectedValueOnce(new Error('That calendar is read-only.'));
        await press(/^Update calendar/);
        await screen.findByText('That calendar is read-only.');
        screen.getByText(OUT_OF_DATE);

        await press(/^Update calendar/);
        await screen.findByRole('button', {name: /^In your calendar/});
        expect(screen.queryByText(OUT_OF_DATE)).toBeNull();
        expect([...calendar.entries]).toMatchObject([[entryId, {title: 'Friday dinner at Greenhouse'}]]);
    });

    it('is added anew after a switch when the person has deleted the entry', async () => {
        const {calendar, comeBackTo, switched} = await addDecidedPlan();
        calendar.entries.clear();
        await comeBackTo(switched);
        await press(/^Update calendar/);
        await screen.findByText('Added to your calendar.');
        expect(calendar.list('title')).toEqual(['Friday dinner at Greenhouse']);
    });

    it('can be taken out once it is cancelled', async () => {
        const {calendar, comeBackTo} = await addDecidedPlan();
        await comeBackTo({state: 'cancelled', winnerId: null});
        calendar.requestAccess.mockResolvedValueOnce(false);
        await press('Remove it');
        await press('Open Settings');
        expect(calendar.entries.size).toBe(1);
        await press('Remove it');
        await screen.findByText('Removed from your calendar.');
        expect([calendar.entries.size, screen.queryByText(/still in your calendar/)]).toEqual([0, null]);
    });
});

describe('an event in the calendar', () => {
    const venue = aPlace({tier: 'premium', claimed: true});
    const at = (day, hour) => `2999-01-${day}T${hour}:00:00.000Z`;
    const anEvent = changes => anItem({place: aCard(venue), kind: 'event', startTime: '19:00', ...changes});

    async function openFeed(items) {
        const calendar = memoryCalendar();
        const routes = {...areaRoutes, ...happeningRoutes(items), ...restaurantRoutes([venue])};
        const app = await startApp({routes, platform: {calendar}});
        await app.push('Happening/Feed');
        return {app, calendar};
    }

    async function pressOneOf(name, index) {
        const buttons = await screen.findAllByRole('button', {name});
        await act(async () => fireEvent.press(buttons[index]));
    }

    it('follows a move that Place shows, and the feed doesn’t offer to move it back', async () => {
        const event = anEvent({startsAt: at(11, 19)});
        const {app, calendar} = await openFeed([event]);
        await press(/^Add to calendar/);
        await screen.findByText('Added to your calendar.');
        event.startsAt = at(25, 20);
        await app.push('Places/Show', {placeId: venue.id});
        await press(/^Update calendar/);
        await screen.findByText('Your calendar is up to date.');
        await app.back();
        await screen.findByRole('button', {name: /^In your calendar/});
        expect(calendar.list('startsAt')).toEqual([at(25, 20)]);
    });

    it('has an entry for each week, and each follows its own date', async () => {
        const id = randomUUID();
        const dates = [11, 18].map(day => anEvent({id, weekly: true, date: `2999-01-${day}`, startsAt: at(day, 19)}));
        const {app, calendar} = await openFeed(dates);
        await pressOneOf(/^Add to calendar/, 0);
        await screen.findByRole('button', {name: /^In your calendar/});
        await press(/^Add to calendar/);
        await waitFor(() => expect(calendar.list('startsAt')).toEqual([at(11, 19), at(18, 19)]));

        [10, 17].forEach((day, week) => Object.assign(dates[week], {date: `2999-01-${day}`, startsAt: at(day, 20)}));
        await act(() => app.services.queries.invalidateQueries());
        await pressOneOf(/^Update calendar/, 1);
        await waitFor(() => expect(screen.getAllByText(OUT_OF_DATE)).toHaveLength(1));
        expect(calendar.list('startsAt')).toEqual([at(11, 19), at(17, 20)]);
    });

    it('stays where it was once it is over, though the venue uses the post again', async () => {
        const event = anEvent({startsAt: '2001-01-11T19:00:00.000Z'});
        const {app, calendar} = await openFeed([event]);
        await press(/^Add to calendar/);
        await screen.findByRole('button', {name: /^In your calendar/});
        event.startsAt = at(11, 19);
        await act(() => app.services.queries.invalidateQueries());
        await press(/^Add to calendar/);
        await waitFor(() => expect(calendar.list('startsAt')).toEqual(['2001-01-11T19:00:00.000Z', at(11, 19)]));
    });
});

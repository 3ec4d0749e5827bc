import {Refusal} from '@sevenish/contract';
import {act, fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import {POSITION} from '../app/platform';
import {fill, pass, pick, press, startApp} from '../app/startApp';
import {areaRoutes} from '../fakeRoutes/areas';
import {aPerson, fakeChat} from '../fakeRoutes/chat';
import {onePage} from '../fakeRoutes/fakeServer';
import {fakeLists} from '../fakeRoutes/lists';
import {aCard, placeRoutes} from '../fakeRoutes/places';
import {aBallotPlace, aPlan, aVoter, planRoutes} from '../fakeRoutes/plans';

const done = () => {};
const gone = text => waitFor(() => expect(screen.queryByText(text)).toBeNull());
const answerOf = (place, name) => within(screen.getByLabelText(`Your vote for ${place}`)).getByRole('radio', {name});
const answer = (place, name) => act(async () => fireEvent.press(answerOf(place, name)));

async function start(plan, routes = {}) {
    const chat = fakeChat();
    const group = chat.addGroup(plan);
    const app = await startApp({
        routes: {...chat.routes, ...placeRoutes([]), ...planRoutes(plan), ...routes},
        platform: {openSocket: chat.sockets.openSocket},
    });
    const announce = subject => act(async () => chat.sockets.push({type: 'changed', subject}));
    return {...app, chat, group, announce};
}

async function show(plan, routes) {
    const app = await start(plan, routes);
    await app.push('Plans/Show', {planId: plan.id});
    await screen.findByRole('heading', {name: plan.title});
    return app;
}

describe('a new plan', () => {
    const cards = ['Night Owl', 'Casa Colibrí', 'Early Bird'].map(name => aCard({name}));
    const routes = {
        ...areaRoutes,
        ...fakeLists({saved: cards}).routes,
        // The places are in Los Angeles, and Early Bird closes before dinner.
        getPlanCandidates: ({date, time, restaurantIds = [], withSaved}) => ({
            places: cards
                .filter(({id}) => withSaved || restaurantIds.includes(id))
                .map(card => ({
                    ...card,
                    startsAt: new Date(`${date}T${time}-08:00`).toISOString(),
                    timeZone: 'America/Los_Angeles',
                    mealHours: card.name === 'Early Bird' && time > '15:00' ? 'closed' : 'open',
                })),
        }),
    };

    it('says what is missing or refused, keeps the choices, and starts at the place’s time', async () => {
        const plan = aPlan();
        const createPlan = () => Promise.reject(Refusal.ofField('closesAt', 'Voting would already be closed.'));
        const app = await start(plan, {...routes, createPlan});
        const mara = app.chat.addFriend('Mara').person;
        await app.announce('friends');
        await app.openModal('Plans/New', {placeIds: [cards[0].id]});
        expect(await screen.findByRole('checkbox', {name: 'Early Bird'})).toBeDisabled();
        await press('Night Owl', 'checkbox');
        await press('Start the vote');
        await screen.findByText('Choose a place.');
        await press('Night Owl', 'checkbox');
        await screen.findByText('Choose a friend, or invite guests with a link.');

        await pick('Day', '2027-01-15');
        await pick('Time', '12:00');
        expect(screen.getByLabelText('Title')).toHaveDisplayValue('Friday lunch');
        await fill('Title', 'Mara’s birthday');
        await pick('Day', '2027-01-16');
        await waitFor(() => expect(screen.getByRole('checkbox', {name: 'Early Bird'})).toBeEnabled());
        await press('Early Bird', 'checkbox');
        await press('Mara', 'checkbox');
        await press('30 min before', 'radio');
        await press('Start the vote');
        await screen.findByText('Voting would already be closed.');
        await press('Start the vote');
        await waitFor(() => expect(app.server.inputsOf('createPlan')).toHaveLength(2));
        await screen.findByText('Voting would already be closed.');

        app.server.routes.createPlan = () => ({id: plan.id});
        await press('At the meal', 'radio');
        await gone('Voting would already be closed.');
        await press('Start the vote');
        await waitFor(() => expect(app.shown()).toEqual({route: 'Plans/Show', params: {planId: plan.id}}));
        const [refused, repeated, accepted] = app.server.inputsOf('createPlan');
        expect(refused).toMatchObject({
            title: 'Mara’s birthday',
            startsAt: '2027-01-16T20:00:00.000Z',
            closesAt: '2027-01-16T19:30:00.000Z',
            restaurantIds: [cards[0].id, cards[2].id],
            friendIds: [mara.id],
        });
        expect(repeated).toEqual(refused);
        expect(accepted).toEqual({...refused, closesAt: refused.startsAt});
    });

    it('offers Now, Tonight and Tomorrow on the place’s clock, and asks who’s in for one place and time', async () => {
        // 6:04 PM on Friday at the place, and Saturday on this phone.
        jest.setSystemTime(new Date('2027-01-16T02:04:00Z'));
        const plan = aPlan();
        const app = await start(plan, {...routes, createPlan: () => ({id: plan.id})});
        await app.openModal('Plans/New', {placeIds: [cards[0].id]});
        await screen.findByText('Local time at the place, where it is now Friday, 6:04 PM.');
        expect(screen.getByRole('radio', {name: 'Tonight'})).toBeChecked();
        screen.getByLabelText('Day, Fri, Jan 15');
        await press('Tomorrow', 'radio');
        screen.getByLabelText('Day, Sat, Jan 16');
        await press('Now', 'radio');
        await screen.findByRole('checkbox', {name: 'Guests, with a link', checked: true});
        expect(screen.queryByText('Voting closes')).toBeNull();
        await press('Ask who’s in');
        await waitFor(() => expect(plan.myRsvp).toEqual({answer: 'going', extra: 0}));
        expect(app.server.inputsOf('createPlan')).toMatchObject([
            {title: 'Friday dinner', times: ['2027-01-16T02:20:00.000Z'], restaurantIds: [cards[0].id]},
        ]);
    });

    it('keeps its words true while it lies open, and offers no deadline that has passed', async () => {
        function dawdleUntil(instant) {
            jest.setSystemTime(Date.parse(instant) - 60_000);
            return pass(60_000);
        }
        // 11:50 PM on Friday at the place.
        jest.setSystemTime(new Date('2027-01-16T07:50:00Z'));
        const app = await start(aPlan(), routes);
        await app.openModal('Plans/New', {placeIds: [cards[0].id, cards[1].id]});
        await screen.findByText(/it is now Friday, 11:50 PM/);
        expect(screen.getByRole('radio', {name: 'Tomorrow'})).toBeChecked();
        expect(screen.queryAllByText(/^(Tonight|1 day before)$/)).toEqual([]);

        await dawdleUntil('2027-01-16T08:10:00Z');
        screen.getByLabelText('Day, Sat, Jan 16');
        expect(screen.getByRole('radio', {name: 'Tonight'})).toBeChecked();
        await dawdleUntil('2027-01-17T03:10:00Z');
        await press('Tonight', 'radio');
        screen.getByLabelText(/^Time, 8:00\sPM/);
        await press('Now', 'radio');
        await dawdleUntil('2027-01-17T03:15:00Z');
        screen.getByLabelText(/^Time, 7:30\sPM/);
        expect(screen.queryAllByText(/ before$/)).toEqual([]);
    });

    it('starts at the time that was searched for, and offers up to six', async () => {
        const plan = aPlan();
        const app = await start(plan, {...routes, createPlan: () => ({id: plan.id})});
        await app.openModal('Plans/New', {placeIds: [cards[2].id], openAtLocal: '2027-01-09T11:00'});
        for (let count = 1; count < 6; count++) {
            await press('Offer another time');
        }
        expect(screen.queryByText('Offer another time')).toBeNull();
        await screen.findByText(/Not open Sat 4 PM$/);
        await press('Remove time 1');
        await screen.findByRole('checkbox', {name: 'Guests, with a link', checked: true});
        await press('Start the vote');
        await waitFor(() => expect(app.shown().route).toBe('Plans/Show'));
        const [{startsAt, times}] = app.server.inputsOf('createPlan');
        expect([startsAt, times.length, times.at(-1)]).toEqual([
            '2027-01-09T20:00:00.000Z',
            5,
            '2027-01-10T00:00:00.000Z',
        ]);
    });

    it('lists the saved places nearest first, and none that is a journey away', async () => {
        const saved = Object.entries({Across: 0.05, Away: 6.7, Here: 0.001}).map(([name, north]) => ({
            ...aCard({name, ...POSITION, lat: POSITION.lat + north}),
            startsAt: '2027-01-08T00:00:00.000Z',
            timeZone: 'America/New_York',
            mealHours: 'open',
        }));
        const app = await start(aPlan(), {...routes, getPlanCandidates: () => ({places: saved})});
        await app.openModal('Plans/New', {});
        const names = () => screen.getAllByText(/^(Across|Away|Here)$/).map(({props}) => props.children);
        await waitFor(() => expect(names()).toEqual(['Here', 'Across']));
    });

    it.each([
        ['Tacos', undefined, 'Tacos'],
        ['Pizza', 'Keep it', 'Tacos'],
        ['Pizza', 'Replace it', 'Pizza'],
    ])('leaves one plan running when a lost reply is followed by %s (%s)', async (title, choice, running) => {
        const made = {};
        const app = await start(aPlan(), {
            ...routes,
            createPlan(input) {
                const repeated = input.clientId in made;
                made[input.clientId] ??= aPlan({title: input.title});
                return app.server.inputsOf('createPlan').length === 1
                    ? Promise.reject(new Refusal('UNAVAILABLE', 'The reply was lost.'))
                    : {id: made[input.clientId].id, repeated};
            },
            cancelPlan: ({id}) => (Object.values(made).find(plan => plan.id === id).state = 'cancelled'),
        });
        await app.openModal('Plans/New', {placeIds: [cards[0].id, cards[1].id]});
        await screen.findByRole('checkbox', {name: 'Guests, with a link', checked: true});
        await fill('Title', 'Tacos');
        await press('Start the vote');
        await screen.findByText('The reply was lost.');

        await fill('Title', title);
        await press('Start the vote');
        if (choice) {
            await press(choice);
        }
        await waitFor(() => expect(app.shown().route).toBe('Plans/Show'));
        expect(Object.values(made).filter(({state}) => state === 'open')).toMatchObject([
            {id: app.shown().params.planId, title: running},
        ]);
    });

    it('takes a place from search unless it is closed, and drops someone who is no longer a friend', async () => {
        const app = await start(aPlan(), routes);
        app.chat.addFriend('Mara');
        await app.announce('friends');
        await app.openModal('Plans/New', {});
        await press('Mara', 'checkbox');
        await press('Search for a place');
        await press('Saved', 'radio');
        expect(await screen.findByRole('button', {name: /^Early Bird.*Not open for the whole meal/})).toBeDisabled();
        expect(screen.getByRole('checkbox', {name: 'Early Bird'})).toBeDisabled();
        await press(/^Casa Colibrí/);
        await press('Done');
        expect(await screen.findByRole('checkbox', {name: 'Casa Colibrí'})).toBeChecked();

        await screen.findByText('1/30');
        app.chat.friends.pop();
        await app.announce('friends');
        await screen.findByText('0/30');
    });

    it('never tells the server which of the listed places is nearest', async () => {
        const [far, near] = [0.0009, 0.0001].map((north, index) =>
            aCard({...POSITION, id: `0000000${index}-0000-4000-8000-000000000000`, lat: POSITION.lat + north}),
        );
        const asked = [];
        const app = await start(aPlan(), {
            ...routes,
            ...placeRoutes([far, near]),
            searchRestaurants: () => ({...onePage([far, near]), approximate: false, cut: false}),
            ...fakeLists({saved: [near, far]}).routes,
            getPlanCandidates: ({restaurantIds}) => asked.push(restaurantIds) && {places: []},
        });
        await app.push('Plans/FindPlace', {times: [{date: '2027-01-08', time: '19:00'}], chosenIds: []});
        await waitFor(() => expect(asked).not.toEqual([]));
        await press('Saved', 'radio');
        await pass(1000);
        expect(asked).toEqual(asked.map(() => [far.id, near.id]));
    });

    it('starts at the right moment in a zone that the phone doesn’t know', async () => {
        const createPlan = jest.fn(() => ({id: aPlan().id}));
        const getPlanCandidates = input => ({
            places: routes.getPlanCandidates(input).places.map(place => ({...place, timeZone: 'America/Elsewhere'})),
        });
        const app = await start(aPlan(), {...routes, getPlanCandidates, createPlan});
        await app.openModal('Plans/New', {placeIds: [cards[0].id, cards[1].id], openAtLocal: '2027-01-15T19:00'});
        await screen.findByRole('checkbox', {name: 'Guests, with a link', checked: true});
        await press('Start the vote');
        await waitFor(() => expect(createPlan.mock.calls[0][0].startsAt).toBe('2027-01-16T03:00:00.000Z'));
    });
});

describe('the ballot', () => {
    it('shows what decides a dinner, never a promotion, and follows the others live', async () => {
        const places = [
            aBallotPlace('Night Owl', {mealHours: 'unknown', featured: true}),
            aBallotPlace('Casa Colibrí', {special: '$2 tacos', priceLevel: 1, ratingAvg: 4.4, ratingCount: 86}),
        ];
        const plan = aPlan({places, voterCount: 3});
        const app = await show(plan);
        screen.getByText('Hours unknown');
        screen.getByRole('button', {name: /^Casa Colibrí.*rated 4.4 by 86, \$, Open for the whole meal, \$2 tacos$/});
        screen.getByText('Waiting for you, Mara and 1 other');
        expect([screen.queryByText(/Featured|Leading|Close voting/), screen.queryByLabelText(/Featured/)]).toEqual([
            null,
            null,
        ]);

        places[1].tally.fine = 2;
        await app.announce('plans');
        await screen.findByRole('button', {name: /^Casa Colibrí.*Leading$/});
        screen.getByText(/2 fine$/);
    });

    it('shows a vote at once, and sends changes of mind in order', async () => {
        const app = await show(aPlan());
        const {voteInPlan} = app.server.routes;
        let release;
        const held = new Promise(resolve => (release = resolve));
        app.server.routes.voteInPlan = vote => held.then(() => voteInPlan(vote));
        await answer('Night Owl', 'No');
        await answer('Night Owl', 'Yes');
        await screen.findByText(/1 yes$/);
        await act(async () => release());
        await waitFor(() => expect(app.server.inputsOf('voteInPlan').map(({vote}) => vote)).toEqual(['no', 'yes']));
        expect(answerOf('Night Owl', 'Yes')).toBeChecked();
    });

    it('keeps votes and times that were given offline through a restart, and sends the latest of each', async () => {
        const times = [19, 20].map(hour => ({
            startsAt: `2027-01-07T${hour}:00:00.000Z`,
            utcOffset: 0,
            count: 1,
            suitsMe: false,
        }));
        const plan = aPlan({times, timeCount: 2});
        let app = await show(plan);
        await app.setOnline(false);
        await answer('Night Owl', 'No');
        await answer('Night Owl', 'Fine');
        await press('Tonight, 8 PM, 1 can', 'checkbox');
        await pass(5000);

        app = await app.restart();
        await app.push('Plans/Show', {planId: plan.id});
        await screen.findByText('2 answers will be sent later.');
        expect(answerOf('Night Owl', 'Fine, Waiting to send')).toBeChecked();
        expect(screen.getByRole('checkbox', {name: 'Tonight, 8 PM, 2 can, Waiting to send'})).toBeChecked();
        await app.setOnline(true);
        await screen.findByRole('checkbox', {name: 'Tonight, 8 PM, 2 can'});
        expect(app.server.inputsOf('voteInPlan')).toMatchObject([{vote: 'fine'}]);
        expect(app.server.inputsOf('setPlanAvailability')).toEqual([{id: plan.id, times: [times[1].startsAt]}]);
    });

    it('can be answered offline, as it last was, by someone who only saw it in the list', async () => {
        const plan = aPlan();
        let app = await start(plan);
        await pass(5000);
        Object.assign(plan, {note: 'Bring cash', revision: 1});
        await app.announce('plans');
        await pass(5000);
        await app.announce('plans');
        await pass(5000);
        expect(app.server.inputsOf('getPlan')).toHaveLength(2);

        await app.setOnline(false);
        app = await app.restart();
        await app.push('Plans/Show', {planId: plan.id});
        await screen.findByText('Bring cash');
        await answer('Night Owl', 'Yes');
        await app.setOnline(true);
        await waitFor(() => expect(plan.places[0].myVote).toBe('yes'));
    });

    it.each(['open', 'undecided'])('takes Can’t while the plan is %s, and then asks for no vote', async state => {
        const plan = aPlan({state});
        const app = await show(plan);
        await press('Can’t', 'radio');
        await waitFor(() => expect(plan.myRsvp).toEqual({answer: 'no', extra: 0}));
        await pass(5000);
        expect([screen.queryByText(/Waiting for you|other$/), app.badges().People]).toEqual([null, 0]);
    });

    it('waits out a failing server, and says until it is read that a vote came too late', async () => {
        const plan = aPlan();
        let app = await show(plan, {voteInPlan: () => Promise.reject(new Refusal('INTERNAL', 'Broken.'))});
        await answer('Night Owl', 'Yes');
        await screen.findByText('Waiting to send');
        Object.assign(plan, {state: 'decided', winnerId: plan.places[2].id});
        app.server.routes.voteInPlan = () => Promise.reject(new Refusal('VOTING_CLOSED', 'Voting has closed.'));
        await pass(2000);

        app = await app.restart();
        await app.push('Plans/Show', {planId: plan.id});
        await screen.findByText('Your vote came too late. Voting has closed.');
        await press('OK');
        await gone(/came too late/);
        expect(app.server.inputsOf('voteInPlan')).toHaveLength(2);
    });

    it('doesn’t offer a stored ballot past its deadline, and gets the result once online', async () => {
        const plan = aPlan({closesAt: new Date(Date.now() - 120_000).toISOString()});
        const app = await start({...plan, state: 'decided', winnerId: plan.places[2].id});
        await app.setOnline(false);
        app.services.queries.setQueryData(['getPlan', {id: plan.id}], plan, {updatedAt: Date.now() - 600_000});
        await app.push('Plans/Show', {planId: plan.id});
        await screen.findByText('Voting has closed');
        expect(screen.queryByRole('radio', {name: 'Yes'})).toBeNull();
        await app.setOnline(true);
        await screen.findByRole('button', {name: /^It’s decided: Greenhouse/});
    });

    it('trusts the server over a phone whose clock is fast', async () => {
        await show(aPlan({closesAt: new Date(Date.now() - 120_000).toISOString()}));
        expect(answerOf('Night Owl', 'Yes')).toBeEnabled();
    });

    it('lets a member suggest a place, remove their own, report and leave', async () => {
        const [plan, wok] = [aPlan(), aBallotPlace('Wok', {removable: true})];
        const app = await show(plan, {
            ...fakeLists({saved: [aCard(wok)]}).routes,
            ...areaRoutes,
            suggestPlanPlace: () => plan.places.push(wok),
            removePlanPlace: () => plan.places.pop(),
            leavePlan: done,
        });
        await press('Search for a place');
        await press('Saved', 'radio');
        await press(/^Wok/);
        await screen.findByLabelText('Your vote for Wok');
        for (const name of ['More', 'Remove a place', /^Wok$/, 'Remove']) {
            await waitFor(() => screen.getByLabelText(name));
            await act(async () => fireEvent.press(screen.getByLabelText(name)));
        }
        await gone('Wok');

        await press('More');
        await press('Report this plan');
        await waitFor(() => expect(app.shown().params).toEqual({targetType: 'plan', targetId: plan.id}));
        await press('Cancel');
        for (const name of ['More', 'Leave this plan', 'Leave']) {
            await press(name);
        }
        await gone('Night Owl');
        expect(app.server.inputsOf('leavePlan')).toEqual([{id: plan.id}]);
    });
});

describe('the organiser', () => {
    it('picks when no place won, gets directions, switches to any place and cancels', async () => {
        const plan = aPlan({state: 'undecided', isOrganiser: true});
        const app = await show(plan, {
            pickPlanWinner: ({restaurantId}) =>
                Object.assign(plan, {
                    state: 'decided',
                    winnerId: restaurantId,
                    runnerUpId: plan.winnerId ?? plan.places[0].id,
                }),
            cancelPlan: () => Object.assign(plan, {state: 'cancelled', winnerId: null}),
        });
        await press('Pick this place: Greenhouse');
        await press('Go there');
        await press('Directions');
        expect(app.platform.links.openDirections).toHaveBeenCalledWith(expect.objectContaining({name: 'Greenhouse'}));
        for (const name of ['More', 'Change the place', 'Switch to this place: Casa Colibrí', 'Go there']) {
            await press(name);
        }
        await screen.findByLabelText('Switch to this place: Greenhouse');
        await app.back();
        await screen.findByRole('button', {name: /^It’s decided: Casa Colibrí/});
        for (const name of ['More', 'Cancel this plan', 'Cancel plan']) {
            await press(name);
        }
        await screen.findByText('This plan was cancelled');
    });

    it('invites a forgotten friend, for as long as there is room', async () => {
        // Room for one more, and most of them behind a block.
        const plan = aPlan({isOrganiser: true, voterCount: 30});
        const app = await show(plan, {inviteToPlan: () => Promise.reject(new Refusal('CONFLICT', 'Not now.'))});
        const [mara, dev] = ['Mara', 'Dev', 'Eli'].map(name => aVoter(app.chat.addFriend(name).person));
        plan.members[0] = mara;
        await app.announce('friends');
        await press(/Show people$/);
        await press('Invite more friends');
        await press('Invite');
        await screen.findByText('Choose a friend to invite.');
        await press('Dev', 'checkbox');
        expect(screen.getByRole('checkbox', {name: 'Eli'})).toBeDisabled();
        expect(screen.queryByRole('checkbox', {name: 'Mara'})).toBeNull();
        await press('Invite');
        await screen.findByText('Not now.');

        app.server.routes.inviteToPlan = () => Object.assign(plan, {members: [...plan.members, dev], voterCount: 31});
        await press('Invite');
        await waitFor(() => expect(app.shown().route).toBe('Plans/Voters'));
        await screen.findByText('Dev');
        expect(app.server.inputsOf('inviteToPlan')[1]).toEqual({id: plan.id, friendIds: [dev.id]});
        await press('Invite more friends');
        await screen.findByText('A plan takes 30 friends');
    });

    it('sends only what was edited, on the place’s clock, and keeps it all through a refusal', async () => {
        const plan = aPlan({isOrganiser: true, timeZone: 'America/New_York', utcOffset: -300});
        const updatePlan = () => Promise.reject(Refusal.ofField('startsAt', 'That time has passed.'));
        const app = await show(plan, {updatePlan});
        await press('Change the time');
        await fill('Note', 'Booked for 6');
        await pick('Time', '09:00');
        await press('Save changes');
        await screen.findByText('That time has passed.');

        app.server.routes.updatePlan = ({note}) => Object.assign(plan, {note});
        await pick('Time', '19:00');
        await press('Save changes');
        await waitFor(() => expect(app.shown().route).toBe('Plans/Show'));
        await screen.findByText('Booked for 6');
        const [startsAt, closesAt] = ['2027-01-08T00:00:00.000Z', '2027-01-07T23:00:00.000Z'];
        expect(app.server.inputsOf('updatePlan')[1]).toEqual({
            id: plan.id,
            note: 'Booked for 6',
            startsAt,
            times: [startsAt],
            closesAt,
        });
    });

    it('nudges, counts a guest who joins in the app once, and removes a member', async () => {
        const guest = aVoter(aPerson('Sam'), {inThread: false, awaited: false});
        const request = {...aPerson('Sam Reyes'), likelyGuestId: guest.id};
        const plan = aPlan({
            isOrganiser: true,
            canNudge: true,
            voterCount: 3,
            guests: [guest],
            joinRequests: [request],
        });
        const [mara, me] = plan.members;
        plan.organiserId = me.id;
        const app = await show(plan, {
            nudgePlan: () => (plan.canNudge = false),
            acceptPlanRequest: () => plan.joinRequests.pop(),
            removePlanMember: () => plan.members.shift(),
        });
        await press('Nudge Mara');
        await screen.findByText('You nudged Mara.');
        for (const name of ['Answer', 'Accept Sam Reyes', 'Yes, as Sam', 'Remove Mara', 'Remove']) {
            await press(name);
        }
        await gone('Mara');
        expect(app.server.inputsOf('acceptPlanRequest')).toEqual([
            {id: plan.id, userId: request.id, guestId: guest.id},
        ]);
        expect(app.server.inputsOf('removePlanMember')).toEqual([{id: plan.id, userId: mara.id}]);
    });

    it('shares the guest link, lets a guest into the chat, removes them and turns the link off', async () => {
        const url = 'https://sevenish.test/guest/abc';
        const plan = aPlan({isOrganiser: true, voterCount: 3, guests: [aVoter(aPerson('Sam'), {inThread: false})]});
        plan.members.forEach(member => Object.assign(member, {hasVoted: true, awaited: false}));
        const app = await show(plan, {
            openGuestLink: () => Object.assign(plan, {hasGuestLink: true}) && {url},
            admitPlanGuest: () => (plan.guests[0].inThread = true),
            removePlanGuest: () => Object.assign(plan, {guests: [], voterCount: 2, votedCount: 2}),
            revokeGuestLink: () => Object.assign(plan, {hasGuestLink: false}),
        });
        await press('Share a guest link');
        await waitFor(() => expect(app.platform.share.link).toHaveBeenCalledWith(expect.objectContaining({url})));
        for (const name of [/Show people$/, 'Let into chat: Sam', 'Let in']) {
            await press(name);
        }
        await screen.findByText('In the chat');
        await press('Remove Sam');
        await screen.findByText('Remove Sam?');
        await act(async () => fireEvent.press(screen.getByLabelText('Remove')));
        await gone('Sam');
        await press('Turn off the guest link');
        await screen.findByText(/so voting will close too/);
        await press('Turn off');
        await gone('Turn off the guest link');
    });
});

describe('a decided plan', () => {
    function aDecidedPlan(changes) {
        const plan = aPlan({state: 'decided', ...changes});
        return Object.assign(plan, {winnerId: plan.places[0].id});
    }

    it('counts those who are going with the people whom they bring', async () => {
        const plan = aDecidedPlan();
        await show(plan);
        await press('Bring more people');
        await press('Me and 2 more');
        await screen.findByText('3 going · 1 not answered');
        await press('Maybe', 'radio');
        await screen.findByText('0 going · 3 maybe · 1 not answered');
        await press('Can’t', 'radio');
        await waitFor(() => expect(plan.myRsvp).toEqual({answer: 'no', extra: 0}));
    });

    it('offers “On my way” only from twelve hours before the meal', async () => {
        await show(aDecidedPlan({startsAt: '2027-01-08T05:01:00.000Z'}));
        await screen.findByText('It’s decided');
        expect(screen.queryByText('On my way')).toBeNull();
        await pass(60_000);
        await screen.findByText('On my way');
    });

    it('warns before a switch to a place that is closed then', async () => {
        const plan = aDecidedPlan({isOrganiser: true});
        plan.times.push({...plan.times[0], startsAt: '2027-01-08T12:00:00.000Z'});
        plan.places[1].mealHours = 'closed';
        await show(plan);
        for (const name of ['More', 'Change the place', 'Switch to this place: Casa Colibrí']) {
            await press(name);
        }
        await screen.findByText(/^Casa Colibrí isn’t open .* The meal may move/);
    });

    it('says that it is over and offers no change, also offline', async () => {
        const app = await show(aDecidedPlan({isOrganiser: true, startsAt: '2027-01-07T15:31:00.000Z'}));
        await screen.findByLabelText('Edit the plan');
        await app.setOnline(false);
        await pass(60_000);
        await screen.findByText('This plan is over');
        await press('More');
        expect(screen.queryAllByLabelText(/Edit the|Change the|Cancel this|Are you coming|calendar/)).toEqual([]);
    });
});

it('counts unread messages, and puts a place from the chat on the ballot in one tap', async () => {
    const [plan, wok] = [aPlan(), aBallotPlace('Wok')];
    const app = await start(plan, {suggestPlanPlace: () => plan.places.push(wok)});
    await app.push('People/List');
    await screen.findByText('Vote now');
    await act(async () => app.group.add('Mara').writes('How about this?', {place: aCard(wok)}));
    await press(/^Friday dinner.*Vote now, 1 unread$/);
    await press('Chat, 1 unread', 'radio');
    await press('Add to the ballot: Wok');
    await screen.findByText('On the ballot');
    expect(app.server.inputsOf('suggestPlanPlace')).toEqual([{id: plan.id, restaurantId: wok.id}]);
});

it('asks to join from a guest link, and opens the plan once the organiser agrees', async () => {
    const plan = aPlan();
    const {title, startsAt, utcOffset} = plan;
    const link = {
        title,
        startsAt,
        utcOffset,
        organiserName: 'Mara',
        guestName: null,
        standing: 'outside',
        planId: null,
    };
    const app = await start(plan, {
        getPlanLink: () => link,
        askToJoinPlan: () => Object.assign(link, {standing: 'asked'}),
    });
    await app.receiveLink('sevenish://guest/abc');
    await press('Ask to join');
    await screen.findByText(/You’ll be told when Mara agrees/);
    expect(app.server.inputsOf('askToJoinPlan')).toEqual([{token: 'abc'}]);
    Object.assign(link, {standing: 'member', planId: plan.id});
    await app.announce('plans');
    await waitFor(() => expect(app.shown()).toEqual({route: 'Plans/Show', params: {planId: plan.id}}));
});

it('counts a plan on the People tab for as long as it waits for a vote', async () => {
    const app = await start(aPlan({hasVoted: false}));
    await waitFor(() => expect(app.badges().People).toBe(1));
    app.server.routes.listPlans = () => onePage([]);
    await app.announce('plans');
    await waitFor(() => expect(app.badges().People).toBe(0));
});

import {Refusal} from '@sevenish/contract';
import {act, fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import {fill, pick, press, startApp} from '../app/startApp';
import {aPerson, fakeChat} from '../fakeRoutes/chat';
import {onePage} from '../fakeRoutes/fakeServer';
import {aCard, placeRoutes} from '../fakeRoutes/places';
import {aBallotPlace, aPlan, planRoutes} from '../fakeRoutes/plans';

const done = () => {};
const gone = text => waitFor(() => expect(screen.queryByText(text)).toBeNull());
const answerOf = (place, name) => within(screen.getByLabelText(`Your vote for ${place}`)).getByRole('radio', {name});
const answer = (place, name) => act(async () => fireEvent.press(answerOf(place, name)));

async function start(plan, routes = {}) {
    const chat = fakeChat();
    const app = await startApp({
        routes: {...chat.routes, ...placeRoutes([]), ...planRoutes(plan), ...routes},
        platform: {openSocket: chat.sockets.openSocket},
    });
    const announce = subject => act(async () => chat.sockets.push({type: 'changed', subject}));
    return {...app, chat, announce};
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
        listSavedPlaces: () => onePage(cards),
        // The places are in Los Angeles, and Early Bird closes before dinner.
        getPlanCandidates: ({date, time, restaurantIds = [], withSaved}) => ({
            places: cards
                .filter(({id}) => withSaved || restaurantIds.includes(id))
                .map(card => ({
                    ...card,
                    startsAt: new Date(`${date}T${time}-08:00`).toISOString(),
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
        await press('Start the vote');
        await screen.findByText('Choose at least 2 places.');
        await screen.findByText('Choose a friend, or invite guests with a link.');

        await pick('Day', '2027-01-15');
        await pick('Time', '12:00');
        expect(screen.getByLabelText('Title')).toHaveDisplayValue('Friday lunch');
        await fill('Title', 'Mara’s birthday');
        await pick('Day', '2027-01-16');
        await waitFor(() => expect(screen.getByRole('checkbox', {name: 'Early Bird'})).toBeEnabled());
        await press('Early Bird', 'checkbox');
        await press('Mara', 'checkbox');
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
        await press('Guests, with a link', 'checkbox');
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
        expect(await screen.findByRole('button', {name: /^Early Bird.*Not open for the whole meal/})).toBeDisabled();
        await press(/^Casa Colibrí/);
        expect(await screen.findByRole('checkbox', {name: 'Casa Colibrí'})).toBeChecked();

        await screen.findByText('1/12');
        app.chat.friends.pop();
        await app.announce('friends');
        await screen.findByText('0/12');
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
        screen.getByText('2 fine');
    });

    it('shows a vote at once, sends changes of mind in order, and takes back one that fails', async () => {
        const app = await show(aPlan());
        const {voteInPlan} = app.server.routes;
        let release;
        const held = new Promise(resolve => (release = resolve));
        app.server.routes.voteInPlan = vote => held.then(() => voteInPlan(vote));
        await answer('Night Owl', 'No');
        await answer('Night Owl', 'Yes');
        await screen.findByText('1 yes');
        await act(async () => release());
        await waitFor(() => expect(app.services.queries.isMutating()).toBe(0));
        expect(app.server.inputsOf('voteInPlan').map(({vote}) => vote)).toEqual(['no', 'yes']);

        await app.setOnline(false);
        await answer('Night Owl', 'Fine');
        await screen.findByText(/can’t be reached/);
        await waitFor(() => expect(answerOf('Night Owl', 'Yes')).toBeChecked());
        screen.getByText('1 yes');
    });

    it('doesn’t offer a stored ballot past its deadline, and gets the result once online', async () => {
        const plan = aPlan({closesAt: new Date(Date.now() - 120_000).toISOString()});
        const app = await start({...plan, state: 'decided', winnerId: plan.places[2].id});
        await app.setOnline(false);
        app.services.queries.setQueryData(['getPlan', {id: plan.id}], plan, {updatedAt: Date.now() - 600_000});
        await app.push('Plans/Show', {planId: plan.id});
        await screen.findByText('Voting has closed');
        expect(screen.queryByRole('radio')).toBeNull();
        await app.setOnline(true);
        await screen.findByRole('button', {name: /^Greenhouse.*Winner$/});
    });

    it('trusts the server over a phone whose clock is fast', async () => {
        await show(aPlan({closesAt: new Date(Date.now() - 120_000).toISOString()}));
        expect(answerOf('Night Owl', 'Yes')).toBeEnabled();
    });

    it('lets a member suggest a place, remove their own, report and leave', async () => {
        const [plan, wok] = [aPlan(), aBallotPlace('Wok', {removable: true})];
        const app = await show(plan, {
            listSavedPlaces: () => onePage([aCard(wok)]),
            suggestPlanPlace: () => plan.places.push(wok),
            removePlanPlace: () => plan.places.pop(),
            leavePlan: done,
        });
        await press('Suggest another place');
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
    it('picks when no place won, gets directions, switches to the runner-up and cancels', async () => {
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
        await press('Switch to this place: Night Owl');
        await press('Go there');
        await screen.findByRole('button', {name: /^Night Owl.*Winner$/});
        for (const name of ['More', 'Cancel this plan', 'Cancel plan']) {
            await press(name);
        }
        await screen.findByText('This plan was cancelled');
    });

    it('invites a forgotten friend, for as long as there is room', async () => {
        // Eleven friends, most of them behind a block.
        const plan = aPlan({isOrganiser: true, voterCount: 12});
        const app = await show(plan, {inviteToPlan: () => Promise.reject(new Refusal('CONFLICT', 'Not now.'))});
        const [mara, dev] = ['Mara', 'Dev', 'Eli'].map(name => ({...app.chat.addFriend(name).person, hasVoted: false}));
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

        app.server.routes.inviteToPlan = () => Object.assign(plan, {members: [...plan.members, dev], voterCount: 13});
        await press('Invite');
        await waitFor(() => expect(app.shown().route).toBe('Plans/Voters'));
        await screen.findByText('Dev');
        expect(app.server.inputsOf('inviteToPlan')[1]).toEqual({id: plan.id, friendIds: [dev.id]});
        await press('Invite more friends');
        await screen.findByText('A plan takes 12 friends');
    });

    it('shares the guest link, removes a guest and turns the link off', async () => {
        const url = 'https://sevenish.test/guest/abc';
        const plan = aPlan({isOrganiser: true, voterCount: 3, guests: [{...aPerson('Sam'), hasVoted: true}]});
        const app = await show(plan, {
            openGuestLink: () => Object.assign(plan, {hasGuestLink: true}) && {url},
            removePlanGuest: () => Object.assign(plan, {guests: [], voterCount: 2, votedCount: 2}),
            revokeGuestLink: () => Object.assign(plan, {hasGuestLink: false}),
        });
        await press('Share a guest link');
        await screen.findByText('Guests can vote with the link.');
        expect(app.platform.share.link).toHaveBeenCalledWith(expect.objectContaining({url}));
        for (const name of [/Show people$/, 'Remove Sam']) {
            await press(name);
        }
        await screen.findByText('Remove Sam?');
        await act(async () => fireEvent.press(screen.getByLabelText('Remove')));
        await gone('Sam');
        await press('Turn off the guest link');
        await screen.findByText(/so voting will close too/);
        await press('Turn off');
        await gone('Turn off the guest link');
    });
});

it('counts a plan on the People tab for as long as it waits for a vote', async () => {
    const app = await start(aPlan({hasVoted: false}));
    await waitFor(() => expect(app.badges().People).toBe(1));
    app.server.routes.listPlans = () => onePage([]);
    await app.announce('plans');
    await waitFor(() => expect(app.badges().People).toBe(0));
});

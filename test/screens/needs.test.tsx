import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import {openUserStorage} from '../../src/services/session/userStorage';
import {pass, press, startApp} from '../app/startApp';
import {ME} from '../fakeRoutes/accounts';
import {fakeChat} from '../fakeRoutes/chat';
import {aBallotPlace, aPlan, planRoutes} from '../fakeRoutes/plans';

const aDinner = changes =>
    aPlan({
        places: [
            aBallotPlace('The Cellar', {facts: ['no_step_free'], tally: {yes: 2, fine: 0, no: 0}}),
            aBallotPlace('Greenhouse', {facts: ['vegan', 'step_free'], tally: {yes: 0, fine: 1, no: 0}}),
        ],
        ...changes,
    });

async function show(plan) {
    const chat = fakeChat();
    chat.addGroup(plan);
    const routes = planRoutes(plan);
    const spies = Object.fromEntries(Object.entries(routes).map(([name, route]) => [name, jest.fn(route)]));
    const app = await startApp({routes: {...chat.routes, ...spies}, platform: {openSocket: chat.sockets.openSocket}});
    await app.push('Plans/Show', {planId: plan.id});
    await screen.findByRole('heading', {name: plan.title});
    return {app, sentTo: name => spies[name].mock.calls.map(([input]) => input)};
}

test('needs stay on the phone until one tap applies them, and signing out wipes them', async () => {
    const plan = aDinner();
    const {app: first, sentTo} = await show(plan);
    await press(/^Add your needs/);
    await press('Cancel');
    await first.openModal('Plans/Needs', {});
    expect(await screen.findByText(/For allergies/)).toBeVisible();
    await press('Step-free', 'checkbox');
    await press('Save');

    const app = await first.restart();
    await app.push('Plans/Show', {planId: plan.id});
    expect(await screen.findByText('Anonymous, but others may guess')).toBeVisible();
    expect([...sentTo('setPlanNeeds'), ...sentTo('replaceAppliedNeeds')]).toEqual([]);
    await press('Apply your needs');
    expect(await screen.findByLabelText(/^Greenhouse.*Suits everyone.*Leading/)).toBeVisible();
    expect(screen.getByText(/fails someone’s need comes last/)).toBeVisible();
    await press('Withdraw your needs');
    await waitFor(() => expect(screen.queryByText('Suits everyone')).toBeNull());

    await act(() => app.services.session.signOut());
    expect((await AsyncStorage.getAllKeys()).filter(key => key.includes('needs'))).toEqual([]);
    expect(app.services.needs.store.getState().needs.amenities).toEqual([]);
});

test('needs that are added from a plan count there, and a change follows them or is not made', async () => {
    const plan = aDinner();
    const {app} = await show(plan);
    await press(/^Add your needs/);
    await press('Vegan', 'checkbox');
    await press('Save and apply');
    await screen.findByText('Your needs apply here');

    await app.openModal('Plans/Needs', {});
    await screen.findByText('Used in 1 plan. Saving changes them there too.');
    await press('Up to $', 'radio');
    await app.setOnline(false);
    await press('Save');
    await screen.findByRole('alert');
    expect(app.services.needs.store.getState().needs.maxPrice).toBeNull();
    await app.setOnline(true);
    await press('Save');
    expect(await screen.findByRole('button', {name: /^Your needs apply here, Vegan · Up to \$,/})).toBeVisible();
    expect(plan.myNeeds).toEqual({amenities: ['vegan'], maxPrice: 1});
});

test('the last to vote is asked for their needs before the places', async () => {
    const plan = aDinner();
    await show({...plan, members: plan.members.map(member => ({...member, awaited: member.id === ME.id}))});
    const [first] = screen.getAllByText(/^(Add your needs|The Cellar)$/);
    expect(first).toHaveTextContent('Add your needs');
});

test('the result says why the leader didn’t win', async () => {
    const plan = aDinner({state: 'decided', votedCount: 2});
    await show(Object.assign(plan, {winnerId: plan.places[1].id, passedOverId: plan.places[0].id}));
    expect(screen.getByText('The Cellar led the vote, but didn’t suit everyone.')).toBeVisible();
});

test('a No that was queued before reasons existed can be given one offline', async () => {
    const plan = aDinner();
    const no = {restaurantId: plan.places[0].id, vote: 'no'};
    const {app: first, sentTo} = await show(plan);
    await pass(2000);
    await first.setOnline(false);
    const queued = {planId: plan.id, planTitle: plan.title, answer: {kind: 'vote', ...no}, givenAt: 1, waiting: true};
    await openUserStorage(ME.id).unsentValue('answers', 1).write([queued]);
    const app = await first.restart();
    await app.push('Plans/Show', {planId: plan.id});

    await press('Too far', 'checkbox');
    await press('Too pricey', 'checkbox');
    expect(screen.getByText('Why not: too pricey (1)')).toBeVisible();
    await app.setOnline(true);
    await waitFor(() => expect(sentTo('voteInPlan')).toEqual([{id: plan.id, ...no, reason: 'too_dear'}]));

    const votes = within(screen.getByLabelText('Your vote for The Cellar'));
    await act(async () => fireEvent.press(votes.getByRole('radio', {name: 'Yes'})));
    expect(screen.queryByText(/too pricey/i)).toBeNull();
});

test('a No that closes the vote can still be given its reason', async () => {
    const plan = aDinner();
    const [cellar, greenhouse] = plan.places;
    const {app} = await show(plan);
    const {voteInPlan} = app.server.routes;
    app.server.routes.voteInPlan = input => {
        plan.state = 'open';
        voteInPlan(input);
        Object.assign(plan, {state: 'decided', winnerId: greenhouse.id, votedCount: 3});
    };
    const votes = within(screen.getByLabelText('Your vote for The Cellar'));
    await act(async () => fireEvent.press(votes.getByRole('radio', {name: 'No'})));
    await screen.findByText('It’s decided');
    expect(screen.getByText('Why not The Cellar?')).toBeVisible();

    await app.setOnline(false);
    await press('Too pricey', 'checkbox');
    expect(screen.getByRole('checkbox', {name: 'Too pricey'})).toBeChecked();
    await app.setOnline(true);
    const sent = {id: plan.id, restaurantId: cellar.id, vote: 'no', reason: 'too_dear'};
    await waitFor(() => expect(app.server.inputsOf('voteInPlan').at(-1)).toEqual(sent));
});

test('a second phone starts from the applied needs, offers them where the winner fails them, and sees a change', async () => {
    const plan = aDinner({myNeeds: {amenities: ['step_free'], maxPrice: null}});
    const {app: first} = await show(plan);
    Object.assign(plan, {myNeeds: null, state: 'decided', winnerId: plan.places[0].id, votedCount: 3});
    const app = await first.restart();
    await app.push('Plans/Show', {planId: plan.id});
    await screen.findByText('It’s decided');
    expect(screen.getByRole('button', {name: /^Use your needs here\?, Step-free,/})).toBeVisible();

    plan.myNeeds = {amenities: ['vegan'], maxPrice: null};
    await app.openModal('Plans/Needs', {});
    expect(await screen.findByRole('checkbox', {name: 'Vegan'})).toBeChecked();
    expect(screen.getByRole('checkbox', {name: 'Step-free'})).not.toBeChecked();
});

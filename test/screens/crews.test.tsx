import {Refusal} from '@sevenish/contract';
import {act, screen, waitFor} from '@testing-library/react-native';
import {fill, pass, press, startApp} from '../app/startApp';
import {aPerson, fakeChat} from '../fakeRoutes/chat';
import {fakeCrews} from '../fakeRoutes/crews';
import {onePage} from '../fakeRoutes/fakeServer';
import {aList, fakeLists} from '../fakeRoutes/lists';
import {aCard} from '../fakeRoutes/places';
import {aPlan, aVoter} from '../fakeRoutes/plans';

// A Saturday. The tests' clock stands on the Thursday after.
const LAST_MEAL = '2027-01-02T20:30:00.000Z';

const idsOf = things => things.map(({id}) => id);

async function start() {
    const chat = fakeChat();
    const [mara, jonah] = ['Mara Okafor', 'Jonah Tran'].map(name => chat.addFriend(name).person);
    const stranger = aPerson('Sam Reyes');
    const fake = fakeCrews(chat.friends);
    const crew = fake.add('Friday crew', [mara, stranger]);
    const thread = chat.addGroup({id: crew.id, title: crew.name});
    thread.add(mara.displayName).writes('Where next?');

    const past = aPlan({state: 'decided', over: true, startsAt: LAST_MEAL});
    Object.assign(past, {winnerId: past.places[0].id, members: [past.members[1], aVoter(jonah), aVoter(stranger)]});
    chat.addGroup(past);
    const coming = [];
    const places = ['Alder', 'Birch', 'Cedar', 'Damson'].map(name => aCard({name}));
    const at = ({date, time}) =>
        places.map(place => ({...place, mealHours: 'open', timeZone: 'UTC', startsAt: `${date}T${time}:00.000Z`}));
    const routes = {
        ...chat.routes,
        ...fake.routes,
        ...fakeLists({lists: [aList(crew.name, {id: crew.listId, kind: 'crew', places})]}).routes,
        listPlans: input => onePage(input.past ? [past] : coming),
        createCrew(input) {
            const made = fake.routes.createCrew(input);
            chat.addGroup({id: made.id, title: made.name});
            return made;
        },
        getPlan: () => past,
        createPlan: () => ({id: past.id}),
        getPlanCandidates: input => ({places: at(input).filter(({id}) => input.restaurantIds?.includes(id))}),
        getGroupSuggestions: input =>
            onePage(at(input).map(place => ({...place, fit: 'yes', reasons: ['Step-free'], unknowns: []}))),
    };
    const app = await startApp({routes, platform: {openSocket: chat.sockets.openSocket}});
    await app.push('People/List');

    async function addComing(changes) {
        coming.push(aPlan(changes));
        const group = chat.addGroup(coming.at(-1));
        await act(async () => chat.sockets.push({type: 'changed', subject: 'plans'}));
        return group;
    }

    async function sentPlan() {
        await waitFor(() => expect(app.server.inputsOf('createPlan')).toHaveLength(1));
        return app.server.inputsOf('createPlan')[0];
    }

    return {app, chat, crews: fake.crews, crew, past, places, mara, jonah, stranger, addComing, sentPlan};
}

const ticked = (name: string) => screen.findByRole('checkbox', {name, checked: true});

it('lists a crew once, and plans again in three taps, on the weekday and at the time of its last meal', async () => {
    const {sentPlan, crew, places, mara, stranger} = await start();
    expect(await screen.findAllByText('Friday crew')).toHaveLength(1);
    await press(/^Friday crew, 1 unread/);
    await screen.findByText('Plan again');
    await press('Plan again');
    await ticked('Alder');
    // Nothing has been entered, so closing it asks nothing.
    await press('Cancel');
    await press('Plan again');
    await ticked('Alder');
    await press('Send');

    expect(await sentPlan()).toMatchObject({
        title: 'Friday crew dinner',
        crewId: crew.id,
        startsAt: '2027-01-09T20:30:00.000Z',
        friendIds: idsOf([mara, stranger]),
        restaurantIds: idsOf(places.slice(0, 3)),
    });
});

it('ticks each new set of suggestions until the person ticks for themselves, and asks only friends', async () => {
    const {app, sentPlan, past, places, jonah} = await start();
    const [, , cedar, damson] = places;
    await app.push('Plans/Show', {planId: past.id});
    await press('Plan again');
    await ticked('Alder');
    expect(screen.getByText(/^This leaves out 1 person from that plan/)).toBeVisible();
    places.reverse();
    await press('Tomorrow', 'radio');
    await ticked('Damson');

    await press('Birch', 'checkbox');
    app.server.routes.getGroupSuggestions = () => onePage([]);
    await press('Tonight', 'radio');
    await screen.findByText(/nothing to suggest/);
    await press('Start the vote');

    const {restaurantIds, friendIds, crewId} = await sentPlan();
    expect([restaurantIds, friendIds, crewId]).toEqual([idsOf([damson, cedar]), [jonah.id], undefined]);
});

it('repeats a crew’s plan with the crew as it is now, in the first week that has no plan yet', async () => {
    const {app, addComing, sentPlan, crew, past, mara, stranger} = await start();
    past.crew = {id: crew.id, name: crew.name};
    await addComing({crew: past.crew, startsAt: '2027-01-09T19:00:00.000Z'});
    await addComing({crew: past.crew, startsAt: '2027-01-16T20:30:00.000Z', state: 'cancelled'});
    await screen.findByText('Cancelled');
    await app.push('Plans/Show', {planId: past.id});
    await press('Plan again');
    await ticked('Alder');
    await press('Send');
    expect(await sentPlan()).toMatchObject({startsAt: '2027-01-16T20:30:00.000Z', friendIds: idsOf([mara, stranger])});
});

it('repeats a plan that had only guests', async () => {
    const {app, sentPlan, past} = await start();
    past.members.length = 1;
    await app.push('Plans/Show', {planId: past.id});
    await press('Plan again');
    await ticked('Alder');
    await press('Send');
    expect(await sentPlan()).toMatchObject({friendIds: [], withGuestLink: true});
});

it('holds both buttons back while the ticked places are those that were suggested before a change', async () => {
    const {app, sentPlan, crew, places} = await start();
    await app.push('Plans/New', {crewId: crew.id});
    await ticked('Alder');
    const {getGroupSuggestions} = app.server.routes;
    let answer;
    const answered = new Promise(resolve => (answer = resolve));
    app.server.routes.getGroupSuggestions = input => answered.then(() => getGroupSuggestions(input));
    await press('Tomorrow', 'radio');
    await waitFor(() => expect(app.server.inputsOf('getGroupSuggestions').at(-1).date).toBe('2027-01-08'));
    expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
    expect(screen.getByRole('button', {name: 'Start the vote'})).toBeDisabled();

    places.reverse();
    answer();
    await ticked('Damson');
    await waitFor(() => expect(screen.getByRole('button', {name: 'Send'})).toBeEnabled());
    await press('Send');
    expect((await sentPlan()).restaurantIds).toEqual(idsOf(places.slice(0, 3)));
});

it.each([
    ['getGroupSuggestions', 'Send'],
    ['getPlanCandidates', 'Start the vote'],
])('stops waiting when %s fails, so that %s works', async (endpoint, button) => {
    const {app, sentPlan, crew, places} = await start();
    await app.push('Plans/New', {crewId: crew.id});
    await ticked('Alder');
    const tickedIds = idsOf(places.slice(0, 3));
    const working = app.server.routes[endpoint];
    app.server.routes[endpoint] = () => Promise.reject(new Refusal('CONFLICT', 'Not now.'));
    places.reverse();
    await press('Tomorrow', 'radio');
    await pass(500);
    expect(screen.getByText(/Not now/)).toBeVisible();
    app.server.routes[endpoint] = working;
    await press(button);
    expect((await sentPlan()).restaurantIds).toEqual(tickedIds);
});

it('leaves the form’s button free when there is nothing to suggest', async () => {
    const {app, crew} = await start();
    await app.push('Plans/New', {crewId: crew.id});
    await ticked('Alder');
    app.server.routes.getGroupSuggestions = () => onePage([]);
    await press('Tomorrow', 'radio');
    await pass(500);
    expect(screen.queryByRole('checkbox', {name: 'Alder', checked: true})).toBeNull();
    expect(screen.getByRole('button', {name: 'Start the vote'})).toBeEnabled();
});

it('suggests places to someone with no crew in mind, once they ask', async () => {
    const {app, sentPlan, places} = await start();
    await press(/^Start a plan/);
    await press(/^Guests, with a link/, 'checkbox');
    expect(app.server.inputsOf('getGroupSuggestions')).toEqual([]);
    await press('Suggest places');
    await ticked('Alder');
    await press('Start the vote');
    expect((await sentPlan()).restaurantIds).toEqual(idsOf(places.slice(0, 3)));
});

it('makes a vote that starts from a crew’s list that crew’s plan, on the ticked places alone', async () => {
    const {sentPlan, crew, places, mara, stranger} = await start();
    await press(/^Friday crew/);
    await press(/^The crew’s list/);
    await press('Start a vote');
    await press('Birch', 'checkbox');
    await press('Damson', 'checkbox');
    await press('Vote on these 2');
    await screen.findAllByText(/Step-free/);
    await press('Send');
    expect(await sentPlan()).toMatchObject({
        crewId: crew.id,
        friendIds: idsOf([mara, stranger]),
        restaurantIds: idsOf([places[1], places[3]]),
    });
});

it('lists a coming plan once, with its unread messages, however many plans come before it', async () => {
    const {addComing, mara} = await start();
    for (const title of ['One', 'Two', 'Three', 'Four', 'Five']) {
        await addComing({title});
    }
    const thread = await addComing({title: 'Birthday'});
    await screen.findByText('Show all 6 plans');
    await act(async () => thread.add(mara.displayName).writes('Cake?'));
    await screen.findByRole('button', {name: /^Birthday, .*Vote now, 1 unread$/});
    expect(screen.queryByRole('button', {name: /^Birthday, 1 unread/})).toBeNull();
});

it('makes a crew of the friends in a plan', async () => {
    const {app, past, jonah} = await start();
    await app.push('Plans/Show', {planId: past.id});
    await press('Make a crew');
    await screen.findByText(/^This leaves out 1 person from that plan/);
    await press('Make the crew');
    await screen.findByText('Give the crew a name.');
    await fill('Name', 'Supper club');
    await press('Make the crew');
    await screen.findByRole('button', {name: 'You and Jonah. Show people'});
    expect(app.server.inputsOf('createCrew')).toMatchObject([{planId: past.id, friendIds: [jonah.id]}]);
});

it('lets whoever runs a crew rename it, add and remove people, and leave', async () => {
    const {app, crews, crew} = await start();
    await press(/^Friday crew/);
    await press('More');
    await press('Rename');
    await fill('Name', 'Supper club');
    await press('Save');
    await press('You, Mara and Sam. Show people');
    await press('Remove Sam Reyes');
    await press('Remove');
    await press('Add friends');
    expect(screen.queryByRole('checkbox', {name: 'Mara Okafor'})).toBeNull();
    await press('Jonah Tran', 'checkbox');
    await press('Add to the crew');
    await screen.findByRole('button', {name: 'Remove Jonah Tran'});
    await app.back();
    await screen.findByText('You, Mara and Jonah');
    expect(crew.name).toBe('Supper club');

    await press('More');
    await press('Leave this crew');
    await screen.findByText(/Someone else will run it/);
    await press('Leave');
    await screen.findByRole('button', {name: /^Make a crew/});
    expect([crews, app.server.inputsOf('leaveCrew')]).toEqual([[], [{id: crew.id}]]);
});

it('takes a crew off the screen of someone who is removed from it', async () => {
    const {chat, crews} = await start();
    await press(/^Friday crew/);
    await screen.findByText('You, Mara and Sam');
    crews.length = 0;
    await act(async () => chat.sockets.push({type: 'changed', subject: 'crews'}));
    await screen.findByText('This crew is no longer here, or you aren’t in it.');
    expect(screen.queryByText('You, Mara and Sam')).toBeNull();
});

import {listLink, nearbySearchBox} from '@sevenish/contract';
import {screen, waitFor} from '@testing-library/react-native';
import {chunk, range, sortBy} from 'es-toolkit';
import {POSITION} from '../app/platform';
import {fill, pass, press, startApp} from '../app/startApp';
import {storedText} from '../app/storedText';
import {areaRoutes} from '../fakeRoutes/areas';
import {aPerson} from '../fakeRoutes/chat';
import {onePage, SERVER_URL} from '../fakeRoutes/fakeServer';
import {aList, fakeLists} from '../fakeRoutes/lists';
import {aCard, aPlace, placeRoutes} from '../fakeRoutes/places';

const MARA = aPerson('Mara Okafor');
const OPENS = {at: '2027-01-08T17:00:00.000Z', day: 'Fri', time: '5 PM'};
const at = (meters, isOpen) => ({
    ...POSITION,
    lat: POSITION.lat + meters / 111_195,
    openState: isOpen === undefined ? null : {isOpen, changes: isOpen ? [] : [OPENS]},
});
// Cedar House is the nearest to the grid's point, and Night Owl to the person.
const PLACES = [
    aPlace({name: 'Lone Star', ...at(900)}),
    aPlace({name: 'Cedar House', ...at(-70, false)}),
    aPlace({name: 'Night Owl', ...at(30, true)}),
    aPlace({name: 'Greenhouse', ...at(400, true)}),
];
const [star, cedar, owl, greenhouse] = PLACES.map(aCard);
const THREE = [star, {...cedar, note: 'Ask for the terrace'}, {...owl, addedBy: MARA, note: 'Spicy miso'}];

// FlashList reuses its cells, so the tree's order isn't the screen's.
const rowIndexOf = node => node.props.index ?? rowIndexOf(node.parent);
const shown = () =>
    sortBy(screen.queryAllByRole('button', {name: /^Options for/}), [rowIndexOf]).map(({props}) =>
        props.accessibilityLabel.replace('Options for ', ''),
    );
const shows = (...names) => waitFor(() => expect(shown()).toEqual(names));

async function pressAll(...names) {
    for (const name of names) {
        await press(name);
    }
}

async function open(list, otherRoutes = {}) {
    const {routes, held} = fakeLists({lists: [list], cards: [greenhouse]});
    const friends = {
        listFriends: () => onePage([MARA]),
        addListMember: () => list.members.push(MARA),
    };
    const app = await startApp({
        routes: {...areaRoutes, ...placeRoutes(PLACES), ...routes, ...friends, ...otherRoutes},
    });
    await app.push('Lists/All');
    await press(new RegExp(`^${list.name}`));
    return {app, held};
}

async function narrowDown() {
    await fill('Search this list', 'terrace');
    await shows('Cedar House');
    await press('Clear search');
    await pressAll('Sort by: Newest', 'Nearest');
    await shows('Night Owl', 'Cedar House', 'Lone Star');
    await press('Open now', 'checkbox');
    await shows('Night Owl');
    expect(await screen.findByText('1 place left out: hours unknown')).toBeVisible();
    await press('Show');
    await shows('Night Owl', 'Lone Star');
}

test('a list is searched, filtered and sorted, and the position is neither sent nor stored', async () => {
    const {app} = await open(aList('Fridays', {places: THREE}));
    await shows('Lone Star', 'Cedar House', 'Night Owl');
    await narrowDown();

    const boxes = app.server.inputsOf('listListPlaces').flatMap(({bbox}) => (bbox ? [bbox] : []));
    expect(new Set(boxes.map(String))).toEqual(new Set([String(nearbySearchBox(POSITION))]));
    await pass(2000);
    expect(await storedText()).not.toContain('bbox');
});

test('so is a list that was opened before, offline after a restart', async () => {
    const list = aList('Fridays', {places: THREE});
    const {app} = await open(list);
    await pass(2000);
    await app.setOnline(false);
    await (await app.restart()).receiveLink(listLink(list.id));
    await narrowDown();
    await press('Map', 'checkbox');
    expect(await screen.findByLabelText('Pin: Lone Star')).toBeOnTheScreen();
});

test('a list of 5,000 opens on one page, and its search reaches them all', async () => {
    const {id} = aCard();
    const many = range(5000).map(index => ({...star, id: String(1e7 + index) + id.slice(8), name: `Stall ${index}`}));
    const {app} = await open(aList('Everything', {places: many}));
    expect(await screen.findByText('5,000 places')).toBeVisible();
    expect(app.server.inputsOf('listListPlaces')).toHaveLength(1);
    await fill('Search this list', 'stall 4999');
    await shows('Stall 4999');

    await app.setOnline(false);
    await fill('Search this list', 'stall 49');
    await shows('Stall 49');
    expect(screen.getByText('Only this list’s newest places are available offline.')).toBeVisible();
});

test('ticked places start a plan', async () => {
    const {app} = await open(aList('Fridays', {places: THREE}));
    await press('Start a vote');
    await press('Night Owl', 'checkbox');
    await press('Lone Star', 'checkbox');
    await press('Vote on these 2');
    await waitFor(() => expect(app.shown()).toMatchObject({route: 'Plans/New', params: {placeIds: [owl.id, star.id]}}));
});

test('its owner adds to a list, shares, renames, exports and deletes it', async () => {
    const list = aList('Fridays', {places: [{...cedar, note: 'Ask for the terrace'}]});
    const {app, held} = await open(list);
    await press('Add places');
    await press('Greenhouse', 'checkbox');
    await press('Cedar House', 'checkbox');
    await press('Done');
    await shows('Greenhouse', 'Cedar House');

    await pressAll('Share this list', 'Share with Mara Okafor');
    await screen.findByRole('button', {name: 'Remove Mara Okafor'});
    await app.back();
    expect(await screen.findByText('Shared with 1 friend')).toBeVisible();

    await pressAll('List options', 'Rename');
    await fill('Name', '../Café nights');
    await pressAll('Save', 'List options', 'Export as CSV');
    const file = {url: `${SERVER_URL}/lists/${list.id}/export`, name: 'café-nights.csv', type: 'text/csv'};
    await waitFor(() => expect(app.platform.share.download).toHaveBeenCalledWith(expect.objectContaining(file)));

    await pressAll('List options', 'Delete list', 'Delete');
    await waitFor(() => expect(app.shown().route).toBe('Lists/All'));
    expect(held.lists).toEqual([held.saved]);
});

test('a member sees who added what, changes only their own, reports and leaves', async () => {
    const list = aList('Fridays', {owner: MARA, places: THREE});
    const {app} = await open(list);
    expect(await screen.findByRole('button', {name: /^Night Owl.*Spicy miso, Added by Mara$/})).toBeVisible();
    await press(/^Night Owl/);
    expect(await screen.findByText('In Fridays')).toBeVisible();
    expect(screen.getByText('Spicy miso')).toBeVisible();
    await app.back();
    await pressAll('Options for Lone Star', 'Remove from this list');
    await shows('Cedar House', 'Night Owl');

    await press('Options for Night Owl');
    await screen.findByRole('button', {name: 'Report note'});
    expect(screen.queryByRole('button', {name: /Edit note|Remove from/})).toBeNull();
    await press('Report note');
    await waitFor(() => expect(app.shown().params).toEqual({targetType: 'note', targetId: list.places[1].entryId}));

    await pressAll('Cancel', 'List options', 'Leave list', 'Leave');
    await waitFor(() => expect(app.shown().route).toBe('Lists/All'));
    expect(list.members).toEqual([MARA]);
});

test('a name that wasn’t found takes a note, and can be removed', async () => {
    await open(aList('Lisbon', {names: [{name: 'O Velho Eurico', address: null}]}));
    await pressAll('1 name not found', 'Options for O Velho Eurico', 'Add a note');
    await fill('Your note', 'Book ahead');
    await press('Save note');
    expect(await screen.findByText('Book ahead')).toBeVisible();
    await pressAll('Options for O Velho Eurico', 'Remove from this list', 'Remove');
    expect(await screen.findByText('No names are left to find')).toBeVisible();
});

test('a search finds the names too, and the list of lists counts them', async () => {
    const names = ['O Velho Eurico', 'Prado'].map(name => ({name, address: null}));
    const {app} = await open(aList('Lisbon', {places: [star], names}));
    await fill('Search this list', 'eurico');
    await press('O Velho Eurico, Among the names not found');
    await shows('O Velho Eurico');
    await pressAll('Options for O Velho Eurico', 'Add a note');
    await fill('Your note', 'Book ahead');
    await press('Save note');
    expect(await screen.findByText('Book ahead')).toBeVisible();
    await app.push('Lists/All');
    expect(await screen.findByText('1 place · 2 names not found · Private')).toBeVisible();
});

test('a place that a friend left behind says so, and goes only after a question', async () => {
    const {app} = await open(aList('Fridays', {places: [star, {...owl, addedBy: MARA}]}));
    expect(await screen.findByText('Added by Mara')).toBeVisible();
    await pressAll('Options for Night Owl', 'Remove from this list', 'Remove', 'Add places');
    await press('Greenhouse', 'checkbox');
    await pass(1000);
    await press('Greenhouse', 'checkbox');
    await pass(1000);
    expect(app.server.inputsOf('removeListPlace')).toMatchObject([
        {restaurantId: owl.id, onlyOwnWithoutNote: false},
        {restaurantId: greenhouse.id, onlyOwnWithoutNote: true},
    ]);
    expect(app.server.inputsOf('getListPins')).toHaveLength(1);
});

test('picking from a list for a plan asks for hours page by page, whichever place is nearest', async () => {
    // The last for the server is the first for the person.
    const places = range(100).map(index => aCard({name: `Stall ${index}`, ...at(-50 + index / 2)}));
    const {app} = await open(aList('Market', {places}), {getPlanCandidates: () => ({places: []})});
    await app.push('Plans/FindPlace', {times: [{date: '2027-01-15', time: '19:00'}], chosenIds: []});
    await pass(1000);
    const askedBefore = app.server.inputsOf('getPlanCandidates').length;
    await press('Saved', 'radio');
    await screen.findByRole('checkbox', {name: 'Stall 99'});
    const asked = app.server.inputsOf('getPlanCandidates').slice(askedBefore);
    const pages = chunk(places, 50).map(page => page.map(({id}) => id).sort());
    expect(asked.map(({restaurantIds}) => restaurantIds)).toEqual(pages);
});

import {randomUUID} from 'node:crypto';
import {MAX_ENTRIES_AT_ONCE, MAX_LISTED_PLACES, MAX_LISTS, Refusal} from '@sevenish/contract';
import {screen} from '@testing-library/react-native';
import {range} from 'es-toolkit';
import {fill, press, startApp} from '../app/startApp';
import {areaRoutes} from '../fakeRoutes/areas';
import {onePage} from '../fakeRoutes/fakeServer';
import {matchRoutes} from '../fakeRoutes/matches';
import {aCard} from '../fakeRoutes/places';
import {fileOf, listCsv} from '../support/takeoutFiles';

const [forno, greenhouse, barista, otherBarista] = [
    aCard({name: 'Forno Nove'}),
    aCard({name: 'Greenhouse'}),
    aCard({name: 'Barista', address: '12 Bedford Avenue'}),
    aCard({name: 'Barista', address: '80 Alder Street'}),
];
const EMPTY_LIST = {kind: 'named', owner: null, mine: true, placeCount: 0, nameCount: 0, memberCount: 1, hidden: false};

const aList = fields => ({...EMPTY_LIST, id: randomUUID(), changedAt: new Date().toISOString(), ...fields});

async function openImport(lists = []) {
    const routes = {
        ...areaRoutes,
        matchPlaces: jest.fn(matchRoutes({Brooklyn: [forno, barista, otherBarista], Austin: [greenhouse]}).matchPlaces),
        listLists: () => onePage(lists),
        createList({name}) {
            lists.push(aList({name}));
            return {id: lists.at(-1).id};
        },
        addListEntries: jest.fn(({items}) => ({added: items.length, resolved: 0, skipped: 0})),
    };
    const app = await startApp({routes});
    await app.push('Takeout/Import', {});
    async function choose(outcome) {
        app.platform.pickFiles.mockResolvedValueOnce(outcome);
        await press('Choose files');
    }
    return {...routes, lists, choose};
}

const brunch = (...names) => ({
    status: 'picked',
    files: [fileOf('Brunch.csv', listCsv(names.map(name => ({name, note: 'Go'}))))],
});

test('only what is sure or ticked is saved as a place, and a failed save keeps the choices', async () => {
    const {choose, matchPlaces, addListEntries, lists} = await openImport();
    await choose(brunch('Forno Nove', 'Barista', '390 Social', '12 Saddle Ridge', '1 Example Street'));
    await press('390 Social', 'checkbox');
    await screen.findByText('Brooklyn');
    await press('Find 3 places');
    await press(/80 Alder Street/, 'checkbox');
    expect(matchPlaces.mock.lastCall[0].items).toEqual([{name: 'Forno Nove'}, {name: 'Barista'}, {name: '390 Social'}]);

    addListEntries.mockImplementationOnce(() => {
        throw new Refusal('RATE_LIMITED', 'Not now.');
    });
    await press('Save 3 places (1 by name only)');
    expect(await screen.findByText(/^Not now\. What was saved stays/)).toBeVisible();
    await press('Save 3 places (1 by name only)');

    expect(await screen.findByText('Saved 3 places (1 by name only)')).toBeVisible();
    expect(lists).toHaveLength(1);
    expect(addListEntries.mock.lastCall[0].items).toEqual([
        {name: 'Forno Nove', note: 'Go', restaurantId: forno.id},
        {name: 'Barista', note: 'Go', restaurantId: otherBarista.id},
        {name: '390 Social', note: 'Go'},
    ]);
});

test('a refused file sends nothing, and names can then be pasted and looked for in another area', async () => {
    const {choose, matchPlaces} = await openImport();
    await choose({status: 'tooLarge'});
    expect(await screen.findByText(/^That is more than 50 MB/)).toBeVisible();

    await press('Paste names instead', 'link');
    await fill('Places', '1 Example Street');
    await press('Continue');
    expect(await screen.findByText(/only addresses and dropped pins/)).toBeVisible();
    expect(matchPlaces).not.toHaveBeenCalled();

    await fill('Places', 'Greenhouse');
    await press('Continue');
    await press(/^Brooklyn/);
    await press('Austin', 'radio');
    await press('Find 1 place');
    expect(await screen.findByRole('checkbox', {name: /^Greenhouse/})).toBeChecked();
});

test('what one area lacks is looked for in the next, and the receipt counts only what is new', async () => {
    const {choose, matchPlaces, addListEntries, lists} = await openImport();
    await choose(brunch('Forno Nove', 'Greenhouse'));
    await screen.findByText('Brooklyn');
    await press('Find 2 places');
    addListEntries.mockReturnValueOnce({added: 1, resolved: 0, skipped: 1});
    await press('Save 2 places (1 by name only)');
    expect(await screen.findByText('1 new entry saved')).toBeVisible();

    await press('Try 1 name in another area');
    await press('Austin', 'radio');
    await press('Save 1 place');
    expect(await screen.findByText('Saved 1 place')).toBeVisible();
    expect(matchPlaces.mock.lastCall[0]).toEqual({area: 'Austin', items: [{name: 'Greenhouse'}]});
    expect(addListEntries.mock.lastCall[0]).toMatchObject({id: lists[0].id, items: [{restaurantId: greenhouse.id}]});
    expect(screen.queryByText(/another area/)).toBeNull();
});

test('a file joins a shared list of its name only once that is ticked', async () => {
    const {choose} = await openImport([aList({name: 'Brunch', memberCount: 3})]);
    await choose(brunch('Forno Nove'));
    expect(await screen.findByRole('button', {name: 'Find 0 places'})).toBeDisabled();
    await press(/^Brunch/, 'checkbox');
    expect(screen.getByRole('button', {name: 'Find 1 place'})).toBeEnabled();
});

test.each([
    [/1 place too many/, [aList({name: 'All', placeCount: MAX_LISTED_PLACES - 1})]],
    [/1 list too many/, range(MAX_LISTS).map(at => aList({name: `List ${at}`}))],
])('an import that can’t fit says %s before anything is sent', async (message, lists) => {
    const {choose} = await openImport(lists);
    await choose(brunch('Forno Nove', 'Barista'));
    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.getByRole('button', {name: 'Find 2 places'})).toBeDisabled();
});

test('two entries of one name are saved in one request, however far apart in the file', async () => {
    const {choose, addListEntries} = await openImport();
    await choose(brunch('Starling', ...range(MAX_ENTRIES_AT_ONCE).map(at => `Cafe ${at}`), 'STARLING'));
    await screen.findByText('Brooklyn');
    await press('Find 202 places');
    await press('Save 202 places by name only');
    await screen.findByText('Saved 202 places by name only');
    const starlings = addListEntries.mock.calls.map(([{items}]) => items.filter(({name}) => /starling/i.test(name)));
    expect(starlings.map(items => items.length)).toEqual([2, 0]);
});

import {randomUUID} from 'node:crypto';
import {boxAround, Refusal} from '@sevenish/contract';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {fill, pick, press, startApp} from '../app/startApp';
import {onePage} from '../fakeRoutes/fakeServer';
import {aPlace, placeRoutes} from '../fakeRoutes/places';

const PLACE = aPlace({
    address: '214 Alder St',
    cuisines: ['ramen'],
    amenities: ['step_free', 'wifi'],
    hours: [5, 6].map(weekday => ({weekday, opens: '18:00', closes: '23:00'})),
});

function anEdit(fields) {
    const blank = {state: 'pending', changes: {}, previous: {}, note: null, decidedAt: null};
    return {
        id: randomUUID(),
        restaurantId: PLACE.id,
        placeName: PLACE.name,
        createdAt: new Date().toISOString(),
        ...blank,
        ...fields,
    };
}

async function openForm(subject, suggestEdit = () => anEdit(), place = PLACE) {
    const app = await startApp({routes: {...placeRoutes([place]), suggestAddresses: () => onePage([]), suggestEdit}});
    await app.openModal('Contribute/Edit', {placeId: PLACE.id, subject});
    return app;
}

async function expectToSend(app, changes) {
    await press('Submit for review');
    await screen.findByRole('heading', {name: 'Pending review'});
    expect(app.server.inputsOf('suggestEdit')).toEqual([{id: PLACE.id, note: '', ...changes}]);
}

test('the hours start as they are listed', async () => {
    const app = await openForm('hours');
    await pick('Closes', '02:00');
    await expectToSend(app, {hours: PLACE.hours.map(row => ({...row, closes: '02:00'}))});
});

test('a day with an open end is in the form, and needs a closing time', async () => {
    const comingDays = [{date: '2027-01-16'}, {date: '2027-01-17', spans: [{opens: '17:00', closes: null}]}];
    const app = await openForm('hours', undefined, {...PLACE, hours: [], comingDays});
    await press('Submit for review');
    await screen.findByText('Choose when it usually closes.');
    await pick('Closes', '23:00');
    await expectToSend(app, {hours: [{weekday: 0, opens: '17:00', closes: '23:00'}]});
});

test('a fact can be changed, added or taken back', async () => {
    const app = await openForm('facts');
    for (const label of ['Step-free, Yes', 'Not step-free', 'Vegan food', 'All vegan', 'Wi-Fi, Yes', 'Not known']) {
        await press(label);
    }
    await screen.findByRole('button', {name: 'Wi-Fi'});
    await expectToSend(app, {amenities: ['vegan', 'vegan_only'], lacks: ['step_free']});
});

test('a retyped address keeps its pin', async () => {
    const app = await openForm('address');
    const map = await screen.findByTestId('map');
    await act(async () => fireEvent(map, 'settle', boxAround(PLACE, 0.002, 0.002)));
    await fill('Address', '216 Alder St');
    await expectToSend(app, {address: '216 Alder St'});
});

test('a place is marked closed for good', async () => {
    const app = await openForm('closure');
    await press('Closed for good', 'radio');
    await expectToSend(app, {closure: 'permanent'});
});

test('only the details that were changed are sent, and a refusal keeps what was typed', async () => {
    const app = await openForm('details', () => {
        throw Refusal.ofField('name', 'This name may offend.');
    });
    await fill('Name', 'Day Owl');
    await press('Submit for review');
    await screen.findByText('This name may offend.');
    expect(screen.getByDisplayValue('Day Owl')).toBeOnTheScreen();
    expect(app.server.inputsOf('suggestEdit')).toEqual([{id: PLACE.id, name: 'Day Owl', note: ''}]);
});

test('You lists each edit with its outcome', async () => {
    const edits = [
        anEdit({
            state: 'approved',
            changes: {amenities: [], lacks: ['wifi']},
            previous: {amenities: ['wifi'], lacks: []},
        }),
        anEdit({state: 'rejected', changes: {closure: 'permanent'}, previous: {closure: null}}),
    ];
    const app = await startApp({routes: {listMyEdits: () => onePage(edits)}});
    await app.push('You/Edits');
    await screen.findByRole('button', {name: 'Night Owl Noodles, Approved, Wi-Fi: No'});
    expect(
        screen.getByRole('button', {name: 'Night Owl Noodles, Not approved, Status: Closed for good'}),
    ).toBeVisible();
});

import {nearbySearchBox, Refusal} from '@sevenish/contract';
import {screen} from '@testing-library/react-native';
import {range} from 'es-toolkit';
import {POSITION} from '../app/platform';
import {fill, press, startApp} from '../app/startApp';
import {fakeChat} from '../fakeRoutes/chat';
import {onePage} from '../fakeRoutes/fakeServer';
import {aBallotPlace, aPlan, planRoutes} from '../fakeRoutes/plans';
import {aSuggestion} from '../fakeRoutes/suggestions';

const SURE = aSuggestion('Tong Dee', {reasons: ['Vegan options', 'Step-free', 'On your crew’s list']});
const UNSURE = aSuggestion('Alba', {fit: 'unknown', unknowns: ['Step-free unknown']});

async function openSuggestions(plan, routes = {}) {
    const chat = fakeChat();
    chat.addGroup(plan);
    const app = await startApp({
        routes: {...chat.routes, ...planRoutes(plan), getPlanSuggestions: () => onePage([SURE, UNSURE]), ...routes},
    });
    await app.push('Plans/Show', {planId: plan.id});
    await press('Suggest places for this group');
    return app;
}

test('each suggestion says why, and one tap adds it, until the ballot is full', async () => {
    const plan = aPlan({places: range(7).map(n => aBallotPlace(`Kitchen ${n}`))});
    const app = await openSuggestions(plan, {
        suggestPlanPlace: () => Promise.reject(new Refusal('RATE_LIMITED', 'Slow down a little.')),
    });
    expect(await screen.findByText('Vegan options · Step-free · On your crew’s list')).toBeVisible();
    expect(screen.getByText('Step-free unknown')).toBeVisible();
    await press('Add Tong Dee');
    await screen.findByText('Slow down a little.');
    expect(screen.queryByText('Added')).toBeNull();

    app.server.routes.suggestPlanPlace = () => plan.places.push(aBallotPlace(SURE.name, {id: SURE.id}));
    await press('Add Tong Dee');
    await screen.findByText('The ballot is full, at 8 places.');
    expect(screen.getByText('Added')).toBeVisible();
    expect(screen.getByRole('button', {name: 'Add Alba'})).toBeDisabled();
    expect(app.server.inputsOf('getPlanSuggestions')).toHaveLength(1);
});

test('it looks round the ballot, then wherever is picked, and sends only boxes on the grid', async () => {
    const plan = aPlan({places: [aBallotPlace('Far Away', {lat: 41.23456, lng: -73.12345})]});
    const street = {kind: 'street', name: 'Smith Street', bbox: [-73.9921, 40.6811, -73.9881, 40.6871]};
    const app = await openSuggestions(plan, {
        searchRestaurants: () => ({...onePage([]), approximate: false, cut: false, goTo: [street]}),
    });
    await press('Near Far Away, Change');
    await press('Near you', 'radio');
    await screen.findByText('Tong Dee');

    app.server.routes.getPlanSuggestions = () => onePage([]);
    await press('Near you, Change');
    await fill('Street or area', 'smith st');
    await press('Smith Street');
    await screen.findByText('Nothing more to suggest here');
    expect(app.server.inputsOf('getPlanSuggestions').map(({bbox}) => bbox)).toEqual(
        [plan.places[0], POSITION, {lat: 40.6841, lng: -73.9901}].map(point => nearbySearchBox(point)),
    );
});

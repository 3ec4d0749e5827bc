import {screen} from '@testing-library/react-native';
import {pass, press, startApp, toggle} from '../app/startApp';
import {storedText} from '../app/storedText';
import {AREAS} from '../fakeRoutes/areas';
import {onePage} from '../fakeRoutes/fakeServer';
import {anItem, happeningRoutes} from '../fakeRoutes/happening';
import {aPlace, placeRoutes} from '../fakeRoutes/places';

const [AUSTIN, BROOKLYN] = AREAS;
const TRACES = [BROOKLYN.name, BROOKLYN.bbox.join(), 'Forno Nove', 'Two pies'];

async function tracesStored() {
    await pass(2000);
    await pass(2000);
    const stored = await storedText();
    return TRACES.filter(trace => stored.includes(trace));
}

/** Austin, which Explore shows next, has no places, so no new search replaces the last. */
async function atHomeInBrooklyn() {
    const app = await startApp({
        opensFirstTab: true,
        user: {homeAreaConsent: true, homeAreaName: BROOKLYN.name, homeAreaBBox: BROOKLYN.bbox},
        platform: {locator: {locate: async () => ({status: 'denied'})}},
        routes: {
            listAreas: () => onePage([AUSTIN]),
            ...placeRoutes([aPlace({name: 'Forno Nove'})]),
            ...happeningRoutes([anItem({title: 'Two pies'})]),
        },
    });
    await press(/^Forno Nove,/);
    await pass(100);
    await app.back();
    await app.push('Happening/Feed');
    await screen.findAllByText(/Two pies/);
    expect(await tracesStored()).toEqual(TRACES);
    return app;
}

test('turning the consent off leaves nothing of the home area on the phone', async () => {
    const app = await atHomeInBrooklyn();
    await app.push('Settings/List');
    await toggle('Remember my home area');
    expect(await tracesStored()).toEqual([]);
});

test.each([
    ['is turned off', {homeAreaConsent: false, homeAreaName: null, homeAreaBBox: null}],
    ['moves', {homeAreaName: AUSTIN.name, homeAreaBBox: AUSTIN.bbox}],
])('nor does a home area that %s on another phone while this one is shut', async (_, change) => {
    const app = await atHomeInBrooklyn();
    Object.assign(app.account.user, change);
    await app.restart();
    expect(await tracesStored()).toEqual([]);
});

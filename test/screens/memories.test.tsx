import {Refusal} from '@sevenish/contract';
import {screen, waitFor} from '@testing-library/react-native';
import {press, startApp} from '../app/startApp';
import {areaRoutes} from '../fakeRoutes/areas';
import {fakeChat} from '../fakeRoutes/chat';
import {aRating, fakeContributions} from '../fakeRoutes/contributions';
import {aCard, aPlace, placeRoutes} from '../fakeRoutes/places';
import {aPlan, planRoutes} from '../fakeRoutes/plans';

const place = aPlace({name: 'Greenhouse'});
// Still the fourth at the place.
const start = {startsAt: '2026-12-05T03:00:00.000Z', utcOffset: -480};
const plan = aPlan({...start, state: 'decided', over: true, winnerName: place.name});
const meal = {...start, planId: plan.id, crewName: 'Friday crew', companions: ['Mara', 'Jonah', 'Ana']};

test('the question leads to Rate and isn’t asked again, unless the server couldn’t be told', async () => {
    let prompt = {...meal, place: aCard(place)};
    const app = await startApp({
        routes: {
            ...fakeChat().routes,
            ...placeRoutes([place]),
            ...fakeContributions({place}).routes,
            getRatingPrompt: () => ({prompt}),
            dismissRatingPrompt: () => Promise.reject(new Refusal('RATE_LIMITED', 'Slow down a little.')),
        },
    });
    await app.push('People/List');
    await press('Don’t rate Greenhouse');
    await screen.findByText('Slow down a little.');

    app.server.routes.dismissRatingPrompt = () => (prompt = null);
    await press('How was Greenhouse? Rate it');
    await screen.findByText('Tap a star');
    await press('Cancel');
    await waitFor(() => expect(app.shown().route).toBe('People/List'));
    expect([prompt, screen.queryByText('How was Greenhouse?')]).toEqual([null, null]);
});

test('a friend’s rating is on the place’s row, and once on its screen, with the meals that one had there', async () => {
    const rating = aRating({text: 'Ask for the long table'});
    const app = await startApp({
        routes: {
            ...areaRoutes,
            ...placeRoutes([place]),
            ...fakeContributions({place, ratings: [rating]}).routes,
            getFriendStars: () => ({places: [{restaurantId: place.id, firstName: 'Mara', stars: 5}]}),
            getPlaceMemories: () => ({ratings: [rating], meals: [meal, {...meal, planId: place.id, crewName: null}]}),
        },
    });
    await app.push('Explore/Browse');
    await screen.findByText('Mara ★ 5');
    await app.push('Places/Show', {placeId: place.id});
    await screen.findByRole('button', {name: 'You went with Friday crew, Dec 4, 2026'});
    expect(screen.getByText('You went with Mara and 2 others')).toBeVisible();
    await screen.findByLabelText(/: 1 rating$/);
    expect(screen.getAllByText('Ask for the long table')).toHaveLength(1);
});

test('past plans are listed by their place, name their crew once, and open', async () => {
    const app = await startApp({routes: planRoutes({...plan, crew: {id: place.id, name: plan.title}})});
    await app.push('Plans/Past', {});
    await press(`Greenhouse, ${plan.title}, Dec 4, 2026`);
    expect(app.server.inputsOf('listPlans')).toContainEqual({past: true});
    await waitFor(() => expect(app.shown().params).toEqual({planId: plan.id}));
});

test('a past plan whose place is no longer listed isn’t said to have had none', async () => {
    const app = await startApp({routes: planRoutes({...plan, state: 'undecided', winnerId: null, winnerName: null})});
    await app.push('Plans/Past', {});
    expect(await screen.findByRole('button', {name: `${plan.title}, Dec 4, 2026`})).toBeVisible();
});

import {screen} from '@testing-library/react-native';
import {press, startApp} from '../app/startApp';
import {aRating, fakeContributions, MYSELF} from '../fakeRoutes/contributions';
import {aCard, aPlace, placeRoutes} from '../fakeRoutes/places';

const place = aPlace();
const invite = {code: 'ABCD2345', url: 'https://sevenish.test/invite/ABCD2345', uses: 0};

test('the count of rated places opens My ratings, where a rating can be removed', async () => {
    const {routes} = fakeContributions({place: aCard(place), ratings: [aRating({author: MYSELF, text: 'Rich broth'})]});
    const app = await startApp({routes: {...placeRoutes([place]), ...routes, getMyInvite: () => invite}});
    await app.push('You/Profile');

    await press('Places rated: 1');
    expect(await screen.findByText('Rich broth')).toBeVisible();
    await press(`Options for your rating of ${place.name}`);
    await press('Remove rating');
    await press('Remove');

    expect(await screen.findByText('No ratings yet')).toBeVisible();
});

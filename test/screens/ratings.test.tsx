import {Refusal} from '@sevenish/contract';
import {screen, waitFor} from '@testing-library/react-native';
import {range} from 'es-toolkit';
import {fill, pass, press, startApp} from '../app/startApp';
import {aRating, fakeContributions, MYSELF, SAM} from '../fakeRoutes/contributions';
import {aPlace, placeRoutes} from '../fakeRoutes/places';

async function openPlace(ratings) {
    const place = aPlace();
    const {routes, held} = fakeContributions({place, ratings});
    const app = await startApp({routes: {...placeRoutes([place]), ...routes}});
    await app.push('Places/Show', {placeId: place.id});
    return {app, held};
}

test('a rating needs stars and a line that fits, and a refusal keeps what was typed', async () => {
    const {app, held} = await openPlace([aRating({stars: 5})]);
    await press('Rate');
    await fill(/^Comment/, '🍜'.repeat(141));
    await press('Submit rating');
    expect(screen.getByText('Choose from one to five stars.')).toBeVisible();
    expect(screen.getByText('141/140')).toBeVisible();

    const {rateRestaurant} = app.server.routes;
    app.server.routes.rateRestaurant = () => Promise.reject(new Refusal('RATE_LIMITED', 'Slow down a little.'));
    await press('4 stars', 'radio');
    await fill(/^Comment/, '🍜'.repeat(140));
    await press('Submit rating');
    expect(await screen.findByText('Slow down a little.')).toBeVisible();

    app.server.routes.rateRestaurant = rateRestaurant;
    await press('Submit rating');
    expect(await screen.findByLabelText('4 stars: 1 rating')).toBeVisible();
    expect(screen.getByLabelText('4.5 out of 5 stars')).toBeVisible();
    expect(held.ratings[0]).toMatchObject({stars: 4, text: '🍜'.repeat(140)});
});

test('one’s own held rating is marked, opens filled in, and can be removed', async () => {
    const {held} = await openPlace([aRating({author: MYSELF, stars: 2, text: 'Rude words', state: 'held'})]);
    expect(await screen.findByText('Only you see this until it’s reviewed')).toBeVisible();
    await press('Options for your rating');
    await press('Edit rating');
    expect(await screen.findByRole('radio', {name: '2 stars'})).toBeChecked();
    expect(screen.getByDisplayValue('Rude words')).toBeVisible();
    await press('Cancel');

    await press('Options for your rating');
    await press('Remove rating');
    await press('Remove');
    expect(await screen.findByText('Be the first to rate it')).toBeVisible();
    expect(held.ratings).toEqual([]);
});

test('what it cost is optional, opens as it was given, and can be taken back', async () => {
    const {held} = await openPlace([aRating({author: MYSELF, stars: 4, priceLevel: 2})]);
    const answer = async (was, pressed) => {
        await press('Options for your rating');
        await press('Edit rating');
        expect(await screen.findByRole('radio', {name: was})).toBeChecked();
        await pass(1000);
        await press(pressed, 'radio');
        await press('Update rating');
        await pass(1000);
    };
    await answer('$$', '$$$');
    expect(held.ratings[0].priceLevel).toBe(3);
    await answer('$$$', '$$$');
    expect(held.ratings[0].priceLevel).toBeUndefined();
});

test('an owner’s reply stands under its rating, and can be reported', async () => {
    const {id, updatedAt} = aRating();
    const {app} = await openPlace([aRating({reply: {id, updatedAt, text: 'Never come back', state: 'shown'}})]);
    const sendReport = jest.spyOn(app.server.routes, 'sendReport');
    expect(await screen.findByText('Never come back')).toBeVisible();
    await press('Options for the rating by Sam Ortiz');
    await press('Report the owner’s reply');
    await press('Offensive', 'radio');
    await press('Send report');
    await waitFor(() => expect(sendReport.mock.calls[0][0]).toMatchObject({targetType: 'reply', targetId: id}));
});

test('any rating can be reported, and its author reported or blocked', async () => {
    const strangers = range(3).map(() => aRating({author: {...SAM, id: aRating().id, displayName: 'Lena Ito'}}));
    const advert = aRating({text: 'Cheap watches'});
    const {app, held} = await openPlace([...strangers, advert]);
    app.server.routes.blockPerson = () => {
        held.ratings = strangers;
    };
    await press('See all ratings');
    const choose = async action => {
        await press('Options for the rating by Sam Ortiz');
        await press(action);
    };

    await choose('Report rating');
    await press('Send report');
    expect(screen.getByText('Choose a reason.')).toBeVisible();
    await press('Spam', 'radio');
    await press('Send report');

    await choose('Report Sam Ortiz');
    await press('Other', 'radio');
    await fill(/Note/, 'Posts this everywhere');
    await press('Send report');
    expect(app.server.inputsOf('sendReport')).toEqual([
        {targetType: 'rating', targetId: advert.id, reason: 'spam', note: ''},
        {targetType: 'user', targetId: SAM.id, reason: 'other', note: 'Posts this everywhere'},
    ]);

    await choose('Block Sam Ortiz');
    await press('Block');
    await waitFor(() => expect(screen.queryByText('Cheap watches')).toBeNull());
    expect(app.server.inputsOf('blockPerson')).toEqual([{userId: SAM.id}]);
});

test('ratings that fail to load leave the place readable, and can be tried again', async () => {
    const place = aPlace({ratingCount: 1, ratingAvg: 5});
    const {routes} = fakeContributions({place, ratings: [aRating({text: 'Lovely'})]});
    const listRatings = () => Promise.reject(new Refusal('RATE_LIMITED', 'Busy just now.'));
    const app = await startApp({routes: {...placeRoutes([place]), ...routes, listRatings}});
    await app.push('Places/Show', {placeId: place.id});
    expect(await screen.findByText('Busy just now.')).toBeVisible();

    app.server.routes.listRatings = routes.listRatings;
    await press('Try again');
    expect(await screen.findByText('Lovely')).toBeVisible();
});

const fromOtherPhone = () => aRating({author: MYSELF, stars: 4, text: 'Good for groups'});

test('Rate starts from a rating that another phone gave while the place was open', async () => {
    const {held} = await openPlace([]);
    await screen.findByText('Be the first to rate it');
    held.ratings = [fromOtherPhone()];
    await press('Rate');
    expect(await screen.findByDisplayValue('Good for groups')).toBeVisible();
});

test('a rating that another phone gave while the form was open is replaced only on request', async () => {
    const {held} = await openPlace([]);
    await press('Rate');
    await press('2 stars', 'radio');
    await fill(/^Comment/, 'Slow tonight');
    held.ratings = [fromOtherPhone()];
    await press('Submit rating');
    expect(await screen.findByText(/4 stars.*“Good for groups”/)).toBeVisible();
    await press('Keep it');
    expect(held.ratings).toMatchObject([{text: 'Good for groups'}]);

    await press('Update rating');
    await press('Replace');
    await waitFor(() => expect(held.ratings).toMatchObject([{stars: 2, text: 'Slow tonight'}]));
});

test('a rating that is corrected after a lost reply replaces the first try without a question', async () => {
    const {app, held} = await openPlace([]);
    const {rateRestaurant} = app.server.routes;
    app.server.routes.rateRestaurant = jest.fn(rateRestaurant).mockImplementationOnce(input => {
        rateRestaurant(input);
        throw new Error('The reply was lost.');
    });
    await press('Rate');
    await press('2 stars', 'radio');
    await press('Submit rating');
    await screen.findByText(/can’t be reached/);
    expect(app.server.faults.splice(0)).toHaveLength(1);
    await press('3 stars', 'radio');
    await press('Submit rating');
    await waitFor(() => expect(held.ratings).toMatchObject([{stars: 3}]));
});

test('Rate opens on the phone’s copy when the server is slow, and still asks before replacing', async () => {
    const {app, held} = await openPlace([]);
    await screen.findByText('Be the first to rate it');
    const {getRatingSummary} = app.server.routes;
    let answer;
    const slowly = new Promise(resolve => (answer = resolve));
    app.server.routes.getRatingSummary = input => slowly.then(() => getRatingSummary(input));
    held.ratings = [fromOtherPhone()];
    await press('Rate');
    await pass(1000);
    expect(screen.getByLabelText(/^Comment/)).toBeVisible();
    await press('2 stars', 'radio');

    answer();
    await press('Update rating');
    expect(await screen.findByText('Replace your other rating?')).toBeVisible();
});

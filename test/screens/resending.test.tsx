import {Refusal} from '@sevenish/contract';
import {screen, waitFor} from '@testing-library/react-native';
import {fill, pick, press, startApp} from '../app/startApp';
import {aPerson, fakeChat} from '../fakeRoutes/chat';
import {aPhoto, fakeContributions, MYSELF} from '../fakeRoutes/contributions';
import {aPlace, placeRoutes} from '../fakeRoutes/places';

const place = aPlace();

/** The server carries out the first try, and the phone never hears of it. */
async function sendTwice(app, endpoint, send) {
    const route = app.server.routes[endpoint];
    app.server.routes[endpoint] = async input => {
        app.server.routes[endpoint] = route;
        await route(input);
        throw new Error('The reply was lost.');
    };
    await send();
    await screen.findByText(/can’t be reached/);
    expect(app.server.faults.splice(0)).toHaveLength(1);
    await send();
    await waitFor(() => expect(app.server.inputsOf(endpoint)).toHaveLength(2));
}

async function fillClaim(routes) {
    const app = await startApp({routes: {...placeRoutes([place]), ...routes}});
    await app.openModal('Contribute/Claim', {placeId: place.id});
    await fill('Your role', 'Owner');
    await fill('Business e-mail', 'ada@nightowl.test');
    return app;
}

test.each([
    ['yourClaimPending', 'Claim sent'],
    ['otherClaimPending', 'A claim is pending.'],
])('a claim that is sent again and meets %s reads “%s”', async (standing, words) => {
    const claimRestaurant = jest
        .fn(() => Promise.reject(new Refusal('CONFLICT', 'A claim is pending.')))
        .mockResolvedValueOnce({});
    const app = await fillClaim({claimRestaurant, getClaimStanding: () => ({standing})});
    await sendTwice(app, 'claimRestaurant', () => press('Send claim'));
    expect(await screen.findByText(words)).toBeVisible();
});

test('a claim that arrived from an earlier form reads as sent', async () => {
    const claimRestaurant = () => Promise.reject(new Refusal('CONFLICT', 'A claim is pending.'));
    const getClaimStanding = () => ({standing: 'yourClaimPending'});
    await fillClaim({claimRestaurant, getClaimStanding});
    await press('Send claim');
    expect(await screen.findByText('Claim sent')).toBeVisible();
});

test('a sign-up that is sent again carries on, under an attempt id that no other sign-in has', async () => {
    const app = await startApp({signedOut: true});
    app.account.exists = false;
    await press('Continue with Apple');
    await press('Cancel');
    await press('Continue with Apple');
    const [abandoned] = app.server.inputsOf('startSession');
    await fill('Your name', 'Noor');
    await pick('Date of birth', '1999-05-20');
    await press('I accept the terms of use', 'checkbox');
    app.server.calls.length = 0;
    await sendTwice(app, 'startSession', () => press('Create account'));
    await screen.findByText('Find places near you');
    const [first, again] = app.server.inputsOf('startSession');
    expect(again).toEqual({...first, attemptId: expect.any(String), earlierTries: 2});
    expect(first.earlierTries).toBe(1);
    expect([again, abandoned].map(({attemptId}) => attemptId === first.attemptId)).toEqual([true, false]);
});

test('a friend request that is sent again reads as sent', async () => {
    const app = await startApp({routes: fakeChat().routes});
    await app.push('People/List');
    await press('Add a friend');
    await fill('Your friend’s e-mail', 'Ben@sevenish.test');
    await sendTwice(app, 'sendFriendRequest', () => press('Send request'));
    expect(await screen.findByRole('button', {name: 'Cancel the request to ben@sevenish.test'})).toBeVisible();
});

test('accepting a request again is no error', async () => {
    const chat = fakeChat();
    chat.addRequest({direction: 'incoming', person: aPerson('Mara')});
    const acceptFriendRequest = jest
        .fn(input => {
            chat.routes.acceptFriendRequest(input);
            throw new Refusal('NOT_FOUND', 'This request is no longer waiting.');
        })
        .mockReturnValueOnce(undefined);
    const app = await startApp({routes: {...chat.routes, acceptFriendRequest}});
    await app.push('People/List');
    await sendTwice(app, 'acceptFriendRequest', () => press(/^Accept/));
    await screen.findByRole('button', {name: 'Message Mara'});
    await waitFor(() => expect(app.services.queries.isMutating()).toBe(0));
    expect(screen.queryByText('This request is no longer waiting.')).toBeNull();
});

test('deleting a photo again takes it off the screen', async () => {
    const photo = aPhoto({place: {id: place.id, name: place.name}, uploader: MYSELF});
    const {routes} = fakeContributions({place, photos: [photo]});
    const removePhoto = jest
        .fn(() => Promise.reject(new Refusal('NOT_FOUND', 'This photo isn’t among yours.')))
        .mockImplementationOnce(routes.removePhoto);
    const app = await startApp({routes: {...placeRoutes([place]), ...routes, removePhoto}});
    await app.push('Places/Show', {placeId: place.id});
    await press(`Photo by ${MYSELF.displayName}`);
    await sendTwice(app, 'removePhoto', async () => {
        await press('Photo options');
        await press('Delete photo');
        await press('Delete');
    });
    await waitFor(() => expect(app.shown().route).toBe('Places/Show'));
});

import {ADDITION_REJECTIONS, PHOTO_REJECTIONS} from '@sevenish/contract';
import {act, screen, waitFor} from '@testing-library/react-native';
import {fill, pass, press, startApp} from '../app/startApp';
import {ME} from '../fakeRoutes/accounts';
import {aPhoto, fakeContributions, MYSELF} from '../fakeRoutes/contributions';
import {onePage} from '../fakeRoutes/fakeServer';
import {fakeLists} from '../fakeRoutes/lists';
import {aCard, aPlace, placeRoutes} from '../fakeRoutes/places';

const place = aPlace({openState: {isOpen: true, changes: []}});
const invite = {code: 'ABCD2345', url: 'https://sevenish.test/invite/ABCD2345', uses: 2};

async function openYou(held) {
    const {routes} = fakeContributions({place: aCard(place), ...held});
    const lists = fakeLists({saved: [aCard(place)]});
    const app = await startApp({
        routes: {...placeRoutes([place]), ...routes, ...lists.routes, getMyInvite: () => invite},
    });
    await app.push('You/Profile');
    return app;
}

test('Saved places is there offline on a phone that never opened it, with distances and open states', async () => {
    const app = await openYou();
    await act(() => app.services.location.locate());
    app.services.offlineCopies.load();
    await pass(1000);
    await app.setOnline(false);
    await press('Saved places');
    expect(await screen.findByRole('button', {name: /^Night Owl Noodles, \d+ ft, Open/})).toBeVisible();
});

test('a saved place can be sent to a friend or start a plan', async () => {
    const app = await openYou();
    await press('Saved places');
    await press('Options for Night Owl Noodles');
    await press('Send to a friend');
    await waitFor(() => expect(app.shown()).toMatchObject({route: 'People/SendPlace', params: {placeId: place.id}}));

    await press('Close');
    await press('Options for Night Owl Noodles');
    await press('Start a plan here');
    await waitFor(() => expect(app.shown()).toMatchObject({route: 'Plans/New', params: {placeIds: [place.id]}}));
});

test('My photos gives each photo’s state, and the reason for a rejection', async () => {
    const mine = {uploader: MYSELF, place: {id: place.id, name: place.name}};
    const rejected = {state: 'rejected', rejectionReason: PHOTO_REJECTIONS.quality};
    await openYou({photos: [aPhoto({...mine, state: 'pending'}), aPhoto(mine), aPhoto({...mine, ...rejected})]});
    await press('My photos');
    for (const words of ['Pending review', 'Approved', 'Not approved', PHOTO_REJECTIONS.quality]) {
        expect(await screen.findByText(words)).toBeVisible();
    }
});

test('the name and the photo can be changed, and the invite link shared', async () => {
    const app = await openYou();
    await press(/^Edit name/);
    await fill('Display name', ' Ada  King ');
    await press('Save');
    expect(await screen.findByText('Ada King')).toBeVisible();

    app.platform.photos.pick.mockResolvedValue({status: 'picked', uri: 'file:///me.jpg'});
    app.platform.photos.compress.mockResolvedValue(Uint8Array.from([0xff, 0xd8, 0xff, 0xda, 0, 2, 0xff, 0xd9]));
    await press('Change profile photo');
    await press('Choose from library');
    expect(await screen.findByText('Photo pending review')).toBeVisible();

    await press('Invite link, Used 2 times');
    expect(app.platform.share.link).toHaveBeenCalledWith(expect.objectContaining({url: invite.url}));
});

test('the name form starts from the name that another phone saved', async () => {
    const app = await openYou();
    await screen.findByText(ME.displayName);
    app.server.routes.getAccount = () => ({...ME, displayName: 'Ada King'});
    await press(/^Edit name/);
    expect(await screen.findByDisplayValue('Ada King')).toBeVisible();
});

describe('with a photo in use and a newer one', () => {
    async function openWith(newer) {
        const inUse = aPhoto({uploader: MYSELF});
        const {routes, held} = fakeContributions({photos: [aPhoto({uploader: MYSELF, ...newer}), inUse]});
        const discardUnusedProfilePhotos = () => {
            held.photos.shift();
        };
        const getAccount = () => ({...ME, photoUrl: inUse.thumbnailUrl});
        const app = await startApp({
            routes: {...routes, discardUnusedProfilePhotos, getAccount, getMyInvite: () => invite},
        });
        await app.push('You/Profile');
        return app;
    }

    test('the notice of a rejection is dismissed without removing the one in use', async () => {
        const app = await openWith({state: 'rejected', rejectionReason: PHOTO_REJECTIONS.quality});
        expect(await screen.findByText(PHOTO_REJECTIONS.quality)).toBeVisible();
        await press('Dismiss');
        await waitFor(() => expect(screen.queryByText(PHOTO_REJECTIONS.quality)).toBeNull());
        expect(app.server.inputsOf('removeProfilePhoto')).toEqual([]);
    });

    test('so is one withdrawn that is still pending', async () => {
        const app = await openWith({state: 'pending'});
        expect(await screen.findByText('Photo pending review')).toBeVisible();
        await press('Change profile photo');
        await press('Withdraw the new photo');
        await waitFor(() => expect(screen.queryByText('Photo pending review')).toBeNull());
        expect(app.server.inputsOf('removeProfilePhoto')).toEqual([]);
    });
});

test('Places I added gives the reason for a rejection', async () => {
    const app = await openYou();
    const {id, name, address} = place;
    const rejectionReason = ADDITION_REJECTIONS.duplicate;
    const createdAt = new Date().toISOString();
    app.server.routes.listMyAdditions = () =>
        onePage([{id, name, address, status: 'hidden', rejectionReason, createdAt}]);
    await press('Places I added');
    expect(await screen.findByText(rejectionReason, {exact: false})).toBeVisible();
    expect(screen.getByText('Not approved')).toBeVisible();
});

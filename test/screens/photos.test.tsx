import {Refusal} from '@sevenish/contract';
import {act, screen, waitFor} from '@testing-library/react-native';
import {press, startApp} from '../app/startApp';
import {aPhoto, fakeContributions, MYSELF} from '../fakeRoutes/contributions';
import {aPlace, placeRoutes} from '../fakeRoutes/places';

const place = aPlace();
const ofThePlace = {place: {id: place.id, name: place.name}};
const SCAN = [0xff, 0xda, 0, 2, 7, 7, 0xff, 0xd9];
const WITH_GPS = Uint8Array.from([0xff, 0xd8, 0xff, 0xe1, 0, 5, 0x47, 0x50, 0x53, ...SCAN]);

async function openPlace(photos = []) {
    const {routes, held} = fakeContributions({place, photos});
    const app = await startApp({routes: {...placeRoutes([place]), ...routes}});
    app.platform.photos.pick.mockResolvedValue({status: 'picked', uri: 'file:///picked.heic'});
    app.platform.photos.compress.mockResolvedValue(WITH_GPS);
    await app.push('Places/Show', {placeId: place.id});
    return {app, routes, held, files: app.platform.photos.files.stored};
}

async function addPhoto(source = 'Choose from library') {
    await press('Add photo');
    await press(source);
}

const pendingTile = () => screen.findByRole('button', {name: /Pending review/});

function deferred() {
    let resolve;
    return {promise: new Promise(given => (resolve = given)), resolve};
}

test('a photo goes out bare, shows its progress, and then shows as pending', async () => {
    const {app, routes, files} = await openPlace();
    const reply = deferred();
    let sent;
    app.server.routes.uploadPhoto = async (input, request) => {
        sent = new Uint8Array(await request.body.get('photo').arrayBuffer());
        request.onProgress(0.4);
        await reply.promise;
        return routes.uploadPhoto(input);
    };
    await addPhoto('Take a photo');
    expect(await screen.findByText('Uploading 40%')).toBeVisible();
    expect(app.platform.photos.pick).toHaveBeenCalledWith('camera', 2048);
    expect([...sent]).toEqual([0xff, 0xd8, ...SCAN]);

    await act(async () => reply.resolve());
    expect(await pendingTile()).toHaveTextContent('Pending');
    await waitFor(() => expect(files.size).toBe(0));
});

test('a photo added offline outlasts a restart, and goes by itself on reconnecting', async () => {
    const {app, held} = await openPlace();
    await screen.findByText('Hours');
    await app.setOnline(false);
    await addPhoto();
    expect(await screen.findByRole('button', {name: 'Retry'})).toBeVisible();

    const restarted = await app.restart();
    await restarted.setOnline(false);
    await restarted.push('You/Photos');
    expect(await screen.findByText('Not uploaded')).toBeVisible();
    expect(screen.getByText(place.name)).toBeVisible();

    await restarted.setOnline(true);
    expect(await screen.findByText('Pending review')).toBeVisible();
    expect(held.photos).toHaveLength(1);
});

test('a refused upload says why and waits for Retry, which sends the same client id', async () => {
    const {app, routes} = await openPlace();
    app.server.routes.uploadPhoto = () => Promise.reject(new Refusal('RATE_LIMITED', 'Too many photos.'));
    await addPhoto();
    expect(await screen.findByText('Too many photos.')).toBeVisible();
    await app.setOnline(false);
    await app.setOnline(true);

    app.server.routes.uploadPhoto = routes.uploadPhoto;
    await press('Retry');
    await pendingTile();
    const [first, ...later] = app.server.inputsOf('uploadPhoto');
    expect(later).toEqual([first]);
});

test('a link that drops every upload is tried three times and no more', async () => {
    const {app, files} = await openPlace();
    app.server.routes.uploadPhoto = () => Promise.reject(new Error('The reply was lost.'));
    await addPhoto();
    for (let reconnection = 0; reconnection < 5; reconnection++) {
        await screen.findByText('Not uploaded');
        await act(() => app.services.api.call('checkHealth'));
    }
    expect(app.server.faults.splice(0)).toHaveLength(3);

    await press('Discard photo');
    await press('Discard');
    await waitFor(() => expect(files.size).toBe(0));
});

test('signing out warns of queued photos and removes them, even one still being prepared', async () => {
    const {app, files} = await openPlace();
    await screen.findByText('Hours');
    await app.setOnline(false);
    await addPhoto();
    await screen.findByText('Not uploaded');
    const compressed = deferred();
    app.platform.photos.compress.mockReturnValue(compressed.promise);
    const adding = app.services.photos.add('file:///slow.jpg', place);
    expect(app.services.session.unsent()).toBe('1 photo');

    await act(() => app.services.session.signOut());
    compressed.resolve(WITH_GPS);
    await adding;
    expect([files.size, app.services.session.unsent()]).toEqual([0, '']);
});

test('a file that doesn’t come out as a JPEG is never sent, and a refused camera leads to settings', async () => {
    const {app, files} = await openPlace();
    app.platform.photos.compress.mockResolvedValue(Uint8Array.from([0, 0, 0, 24]));
    await addPhoto();
    expect(await screen.findByText(/can’t be read as a photo/)).toBeOnTheScreen();
    expect([files.size, app.server.inputsOf('uploadPhoto')]).toEqual([0, []]);

    app.platform.photos.pick.mockResolvedValue({status: 'denied'});
    await addPhoto('Take a photo');
    await press('Open settings');
    await waitFor(() => expect(app.platform.links.openPhoneSettings).toHaveBeenCalled());
});

test('the viewer turns pages, reports the photo on show, and closes once one’s own is deleted', async () => {
    const header = aPhoto({...ofThePlace, source: 'owner', uploader: null});
    const {app, held} = await openPlace([header, aPhoto({...ofThePlace, uploader: MYSELF})]);
    await press(`Photo by ${MYSELF.displayName}`);
    expect(await screen.findByText('2 of 2')).toBeVisible();

    await press('Previous photo');
    await press('Photo options');
    await press('Report photo');
    await press('Wrong', 'radio');
    await press('Send report');
    expect(app.server.inputsOf('sendReport')).toMatchObject([{targetType: 'photo', targetId: header.id}]);

    await press('Next photo');
    await press('Photo options');
    await press('Delete photo');
    await press('Delete');
    await waitFor(() => expect(app.shown().route).toBe('Places/Show'));
    expect(held.photos).toEqual([header]);
});

test('the viewer finds a photo that is on a later page', async () => {
    const {app} = await openPlace();
    const [first, second] = [aPhoto(ofThePlace), aPhoto(ofThePlace)];
    app.server.routes.listMyPhotos = ({cursor}) =>
        cursor ? {items: [second], nextCursor: null} : {items: [first], nextCursor: 'more'};
    await app.openModal('Contribute/Photo', {photoId: second.id});
    expect(await screen.findByText('2 of 2')).toBeVisible();
});

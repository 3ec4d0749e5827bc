import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import exifr from 'exifr';
import {saveSurvey} from '../../server/src/features/surveys/ownerService';
import {addPerson} from '../../server/test/people';
import {assertBare, cameraPhoto, decidePhotos, storedFiles} from '../../server/test/photos';
import {addPlace} from '../../server/test/places';
import {expect, test, type Phone} from '../support/browser';

const button = (within, name) => within.getByRole('button', {name, exact: true});
const openPlace = (phone: Phone, {id}) => phone.jumpTo({route: 'Places/Show', params: {placeId: id}});

/** Chromium keeps an uploaded file's bytes from Playwright, so they are read as the request is sent. */
async function watchUploads(phone: Phone) {
    const uploads: Buffer[] = [];
    await phone.exposeFunction('noteUpload', bytes => uploads.push(Buffer.from(bytes)));
    await phone.evaluate(() => {
        const {send} = XMLHttpRequest.prototype;
        XMLHttpRequest.prototype.send = function (body) {
            if (body instanceof FormData) {
                body.get('photo')
                    .arrayBuffer()
                    .then(bytes => window.noteUpload([...new Uint8Array(bytes)]));
            }
            send.call(this, body);
        };
    });
    return uploads;
}

test('check 4: a rating changes the average and the count, and rating again replaces it', async ({
    server,
    openPhone,
}) => {
    const place = await addPlace(server);
    await (await addPerson(server, 'Ben Adler')).call('rateRestaurant', {id: place.id, stars: 5});
    const phone = await openPhone(await addPerson(server));
    const {screen} = phone;
    async function rate(stars, text, submitTitle) {
        await button(screen, 'Rate').click();
        await screen.getByRole('radio', {name: `${stars} stars`}).click();
        await screen.getByLabel('Comment').fill(text);
        await button(screen, submitTitle).click();
    }
    await screen.getByRole('button', {name: /^Night Owl Noodles.*rated 5.0 by 1/}).click();

    await rate(4, 'Good for groups', 'Submit rating');
    await expect(screen.getByRole('img', {name: '4.5 out of 5 stars'})).toBeVisible();
    await expect(screen.getByText('2 ratings')).toBeVisible();
    await expect(screen.getByText('Good for groups')).toBeVisible();

    await rate(2, 'Slow tonight', 'Update rating');
    await expect(screen.getByRole('img', {name: '3.5 out of 5 stars'})).toBeVisible();
    await expect(screen.getByText('2 ratings')).toBeVisible();
    await expect(screen.getByText('Good for groups')).toHaveCount(0);
    expect(await server.db('ratings').orderBy('stars').pluck('text')).toEqual(['Slow tonight', '']);

    await phone.back();
    await expect(screen.getByRole('button', {name: /rated 3.5 by 2/})).toBeVisible();
});

test('check 5: a photo leaves its GPS on the phone, and is pending for its uploader alone', async ({
    server,
    openPhone,
}) => {
    const place = await addPlace(server);
    const [ana, ben] = [await addPerson(server, 'Ana Ruiz'), await addPerson(server, 'Ben Adler')];
    const buffer = await cameraPhoto({width: 4000, height: 3000, orientation: 6});
    expect(await exifr.gps(buffer)).toEqual({latitude: 40.7, longitude: -73.95});
    const phone = await openPhone(ana);
    const uploads = await watchUploads(phone);
    await openPlace(phone, place);

    await button(phone.screen, 'Add photo').click();
    await phone.pickPhoto({name: 'dinner.jpg', mimeType: 'image/jpeg', buffer}, () =>
        button(phone, 'Choose from library').click(),
    );

    const tile = button(phone.screen, 'Photo by Ana Ruiz, Pending review');
    await expect(tile).toContainText('Pending');
    await tile.scrollIntoViewIfNeeded();
    await expect(tile.locator('img').last()).toHaveJSProperty('naturalWidth', 320);
    await expect.poll(() => Promise.all(uploads.map(assertBare))).toEqual([{width: 1536, height: 2048}]);
    const stored = await Promise.all((await storedFiles(server)).map(file => readFile(join(server.mediaFolder, file))));
    expect(await Promise.all(stored.map(assertBare))).toContainEqual({width: 1536, height: 2048});

    const bensPhone = await openPhone(ben);
    await openPlace(bensPhone, place);
    await expect(button(bensPhone.screen, 'Add photo')).toBeVisible();
    await expect(bensPhone.screen.getByRole('heading', {name: 'Photos'})).toHaveCount(0);
    const [photo] = (await ana.call('listMyPhotos')).items;
    const statusForBen = async () =>
        (await fetch(photo.url, {headers: {authorization: `Bearer ${await ben.accessToken()}`}})).status;
    expect(await statusForBen()).toBe(404);
    await decidePhotos(server, photo);
    expect(await statusForBen()).toBe(200);
});

test('check 8: only a Premium place has venue features, and only an unclaimed one offers Claim', async ({
    server,
    openPhone,
}) => {
    const owner = await addPerson(server);
    const owned = {ownerUserId: owner.id, menuUrl: `${server.url}/menu`, cameraStreamUrl: `${server.url}/live.m3u8`};
    const premium = await addPlace(server, {...owned, name: 'Forno Nove', tier: 'premium'});
    const basic = await addPlace(server, {
        ...owned,
        name: 'Greenhouse',
        tier: 'basic',
        contactPhone: '+1 718 555 0123',
    });
    const unclaimed = await addPlace(server, {name: 'The Corner'});
    const questions = ['Hot?', 'Quick?', 'Friendly?'].map(prompt => ({prompt, choices: ['Yes', 'No']}));
    await saveSurvey(server.context, owner, premium.id, questions);
    const phone = await openPhone(await addPerson(server));
    const {screen} = phone;
    const venueFeatures = screen.getByRole('button', {name: /^(Message venue|Menu|Live camera|Survey)/});
    const claim = button(screen, 'Own this place? Claim it');

    await openPlace(phone, premium);
    await expect(venueFeatures).toHaveCount(4);
    await expect(claim).toHaveCount(0);

    await openPlace(phone, basic);
    await expect(screen.getByText('+1 718 555 0123')).toBeVisible();
    await expect(venueFeatures.or(claim)).toHaveCount(0);

    await openPlace(phone, unclaimed);
    await expect(claim).toBeVisible();
    await expect(venueFeatures).toHaveCount(0);
    await claim.click();
    await screen.getByLabel('Your role').fill('Owner');
    await screen.getByLabel('Business e-mail').fill('hello@corner.test');
    await button(screen, 'Send claim').click();
    await expect(screen.getByText('The rest happens in the web portal')).toBeVisible();
    await button(screen, 'Done').click();
    await expect(screen.getByText('Your claim is pending')).toBeVisible();
    expect(await server.db('claims').select('restaurantId', 'state')).toEqual([
        {restaurantId: unclaimed.id, state: 'pending'},
    ]);
});

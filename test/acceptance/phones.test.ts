import exifr from 'exifr';
import sharp from 'sharp';
import {withExifOf} from '../../dev/phone/photos/exif';
import {addPerson} from '../../server/test/people';
import {addPlace, metersNorth} from '../../server/test/places';
import {expect, test} from '../support/browser';
import {drag} from '../support/finger';

test('a phone keeps its person through a restart, on the server’s clock', async ({server, openPhone}) => {
    server.clock.set('2031-05-09T23:00:00Z');
    const phone = await openPhone(await addPerson(server));

    await phone.restart();

    await expect(phone.getByRole('tab', {name: 'Explore'})).toBeVisible();
    expect(await phone.evaluate(() => new Date().toString())).toMatch(/^Fri May 09 2031 19:0/);
});

test('a console error, a thrown error and a request to another host are each a fault', async ({
    server,
    openPhone,
    faults,
}) => {
    const phone = await openPhone(null);
    const underAnotherName = `${server.url.replace('127.0.0.1', 'localhost')}/health`;

    await phone.evaluate(async url => {
        console.error('Logged');
        reportError(new Error('Thrown'));
        await fetch(url, {mode: 'no-cors'});
    }, underAnotherName);

    await expect
        .poll(() => faults.toSorted())
        .toEqual([
            `A request left our server: ${underAnotherName}`,
            expect.stringContaining('Error: Thrown'),
            'Logged',
        ]);
    faults.length = 0;
});

test('the stand-in compressor keeps a photo’s GPS, so that only the app’s own code can remove it', async () => {
    const picture = () => sharp({create: {width: 40, height: 30, channels: 3, background: 'teal'}}).jpeg();
    const original = await picture()
        .withMetadata({orientation: 6})
        .withExifMerge({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1'}})
        .toBuffer();

    const jpeg = await withExifOf(new Blob([original]), new Blob([await picture().rotate(90).toBuffer()]));

    const tags = await exifr.parse(Buffer.from(await jpeg.arrayBuffer()), {translateValues: false});
    expect(tags).toMatchObject({GPSLatitude: [51, 30, 0], Orientation: 1});
});

test('a drag that starts on a pin moves the map, and only a tap presses the pin', async ({server, openPhone}) => {
    await addPlace(server, {name: 'Forno Nove', ...metersNorth(-100)});
    const phone = await openPhone(await addPerson(server));
    const pin = phone.getByRole('region', {name: 'Map'}).getByRole('button', {name: 'Forno Nove'});
    const {x, y, width, height} = await pin.boundingBox();

    await drag(phone, [x + width / 2, y + height / 2], [x - 10, y + height / 2]);
    expect((await pin.boundingBox()).x).toBeLessThan(x - 20);

    await pin.click();
    await expect(phone.getByRole('button', {name: 'Directions'})).toBeVisible();
});

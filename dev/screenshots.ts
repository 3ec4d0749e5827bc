import {mkdir} from 'node:fs/promises';
import {join} from 'node:path';
import {DateTime} from 'luxon';
import sharp from 'sharp';
import {timeZoneAt} from '../server/src/platform/time/timeZoneAt';
import {runCommand} from '../server/src/runCommand';
import {DEFAULT_POSITION} from './demo/geography';
import {driveDemo} from './drive/demo';
import type {Phone} from './drive/phone';
import {ROOT} from './folders';
import {startPreview} from './preview/startPreview';
import {dropDemoDatabase} from './server/demoDatabase';
import {databaseUrl} from './server/localDatabase';
import {createSettableClock} from './server/settableClock';

const DATABASE = 'sevenish_screenshots';
const FOLDER = join(ROOT, 'doc/screenshots');
const FRIDAY = 5;

const press = (phone: Phone, name: string | RegExp) =>
    phone.screen.getByRole('button', {name, exact: true}).first().click();

async function save(phone: Phone, name: string): Promise<void> {
    await phone.waitForContent();
    await phone.waitForFunction(() =>
        [...document.images].every(({complete, loading}) => complete || loading === 'lazy'),
    );
    const picture = sharp(await phone.screenshot());
    const {width, height} = await picture.metadata();
    const outline = (paint: string) =>
        Buffer.from(
            `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="64" ${paint}/></svg>`,
        );
    await picture
        .composite([
            {input: outline('fill="none" stroke="#8B86A0" stroke-width="4"')},
            {input: outline(''), blend: 'dest-in'},
        ])
        .png({palette: true})
        .toFile(join(FOLDER, `${name}.png`));
}

await runCommand(async () => {
    const timezoneId = timeZoneAt(DEFAULT_POSITION);
    const nextWeek = DateTime.now().setZone(timezoneId).plus({weeks: 1});
    const clock = createSettableClock();
    clock.set(nextWeek.set({weekday: FRIDAY, hour: 19, minute: 2, second: 0}).toJSDate());
    const {url, closeServer} = await startPreview(
        {DATABASE_URL: databaseUrl(DATABASE), PORT: '0'},
        {reset: true, clock},
    );
    await mkdir(FOLDER, {recursive: true});

    await driveDemo(async open => {
        const phone = await open('alex', {now: clock.now(), timezoneId, deviceScaleFactor: 2, reducedMotion: 'reduce'});
        await phone.screen.getByRole('checkbox', {name: 'Open now'}).click();
        await phone.screen.getByText(/places open now/).waitFor();
        await save(phone, 'explore');
        await press(phone, /^Night Owl Noodles/);
        await save(phone, 'place');
        await phone.openTab('Happening');
        await save(phone, 'happening');
        await phone.openTab('People');
        await save(phone, 'people');
        await press(phone, /^\w+ dinner/);
        await save(phone, 'plan');
        await phone.back();
        await phone.emulateMedia({colorScheme: 'dark'});
        await phone.openTab('You');
        await phone.jumpTo({route: 'Lists/All', params: undefined});
        await press(phone, /^Date nights/);
        await save(phone, 'list');
    }, url);

    await closeServer();
    await dropDemoDatabase(DATABASE);
    console.log(`The pictures are in ${FOLDER}.`);
    // The bundler would go on watching for edits.
    process.exit();
});

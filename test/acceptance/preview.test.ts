import {randomBytes} from 'node:crypto';
import {dropDemoDatabase, ensureDemoDatabase} from '../../dev/server/demoDatabase';
import {databaseUrl} from '../../dev/server/localDatabase';
import {connect} from '../../server/src/platform/database/connect';
import {addPerson} from '../../server/test/people';
import {expect, test as base} from '../support/browser';
import {runDev} from '../support/devCommand';

const test = base.extend<{database: string}>({
    async database({}, provide) {
        const name = `sevenish_test_${randomBytes(6).toString('hex')}`;
        await provide(name);
        await dropDemoDatabase(name);
    },
});

function runSql(database: string, sql: string) {
    const db = connect(databaseUrl(database));
    return db.raw(sql).finally(() => db.destroy());
}

test('npm run dev seeds a new database, and one click signs in each tab as its own person', async ({
    context,
    database,
}) => {
    test.slow();
    const dev = await runDev({DATABASE_URL: databaseUrl(database)});
    try {
        expect(dev.output()).toMatch(/running at http:\/\/localhost:\d+\/preview\/$/);
        const tabs = [];
        for (const name of ['Alex Rivera', 'Mara Okafor']) {
            const page = await context.newPage();
            const phone = page.frameLocator('iframe');
            await page.goto(dev.url);
            await page.getByRole('button', {name}).click();
            await expect(phone.getByRole('tab', {name: 'Explore', selected: true})).toBeVisible();
            await expect(phone.getByRole('region', {name: 'Results'}).getByText('Night Owl Noodles')).toBeVisible();
            tabs.push({name, page, phone});
        }

        for (const {name, page, phone} of tabs) {
            await page.reload();
            await phone.getByRole('tab', {name: 'You'}).click();
            await expect(phone.getByText(name)).toBeVisible();
        }
    } finally {
        await context.close();
        await dev.stop();
    }
});

test('the town is seeded once, and a seed that breaks off leaves what was there', async ({database}) => {
    const seed = (town: string) => draft => runSql(draft, `create table towns as select '${town}' as name`);
    const breakOff = draft => seed('half')(draft).then(() => Promise.reject(new Error('Interrupted')));
    const towns = async () => (await runSql(database, 'select name from towns')).rows;

    await expect(ensureDemoDatabase(database, {reset: false}, breakOff)).rejects.toThrow('Interrupted');
    await expect(towns()).rejects.toThrow(/database .* does not exist/);

    await ensureDemoDatabase(database, {reset: false}, seed('first'));
    await ensureDemoDatabase(database, {reset: false}, seed('second'));
    await expect(ensureDemoDatabase(database, {reset: true}, breakOff)).rejects.toThrow('Interrupted');
    expect(await towns()).toEqual([{name: 'first'}]);

    await ensureDemoDatabase(database, {reset: true}, seed('third'));
    expect(await towns()).toEqual([{name: 'third'}]);
});

test('a database that holds other data gets no test logins, and is never reset', async ({server, request}) => {
    const {email} = await addPerson(server);
    const environment = {DATABASE_URL: server.database.url, SECRET_KEY: server.context.settings.SECRET_KEY};

    const [reset, dev] = await Promise.all([runDev(environment, '--reset'), runDev(environment)]);
    try {
        expect(reset.exitCode).toBe(1);
        expect(reset.output()).toContain('holds other data, so it was left alone');
        expect(await (await request.get(`${dev.url}feeds/logins`)).json()).toEqual([]);
        expect((await request.post(`${dev.url}logins`, {params: {email}})).status()).toBe(404);
        expect(await server.db('users').pluck('email')).toEqual([email]);
    } finally {
        await Promise.all([reset.stop(), dev.stop()]);
    }
});

import assert from 'node:assert/strict';
import {readdir} from 'node:fs/promises';
import {join} from 'node:path';
import type {Bench} from '../../bench/harness/bench';
import {HANG_LIMIT_MS} from '../../bench/harness/patience';
import {scratchFolder} from '../../bench/harness/processes';
import {prepareSite, type Site} from '../../bench/harness/server';
import {databaseUrl} from '../../dev/server/localDatabase';
import {addPair, connectAs} from '../../server/test/chat';
import {createClient} from '../../server/test/client';
import {eventually} from '../../server/test/eventually';
import {addPerson} from '../../server/test/people';
import {cameraPhoto, decidePhotos} from '../../server/test/photos';
import {addPlace, TOWN} from '../../server/test/places';
import {dumpEverything} from '../../server/test/traces';
import {followManual} from './harness/manual';
import {startServer} from './harness/servers';
import {signInPatiently} from './harness/signIn';

const variablesOf = (site: Site) => ({DATABASE_URL: site.database.url, MEDIA_DIR: site.mediaFolder});

async function download(address: URL) {
    const response = await fetch(address);
    assert.equal(response.status, 200);
    return Buffer.from(await response.arrayBuffer());
}

/** The job queue moves on by itself while a server runs. */
async function contentsOf(site: Site) {
    return (await dumpEverything(site)).filter(line => !line.startsWith('graphile_worker.')).sort();
}

/** A job that ran between the listing and the backup would make them differ. The recurring ones go by the real clock. */
async function quietenJobs({db}: Site) {
    await db('graphile_worker._private_known_crontabs').update({lastExecution: '9999-01-01'});
    const due = () => db('graphile_worker.jobs').whereRaw('run_at <= now() or attempts > 0');
    await eventually(async () => (await due()).length === 0, HANG_LIMIT_MS);
}

async function backupAndRestore(bench: Bench) {
    const old = await startServer(bench, await prepareSite(bench));
    const {ana, id: thread} = await addPair(old);
    const {refreshToken} = await signInPatiently(old, ana.email);
    const place = await addPlace(old, {name: 'Café Łódź'});
    await ana.call('rateRestaurant', {id: place.id, stars: 4, text: 'Good for groups'});
    const chat = await connectAs(old, ana);
    await chat.say(thread, 'Sevenish? 🍜');
    // The row of an open socket is renewed on a timer, which could fall in the middle of the backup.
    chat.socket.close();
    await eventually(async () => (await old.db('sockets')).length === 0, HANG_LIMIT_MS);
    const leaver = await addPerson(old);
    await leaver.call('deleteAccount');
    const photo = await ana.call('uploadPhoto', {restaurantId: place.id, photo: await cameraPhoto()});
    await decidePhotos(old, {id: photo.id});
    const photoPath = new URL(photo.url, old.url).pathname;
    const picture = await download(new URL(photoPath, old.url));

    const backups = await scratchFolder(bench);
    await quietenJobs(old);
    const contents = await contentsOf(old);
    await followManual('Backing up', backups, variablesOf(old));
    old.child.kill('SIGKILL');
    const [backup] = await readdir(backups);

    // A later backup that fails must leave this one whole.
    const unreachable = {...variablesOf(old), DATABASE_URL: databaseUrl('sevenish_never_made')};
    await assert.rejects(followManual('Backing up', backups, unreachable));

    const site = await prepareSite(bench, {empty: true});
    await followManual('Restoring', join(backups, backup), variablesOf(site));
    assert.deepEqual(await contentsOf(site), contents);
    assert.ok(
        await site
            .db('graphile_worker.jobs')
            .where({key: `purge ${leaver.id}`})
            .first(),
        'A purge was forgotten',
    );

    const server = await startServer(bench, site);
    const {accessToken} = await createClient(server.url).call('refreshSession', {refreshToken});
    const phone = createClient(server.url, () => accessToken);
    const {items} = await phone.call('searchRestaurants', {bbox: TOWN.bbox, q: 'cafe lodz'});
    assert.deepEqual(
        items.map(({name, ratingAvg}) => [name, ratingAvg]),
        [['Café Łódź', 4]],
    );
    assert.deepEqual(await download(new URL(photoPath, server.url)), picture);
    assert.equal((await (await connectAs(server, phone)).say(thread, 'Back again')).seq, 2);
    return [`${contents.length} rows and files came back the same, and a phone stayed signed in`];
}

export const trials = {restore: backupAndRestore};

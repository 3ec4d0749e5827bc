import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createLocalPushRelay} from '../../../dev/server/localPushRelay';
import {storedFiles} from '../photos';
import {tracesOf} from '../traces';
import {startUpgradedServer} from './upgradedServer';

const push = createLocalPushRelay();
const revokedAtApple = [];
const identityProviders = {apple: {revoke: async token => revokedAtApple.push(token)}};
const server = await startUpgradedServer('1.0.0', {push, identityProviders});
after(server.stop);
const {photos, plans, threads} = server.keys;
const {ana, fay, gil, olga} = server.people;
const jobs = () => server.db('graphile_worker.jobs');
const oldJobIds = await jobs().pluck('id');

async function readOpenPlan() {
    await ana.renew();
    return ana.call('getPlan', {id: plans.open});
}

// These share one clock, so they stand in the order in which their jobs fall due.

test('the mail, the push, the revocation and the removal of files that were due are carried out', async () => {
    await server.finishJobs();

    assert.match(server.inbox.latestTo(fay.email).subject, /your claim on Yard Pizza/);
    assert.deepEqual(
        push.collect('bens-phone').map(({platform, title, body, link}) => [platform, title, body, link]),
        [['android', 'Ana Silva', 'Sent you a message', `sevenish://thread/${threads.anaAndBen}`]],
    );
    assert.deepEqual(revokedAtApple, ['72d36f8c-e340-41b4-9e81-d4261098a79e']);
    const files = await storedFiles(server);
    assert.deepEqual(
        files.filter(file => file.includes(photos.removed) || file.includes(photos.gils)),
        [`reported/${photos.removed}.jpg`],
    );
});

test('the owner is reminded of the one thread that is unread', async () => {
    await server.advance({minutes: 5});

    const mails = server.inbox.mails.filter(({to}) => to === olga.email);
    assert.deepEqual(
        mails.map(({text}) => text.match(/inbox\/(\S+)/)?.[1]),
        [threads.benAndNightOwl],
    );
});

test('the deadline closes the open plan, and the old votes decide it', async () => {
    assert.equal((await readOpenPlan()).state, 'open');
    await server.advance({hours: 2});

    const {state, winnerName} = await readOpenPlan();
    assert.deepEqual([state, winnerName], ['decided', 'Casa Colibrí']);
});

test('its guest is erased a day after the meal', async () => {
    assert.notDeepEqual(await tracesOf(server, '"Gus"'), []);
    await server.advance({hours: 28});

    assert.deepEqual(await tracesOf(server, '"Gus"'), []);
});

test('the deleted account is purged after its two weeks', async () => {
    assert.notDeepEqual(await tracesOf(server, gil.id), []);
    await server.advance({days: 14});

    assert.deepEqual(await tracesOf(server, gil.id, gil.email, 'Gil Novak', 'Hello from Gil'), []);
});

test('no old job is left failed, or with no task to run it', async () => {
    await server.advance({days: 14});

    assert.deepEqual(await jobs().whereIn('id', oldJobIds).select('taskIdentifier', 'lastError'), []);
});

import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {addPair} from '../../../test/chat';
import {untilWaiting} from '../../../test/database';
import {startTestServer} from '../../../test/server';
import {connect} from './connect';
import {retryForLocks, withinLimits} from './migrationLimits';

const server = await startTestServer();
const outside = connect(server.database.url);
after(() => outside.destroy().then(server.stop));

test('a request that needs two tables doesn’t deadlock with migrations that change them in the other order', async () => {
    const {ana} = await addPair(server);
    let reply;
    async function migrate(trx, {beforeAll, afterAll}) {
        await beforeAll(trx);
        // Lifts the time limits, which a slow machine would meet.
        await afterAll();
        await trx.raw('set local idle_in_transaction_session_timeout = 0');

        await trx.raw('lock table restaurants');
        reply = ana.send('listConversations');
        await untilWaiting(outside, 1);
        await trx.raw('lock table conversation_members');
    }
    await retryForLocks(() => withinLimits(outside, limits => outside.transaction(trx => migrate(trx, limits))));
    assert.equal((await reply).status, 200);
});

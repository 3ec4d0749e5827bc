import assert from 'node:assert/strict';
import {test} from 'node:test';
import {queueDigests} from '../../src/features/mailings/digestService';
import {startUpgradedServer} from './upgradedServer';

test('an upgraded server mails nobody about what was unread before', async t => {
    const server = await startUpgradedServer('1.0.0');
    t.after(server.stop);
    async function digests() {
        await queueDigests.run(server.context);
        await server.finishJobs();
        return server.inbox.mails.filter(({subject}) => /new message|friend request/.test(subject));
    }
    await server.advance({minutes: 20});
    assert.deepEqual(await digests(), []);

    // Only the migration's marks stood in the way.
    await server.db('mailRecipients').delete();
    assert.notDeepEqual(await digests(), []);
});

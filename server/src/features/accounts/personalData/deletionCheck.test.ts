import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DELETION_DAYS} from '@sevenish/contract';
import {decodeJwt, UnsecuredJWT} from 'jose';
import {startTestServer} from '../../../../test/server';
import {signInByEmail} from '../../../../test/signIn';

test('an old access token tells of its account’s deletion and of no other end, before and after the purge', async t => {
    const server = await startTestServer();
    t.after(() => server.stop());
    const [leaver, stayer] = [await signInByEmail(server), await signInByEmail(server)];
    const tokens = [leaver.accessToken, stayer.accessToken, new UnsecuredJWT(decodeJwt(leaver.accessToken)).encode()];
    const isDeleted = async accessToken => (await server.nobody.call('checkDeletion', {accessToken})).deleted;

    await leaver.call('deleteAccount');
    await stayer.call('endSession');
    assert.deepEqual(await Promise.all(tokens.map(isDeleted)), [true, false, false]);
    await server.advance({days: DELETION_DAYS});
    assert.deepEqual(await Promise.all(tokens.map(isDeleted)), [true, false, false]);
});

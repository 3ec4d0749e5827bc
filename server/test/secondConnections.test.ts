import assert from 'node:assert/strict';
import {test} from 'node:test';
import {moderate} from '../src/features/moderation/moderator';
import {createTestDatabase} from './database';
import {MODERATOR} from './people';

test('on a test’s pool, a service fails if it takes a second connection inside its transaction', async t => {
    const {db, drop} = await createTestDatabase({empty: true});
    t.after(drop);
    const readOn = connection => connection.raw('select').then(() => ({log: null}));
    await moderate({db}, MODERATOR, readOn);
    await assert.rejects(
        moderate({db}, MODERATOR, () => readOn(db)),
        /took a second connection/,
    );
});

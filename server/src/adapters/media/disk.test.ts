import assert from 'node:assert/strict';
import {chmod, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';
import {isOutage} from '../../platform/http/outage';
import {createDiskStore} from './disk';

test('a read-only folder is an outage, and its error still names the cause', async t => {
    const folder = await mkdtemp(join(tmpdir(), 'sevenish-media-'));
    await chmod(folder, 0o555);
    // Root may write anywhere.
    if (process.geteuid() === 0) {
        process.seteuid('nobody');
        t.after(() => process.seteuid(0));
    }
    t.after(() => rm(folder, {recursive: true}));

    await assert.rejects(
        createDiskStore(folder).put('photos/a.jpg', Buffer.from('a photo')),
        error => isOutage(error) && error.code === 'EACCES',
    );
});

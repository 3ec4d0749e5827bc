import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {readdir} from 'node:fs/promises';
import {after, test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {SMTPServer} from 'smtp-server';
import {administer, databaseUrl, dropDatabase} from '../../../../dev/server/localDatabase';
import {startTestServer} from '../../../test/server';
import {createMailer} from '../../adapters/mailer';
import {createDiskStore} from '../../adapters/media/disk';
import {connect} from '../database/connect';
import {checkSetup} from './checkSetup';

const server = await startTestServer();
after(server.stop);

async function complaintsWith(parts) {
    const complaints = {};
    const log = {error: ({setting, reason}) => (complaints[setting] = reason)};
    await checkSetup({...server.context, log, ...parts});
    return complaints;
}

/** Reaches the inbox, which has no TLS, by an address that the mailer doesn't know for this machine's. */
function distantMailer(query = '') {
    const SMTP_URL = server.inbox.smtpUrl.replace('127.0.0.1', '0.0.0.0') + query;
    return createMailer({...server.context.settings, SMTP_URL});
}

test('a good setup gets no complaint, sends no mail and leaves no file', async () => {
    assert.deepEqual(await complaintsWith({}), {});
    assert.deepEqual(server.inbox.mails, []);
    assert.deepEqual(await readdir(server.mediaFolder, {recursive: true}), ['drafts']);
});

test('a media folder that can’t be written is named, with the reason', async () => {
    const media = createDiskStore(fileURLToPath(import.meta.url));
    assert.match((await complaintsWith({media})).MEDIA_URL, /not a directory/);
});

test('mail to another machine needs TLS, unless its address waives that', async () => {
    assert.match((await complaintsWith({mailer: distantMailer()})).SMTP_URL, /STARTTLS/);
    assert.deepEqual(await complaintsWith({mailer: distantMailer('?requireTLS=false')}), {});
});

test('a relay on this machine may have a certificate of its own making', async t => {
    const relay = new SMTPServer({authOptional: true, disableReverseLookup: true}).listen(0, '127.0.0.1');
    await once(relay, 'listening');
    t.after(() => relay.close());
    const mailer = createMailer({...server.context.settings, SMTP_URL: `smtp://127.0.0.1:${relay.address().port}`});
    assert.deepEqual(await complaintsWith({mailer}), {});
});

test('a database that is not in UTF-8 is refused', async t => {
    const name = `sevenish_test_${randomUUID().slice(0, 8)}`;
    await administer(admin =>
        admin.raw(`create database ?? template template0 encoding 'SQL_ASCII' locale 'C'`, [name]),
    );
    const db = connect(databaseUrl(name));
    t.after(async () => {
        await db.destroy();
        await administer(admin => dropDatabase(admin, name));
    });
    await assert.rejects(complaintsWith({db}), /DATABASE_URL names a database in SQL_ASCII/);
});

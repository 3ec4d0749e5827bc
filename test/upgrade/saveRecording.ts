import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {cp, writeFile} from 'node:fs/promises';
import {promisify} from 'node:util';
import type {Page} from '@playwright/test';
import type {TestServer} from '../../server/test/server';
import {readPhoneStorage} from '../support/phoneStorage';
import {migrationChecksums} from './migrationChecksums';
import {RECORDED_URL, recordingPath} from './recording';

const DUMP_FLAGS = [
    '--no-owner',
    '--no-privileges',
    '--no-comments',
    '--no-unlogged-table-data',
    '--column-inserts',
    '--rows-per-insert=1000',
];
// Headings, psql's own commands, and a setting that PostgreSQL 15 lacks.
const UNWANTED_LINES = /^(--|\\(un)?restrict |SET transaction_timeout ).*\n+/gm;

interface Sources {
    server: TestServer;
    phone: Page;
    /** What the tests need to find their way in: tokens, cookies, links and ids. */
    keys: {people: Record<string, {accessToken: string}>};
    /** For each of those people, the paths of the API whose replies are kept. */
    reads: Record<string, string[]>;
}

async function readReplies({server, keys, reads}: Sources) {
    const replies = {};
    for (const [name, paths] of Object.entries(reads)) {
        const headers = {authorization: `Bearer ${keys.people[name].accessToken}`};
        replies[name] = {};
        for (const path of paths) {
            const response = await fetch(server.url + path, {headers});
            assert.ok(response.ok, `${path} answered ${name} with ${response.status}`);
            replies[name][path] = await response.json();
        }
    }
    return replies;
}

/** Writes down what a server and a phone hold now, as that release's recording. It needs pg_dump. */
export async function saveRecording(release: string, sources: Sources) {
    const {server, phone, keys} = sources;
    const save = (name, text) => writeFile(recordingPath(release, name), text.replaceAll(server.url, RECORDED_URL));
    const saveJson = (name, value) => save(name, `${JSON.stringify(value, null, 1)}\n`);

    await cp(server.mediaFolder, recordingPath(release, 'media'), {recursive: true});
    await saveJson('replies.json', await readReplies(sources));
    await saveJson('phone.json', await readPhoneStorage(phone));
    await saveJson('migrations.json', migrationChecksums());
    const {stdout} = await promisify(execFile)('pg_dump', [...DUMP_FLAGS, server.database.url]);
    await save('database.sql', stdout.replace(UNWANTED_LINES, ''));
    const [{queueTime}] = (await server.db.raw('select now() as queue_time')).rows;
    const {SECRET_KEY: secretKey} = server.context.settings;
    await saveJson('keys.json', {...keys, serverTime: server.clock.now(), queueTime, secretKey});
}

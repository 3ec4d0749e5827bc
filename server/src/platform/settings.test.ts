import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {homedir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {noop} from 'es-toolkit';
import fc from 'fast-check';
import pg from 'pg';
import {quietPort} from '../../test/ports';
import {readSettings} from './settings';

const GOOD = {
    DATABASE_URL: 'postgresql://sevenish@/sevenish?host=/var/run/postgresql',
    PUBLIC_URL: 'https://sevenish.test/',
    SECRET_KEY: 'k'.repeat(32),
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'Sevenish <hello@sevenish.test>',
};

function complaintsAbout(environment) {
    try {
        readSettings(environment);
    } catch ({fields}) {
        return fields;
    }
    assert.fail(`Accepted: ${JSON.stringify(environment)}`);
}

test('by default it listens on loopback, trusts no other proxy and serves no metrics', () => {
    const {HOST, TRUST_PROXY, METRICS_PORT, PUBLIC_URL} = readSettings({...GOOD, METRICS_PORT: ''});
    assert.deepEqual(
        [HOST, TRUST_PROXY, METRICS_PORT, PUBLIC_URL],
        ['127.0.0.1', 'loopback', undefined, 'https://sevenish.test'],
    );
});

test('photos are kept outside the clone by default, so an upgrade into a new folder loses none', () => {
    assert.equal(fileURLToPath(readSettings(GOOD).MEDIA_URL), join(homedir(), 'sevenish-media'));
});

test('other spellings of a setting mean the same', () => {
    assert.deepEqual(
        readSettings({...GOOD, PUBLIC_URL: ' HTTPS://Sevenish.test:443/', LOG_LEVEL: 'INFO'}),
        readSettings(GOOD),
    );
});

test('the apps’ ids are taken as their tools print them', () => {
    const {IOS_APP_ID} = readSettings({...GOOD, IOS_APP_ID: ' a1b2c3d4e5.app.sevenish\n'});
    assert.equal(IOS_APP_ID, 'A1B2C3D4E5.app.sevenish');

    const fingerprint = fc
        .uint8Array({minLength: 32, maxLength: 32})
        .map(bytes => Buffer.from(bytes).toString('hex').match(/../g));
    const printed = fc.constantFrom(
        pairs => pairs.join(':').toUpperCase(),
        pairs => ` SHA256: ${pairs.join(':').toUpperCase()}`,
        pairs => `SHA-256 digest: ${pairs.join('')}`,
        pairs => `"${pairs.join(' ')}"`,
    );
    const property = fc.property(
        fc.array(fingerprint, {minLength: 1, maxLength: 3}),
        printed,
        fc.constantFrom(',', ', ', ' ', ';', '\n'),
        (all, print, between) => {
            const {ANDROID_CERT_SHA256} = readSettings({...GOOD, ANDROID_CERT_SHA256: all.map(print).join(between)});
            assert.equal(ANDROID_CERT_SHA256, all.map(pairs => pairs.join(':').toUpperCase()).join(','));
        },
    );
    fc.assert(property, {seed: 23});
});

test('all missing settings are named at once', () => {
    assert.deepEqual(
        complaintsAbout({}),
        Object.fromEntries(Object.keys(GOOD).map(name => [name, `${name} is not set.`])),
    );
    assert.deepEqual(complaintsAbout({...GOOD, GOOGLE_CLIENT_ID: 'id'}), {
        GOOGLE_CLIENT_SECRET: 'GOOGLE_CLIENT_SECRET is needed with GOOGLE_CLIENT_ID.',
    });
});

test('a bad setting is named, and its value is not repeated', () => {
    for (const [name, value] of [
        ['DATABASE_URL', 'mysql://localhost/sevenish'],
        ['DATABASE_URL', 'postgresql://sevenish:pass/word@localhost/sevenish'],
        ['DATABASE_READ_URL', 'replica:5432'],
        ['PUBLIC_URL', 'http://sevenish.test'],
        ['PUBLIC_URL', 'https://sevenish.test/app'],
        ['SECRET_KEY', 'hunter2'],
        ['SMTP_URL', 'smtp://user:pass#word@mail.test'],
        ['MAIL_FROM', 'Sevenish'],
        ['PORT', 'eighty'],
        ['METRICS_PORT', '70000'],
        ['MEDIA_URL', 'file://media'],
        ['MEDIA_URL', 's3://key:se/cret@bucket'],
        ['GEOCODER_URL', 'photon:2322'],
        ['LOG_LEVEL', 'loud'],
        ['PUBLIC_CONTACTS', 'sometimes'],
        ['OPERATOR_EMAIL', 'nobody'],
        ['APP_STORE_URL', 'itms-apps://apple.test/id1'],
        ['IOS_APP_ID', 'com.example.eat'],
        ['ANDROID_CERT_SHA256', Array(20).fill('AB').join(':')],
        ['ANDROID_CERT_SHA256', `${'ab'.repeat(32)}, ${'cd'.repeat(31)}`],
        ['ANDROID_CERT_SHA256', Array(33).fill('AB').join(':')],
    ]) {
        const complaint = complaintsAbout({...GOOD, [name]: value})[name];
        assert.ok(complaint.startsWith(name) && !complaint.includes(value), complaint);
    }
});

test('a database’s address may ask for TLS in any of pg’s words, and `require` verifies the certificate', t => {
    const warn = t.mock.method(process, 'emitWarning', noop);
    const tlsOf = connectionString => new pg.Client({connectionString}).ssl;
    const [verified, unverified] = [{}, {rejectUnauthorized: false}];
    for (const [query, meaning] of [
        ...['allow', 'prefer', 'require', 'verify-ca', 'verify-full'].map(mode => [`sslmode=${mode}`, verified]),
        ['sslmode=disable&sslmode=require&channel_binding=require', verified],
        ['ssl=true', true],
        ['sslmode=no-verify', unverified],
        ['uselibpqcompat=true&sslmode=require', unverified],
        ['sslmode=disable', false],
    ]) {
        for (const name of ['DATABASE_URL', 'DATABASE_READ_URL']) {
            const settings = readSettings({...GOOD, [name]: `postgresql://sevenish@db.test/sevenish?${query}`});
            assert.deepEqual(tlsOf(settings[name]), meaning, query);
        }
    }
    assert.equal(warn.mock.callCount(), 0);
});

test('a server that can’t reach its database says so in one line, and exits with 1', async () => {
    const env = {
        ...GOOD,
        DATABASE_URL: `postgresql://sevenish:hunter2@127.0.0.1:${await quietPort()}/sevenish`,
        MEDIA_URL: 'file:///nowhere',
    };
    const main = fileURLToPath(new URL('../main.ts', import.meta.url));
    const {status, stdout, stderr} = spawnSync(process.execPath, ['--import', 'tsx', main], {env, encoding: 'utf8'});
    assert.match(stdout + stderr, /^Can’t use the database \(connect ECONNREFUSED [\d.:]+\)\. .* DATABASE_URL\.\n$/);
    assert.equal(status, 1);
});

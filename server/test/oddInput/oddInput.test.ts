import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {ACCOUNT_PAGES, clientFrames, endpoints, errorBodySchema, MAX_FRAME_BYTES, SIGN_IN} from '@sevenish/contract';
import {chunk, countBy, mapValues, omit, range, uniq} from 'es-toolkit';
import {createRandom} from '../../../bench/harness/random';
import {FormBrowser} from '../../../dev/signIn/FormBrowser';
import {beginSignIn} from '../../../dev/signIn/walkSignIn';
import {CALLBACK_PATH} from '../../src/features/accounts/issuer/redirectService';
import {consoleCalls, csrfTokenOf} from '../access/consoleCalls';
import {endpointRules, frameRules} from '../access/endpointRules';
import {pageRules} from '../access/pageRules';
import {SEEDED} from '../arbitraries';
import {connectAs} from '../chat';
import {eventually} from '../eventually';
import {createFixture} from '../fixture';
import {formsOn, visit} from '../fixture/web';
import {assertDiscreet} from '../logs';
import {newAddress} from '../people';
import {asAddressPart, asJson, asMultipart, asQuery, oddRequestFor} from './encoding';
import {createSpoiler} from './values';

const TRIES = {fields: 5_500, envelopes: 500, cursors: 1_000, frames: 1_500, console: 1_000, pages: 500};
// Sent together, so that they race too. The fixture is put back after each batch, and the rate limits with it.
const BATCH = 40;
const REPEATS = 8;
const FRAMES_PER_PERSON = 250;
const TOO_LONG_AN_ADDRESS = 431;
const SIGNS_OUT = ['endSession', 'deleteAccount'];
const FORM = {'content-type': 'application/x-www-form-urlencoded'};

const ODD_HEADERS = [
    ...['gzip', 'br', 'nonsense'].map(value => ({'content-encoding': value})),
    ...[
        'application/json; charset=utf-16',
        'text/plain; charset=x',
        'multipart/form-data',
        'multipart/form-data; boundary=x',
        ';',
        FORM['content-type'],
    ].map(value => ({'content-type': value})),
    ...['', 'Bearer', 'Bearer a.b.c', 'Bearer eyJhbGciOiJub25lIn0.e30.', 'Basic ÿ'].map(authorization => ({
        authorization,
    })),
    ...['console=%', 'console=j:{"a":1}', 'console=%00'].map(cookie => ({cookie})),
    {'x-forwarded-for': 'nowhere, ,ÿ'},
    {range: 'bytes=9999999-'},
];

const fixture = await createFixture();
after(fixture.server.stop);
const {server, cast} = fixture;
const samples = Object.entries(endpointRules(fixture)).flatMap(([name, rules]) =>
    rules
        .filter(([allowed]) => allowed.length > 0)
        .map(([allowed, input = {}]) => ({
            name,
            endpoint: endpoints[name],
            input,
            caller: cast[SIGNS_OUT.includes(name) ? 'stranger' : allowed.at(-1)],
        })),
);
const random = createRandom(SEEDED.seed);
const {oddValue, spoil} = createSpoiler(
    random,
    uniq(JSON.stringify(samples.map(({input}) => input)).match(/\b[\da-f-]{36}\b/g)),
);

/** Sends that many requests, none of which may get a 5xx, and reports how they were answered. */
async function sendMany(t, count, nextRequest) {
    const [statuses, faults] = [[], new Set()];
    async function send({caller, path, check, ...request}) {
        const response = await visit(caller, server.url + path, request);
        const reply = await response.text();
        statuses.push(response.status);
        assert.ok(response.status < 500, `answered ${response.status}`);
        check?.(response, reply);
    }
    const describe = ({path, body}) => `${path.slice(0, 300)} ${String(body ?? '').slice(0, 600)}`;

    for (const batch of chunk(range(count).map(nextRequest), BATCH)) {
        await Promise.all(
            batch.map(request =>
                send(request).catch(error => faults.add(`${describe(request)}: ${error.cause ?? error.message}`)),
            ),
        );
        await fixture.restore();
    }
    t.diagnostic(`${count} requests: ${JSON.stringify(countBy(statuses, String))}`);
    assert.deepEqual([...faults].slice(0, 20), []);
    assert.ok(statuses.filter(status => status < 400).length > count / 50, 'Too few got past the first check');
}

function callTo({endpoint, caller}, input, {headers, ...changes} = {}) {
    function check({ok, status, url}, reply) {
        // An odd part of a path can lead to another route.
        const sameRoute = new RegExp(`^${endpoint.path.replace(/:\w+/g, '[^/]+')}$`).test(new URL(url).pathname);
        const schema = ok ? sameRoute && endpoint.output : status !== TOO_LONG_AN_ADDRESS && errorBodySchema;
        const body = schema && schema.validateSync(JSON.parse(reply), {strict: true});
        assert.ok(ok || !body || /^[^`]+\.$/.test(body.message), `“${body?.message}” is not fit to show`);
    }
    return {
        ...oddRequestFor(endpoint, input),
        headers: {accept: 'application/json', ...headers},
        ...changes,
        caller,
        check,
    };
}

test('odd values in any field of any endpoint', t => {
    const withInput = samples.filter(({endpoint}) => endpoint.input);
    return sendMany(t, TRIES.fields, turn => {
        const sample = withInput[turn % withInput.length];
        return callTo(sample, spoil(sample.input, sample.endpoint.input.describe()));
    });
});

test('odd headers, and bodies that are not what they should be', t =>
    sendMany(t, TRIES.envelopes, turn => {
        const sample = samples[turn % samples.length];
        const replacesBody = oddRequestFor(sample.endpoint, sample.input).body && random.chance(0.5);
        const body = random.pick([asJson(oddValue()), asJson(sample.input).slice(0, -1), fixture.jpeg]);
        return callTo(sample, sample.input, replacesBody ? {body} : {headers: random.pick(ODD_HEADERS)});
    }));

test('good writes, each several times at once and racing its neighbours', t => {
    const writes = samples.filter(({endpoint}) => endpoint.method !== 'GET');
    return sendMany(t, writes.length * REPEATS, turn => {
        const sample = writes[Math.floor(turn / REPEATS)];
        return callTo(sample, sample.input);
    });
});

test('forged cursors', async t => {
    const lists = [];
    for (const sample of samples.filter(({endpoint}) => endpoint.input?.fields.cursor)) {
        const {nextCursor} = await sample.caller.call(sample.name, {...sample.input, limit: 1});
        assert.ok(
            nextCursor || lists.some(({name}) => name === sample.name),
            `${sample.name} needs two items in the fixture`,
        );
        lists.push(...(nextCursor ? [{...sample, position: JSON.parse(Buffer.from(nextCursor, 'base64url'))}] : []));
    }
    await sendMany(t, TRIES.cursors, turn => {
        const list = lists[turn % lists.length];
        const position = random.chance(0.8)
            ? spoil(list.position)
            : random.pick([random.pick(lists).position, oddValue()]);
        return callTo(list, {...list.input, cursor: Buffer.from(asJson(position)).toString('base64url')});
    });
});

test('each odd frame gets one answer, and the socket stays open', async () => {
    const [[, message]] = frameRules(fixture).message;
    const senders = ['ana', 'friend', 'blocked', 'stranger', 'rival', 'diner'];
    for (const [turn, batch] of chunk(range(TRIES.frames), FRAMES_PER_PERSON).entries()) {
        const phone = await connectAs(server, cast[senders[turn]]);
        for (const index of batch) {
            const frame = spoil(
                {type: 'message', ...message, clientId: String(index)},
                clientFrames.message.describe(),
            );
            phone.socket.send(asJson(random.chance(0.9) ? frame : oddValue()).slice(0, MAX_FRAME_BYTES - 1));
        }
        const answers = () => phone.all('ack').length + phone.all('error').length;
        await eventually(() => answers() === batch.length || phone.socket.readyState !== phone.socket.OPEN);
        assert.equal(answers(), batch.length);
    }
    await fixture.restore();
});

const fieldsOf = (form: URLSearchParams) =>
    mapValues(Object.fromEntries(form), (value, name) => (form.getAll(name).length > 1 ? form.getAll(name) : value));

function oddVisit({caller, url, form, query, upload, csrf}) {
    const {pathname} = new URL(url, server.url);
    const [part, segments] = [random.below(10), pathname.split('/')];
    const path =
        part === 0
            ? segments.with(1 + random.below(segments.length - 1), asAddressPart(oddValue())).join('/')
            : pathname;
    const headers = part === 1 ? random.pick(ODD_HEADERS) : {};
    const fields = {...(part > 1 ? spoil(form ?? query) : (form ?? query)), ...(csrf && {csrf})};
    if (!form) {
        return {caller, headers, path: `${path}?${asQuery(fields)}`};
    }
    return {
        caller,
        path,
        headers: {...(!upload && FORM), ...headers},
        body: upload ? asMultipart(fields) : asQuery(fields),
    };
}

test('odd values in the console’s forms and addresses', async t => {
    const query = Object.fromEntries(['cursor', 'name', 'areaId', 'who', 'place'].map(name => [name]));
    const calls = (await consoleCalls(fixture)).filter(({path}) => !path.endsWith('sign-out'));
    const targets = calls.flatMap(({method, url, visitor: caller, forms, upload}) => {
        const [csrf, file] = [csrfTokenOf(caller), upload && {[upload]: fixture.jpeg}];
        // Forms hold most of the fields, so each gets three turns.
        const posts = range(3).flatMap(() => (forms.length > 0 ? forms : [new URLSearchParams()]));
        return method === 'GET'
            ? {caller, url, query}
            : posts.map(form => ({caller, url, upload, csrf, form: {...omit(fieldsOf(form), ['csrf']), ...file}}));
    });
    await sendMany(t, TRIES.console, turn => oddVisit(targets[turn % targets.length]));
});

test('odd values on the sign-in, guest and other public pages', async t => {
    const caller = {browser: new FormBrowser()};
    await beginSignIn(server.url, 'email', caller.browser);
    const targets = Object.keys(pageRules(fixture)).map(url => ({caller, url, query: {}}));
    async function addForms(visitor, url) {
        targets.push(
            ...(await formsOn(visitor, String(url))).map(form => ({
                ...form,
                caller: visitor,
                form: fieldsOf(form.fields),
            })),
        );
    }
    for (const url of [caller.browser.url, server.url + ACCOUNT_PAGES.deletion]) {
        await caller.browser.open(url);
        await addForms(caller, url);
        await caller.browser.press('Send me a code', {email: newAddress()});
        await addForms(caller, caller.browser.url);
    }
    await addForms(caller, server.url + fixture.guest.path);
    await addForms(fixture.guest, server.url + fixture.guest.path);

    const client = {client_id: SIGN_IN.clientId, redirect_uri: SIGN_IN.redirectUri};
    const challenge = {code_challenge: 'c'.repeat(43), code_challenge_method: 'S256'};
    const authorization = {
        ...client,
        ...challenge,
        response_type: 'code',
        scope: 'openid',
        state: 's',
        nonce: 'n',
        provider: 'email',
        login_hint: 'a@b.c',
    };
    const exchange = {...client, grant_type: 'authorization_code', code: 'c', code_verifier: 'v'.repeat(43)};
    targets.push(
        ...range(4).map(() => ({caller, url: `${SIGN_IN.issuerPath}/auth`, query: authorization})),
        {caller, url: `${SIGN_IN.issuerPath}/token`, form: exchange},
        {caller, url: CALLBACK_PATH, form: {state: 's', code: 'c', user: '{}'}},
    );
    await fixture.keepChanges();
    await sendMany(t, TRIES.pages, turn => oddVisit(targets[turn % targets.length]));
});

test('afterwards the log holds no error, and nothing that was sent', () => {
    assert.deepEqual(uniq(fixture.log().match(/"err":.*/g) ?? []), []);
    assert.ok(assertDiscreet(fixture.log()) > TRIES.fields);
});

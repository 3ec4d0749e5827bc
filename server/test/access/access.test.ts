import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';
import {clientFrames, endpoints} from '@sevenish/contract';
import {xor} from 'es-toolkit';
import {consoleRoutes} from '../../src/console/routes';
import {announceChange} from '../../src/features/notifications/noticeService';
import {connectAs} from '../chat';
import {eventually} from '../eventually';
import {createFixture} from '../fixture';
import {EMPTY_AREA, ROLES, SIGNED_IN} from '../fixture/cast';
import {SECRETS} from '../fixture/things';
import {visit} from '../fixture/web';
import {assertDiscreet} from '../logs';
import {unzip} from '../unzip';
import {consoleCalls, csrfTokenOf} from './consoleCalls';
import {endpointRules, frameRules} from './endpointRules';
import {consoleRules, pageRules} from './pageRules';

const fixture = await createFixture();
const {server, cast, photos, guest} = fixture;
const calls = await consoleCalls(fixture);
after(server.stop);

const personIn = role => cast[role] ?? server.nobody;

function assertKeepsSecrets(role, reply, shared = []) {
    const secrets = [
        ...Object.values(SECRETS),
        {text: guest.path, readers: ['ana']},
        ...[photos.pending, photos.profile].map(({id}) => ({text: id, readers: ['ana', 'moderator']})),
        ...Object.entries(cast).flatMap(([owner, {email, birthDate, homeAreaName}]) =>
            [email, birthDate, ...(reply.includes(EMPTY_AREA) ? [] : [homeAreaName])].map(text => ({
                text,
                readers: [owner],
            })),
        ),
    ];
    for (const {text, readers} of secrets) {
        assert.ok(
            readers.includes(role) || shared.includes(text) || !reply.includes(text),
            `${role} was told “${text}”`,
        );
    }
}

/** `attempt` gives whether it was let in, and all that it was told. */
async function tryAsEveryone(allowed, attempt, shared) {
    async function check(role) {
        const {admitted, reply} = await attempt(personIn(role), role);
        assert.equal(
            admitted,
            allowed.includes(role),
            `${role} was ${admitted ? 'let in' : 'refused'}: ${reply.slice(-400)}`,
        );
        assertKeepsSecrets(role, reply, shared);
    }
    async function undoChanges() {
        const changed = await fixture.changedTables();
        await (changed.length > 0 && fixture.restore());
        return changed;
    }

    await undoChanges();
    await Promise.all(xor(ROLES, allowed).map(check));
    assert.deepEqual(await undoChanges(), [], 'A refused attempt changed something');
    for (const role of allowed) {
        await check(role);
        await undoChanges();
    }
}

test('every endpoint, frame and console route has an entry, and every endpoint one handler', () => {
    assert.deepEqual(xor(Object.keys(endpoints), Object.keys(endpointRules(fixture))), []);
    assert.deepEqual(xor(Object.keys(clientFrames), Object.keys(frameRules(fixture))), []);
    assert.deepEqual(
        xor(
            consoleRoutes.map(({path}) => path),
            Object.keys(consoleRules(fixture)),
        ),
        [],
    );
    const handled = server.context.features.flatMap(({handlers = {}}) => Object.keys(handlers));
    assert.deepEqual(handled.sort(), Object.keys(endpoints).sort());
});

describe('endpoints', () => {
    for (const [name, rules] of Object.entries(endpointRules(fixture))) {
        test(name, async () => {
            for (const [allowed, input, shared] of rules) {
                const attempt = async (person, role) => {
                    const response = await person.send(name, input);
                    const refusals = SIGNED_IN.includes(role) ? [400, 403, 404, 409] : [401];
                    assert.ok(response.ok || refusals.includes(response.status), `${role} got ${response.status}`);
                    const isZip = response.ok && endpoints[name].download === 'application/zip';
                    return {
                        admitted: response.ok,
                        reply: isZip ? Object.entries(await unzip(response)).join() : await response.text(),
                    };
                };
                await tryAsEveryone(allowed, attempt, shared);
            }
        });
    }
});

describe('frames', () => {
    for (const [type, rules] of Object.entries(frameRules(fixture))) {
        test(type, async () => {
            for (const [allowed, fields] of rules) {
                await tryAsEveryone(allowed, async (person, role) => {
                    if (!SIGNED_IN.includes(role)) {
                        // With no ticket to be had, the best that they can offer is an access token.
                        const call = async () => ({token: await person.accessToken?.()});
                        await assert.rejects(connectAs(server, {call}), /401/);
                        return {admitted: false, reply: ''};
                    }
                    const phone = await connectAs(server, person);
                    phone.send({type, ...fields});
                    const answer = await eventually(() => phone.frames.find(frame => frame.type !== 'message'));
                    phone.socket.close();
                    return {admitted: answer.type !== 'error', reply: JSON.stringify(phone.frames)};
                });
            }
        });
    }

    test('what Ana and her friend do reaches no other socket', async () => {
        const phones = await Promise.all(
            SIGNED_IN.map(async role => ({role, ...(await connectAs(server, cast[role]))})),
        );
        await phones.find(({role}) => role === 'ana').say(fixture.thread.id, SECRETS.message.text);
        await cast.friend.call('markConversationRead', {id: fixture.thread.id, seq: 3});
        await cast.friend.call('voteInPlan', {...fixture.plan, restaurantId: fixture.places[0].id, vote: 'yes'});
        await cast.ana.call('closePlan', fixture.plan);
        // Frames keep their order, so nothing more is on its way once this has arrived.
        await announceChange(
            server.db,
            SIGNED_IN.map(role => cast[role].id),
            'blocks',
        );

        for (const {role, frames} of phones) {
            await eventually(() => frames.at(-1)?.subject === 'blocks');
            assert.equal(frames.length > 1, role === 'ana' || role === 'friend', role);
            assertKeepsSecrets(role, JSON.stringify(frames));
        }
    });
});

describe('pages', () => {
    for (const [path, allowed] of Object.entries(pageRules(fixture))) {
        test(path.replace(/[\w-]{32,}|[A-Z\d]{8}/, '…'), async () => {
            const attempt = async person => {
                const response = await visit(person, server.url + path);
                return {admitted: response.ok, reply: await response.text()};
            };
            await tryAsEveryone(
                allowed,
                attempt,
                `${path}/`.startsWith(`${guest.path}/`) ? [guest.path, SECRETS.plan.text] : [],
            );
        });
    }
});

describe('the console', () => {
    for (const {method, path, url, allowed, forms} of calls) {
        async function attempt(person, address = url) {
            const body = method === 'POST' ? new URLSearchParams(forms[0]) : undefined;
            body?.set('csrf', csrfTokenOf(person));
            body?.set('body', 'Telltale reply');
            const response = await visit(person, address, {body});
            assert.ok(response.status < 500);
            // Signing out leads there too, but also clears the cookie.
            const sentToSignIn =
                response.headers.get('location') === '/console/sign-in' && !response.headers.has('set-cookie');
            return {admitted: !sentToSignIn && ![403, 404].includes(response.status), reply: await response.text()};
        }

        test(`${method} ${path}`, async () => {
            await tryAsEveryone(allowed, person => attempt(person));
            if (/:placeId.*:id/.test(path)) {
                const {admitted, reply} = await attempt(
                    cast.rival,
                    url.replace(cast.ana.premiumPlace.id, cast.rival.premiumPlace.id),
                );
                assert.ok(!admitted || method === 'POST', 'The rival opened it through their own place');
                assertKeepsSecrets('rival', reply);
                assert.deepEqual(await fixture.changedTables(), []);
            }
        });
    }
});

test('the log of all this holds nothing personal', () => {
    assert.ok(assertDiscreet(fixture.log()) > 0);
});

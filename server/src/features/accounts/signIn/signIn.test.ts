import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, test} from 'node:test';
import {decodeJwt, generateKeyPair, SignJWT, UnsecuredJWT} from 'jose';
import {beginSignIn, walkSignIn} from '../../../../../dev/signIn/walkSignIn';
import {newAddress, ONBOARDING} from '../../../../test/people';
import {startTestServer} from '../../../../test/server';
import {enterWith, signInByEmail} from '../../../../test/signIn';
import {tracesOf} from '../../../../test/traces';
import {issuerKeys} from '../issuer/identityToken';
import {forgetExpired} from './forgetExpired';

let server;
before(async () => (server = await startTestServer({now: '2027-01-07T12:00:00Z'})));
after(() => server.stop());

const refusalOf = (idToken, answers = ONBOARDING) => server.nobody.refusal('startSession', {idToken, ...answers});

test('someone new is asked to onboard, and their token outlasts every mistake', async () => {
    const email = newAddress();
    const idToken = await walkSignIn(server, email);
    const asked = await refusalOf(idToken, {});
    assert.deepEqual([asked.status, asked.code], [409, 'ONBOARDING_REQUIRED']);

    const mistakes = {
        displayName: [undefined, ' ', '\u200b', 'x'.repeat(41), 'Fuck Off'],
        birthDate: [undefined, '2027-01-08', '2001-02-29', '07/01/1990', '0001-01-01'],
        acceptsTerms: [undefined, false],
    };
    for (const [field, values] of Object.entries(mistakes)) {
        for (const value of values) {
            const {status, fields} = await refusalOf(idToken, {...ONBOARDING, [field]: value});
            assert.deepEqual([status, Object.keys(fields)], [400, [field]], `${field}: ${value}`);
        }
    }

    const {user} = await enterWith(server, idToken, {displayName: ` ${'🍜'.repeat(40)} `});
    assert.deepEqual([user.email, user.displayName, user.homeAreaConsent], [email, '🍜'.repeat(40), false]);
    const again = await server.nobody.call('startSession', {idToken: await walkSignIn(server, email)});
    assert.deepEqual(again.user, user);
});

test('a thirteenth birthday is old enough, and is stored as picked in every time zone', async t => {
    const {TZ = 'UTC'} = process.env;
    t.after(() => (process.env.TZ = TZ));
    for (const zone of ['Europe/Berlin', 'Pacific/Honolulu']) {
        process.env.TZ = zone;
        const person = await signInByEmail(server, newAddress(), {birthDate: '2014-01-07'});
        assert.equal((await person.call('getAccount')).birthDate, '2014-01-07');
        const stored = await server.db('users').where({id: person.user.id}).first(server.db.raw('birth_date::text'));
        assert.equal(stored.birthDate, '2014-01-07');
    }
});

test('a child is refused, can’t try another date, and leaves no trace', async () => {
    const child = {displayName: 'Little Jo', birthDate: '2014-01-08', acceptsTerms: true};
    const email = newAddress();
    await (await beginSignIn(server.url, 'email')).browser.press('Send me a code', {email});
    await walkSignIn(server, email);
    const idToken = await walkSignIn(server, email);
    assert.equal((await tracesOf(server, email)).length, 3);

    const {status, code, message} = await refusalOf(idToken, child);
    assert.deepEqual([status, code, message], [403, 'UNDER_13', 'You must be 13 or older']);
    assert.deepEqual(await tracesOf(server, email, child.displayName, child.birthDate, decodeJwt(idToken).sub), []);
    assert.equal((await refusalOf(idToken)).status, 401);
});

test('an identity token works once, even when sent several times at once', async () => {
    const idToken = await walkSignIn(server, newAddress());
    const replies = await Promise.all(
        [1, 2, 3].map(() => server.nobody.send('startSession', {idToken, ...ONBOARDING})),
    );
    assert.deepEqual(replies.map(({status}) => status).sort(), [200, 401, 401]);
    assert.equal((await refusalOf(idToken)).status, 401);
});

async function signUpUnheard(email = newAddress()) {
    return sendUnheard(await walkSignIn(server, email));
}

/** Gives what the server answered, and the try that the app would send next. */
async function sendUnheard(idToken) {
    const sent = {idToken, attemptId: randomUUID(), earlierTries: 1, ...ONBOARDING};
    return {attempt: {...sent, earlierTries: 2}, first: await enterWith(server, idToken, sent)};
}

test('a resent sign-up gets the same session, at once or later, and the identity token alone gets none', async () => {
    const [idToken, attemptId] = [await walkSignIn(server, newAddress()), randomUUID()];
    const send = () => enterWith(server, idToken, {attemptId});
    const [first, ...again] = [...(await Promise.all([send(), send(), send()])), await send()];
    for (const resent of again) {
        assert.deepEqual([resent.refreshToken, await resent.call('getAccount')], [first.refreshToken, first.user]);
    }
    assert.equal((await server.db('sessions').where({userId: first.user.id})).length, 1);
    for (const guess of [undefined, randomUUID()]) {
        assert.equal((await refusalOf(idToken, {...ONBOARDING, attemptId: guess})).status, 401);
    }
});

test('a resend is refused once its session has been refreshed or ended, or is half an hour old', async () => {
    for (const moveOn of [
        ({refreshToken}) => server.nobody.call('refreshSession', {refreshToken}),
        session => session.call('endSession'),
        () => server.advance({minutes: 31}),
    ]) {
        const {attempt, first} = await signUpUnheard();
        await moveOn(first);
        assert.equal((await refusalOf(attempt.idToken, attempt)).status, 401);
    }
});

test('answers that were corrected before the resend count', async () => {
    const corrected = {displayName: 'Noor Haddad', birthDate: '1999-05-20'};
    const {attempt, first} = await signUpUnheard();
    const {user} = await enterWith(server, attempt.idToken, {...attempt, ...corrected});
    assert.deepEqual([user, await first.call('getAccount')], [{...first.user, ...corrected}, user]);
});

async function assertChangesNothing({attempt, first}) {
    for (const answers of [{displayName: 'Someone Else', birthDate: '1980-02-02'}, {birthDate: '2020-01-01'}]) {
        const {user} = await enterWith(server, attempt.idToken, {...attempt, ...answers});
        assert.deepEqual([user, await first.call('getAccount')], [first.user, first.user]);
    }
}

test('a resend leaves alone an account that another phone made a moment ago', async () => {
    const email = newAddress();
    const idToken = await walkSignIn(server, email);
    await enterWith(server, await walkSignIn(server, email));
    await assertChangesNothing(await sendUnheard(idToken));
});

test('a resend leaves alone an account that has been used on another phone since', async () => {
    const signUp = await signUpUnheard();
    const elsewhere = await enterWith(server, await walkSignIn(server, signUp.first.user.email));
    await elsewhere.call('endSession');
    await assertChangesNothing(signUp);
});

test('an earlier try that arrives late leaves the account alone', async () => {
    const {attempt, first} = await signUpUnheard();
    await assertChangesNothing({attempt: {...attempt, earlierTries: 0}, first});
    const latest = await enterWith(server, attempt.idToken, {...attempt, earlierTries: 3, displayName: 'Noor'});
    await assertChangesNothing({attempt, first: latest});
});

test('a date of birth that is corrected to a child’s undoes the sign-up', async () => {
    const {attempt, first} = await signUpUnheard();
    assert.equal((await refusalOf(attempt.idToken, {...attempt, birthDate: '2020-01-01'})).code, 'UNDER_13');
    assert.deepEqual(await tracesOf(server, first.user.email), []);
    assert.equal((await first.refusal('getAccount')).status, 401);
    assert.equal((await refusalOf(attempt.idToken, attempt)).code, 'UNDER_13');
});

test('a child whose refusal was lost hears it again, whatever date the resend gives', async () => {
    const email = newAddress();
    const [idToken, attemptId] = [await walkSignIn(server, email), randomUUID()];
    for (const [earlierTries, birthDate] of ['2020-01-01', '2020-01-01', '1990-01-01'].entries()) {
        assert.equal((await refusalOf(idToken, {...ONBOARDING, attemptId, earlierTries, birthDate})).code, 'UNDER_13');
    }
    assert.deepEqual(await tracesOf(server, email, attemptId, '2020-01-01', decodeJwt(idToken).sub), []);
});

test('two phones that sign up with one address at once get one account', async () => {
    const email = newAddress();
    const tokens = [await walkSignIn(server, email), await walkSignIn(server, email)];
    const [first, second] = await Promise.all(tokens.map(token => enterWith(server, token)));
    assert.equal(first.user.id, second.user.id);
});

test('an expired, wrongly signed or misdirected identity token is refused', async () => {
    const claims = decodeJwt(await walkSignIn(server, newAddress()));
    const signed = (changes, key = issuerKeys(server.context).privateKey) =>
        new SignJWT({...claims, ...changes}).setProtectedHeader({alg: 'ES256'}).sign(key);

    for (const forged of [
        await signed({exp: claims.iat - 1}),
        await signed({aud: 'another-app'}),
        await signed({iss: 'https://elsewhere.test/oidc'}),
        await signed({}, (await generateKeyPair('ES256')).privateKey),
        new UnsecuredJWT(claims).encode(),
        (await signInByEmail(server)).accessToken,
        'not a token',
    ]) {
        assert.equal((await refusalOf(forged)).code, 'UNAUTHENTICATED');
    }
    assert.equal((await enterWith(server, await signed({}))).user.email, claims.email);
});

test('an abandoned sign-up expires and is erased, as is an unused code', async () => {
    const [abandoned, unanswered, current] = [newAddress(), newAddress(), newAddress()];
    const idToken = await walkSignIn(server, abandoned);
    await (await beginSignIn(server.url, 'email')).browser.press('Send me a code', {email: unanswered});
    await server.advance({minutes: 31});
    assert.equal((await refusalOf(idToken)).status, 401);

    await forgetExpired.run(server.context);
    assert.deepEqual(await tracesOf(server, abandoned, unanswered, 'public.issuer_records'), []);

    const currentToken = await walkSignIn(server, current);
    await forgetExpired.run(server.context);
    assert.equal((await enterWith(server, currentToken)).user.email, current);
});

test('age is counted on the person’s own date, or else on the earliest on Earth', async () => {
    const EIGHT_PM_PACIFIC = '2027-02-02T04:00:00Z';
    for (const [now, today, expected] of [
        [EIGHT_PM_PACIFIC, '2027-02-01', 403],
        [EIGHT_PM_PACIFIC, undefined, 403],
        [EIGHT_PM_PACIFIC, '2027-02-03', 403],
        [EIGHT_PM_PACIFIC, '2027-02-02', 200],
        ['2027-02-01T09:30:00Z', '2027-02-02', 403],
        ['2027-02-01T10:00:00Z', '2027-02-02', 200],
        ['2027-02-02T11:30:00Z', undefined, 403],
        ['2027-02-02T12:00:00Z', undefined, 200],
        ['2027-02-02T12:00:00Z', '2001-01-01', 200],
    ]) {
        server.clock.set(now);
        const idToken = await walkSignIn(server, newAddress());
        const reply = await server.nobody.send('startSession', {
            idToken,
            ...ONBOARDING,
            birthDate: '2014-02-02',
            today,
        });
        assert.equal(reply.status, expected, `${today} at ${now}`);
    }
});

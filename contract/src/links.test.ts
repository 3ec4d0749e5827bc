import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {inviteLink, parseLink, PEOPLE_LINK, placeLink, planLink, threadLink} from './links';

const SERVER = 'https://sevenish.test';
const BUILDERS = {place: placeLink, plan: planLink, thread: threadLink, invite: inviteLink};

test('links keep the form that installed apps read', () => {
    assert.deepEqual(
        [placeLink('a'), planLink('b'), threadLink('c'), inviteLink('D'), PEOPLE_LINK],
        ['sevenish://place/a', 'sevenish://plan/b', 'sevenish://thread/c', 'sevenish://invite/D', 'sevenish://people'],
    );
});

test('every link that is built reads back', () => {
    const property = fc.property(
        fc.constantFrom(...Object.keys(BUILDERS)),
        fc.stringMatching(/^[\w-]{1,64}$/),
        (kind, id) => assert.deepEqual(parseLink(BUILDERS[kind](id), SERVER), {kind, id}),
    );
    fc.assert(property, {seed: 15});
    assert.deepEqual(parseLink(PEOPLE_LINK, SERVER), {kind: 'people'});
});

test('the server’s pages read as the links that they stand for, whatever a chat app adds', () => {
    for (const [path, link] of Object.entries({
        '/p/a': {kind: 'place', id: 'a'},
        '/P/a/?utm_source=chat': {kind: 'place', id: 'a'},
        '/guest/t': {kind: 'guest', id: 't'},
        '/open/plan/b#chat': {kind: 'plan', id: 'b', chat: true},
        '/open/people': {kind: 'people'},
        '/guest/t/plan.ics': undefined,
        '/unsubscribe/t': undefined,
        '/privacy': undefined,
    })) {
        assert.deepEqual(parseLink(SERVER + path, SERVER), link, path);
    }
});

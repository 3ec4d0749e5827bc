import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {isPlainObject, mapValues} from 'es-toolkit';
import {readRecording} from '../../../test/upgrade/recording';
import {assertBare} from '../photos';
import {TOWN} from '../places';
import {unzip} from '../unzip';
import {startUpgradedServer} from './upgradedServer';

const server = await startUpgradedServer('1.0.0');
after(server.stop);
const {keys, people} = server;
const {ana, ben} = people;

function get(path: string, person?) {
    return fetch(server.url + path, {headers: person && {authorization: `Bearer ${person.accessToken}`}});
}

/** A reply may gain fields at any depth, but a list may not gain or lose items. */
function withoutNewFields(reply, recorded) {
    if (Array.isArray(reply) && Array.isArray(recorded)) {
        return reply.map((item, index) => withoutNewFields(item, recorded[index]));
    }
    if (isPlainObject(reply) && isPlainObject(recorded)) {
        // `votedCount` may be higher, since it takes in those who answered in part. oldPlans.test.ts has its values.
        return mapValues(recorded, (value, name) =>
            name === 'votedCount' ? Math.min(reply[name], value) : withoutNewFields(reply[name], value),
        );
    }
    return reply;
}

for (const [name, recorded] of Object.entries(readRecording('1.0.0', 'replies.json', server.url))) {
    test(`the API gives ${name} all that 1.0.0 gave`, async () => {
        for (const [path, expected] of Object.entries(recorded)) {
            const reply = await (await get(path, people[name])).json();
            assert.deepEqual({[path]: withoutNewFields(reply, expected)}, {[path]: expected});
        }
    });
}

test('search finds the old places by name, with a typo and through each filter, and no hidden or pending one', async () => {
    const searches = [
        [{q: 'colibri'}, ['Casa Colibrí']],
        [{q: 'Night Owl Nodles'}, ['Night Owl Noodles']],
        [{cuisine: ['pizza']}, ['Forno Nove', 'Yard Pizza']],
        [{amenities: ['outdoor_seating']}, ['Casa Colibrí']],
        [{price: [2]}, ['Forno Nove', 'Night Owl Noodles']],
        [{minRating: 4}, ['Night Owl Noodles']],
        [{openNow: true}, ['Night Owl Noodles', 'Yard Pizza']],
        [{q: 'Shuttered Grill'}, []],
        [{q: 'Birch Street Slices'}, []],
    ];
    for (const [search, names] of searches) {
        const {items} = await ben.call('searchRestaurants', {bbox: TOWN.bbox, ...search});
        assert.deepEqual([search, items.map(({name}) => name).sort()], [search, names]);
    }
});

test('each photo has its files, and those that aren’t approved open only for their uploader', async () => {
    const photos = {
        approved: {width: 16, isPublic: true},
        profile: {width: 32, isPublic: true},
        header: {width: 44, isPublic: true},
        pending: {width: 40, isPublic: false},
        rejected: {width: 36, isPublic: false},
        takenDown: {width: 24, isPublic: false},
    };
    for (const [name, {width, isPublic}] of Object.entries(photos)) {
        for (const size of ['thumbnail', 'medium', 'full']) {
            const path = `/photos/${keys.photos[name]}/${size}.jpg`;
            const bytes = Buffer.from(await (await get(path, ana)).arrayBuffer());
            assert.deepEqual(
                await assertBare(bytes),
                size === 'thumbnail' ? {width: 320, height: 320} : {width, height: 16},
            );
            assert.equal((await get(path)).status, isPublic ? 200 : 404, name);
        }
    }
});

test('a report still has its copy of a photo that the uploader removed', async () => {
    const {page, cookies, url} = await server.openAs('moderator', '/console/reports');
    const headers = {cookie: cookies.getCookieStringSync(url.href)};
    const copy = await fetch(new URL(page.querySelector('main img').getAttribute('src'), url), {headers});

    assert.deepEqual(await assertBare(Buffer.from(await copy.arrayBuffer())), {width: 20, height: 16});
    assert.equal((await get(`/photos/${keys.photos.removed}/full.jpg`, ben)).status, 404);
});

const portal = `/console/my/${keys.places.nightOwl}`;

/** For each visitor, their pages and the stored text that each must show. */
const PAGES = {
    moderator: {
        '/console/photos': ['Night Owl Noodles', 'Ana Silva'],
        '/console/additions': ['Birch Street Slices', '900 Birch Lane', 'Yard Pizza', 'Possible duplicate'],
        '/console/claims': ['Casa Colibrí', 'Eli Stone', 'office.eli@sevenish.test'],
        '/console/reports': ['2 reports', 'That is another restaurant', 'Friday dinner', 'I never asked to join'],
        '/console/reports/decided': [
            'Rude to everyone',
            'Forward this to ten friends',
            'The best in the world',
            'Free money',
            'Good for groups',
            'Buy cheap watches',
            'My face is in it',
            'Closed since May',
        ],
        '/console/held': ['Shit service', 'Shit hot chilli oil'],
        '/console/accounts': ['Sam Pike'],
        '/console/sponsored': ['A counter for eight', 'Jun 30, 2026', 'The best in the world', 'Hidden'],
        '/console/log': ['dana@sevenish.test', 'Rejected a claim', 'Fay Lund', '5 approved', 'Shuttered Grill'],
        [`/console/places/${keys.places.hidden}`]: ['Shuttered Grill', '40.704, -73.954'],
    },
    owner: {
        [`${portal}/details`]: ['216 Alder Street'],
        [`${portal}/contact`]: ['+1 718 555 0123', 'https://social.example/nightowl'],
        [`${portal}/links`]: ['https://nightowl.example/menu', 'https://nightowl.example/live.m3u8'],
        [`${portal}/posts`]: ['Dumpling hour', 'Fridays', 'Jazz trio', 'The patio is open', 'Hidden', 'In review'],
        [`${portal}/posts/new`]: ['Half-written special'],
        [`${portal}/survey`]: ['1 guest', 'How was the broth?', 'Splendid 1', 'Middling 1'],
        [`${portal}/inbox`]: ['Is there a high chair?', '1 unread', 'Yes, come by at seven.'],
        [`${portal}/inbox/blocked`]: ['Fay Lund'],
    },
    guest: {
        [keys.links.guest]: ['Friday dinner', 'Gus', '1 yes, 1 fine, 1 no', '2 yes, 1 fine'],
        [keys.links.invite]: ['Ana'],
    },
};

for (const [visitor, pages] of Object.entries(PAGES)) {
    test(`the ${visitor}’s cookie still opens their pages, which show what was stored`, async () => {
        for (const [address, texts] of Object.entries(pages)) {
            const {text, page} = await server.openAs(visitor, address);
            const shown = [text, ...page.querySelectorAll('main input').map(input => input.getAttribute('value'))].join(
                '\n',
            );
            texts.forEach(wanted => assert.ok(shown.includes(wanted), `${address} lacks “${wanted}”: ${text}`));
        }
    });
}

test('an export holds what the person stored', async () => {
    const files = await unzip(await ana.send('exportAccount'));
    const text = Object.values(files).join('\n');

    for (const stored of ['Worth the queue 🍜', 'Dinner on Friday?', 'Birch Street Slices', 'Friday dinner']) {
        assert.ok(text.includes(stored), stored);
    }
    assert.ok(!text.includes('After the block'));
    assert.equal(Object.keys(files).filter(name => name.endsWith('.jpg')).length, 4);
});

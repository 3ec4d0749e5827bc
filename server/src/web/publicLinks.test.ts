import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {cuisineLook, CUISINES, photoPath} from '@sevenish/contract';
import {parse} from 'node-html-parser';
import sharp from 'sharp';
import {addPerson, MODERATOR} from '../../test/people';
import {cameraPhoto, decidePhotos} from '../../test/photos';
import {addPlace, changePlace, everyDay} from '../../test/places';
import {addPlan} from '../../test/plans';
import {startTestServer} from '../../test/server';
import {statementsDuring} from '../../test/statements';
import {mergePlaces} from '../features/places';
import {iconPath} from './iconPath';
import {PLACE_PAGES_AN_HOUR} from './place/placeRoutes';

const FINGERPRINT = Array(32).fill('AB').join(':');
const STORES = {APP_STORE_URL: 'https://apple.test/app/id1', PLAY_STORE_URL: 'https://play.test/details?id=a&hl=en'};
const MARKUP = '"></title><script>x</script>';

const server = await startTestServer();
const published = await startTestServer({
    database: server.database,
    environment: {
        ...STORES,
        IOS_APP_ID: 'A1B2C3D4E5.app.sevenish',
        ANDROID_CERT_SHA256: FINGERPRINT,
        PUBLIC_CONTACTS: 'true',
    },
});
after(() => published.stop().then(server.stop));

async function open(path, {url} = server, headers = {}) {
    const response = await fetch(new URL(path, url), {headers: {accept: 'text/html', ...headers}, redirect: 'manual'});
    const html = await response.text();
    const page = parse(html);
    return {
        status: response.status,
        header: name => response.headers.get(name),
        html,
        page,
        text: selector => page.querySelectorAll(selector).map(({text}) => text),
        tag: name => page.querySelector(`meta[property="og:${name}"]`)?.getAttribute('content'),
        links: page.querySelectorAll('a').map(link => link.getAttribute('href')),
    };
}

async function sizeOf(url) {
    const {width, height} = await sharp(await (await fetch(url)).arrayBuffer()).metadata();
    return [width, height];
}

test('a place’s page has its hours, facts, approved photos and average, and nobody’s name or words', async () => {
    server.clock.set('2026-06-12T23:00:20Z');
    const facts = {amenities: ['outdoor_seating'], lacks: ['reservations'], cuisines: ['ramen'], source: 'osm'};
    const {id} = await addPlace(server, {address: '1 Elm St', hours: everyDay('16:00', '22:00'), ...facts});
    const diner = await addPerson(server, 'Zelda Telltale');
    await diner.call('rateRestaurant', {id, stars: 4, text: 'Telltale broth'});
    const upload = async () => diner.call('uploadPhoto', {restaurantId: id, photo: await cameraPhoto()});
    const [approved, pending] = [await upload(), await upload()];
    await decidePhotos(server, approved);

    const {text, page, html, tag, links, header} = await open(`/p/${id}`);
    assert.deepEqual(text('.heading p'), ['4.0 (1 rating) · Ramen', 'Open until 10 PM']);
    assert.deepEqual(text('.week dt, .week dd'), ['Today, Friday', '4 – 10 PM', 'Saturday to Thursday', '4 – 10 PM']);
    assert.deepEqual(text('.facts li'), ['Outdoor seats', 'No reservations']);
    assert.match(text('footer')[0], /© OpenStreetMap contributors/);
    assert.ok(links.includes('https://www.openstreetmap.org/directions?to=40.700000,-73.950000'));
    assert.doesNotMatch(html, new RegExp(`Zelda|Telltale|${diner.id}|${pending.id}`));
    assert.deepEqual(page.querySelectorAll('[src*="//"], link[href*="//"]'), []);
    assert.equal(tag('description'), '★ 4.0 (1 rating) · Ramen · 1 Elm St, Testville');
    assert.equal(tag('image'), server.url + photoPath(approved.id, 'medium'));
    assert.ok(Number(/^public, max-age=(\d+)$/.exec(header('cache-control'))[1]) < 60);
    assert.equal(header('set-cookie'), null);
    assert.equal((await statementsDuring(() => open(`/p/${id}`))).length, 2);
});

test('a place of which only the name is known invents nothing, has a picture, and its name stays text', async () => {
    const {id} = await addPlace(server, {name: MARKUP});
    const {text, tag, page} = await open(`/p/${id}`);
    assert.deepEqual([...text('title, h1'), tag('title')], [`${MARKUP} · Sevenish`, MARKUP, MARKUP]);
    assert.equal(page.querySelector('script:not([src])'), null);
    assert.deepEqual(text('.heading p'), ['Testville', 'Hours unknown']);
    assert.deepEqual(await sizeOf(tag('image')), [1200, 630]);
    assert.deepEqual(
        CUISINES.filter(cuisine => !iconPath(cuisineLook([cuisine]).icon)),
        [],
    );
    assert.equal((await open('/static/cards/constructor.png')).status, 404);
});

test('contacts and the menu follow the tier and PUBLIC_CONTACTS', async () => {
    const contacts = {contactPhone: '+12125550123', website: 'https://owl.test/', menuUrl: 'https://owl.test/menu'};
    const {id} = await addPlace(server, {source: 'osm', ...contacts});
    const shownBy = async at => (await open(`/p/${id}`, at)).links.filter(link => /^tel:|owl\.test/.test(link));
    const basic = ['tel:+12125550123', contacts.website];
    assert.deepEqual([await shownBy(server), await shownBy(published)], [[], basic]);
    await changePlace(server, id, {tier: 'basic', ownerUserId: (await addPerson(server)).id});
    assert.deepEqual(await shownBy(server), basic);
    await changePlace(server, id, {tier: 'premium'});
    assert.ok((await shownBy(server)).includes(contacts.menuUrl));
    assert.deepEqual((await open(`/p/${id}`)).text('#contact small'), ['Testville', 'owl.test']);
});

test('a merged place leads to the kept one, and every place that isn’t listed is the same 404', async () => {
    const [kept, gone] = [await addPlace(server), await addPlace(server)];
    await mergePlaces(server.context, MODERATOR, {keptId: kept.id, goneId: gone.id});
    const moved = await open(`/p/${gone.id.toUpperCase()}`);
    assert.deepEqual([moved.status, moved.header('location')], [301, `/p/${kept.id}`]);

    await changePlace(server, kept.id, {status: 'hidden'});
    const pending = await addPlace(server, {status: 'pending'});
    const unknown = await open(`/p/${randomUUID()}`);
    for (const id of [kept.id, gone.id, pending.id, 'nonsense']) {
        const {status, header, html} = await open(`/p/${id}`);
        assert.deepEqual([status, header('cache-control'), html], [404, 'no-store', unknown.html]);
    }
});

test('one network’s places are limited, and another’s are not', async () => {
    const {id} = await addPlace(server);
    const from = async address => (await open(`/p/${id}`, server, {'x-forwarded-for': address})).status;
    await server.db('rateLimits').delete();
    await from('192.0.2.1');
    await server.db('rateLimits').update({points: PLACE_PAGES_AN_HOUR - 1});
    assert.deepEqual([await from('192.0.2.1'), await from('192.0.2.1'), await from('192.0.2.2')], [200, 429, 200]);
});

test('an invite’s card has a first name, a guest link’s has nothing of its plan, and both pages link to the stores', async () => {
    const {id, ana, places} = await addPlan(server, {title: 'Telltale party', note: 'Telltale note'});
    const pathOf = ({url}) => new URL(url).pathname;
    const [invite, guest] = [await ana.call('getMyInvite'), await ana.call('openGuestLink', {id})].map(pathOf);
    assert.equal((await open(invite)).tag('title'), 'Ana invited you to Sevenish');

    for (const path of [guest, `${guest}/`]) {
        const {page, text, tag} = await open(path);
        assert.deepEqual(text('title, h1'), ['You’re invited to a meal · Sevenish', 'Telltale party']);
        assert.doesNotMatch(page.querySelector('head').innerHTML, /Telltale|Ana|Pizza|\/guest\//);
        assert.deepEqual(await sizeOf(tag('image')), [1200, 630]);
    }
    assert.equal((await open(`${guest}x`)).tag('title'), undefined);

    for (const path of ['/', invite, guest, `/p/${places[0].id}`]) {
        const storesOn = async at => (await open(path, at)).links.filter(link => /(apple|play)\.test/.test(link));
        assert.deepEqual([await storesOn(server), await storesOn(published)], [[], Object.values(STORES)], path);
    }
});

test('the association files name the apps and only their paths, and don’t exist until they are set', async () => {
    const files = {
        'apple-app-site-association': {
            applinks: {
                details: [
                    {
                        appIDs: ['A1B2C3D4E5.app.sevenish'],
                        components: [
                            {'/': '/p/*/*', exclude: true},
                            {'/': '/guest/*/*', exclude: true},
                            {'/': '/p/*'},
                            {'/': '/invite/*'},
                            {'/': '/guest/*'},
                            {'/': '/open/*'},
                        ],
                    },
                ],
            },
        },
        'assetlinks.json': [
            {
                relation: ['delegate_permission/common.handle_all_urls'],
                target: {
                    namespace: 'android_app',
                    package_name: 'app.sevenish',
                    sha256_cert_fingerprints: [FINGERPRINT],
                },
            },
        ],
    };
    for (const [name, content] of Object.entries(files)) {
        const {html, header} = await open(`/.well-known/${name}`, published);
        assert.match(header('content-type'), /^application\/json/);
        assert.deepEqual(JSON.parse(html), content);
        assert.equal((await open(`/.well-known/${name}`)).status, 404);
    }
});

import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {fieldErrors, formBehind, signInOwner, submit} from '../../../test/console';
import {importWorkshop, osmNode, overpass} from '../../../test/imports';
import {addPerson, MODERATOR} from '../../../test/people';
import {addPlace, changePlace, TOWN} from '../../../test/places';
import {startTestServer} from '../../../test/server';
import {removeOwner} from '../claims';
import {importFile} from '../imports';

const server = await startTestServer();
after(() => server.stop());
const {save} = await importWorkshop();
const ana = await addPerson(server);
const IMPORTED = {source: 'osm', contactPhone: '+17185550123', website: 'http://owl.example'};

async function contactsOf({id}) {
    const {contactPhone, website} = await ana.call('getRestaurant', {id});
    return [contactPhone, website];
}

test('imported contacts show from Basic, and below it only with PUBLIC_CONTACTS', async t => {
    const places = await Promise.all(['none', 'free', 'basic'].map(tier => addPlace(server, {...IMPORTED, tier})));
    const [hidden, shown] = [
        [undefined, undefined],
        ['+1 718 555 0123', IMPORTED.website],
    ];
    assert.deepEqual(await Promise.all(places.map(contactsOf)), [hidden, hidden, shown]);
    assert.doesNotMatch(JSON.stringify(await ana.call('searchRestaurants', {bbox: TOWN.bbox})), /owl\.example|5550123/);

    server.context.settings.PUBLIC_CONTACTS = true;
    t.after(() => (server.context.settings.PUBLIC_CONTACTS = false));
    assert.deepEqual(await Promise.all(places.map(contactsOf)), [shown, shown, shown]);
});

test('an owner’s own number always needs Basic, and the same file brings the imported one back after them', async t => {
    server.context.settings.PUBLIC_CONTACTS = true;
    t.after(() => (server.context.settings.PUBLIC_CONTACTS = false));
    const file = await save(
        overpass(osmNode(1, 'Alba', {phone: IMPORTED.contactPhone, website: 'http://alba.example'})),
    );
    const load = () => importFile(server.context, file, {area: 'Harbourside', now: server.clock.now()});
    await load();
    const place = await server.db('restaurants').where({name: 'Alba'}).first();
    await changePlace(server, place.id, {ownerUserId: ana.id, tier: 'free', contactPhone: '718 555 0199'});
    assert.deepEqual(await contactsOf(place), [undefined, place.website]);

    await removeOwner(server.context, MODERATOR, place.id, ana.id);
    assert.deepEqual(await contactsOf(place), [undefined, place.website]);
    await load();
    assert.deepEqual(await contactsOf(place), ['+1 718 555 0123', place.website]);
});

test('imported contacts fill in the owner’s form, which takes only a web address', async () => {
    const {browser, at, place} = await signInOwner(server, {...IMPORTED, tier: 'basic'});
    await browser.open(at('contact'));
    assert.equal(formBehind(browser, 'Save').fields.get('website'), IMPORTED.website);
    await submit(browser, 'Save', {website: 'ftp://owl.example'});
    assert.deepEqual(Object.keys(fieldErrors(browser)), ['website']);
    await submit(browser, 'Save', {website: 'nightowl.example/home', contactPhone: '(718) 555-0199'});
    assert.deepEqual(await contactsOf(place), ['(718) 555-0199', 'https://nightowl.example/home']);
});

test('an owner on any tier answers yes, no or not known, but not two things that can’t both be true', async () => {
    const {browser, at, place} = await signInOwner(server, {tier: 'free', amenities: ['wifi'], lacks: ['halal']});
    await browser.open(at('details'));
    assert.deepEqual(formBehind(browser, 'Save').fields.getAll('facts').filter(Boolean), ['no_halal', 'wifi']);
    await submit(browser, 'Save', {facts: ['no_cards', 'no_cash']});
    assert.match(browser.text, /“Cash only” and “No cash” can’t both be true/);
    await submit(browser, 'Save', {facts: ['no_wifi', 'partly_step_free']});
    const {amenities, lacks, checkedOn} = await ana.call('getRestaurant', {id: place.id});
    assert.deepEqual([amenities, lacks, typeof checkedOn], [['partly_step_free'], ['wifi'], 'string']);
});

import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {addPerson} from '../../../../test/people';
import {startTestServer} from '../../../../test/server';
import {createArea} from '../../areas/editQueries';

const AREA = {name: 'São Paulo', bbox: [-46.8, -23.8, -46.4, -23.4]};

let server;
before(async () => {
    server = await startTestServer();
    await createArea(server.db, AREA);
});
after(() => server.stop());

const homeOf = user => [user.homeAreaConsent, user.homeAreaName, user.homeAreaBBox];

test('only the fields that are sent change', async () => {
    const person = await addPerson(server);
    const original = await person.call('getAccount');
    assert.deepEqual(
        await person.call('updateAccount', {email: 'new@sevenish.test', birthDate: '2020-01-01'}),
        original,
    );

    await person.call('updateAccount', {displayName: ' Sam \n Lee '});
    await person.call('updateAccount', {notificationsOn: false});
    for (const displayName of ['', null, 'x'.repeat(41), 'Fuck Off']) {
        assert.ok((await person.refusal('updateAccount', {displayName})).fields.displayName);
    }
    assert.deepEqual(await person.call('getAccount'), {...original, displayName: 'Sam Lee', notificationsOn: false});
});

test('a home area needs consent, is a known area’s name and box, and goes with the consent', async () => {
    const person = await addPerson(server);
    assert.ok((await person.refusal('updateAccount', {homeAreaName: AREA.name})).fields.homeAreaName);

    const chosen = {homeAreaConsent: true, homeAreaName: 'sao paulo', homeAreaBBox: [1, 1, 1, 1]};
    assert.deepEqual(homeOf(await person.call('updateAccount', chosen)), [true, AREA.name, AREA.bbox]);
    assert.equal((await person.refusal('updateAccount', {homeAreaName: '12 Elm Street'})).code, 'UNKNOWN_AREA');
    assert.deepEqual(homeOf(await person.call('updateAccount', {displayName: 'Sam'})), [true, AREA.name, AREA.bbox]);
    assert.deepEqual(homeOf(await person.call('updateAccount', {homeAreaName: null})), [true, null, null]);

    await person.call('updateAccount', chosen);
    assert.deepEqual(homeOf(await person.call('updateAccount', {homeAreaConsent: false})), [false, null, null]);
    assert.deepEqual(homeOf(await person.call('updateAccount', {homeAreaConsent: true})), [true, null, null]);
});

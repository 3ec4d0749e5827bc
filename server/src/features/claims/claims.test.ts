import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {addPerson, MODERATOR} from '../../../test/people';
import {addPlace} from '../../../test/places';
import {startTestServer} from '../../../test/server';
import {decideClaim, listPendingClaims} from './reviewService';

const server = await startTestServer();
after(() => server.stop());
const {context} = server;

async function fixture() {
    const [ana, ben] = [await addPerson(server), await addPerson(server)];
    const {id} = await addPlace(server);
    const claim = {id, name: 'Ana Ruiz', role: 'Owner', businessEmail: ' Ana@NightOwl.test '};
    const standings = () =>
        Promise.all([ana, ben].map(async person => (await person.call('getClaimStanding', {id})).standing));
    return {ana, ben, id, claim, standings};
}

const decide = ({id}, state) => decideClaim(context, MODERATOR, id, state);

async function mailTo({email}) {
    await server.finishJobs();
    return server.inbox.mails.filter(mail => mail.to.includes(email));
}

test('a place has one pending claim, however many arrive at once', async () => {
    const {ana, ben, id, claim} = await fixture();
    const replies = await Promise.all([ana, ben, ana].map(person => person.send('claimRestaurant', claim)));
    assert.deepEqual(replies.map(reply => reply.status).sort(), [201, 409, 409]);
    const waiting = (await listPendingClaims(context, MODERATOR, {})).items.filter(item => item.restaurantId === id);
    assert.deepEqual(
        waiting.map(item => item.businessEmail),
        ['ana@nightowl.test'],
    );
    const {fields} = await ana.refusal('claimRestaurant', {id, businessEmail: 'nightowl'});
    assert.deepEqual(Object.keys(fields).sort(), ['businessEmail', 'name', 'role']);
});

test('approval makes the claimant the owner on the Free tier, and mails them once', async () => {
    const {ana, ben, id, claim, standings} = await fixture();
    const sent = await ana.call('claimRestaurant', claim);
    assert.deepEqual(await standings(), ['yourClaimPending', 'otherClaimPending']);

    const outcomes = await Promise.allSettled([decide(sent, 'approved'), decide(sent, 'approved')]);

    assert.deepEqual(
        outcomes.flatMap(outcome => outcome.reason?.code ?? []),
        ['CONFLICT'],
    );
    assert.deepEqual([await standings(), (await ben.call('getRestaurant', {id})).tier], [['yours', 'claimed'], 'free']);
    assert.deepEqual(
        (await mailTo(ana)).map(mail => mail.text.includes(`${server.url}/console`)),
        [true],
    );
    assert.equal((await ben.refusal('claimRestaurant', claim)).status, 409);
});

test('a rejected claim frees the place for another', async () => {
    const {ana, ben, claim, standings} = await fixture();
    await decide(await ana.call('claimRestaurant', claim), 'rejected');
    assert.match((await mailTo(ana))[0].subject, /couldn’t confirm/);
    await ben.call('claimRestaurant', claim);
    assert.deepEqual(await standings(), ['otherClaimPending', 'yourClaimPending']);
});

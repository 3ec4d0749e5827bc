import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {untilWaiting} from '../../../test/database';
import {addPerson} from '../../../test/people';
import {cameraPhoto} from '../../../test/photos';
import {addPlace} from '../../../test/places';
import {startTestServer} from '../../../test/server';
import {addHeaderPhoto} from '../photos';
import {releasePlaces} from '../places';
import {saveSurvey} from '../surveys';

const server = await startTestServer();
const {context, db} = server;
after(server.stop);

const QUESTIONS = ['Food?', 'Service?', 'Room?'].map(prompt => ({prompt, choices: ['Good', 'Bad']}));
const UNDER_WAY = {
    photos: async (owner, id) => addHeaderPhoto(context, owner, id, await cameraPhoto()),
    surveys: (owner, id) => saveSurvey(context, owner, id, QUESTIONS),
    conversations: async (_owner, id) => (await addPerson(server)).call('startConversation', {restaurantId: id}),
};

for (const [table, add] of Object.entries(UNDER_WAY)) {
    test(`${table} that are under way as an owner is removed don’t reach the next one`, async () => {
        const owner = await addPerson(server);
        const {id} = await addPlace(server, {ownerUserId: owner.id, tier: 'premium'});
        const removal = await db.transaction();
        await releasePlaces(context, removal, [id]);
        const refusal = assert.rejects(add(owner, id), /Only this place’s owner|TIER_REQUIRED/);
        await untilWaiting(db, 1).finally(() => removal.commit());
        await refusal;

        assert.deepEqual(await db(table).where({restaurantId: id}), []);
    });
}

import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import pg from 'pg';
import {readRecording, recordingPath} from '../../../test/upgrade/recording';
import {listGuestThreads, readGuestThread, setGuestBlocked} from '../../src/features/chat';
import {sendMessages} from '../../src/features/chat/sending/sendingService';
import {listConversations, listMessages, startConversation} from '../../src/features/chat/threads/conversationService';
import {createTestDatabase} from '../database';
import {startTestServer} from '../server';

const {threads, people, serverTime} = readRecording('1.0.0', 'keys.json');
const later = days => `'${serverTime}'::timestamptz + interval '${days} days'`;
const NIGHT_OWL = `(select restaurant_id from conversations where id = '${threads.anaAndNightOwl}')`;

/** Upgrades the recording after 1.0.0 has made these further changes to it. */
async function upgradeAfter(t, changes) {
    const database = await createTestDatabase({empty: true, durable: false});
    const dump = await readFile(recordingPath('1.0.0', 'database.sql'), 'utf8');
    const client = new pg.Client(database.url);
    await client.connect();
    await client
        .query(
            `${dump}; set search_path = public; ${changes};
            select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`,
        )
        .finally(() => client.end());
    const {context, db, stop} = await startTestServer({database, now: '2026-06-20T20:00:00Z'});
    t.after(() => stop().finally(database.drop));

    async function threadsWithPlaces(person) {
        const {items} = await listConversations(context, person, {});
        return Promise.all(
            items
                .filter(({kind}) => kind === 'venue')
                .map(async ({id, state, lastMessage}) => {
                    const history = await listMessages(context, person, {id});
                    assert.equal(lastMessage.body, history.items[0].body);
                    return [state, history.items.map(({seq}) => seq).reverse()];
                }),
        );
    }
    return {context, threadsWithPlaces, place: await db('restaurants').whereRaw(`id = ${NIGHT_OWL}`).first()};
}

test('an owner who took over under 1.0.0 keeps only what was written since, and none of the blocks', async t => {
    const {context, threadsWithPlaces, place} = await upgradeAfter(
        t,
        `update claims set decided_at = ${later(1)} where restaurant_id = ${NIGHT_OWL};
        insert into messages (id, conversation_id, seq, side, sender_id, client_id, body, sent_at) values
            (gen_random_uuid(), '${threads.anaAndNightOwl}', 3, 'a', '${people.ana.id}', 'x', 'Welcome', ${later(2)});
        update conversations set a_last_seq = 3, b_last_seq = 3, a_last_at = ${later(2)}, b_last_at = ${later(2)},
            b_unread = 1 where id = '${threads.anaAndNightOwl}'`,
    );
    const [owner, restaurantId] = [{id: place.ownerUserId}, place.id];
    const {id} = await startConversation(context, people.fay, {restaurantId});
    await sendMessages(context, [{conversationId: id, senderId: people.fay.id, clientId: 'x', body: 'A fresh start'}]);

    const inbox = async blocked =>
        (await listGuestThreads(context, owner, {restaurantId, blocked})).items.map(row => [row.id, row.unreadCount]);
    assert.deepEqual(await inbox(false), [
        [id, 1],
        [threads.anaAndNightOwl, 1],
    ]);
    assert.deepEqual(await inbox(true), []);
    const {items} = await readGuestThread(context, owner, {restaurantId, conversationId: threads.anaAndNightOwl});
    assert.deepEqual(
        items.map(({body}) => body),
        ['Welcome'],
    );
    assert.deepEqual(await threadsWithPlaces(people.ana), [
        ['open', [3]],
        ['closed', [1, 2]],
    ]);
    assert.deepEqual(await threadsWithPlaces(people.ben), [['closed', [1]]]);
});

test('a place that lost its owner under 1.0.0 leaves its threads to its guests alone', async t => {
    const {context, threadsWithPlaces, place} = await upgradeAfter(
        t,
        `update restaurants set owner_user_id = null, tier = 'none' where id = ${NIGHT_OWL}`,
    );
    assert.deepEqual(await threadsWithPlaces(people.ana), [['closed', [1, 2]]]);
    assert.deepEqual(await context.db('conversationMembers').where({memberId: place.id}), []);
});

test('a block that the present owner made on an inherited thread holds, and they can lift it', async t => {
    const {context, place} = await upgradeAfter(
        t,
        `update claims set decided_at = ${later(1)} where restaurant_id = ${NIGHT_OWL};
        update conversations set guest_blocked_at = ${later(2)}
            where restaurant_id = ${NIGHT_OWL} and member_a in ('${people.ana.id}', '${people.ben.id}');
        insert into messages (id, conversation_id, seq, side, sender_id, client_id, body, withheld, sent_at) values
            (gen_random_uuid(), '${threads.anaAndNightOwl}', 3, 'a', '${people.ana.id}', 'x', 'Hi', true, ${later(3)});
        update conversations set a_last_seq = 3, a_last_at = ${later(3)} where id = '${threads.anaAndNightOwl}'`,
    );
    const [owner, restaurantId] = [{id: place.ownerUserId}, place.id];
    const inbox = async blocked => (await listGuestThreads(context, owner, {restaurantId, blocked})).items;
    async function bothWrite(body) {
        for (const guest of [people.ana, people.ben]) {
            const {id} = await startConversation(context, guest, {restaurantId});
            await sendMessages(context, [{conversationId: id, senderId: guest.id, clientId: body, body}]);
        }
    }

    await bothWrite('Unwanted');
    assert.deepEqual(await inbox(false), []);

    for (const {id} of await inbox(true)) {
        await setGuestBlocked(context, owner, {restaurantId, conversationId: id, blocked: false});
    }
    await bothWrite('Sorry');
    assert.deepEqual(
        (await inbox(false)).map(({lastBody, unreadCount}) => `${lastBody} ${unreadCount}`),
        ['Sorry 1', 'Sorry 1'],
    );
});

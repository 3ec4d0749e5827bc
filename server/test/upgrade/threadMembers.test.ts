import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import pg from 'pg';
import {readRecording, recordingPath} from '../../../test/upgrade/recording';
import {up as leaveThreads} from '../../migrations/110_left_threads';
import {up as addMembers} from '../../migrations/190_thread_members';
import {HAS_ENDED, MEMBERSHIPS} from '../../src/features/chat/threads/membershipQueries';
import {IS_FROM_OTHERS, IS_SHOWN} from '../../src/features/chat/threads/messageQueries';
import {connect} from '../../src/platform/database/connect';
import {createTestDatabase} from '../database';

const {threads} = readRecording('1.0.0', 'keys.json');

// A copy of every thread for each side that could have left it, in which every other message was withheld.
const ADD_ENDED_THREADS = `
    update messages set withheld = true where conversation_id = '${threads.anaAndNightOwl}';
    create table copies as select id, gen_random_uuid() as copy_id, leaver, parity
        from conversations, unnest(array['a', 'b']) as leaver, generate_series(0, 1) as parity;
    insert into conversations (id, member_a, member_b, restaurant_id, left_side, a_last_seq, b_last_seq, a_unread, b_read_seq)
        select copy_id, case leaver when 'b' then member_a end, case leaver when 'a' then member_b end, restaurant_id,
            leaver, a_last_seq, b_last_seq, 2, 1
        from copies join conversations using (id);
    insert into messages (id, conversation_id, seq, side, sender_id, client_id, body, withheld, sent_at)
        select gen_random_uuid(), copy_id, seq, side, sender_id, gen_random_uuid(), body, seq % 2 = parity, sent_at
        from copies join messages on conversation_id = copies.id`;

const BY_SIDE = `
    select id, coalesce(user_id, restaurant_id) as member_id, left_side is not null as ended, restaurant_id,
        last_seq, last_message_at, read_seq, unread_count, array(
            select concat_ws(' ', seq, messages.side <> own.side, body) from messages
            where conversation_id = own.id and (messages.side = own.side or not withheld) order by seq) as shown
    from conversation_sides as own order by 1, 2`;

const BY_MEMBER = `
    select thread.id, own.member_id, ${HAS_ENDED} as ended, restaurant_id,
        own.last_seq, own.last_message_at, own.read_seq, own.unread_count, array(
            select concat_ws(' ', seq, ${IS_FROM_OTHERS}, body) from messages
            where conversation_id = thread.id and ${IS_SHOWN} order by seq) as shown
    from ${MEMBERSHIPS} order by 1, 2`;

test('each side of a thread, ended or not, becomes a member who reads and counts just the same', async t => {
    const database = await createTestDatabase({empty: true, durable: false});
    const db = connect(database.url);
    t.after(() => db.destroy().finally(database.drop));
    const client = new pg.Client(database.url);
    await client.connect();
    await client.query(await readFile(recordingPath('1.0.0', 'database.sql'), 'utf8')).finally(() => client.end());
    await db.transaction(leaveThreads);
    await db.raw(ADD_ENDED_THREADS);

    const {rows: before} = await db.raw(BY_SIDE);
    await db.transaction(addMembers);

    assert.deepEqual((await db.raw(BY_MEMBER)).rows, before);
    assert.deepEqual(
        new Set(before.filter(({shown}) => shown.length > 0).map(({ended}) => ended)),
        new Set([true, false]),
    );
});

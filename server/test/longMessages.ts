import {MAX_MESSAGE_LENGTH} from '@sevenish/contract';
import type {Knex} from 'knex';

/** Fills an empty thread with the longest messages, each starting with its number. They hardly compress by half. */
export async function addLongMessages(db: Knex, conversationId: string, count: number) {
    await db.raw(
        `with thread as (
            update conversations set a_last_seq = :count, b_last_seq = :count where id = :conversationId returning *
        )
        insert into messages (id, conversation_id, seq, side, sender_id, client_id, body, sent_at)
        select gen_random_uuid(), id, seq, 'a', member_a, gen_random_uuid(),
            (select left(seq || ' ' || string_agg(md5(seq || '.' || word), ' '), :length) from generate_series(1, 64) word),
            now()
        from thread, generate_series(1, :count) seq`,
        {conversationId, count, length: MAX_MESSAGE_LENGTH},
    );
}

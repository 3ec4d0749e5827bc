import {MAX_MESSAGE_LENGTH} from '@sevenish/contract';
import type {Knex} from 'knex';

/** Fills an empty thread with the longest messages, each starting with its number. They hardly compress by half. */
export async function addLongMessages(db: Knex, conversationId: string, count: number) {
    await db.raw(
        `with counted as (update conversation_members set last_seq = :count where conversation_id = :conversationId)
        insert into messages (id, conversation_id, seq, sender_id, client_id, body, sent_at)
        select gen_random_uuid(), id, seq, pair[1], gen_random_uuid(),
            (select left(seq || ' ' || string_agg(md5(seq || '.' || word), ' '), :length) from generate_series(1, 64) word),
            now()
        from conversations, generate_series(1, :count) seq where id = :conversationId`,
        {conversationId, count, length: MAX_MESSAGE_LENGTH},
    );
}

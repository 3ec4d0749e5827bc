import {deliver} from '../../platform/realtime/deliveries';
import type {ReportTarget} from '../../platform/reportTarget';
import {MEMBERSHIP_COLUMNS, senderNameOf, type Membership} from './threads/membershipQueries';
import {messagesByReader, placeCardsFor, toMessage, type NamedMessage} from './threads/messageQueries';

// What 1.0.0 left of a deleted owner's replies.
const EMPTIED = {body: ''};

// A guest has no account to name as the author, and the copy would outlast their name's erasure.
const COPY = `case when sender_role = 'guest' then 'A guest: ' else '' end || body as text,
    case when sender_role <> 'guest' then sender_id end as author_id, thread.restaurant_id`;

export const messageTarget: ReportTarget = {
    async copy({db}, reporter, id) {
        return messagesByReader(db)
            .where({'messages.id': id, removed: false})
            .whereNot({senderRole: 'system'})
            .whereRaw(`case own.role when 'venue' then place.owner_user_id else own.member_id end = ?`, [reporter.id])
            .first(db.raw(COPY));
    },

    async present(db, ids) {
        const messages = await db('messages').whereIn('id', ids).whereNot(EMPTIED).select('id', 'removed');
        return messages.map(({id, removed}) => ({id, state: removed ? 'hidden' : 'shown'}));
    },

    async setHidden({clock}, trx, id, removed) {
        const [row] = await trx('messages')
            .where({id})
            .whereNot(EMPTIED)
            .update({removed})
            .returning<NamedMessage[]>(['*', trx.raw(`${senderNameOf('messages')} as sender_name`)]);
        const readers: Membership[] = await messagesByReader(trx)
            .where({'messages.id': id, 'own.role': 'user'})
            .select(trx.raw(MEMBERSHIP_COLUMNS));
        if (row && readers[0]) {
            const message = toMessage(row, readers[0], await placeCardsFor({db: trx, clock}, [row]));
            await deliver(trx, [
                {userIds: readers.map(({memberId}) => memberId), frame: {type: 'revised', ...message}},
            ]);
        }
    },
};

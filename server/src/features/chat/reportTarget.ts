import {compact} from 'es-toolkit';
import {deliver} from '../../platform/realtime/deliveries';
import type {ReportTarget} from '../../platform/reportTarget';
import type {MessageRow, Side} from './tables';
import {messagesBySide, placeCardsFor, toMessage} from './threads/messageQueries';

// What 1.0.0 left of a deleted owner's replies.
const EMPTIED = {body: ''};

export const messageTarget: ReportTarget = {
    async copy({db}, reporter, id) {
        return messagesBySide(db)
            .where({'messages.id': id, removed: false})
            .whereRaw('coalesce(own.user_id, place.owner_user_id) = ?', [reporter.id])
            .first('body as text', 'senderId as authorId', 'own.restaurantId');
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
            .returning<MessageRow[]>('*');
        if (!row) {
            return;
        }
        const readers: Side[] = await messagesBySide(trx).where('messages.id', id).select('own.*');
        const message = toMessage(row, readers[0]?.restaurantId ?? null, await placeCardsFor({db: trx, clock}, [row]));
        await deliver(trx, [
            {userIds: compact(readers.map(({userId}) => userId)), frame: {type: 'revised', ...message}},
        ]);
    },
};

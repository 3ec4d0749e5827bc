import {compact} from 'es-toolkit';
import type {ReportTarget} from '../../platform/feature';
import {deliver} from '../../platform/realtime/deliveries';
import {messagesBySide, placeCardsFor, toMessage} from './threads/messageQueries';
import {requireSide} from './threads/sideQueries';

export const messageTarget: ReportTarget = {
    async copy({db}, reporter, id) {
        return messagesBySide(db)
            .where({'messages.id': id, removed: false})
            .whereRaw('coalesce(own.user_id, place.owner_user_id) = ?', [reporter.id])
            .first('body as text', 'senderId as authorId', 'own.restaurantId');
    },

    async setHidden({clock}, trx, id, removed) {
        const [row] = await trx('messages').where({id}).whereNot({body: ''}).update({removed}, '*');
        if (!row) {
            return;
        }
        const {userId, otherId, restaurantId} = await requireSide(trx, {id: row.conversationId, side: row.side});
        const message = toMessage(row, restaurantId, await placeCardsFor({db: trx, clock}, [row]));
        await deliver(trx, [
            {userIds: compact([userId, !row.withheld && otherId]), frame: {type: 'revised', ...message}},
        ]);
    },
};

import type {InputOf} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../../platform/context';
import {defineLimit} from '../../../platform/rateLimit';
import {deliver} from '../../../platform/realtime/deliveries';
import {hasBlocked} from '../../friends';
import {lockThreads} from '../sending/sendingQueries';
import type {Side} from '../tables';
import {requireSide} from './sideQueries';

const limitMarks = defineLimit({
    name: 'mark read',
    times: 600,
    perSeconds: 60,
    message: 'That’s too many conversations at once. Try again in a minute.',
});

async function isBlockedByOther(db: Knex, {userId, otherId, restaurantId}: Side): Promise<boolean> {
    if (!otherId) {
        return false;
    }
    return userId ? hasBlocked(db, otherId, userId) : hasBlocked(db, otherId, restaurantId!, 'venue');
}

export async function markRead({db, clock}: Context, {id, side}: Side, seq: number): Promise<void> {
    await db.transaction(async trx => {
        await lockThreads(trx, [id]);
        const before = await requireSide(trx, {id, side});
        const {userId, otherId, lastSeq} = before;
        const readSeq = Math.max(before.readSeq, Math.min(seq, lastSeq));
        if (readSeq === before.readSeq) {
            return;
        }
        const received = () => trx('messages').where({conversationId: id}).whereNot({side});
        // Withheld messages are stamped too: a run left unread would show their sender that there had been a block.
        await received()
            .whereBetween('seq', [before.readSeq + 1, readSeq])
            .update({readAt: clock.now()});
        const unread = await received().where('seq', '>', readSeq).where({withheld: false}).count().first();
        const unreadCount = Number(unread?.count);
        await trx('conversations')
            .where({id})
            .update({[`${side}ReadSeq`]: readSeq, [`${side}Unread`]: unreadCount});

        const otherListens = !(await isBlockedByOther(trx, before));
        await deliver(trx, [
            {userIds: compact([userId]), frame: {type: 'read', conversationId: id, unreadCount}},
            {userIds: compact([otherListens && otherId]), frame: {type: 'receipt', conversationId: id, readSeq}},
        ]);
    });
}

export async function markConversationRead(
    context: Context,
    actor: Actor,
    {id, seq}: InputOf<'markConversationRead'>,
): Promise<void> {
    await limitMarks(context, actor.id);
    await markRead(context, await requireSide(context.db, {id, userId: actor.id}), seq);
}

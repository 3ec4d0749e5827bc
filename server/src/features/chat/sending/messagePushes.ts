import {threadLink, type Notice} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import type {Context} from '../../../platform/context';
import {queuePushes} from '../../notifications';
import {PARTY_IS_BLOCKED} from '../threads/sideQueries';

interface MissedThread {
    id: string;
    userId: string;
    otherId: string | null;
    senderName: string;
}

/** The text stays out, because a push passes through Apple or Google. */
export function messageNotice(conversationId: string, senderName: string): Notice {
    return {title: senderName, body: 'Sent you a message', link: threadLink(conversationId)};
}

/** A dead socket looks open for a while, and holds pushes back. This sends those that are still unread. */
export async function pushWhatWasMissed(context: Context, silences: {userId: string; since: Date}[]): Promise<void> {
    const {db, push} = context;
    if (!push || silences.length === 0) {
        return;
    }
    const missed: MissedThread[] = await db('conversationSides as own')
        .joinRaw(
            `join json_to_recordset(?) as silence("userId" uuid, since timestamptz)
            on own.user_id = silence."userId" and own.last_message_at >= silence.since`,
            [JSON.stringify(silences)],
        )
        .leftJoin('users', 'users.id', 'own.otherId')
        .leftJoin('restaurants', 'restaurants.id', 'own.restaurantId')
        .where('own.unreadCount', '>', 0)
        .whereRaw(`not ${PARTY_IS_BLOCKED}`)
        .select('own.id', 'own.userId', 'own.otherId')
        .select(db.raw('coalesce(users.display_name, restaurants.name) as sender_name'));
    await queuePushes(
        context,
        db,
        missed.map(({id, userId, otherId, senderName}) => ({
            userId,
            notice: messageNotice(id, senderName),
            from: compact([otherId]),
        })),
    );
}

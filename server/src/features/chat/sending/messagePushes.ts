import {threadLink, type Notice} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import type {Context} from '../../../platform/context';
import {queuePushes} from '../../notifications';
import type {ThreadRow} from '../tables';
import {MEMBERSHIPS, PARTY_IS_BLOCKED} from '../threads/membershipQueries';

type Arrival = Pick<ThreadRow, 'id' | 'title' | 'link'> & {senderName: string | null};

/** The text stays out, because a push passes through Apple or Google. */
export function messageNotice({id, title, link, senderName}: Arrival): Notice {
    return title && link
        ? {title, body: `${senderName ?? 'Someone'} sent a message`, link}
        : {title: senderName!, body: 'Sent you a message', link: threadLink(id)};
}

/** A dead socket looks open for a while, and holds pushes back. This sends those that are still unread. */
export async function pushWhatWasMissed(context: Context, silences: {userId: string; since: Date}[]): Promise<void> {
    const {db, push} = context;
    if (!push || silences.length === 0) {
        return;
    }
    const missed: (Arrival & {userId: string; friendId: string | null})[] = await db
        .fromRaw(MEMBERSHIPS)
        .joinRaw(
            `join json_to_recordset(?) as silence("userId" uuid, since timestamptz)
            on own.member_id = silence."userId" and own.last_message_at >= silence.since`,
            [JSON.stringify(silences)],
        )
        .leftJoin('users', 'users.id', 'other.memberId')
        .leftJoin('restaurants', 'restaurants.id', 'thread.restaurantId')
        .whereRaw(`own.unread_count > 0 and not own.muted and not ${PARTY_IS_BLOCKED}`)
        .select('thread.id', 'thread.title', 'thread.link', 'own.memberId as userId', 'users.id as friendId')
        .select(db.raw('coalesce(users.display_name, restaurants.name) as sender_name'));
    await queuePushes(
        context,
        db,
        missed.map(thread => ({
            userId: thread.userId,
            notice: messageNotice(thread),
            from: compact([thread.friendId]),
        })),
    );
}

import type {Notice} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Push} from '../../adapters/push';
import type {Context} from '../../platform/context';
import type {Job} from '../../platform/jobs/queue';
import {queueEach} from '../../platform/jobs/queueEach';
import {willingToHear} from './audience';
import {SESSION_HAS_SOCKET} from './reach';

interface OutgoingPush {
    userId: string;
    notice: Notice;
    /** The people who caused it. */
    from: string[];
}

export const sendPush: Job<{sessionId: string; notice: Notice; from?: string[]}> = {
    name: 'send_push',
    lane: 'push',
    // About half an hour of retries, after which word of a dinner is stale.
    maxAttempts: 8,
    async run(context, {sessionId, notice, from = []}) {
        const {db, push} = context;
        // Read at sending time: since the job was queued, the phone may have changed hands or a sender been blocked.
        const phone = await db('pushTokens')
            .join('sessions', 'sessions.id', 'sessionId')
            .join('users', 'users.id', 'sessions.userId')
            .where({sessionId, notificationsOn: true})
            .first<(Pick<Push, 'token' | 'platform'> & {userId: string}) | undefined>('token', 'platform', 'userId');
        if (!phone || (await willingToHear(context, db, [phone.userId], from)).length === 0) {
            return;
        }
        const {token, platform} = phone;
        if ((await push?.send({token, platform, ...notice})) === 'gone') {
            await db('pushTokens').where({token}).delete();
        }
    },
};

// All in one call, since a call for each push would cost several times as much as storing its message.
const QUEUE_PUSHES = queueEach(
    sendPush,
    `select distinct on (key) concat_ws(' ', 'push', sessions.id, notice ->> 'link') as key,
        json_build_object('sessionId', sessions.id, 'notice', notice, 'from', "from") as payload
    from json_to_recordset(:pushes) as wanted("userId" uuid, notice json, "from" json)
    join users on users.id = wanted."userId" and users.notifications_on
    join sessions on sessions.user_id = users.id
    join push_tokens on push_tokens.session_id = sessions.id
    where not ${SESSION_HAS_SOCKET}`,
);

/** Queues a push for each of these people's phones that has no socket open. A waiting one with the same link is replaced. */
export async function queuePushes({push, clock}: Context, trx: Knex, pushes: OutgoingPush[]): Promise<void> {
    if (!push || pushes.length === 0) {
        return;
    }
    const values = {pushes: JSON.stringify(pushes), now: clock.now()};
    await trx.raw(QUEUE_PUSHES, values).options({name: 'queue pushes'});
}

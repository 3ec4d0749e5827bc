import {PEOPLE_LINK} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../platform/context';
import {requireUser} from '../accounts';
import {announceChange, notify, withdrawNotices} from '../notifications';
import {hasBlocked} from './blocks/blockQueries';

const WORDING = {request: 'Sent you a friend request', acceptance: 'Accepted your friend request'};

const subjectOf = (oneId: string, otherId: string) => `friendship ${[oneId, otherId].sort()}`;

export function withdrawRequestNotices(
    context: Context,
    trx: Knex,
    oneId: string,
    ...otherIds: string[]
): Promise<void> {
    const outdated = otherIds.flatMap(otherId =>
        [oneId, otherId].map(userId => ({userId, subject: subjectOf(oneId, otherId)})),
    );
    return withdrawNotices(context, trx, outdated);
}

/** Tells both people that their request changed. Someone who blocked the actor hears nothing. */
export async function tellBoth(
    context: Context,
    trx: Knex,
    actor: Actor,
    otherId: string,
    kind?: keyof typeof WORDING,
): Promise<void> {
    const listening = (await hasBlocked(trx, otherId, actor.id)) ? [] : [otherId];
    await announceChange(trx, [actor.id, ...listening], 'friends');
    await withdrawRequestNotices(context, trx, actor.id, otherId);
    if (kind) {
        await notify(context, trx, [otherId], {
            title: (await requireUser(trx, actor.id)).displayName,
            body: WORDING[kind],
            link: PEOPLE_LINK,
            from: [actor.id],
            subject: subjectOf(actor.id, otherId),
            kind,
            mail: kind === 'request' ? 'unread' : undefined,
        });
    }
}

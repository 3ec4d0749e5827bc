import {listLink} from '@sevenish/contract';
import {without} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import {requireUser} from '../accounts';
import {notify, withdrawNotices} from '../notifications';
import type {ListChange} from './changeList';
import type {LockedList} from './listQueries';

async function tell(change: ListChange, userIds: string[], kind: string, deed: string): Promise<void> {
    const {context, trx, actor, list} = change;
    const {displayName} = await requireUser(trx, actor.id);
    const notice = {title: list.name, body: `${displayName} ${deed}.`, link: listLink(list.id)};
    await notify(context, trx, userIds, {...notice, kind, from: [actor.id]});
}

export function tellOfSharing(change: ListChange, friendId: string): Promise<void> {
    return tell(change, [friendId], 'shared', 'shared this list with you');
}

export function tellOfWithdrawal(change: ListChange): Promise<void> {
    return tell(change, change.list.memberIds, 'withdrawn', 'left this list, and took their own places out');
}

/** A crew's list is quiet, since its members may have muted the crew. */
export async function tellOfAddition(change: ListChange, what: string): Promise<void> {
    const {list, actor} = change;
    if (list.kind === 'named' && !list.hidden && list.memberIds.length > 1) {
        await tell(change, without(list.memberIds, actor.id), 'added', `added ${what}`);
    }
}

/** For people who can no longer open the list. */
export function withdrawListNotices(
    context: Context,
    trx: Knex,
    ...lost: Pick<LockedList, 'id' | 'memberIds'>[]
): Promise<void> {
    const outdated = lost.flatMap(({id, memberIds}) => memberIds.map(userId => ({userId, subject: listLink(id)})));
    return withdrawNotices(context, trx, outdated);
}

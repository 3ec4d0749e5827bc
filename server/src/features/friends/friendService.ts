import {id, instant, type Friend, type InputOf, type Page, type Paging} from '@sevenish/contract';
import type {Actor, Context} from '../../platform/context';
import {readPage} from '../../platform/database/paging';
import {retriedTransaction} from '../../platform/database/retriedTransaction';
import {runHooks} from '../../platform/hooks';
import {toPerson, type PersonRow} from '../accounts';
import {announceChange} from '../notifications';
import {friendshipBetween, friendsOf, lockPair} from './friendQueries';
import {limitChanges} from './limits';
import {withdrawRequestNotices} from './notices';

const THREAD_ID = `(
    select id from conversations where pair = array[least(user_id, friend_id), greatest(user_id, friend_id)]
) as conversation_id`;

export async function listFriends(context: Context, actor: Actor, paging: Paging): Promise<Page<Friend>> {
    const page = await readPage<PersonRow & {conversationId: string | null}>(
        friendsOf(context.db, actor.id).select(context.db.raw(THREAD_ID)),
        {direction: 'desc', columns: {'friends.createdAt': instant(), 'users.id': id()}},
        paging,
    );
    return {
        ...page,
        items: page.items.map(row => ({...toPerson(row), conversationId: row.conversationId ?? undefined})),
    };
}

export async function removeFriend(context: Context, actor: Actor, {userId}: InputOf<'removeFriend'>): Promise<void> {
    await limitChanges(context, actor.id);
    await retriedTransaction(context.db, async trx => {
        await lockPair(trx, actor.id, userId);
        if (await friendshipBetween(trx, actor.id, userId).where({state: 'accepted'}).delete()) {
            await runHooks(context, 'friendshipEnded', context, trx, actor.id, userId);
            await withdrawRequestNotices(context, trx, actor.id, userId);
            await announceChange(trx, [actor.id, userId], 'friends');
        }
    });
}

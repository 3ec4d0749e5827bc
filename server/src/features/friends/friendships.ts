import {id, instant, type InputOf, type Page, type Paging, type Person} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../context';
import {readPage} from '../../database/paging';
import {toPerson, type PersonRow} from '../accounts/users';
import {announceChange} from '../notifications/notify';
import {limitChanges} from './limits';
import {friendshipBetween} from './relations';

export function friendsOf(db: Knex, userId: string): Knex.QueryBuilder {
    return db('friends')
        .join('users', 'users.id', 'friendId')
        .where({userId, status: 'active'})
        .select('users.id', 'displayName', 'photoId', 'friends.createdAt');
}

export async function listFriends(context: Context, actor: Actor, paging: Paging): Promise<Page<Person>> {
    const page = await readPage<PersonRow>(
        friendsOf(context.db, actor.id),
        {direction: 'desc', columns: {'friends.createdAt': instant(), 'users.id': id()}},
        paging,
    );
    return {...page, items: page.items.map(row => toPerson(context, row))};
}

export async function removeFriend(context: Context, actor: Actor, {userId}: InputOf<'removeFriend'>): Promise<void> {
    await limitChanges(context, actor.id);
    await context.db.transaction(async trx => {
        if (await friendshipBetween(trx, actor.id, userId).where({state: 'accepted'}).delete()) {
            await announceChange(trx, [actor.id, userId], 'friends');
        }
    });
}

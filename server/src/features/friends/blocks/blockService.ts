import {id, instant, Refusal, type InputOf, type Page, type Paging, type Party} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../../platform/context';
import {readPage} from '../../../platform/database/paging';
import {retriedTransaction} from '../../../platform/database/retriedTransaction';
import {runHooks} from '../../../platform/hooks';
import {announceChange} from '../../notifications';
import {endFriendship, lockPair} from '../friendQueries';
import {limitChanges} from '../limits';
import {withdrawRequestNotices} from '../notices';
import {blocksOf, hasBlocked} from './blockQueries';
import {toParty, type PartyRow} from './parties';

export async function listBlocks(context: Context, actor: Actor, paging: Paging): Promise<Page<Party>> {
    const page = await readPage<PartyRow>(
        blocksOf(context.db, actor.id),
        {direction: 'desc', columns: {createdAt: instant(), partyId: id()}},
        paging,
    );
    return {...page, items: page.items.map(toParty)};
}

async function changeBlocks(
    context: Context,
    actor: Actor,
    change: (trx: Knex.Transaction) => Promise<unknown>,
): Promise<void> {
    await limitChanges(context, actor.id);
    await retriedTransaction(context.db, async trx => {
        await change(trx);
        await announceChange(trx, [actor.id], 'blocks');
    });
}

export function blockPerson(context: Context, actor: Actor, {userId}: InputOf<'blockPerson'>): Promise<void> {
    return changeBlocks(context, actor, async trx => {
        if (userId === actor.id) {
            throw Refusal.ofField('userId', 'You can’t block yourself.');
        }
        if (!(await trx('users').where({id: userId}).forKeyShare().first('id'))) {
            throw new Refusal('NOT_FOUND', 'This person is no longer on Sevenish.');
        }
        await lockPair(trx, actor.id, userId);
        await trx('blocks')
            .insert({blockerId: actor.id, blockedId: userId, createdAt: context.clock.now()})
            .onConflict()
            .ignore();

        // The other person hears exactly what a removal or a declined request would tell them.
        const ended = await endFriendship(trx, actor.id, userId);
        await withdrawRequestNotices(context, trx, actor.id, userId);
        await runHooks(context, 'friendshipEnded', context, trx, actor.id, userId);
        await runHooks(context, 'personBlocked', context, trx, actor.id, userId);
        await runHooks(context, 'beforeBlock', trx, actor.id, {kind: 'person', id: userId});
        if (ended && !(await hasBlocked(trx, userId, actor.id))) {
            await announceChange(trx, [userId], 'friends');
        }
    });
}

export function unblockPerson(context: Context, actor: Actor, {userId}: InputOf<'unblockPerson'>): Promise<void> {
    return changeBlocks(context, actor, async trx => {
        await trx('blocks').where({blockerId: actor.id, blockedId: userId}).delete();
        await runHooks(context, 'personUnblocked', trx, actor.id, userId);
    });
}

export function blockPlace(context: Context, actor: Actor, {restaurantId}: InputOf<'blockVenue'>): Promise<void> {
    return changeBlocks(context, actor, async trx => {
        if (
            !(await trx('restaurants')
                .where({id: restaurantId})
                .whereNot({status: 'pending'})
                .forKeyShare()
                .first('id'))
        ) {
            throw new Refusal('NOT_FOUND', 'This place is no longer on Sevenish.');
        }
        await runHooks(context, 'beforeBlock', trx, actor.id, {kind: 'venue', id: restaurantId});
        await trx('venueBlocks')
            .insert({userId: actor.id, restaurantId, createdAt: context.clock.now()})
            .onConflict()
            .ignore();
    });
}

export function unblockPlace(context: Context, actor: Actor, {restaurantId}: InputOf<'unblockVenue'>): Promise<void> {
    return changeBlocks(context, actor, trx => trx('venueBlocks').where({userId: actor.id, restaurantId}).delete());
}

import {
    id,
    instant,
    Refusal,
    type FriendRequest,
    type InputOf,
    type Page,
    type Paging,
    type SentRequest,
} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../platform/context';
import {readPage} from '../../platform/database/paging';
import type {Query} from '../../platform/database/types';
import {runHooks} from '../../platform/hooks';
import {toPerson, type PersonRow} from '../accounts';
import {blockExists, hasBlocked} from './blocks/blockQueries';
import {DECLINED, endFriendship, friendshipBetween, lockPair} from './friendQueries';
import {limitChanges, limitRequests} from './limits';
import {tellBoth} from './notices';
import type {FriendshipRow} from './tables';

interface RequestRow extends Omit<PersonRow, 'id'> {
    id: string;
    personId: string;
    requesterId: string;
    typedEmail: string | null;
    createdAt: string;
}

/** A blocked person's request is pending like any other, and is only left out of the blocker's list. */
export function pendingRequestsOf(db: Knex, userId: string): Query<RequestRow> {
    return db('friendships')
        .joinRaw('join users on users.id = case when requester_id = ? then addressee_id else requester_id end', [
            userId,
        ])
        .where({state: 'pending'})
        .where('users.status', 'active')
        .where(either => either.where({requesterId: userId}).orWhere({addresseeId: userId}))
        .whereRaw(`not ${blockExists('?', 'users.id')}`, [userId])
        .select('friendships.id', 'friendships.createdAt', 'requesterId', 'typedEmail')
        .select('users.id as personId', 'displayName', 'photoId');
}

export function toFriendRequest(row: RequestRow): FriendRequest {
    const direction = row.personId === row.requesterId ? 'incoming' : 'outgoing';
    const email = direction === 'outgoing' ? row.typedEmail : null;
    const person = email ? null : toPerson({...row, id: row.personId});
    return {id: row.id, direction, person, email, createdAt: row.createdAt};
}

export async function listFriendRequests(context: Context, actor: Actor, paging: Paging): Promise<Page<FriendRequest>> {
    const page = await readPage<RequestRow>(
        pendingRequestsOf(context.db, actor.id),
        {direction: 'desc', columns: {'friendships.createdAt': instant(), 'friendships.id': id()}},
        paging,
    );
    return {...page, items: page.items.map(toFriendRequest)};
}

async function accept(context: Context, trx: Knex, actor: Actor, request: FriendshipRow): Promise<SentRequest> {
    await trx('friendships')
        .where({id: request.id})
        .update({state: 'accepted', typedEmail: null, followsDecline: false});
    await runHooks(context, 'friendshipBegan', trx, actor.id, request.requesterId);
    await tellBoth(context, trx, actor, request.requesterId, 'acceptance');
    return {id: request.id, state: 'accepted'};
}

export async function requestFriendship(
    context: Context,
    trx: Knex.Transaction,
    actor: Actor,
    {addresseeId, typedEmail}: {addresseeId: string; typedEmail: string | null},
): Promise<SentRequest> {
    await lockPair(trx, actor.id, addresseeId);
    if (await hasBlocked(trx, actor.id, addresseeId)) {
        throw new Refusal('CONFLICT', 'You blocked this person. Unblock them in Settings first.');
    }
    const earlier = await friendshipBetween(trx, actor.id, addresseeId).forUpdate().first();
    if (earlier?.state === 'accepted') {
        throw new Refusal('CONFLICT', 'You’re already friends.');
    }
    if (earlier?.state === 'pending') {
        if (earlier.requesterId === actor.id) {
            throw new Refusal('CONFLICT', 'You’ve already sent them a request.');
        }
        return accept(context, trx, actor, earlier);
    }
    const followsDecline = earlier?.requesterId === actor.id;
    await friendshipBetween(trx, actor.id, addresseeId).delete();
    const [request] = await trx('friendships').insert(
        {requesterId: actor.id, addresseeId, typedEmail, followsDecline, createdAt: context.clock.now()},
        ['id'],
    );
    await tellBoth(context, trx, actor, addresseeId, followsDecline ? undefined : 'request');
    return {id: request!.id, state: 'pending'};
}

export async function sendFriendRequest(
    context: Context,
    actor: Actor,
    {email}: InputOf<'sendFriendRequest'>,
): Promise<SentRequest> {
    await limitRequests(context, actor.id);
    const addressee = await context.db('users').where({email, status: 'active'}).first('id');
    if (!addressee) {
        throw new Refusal('UNKNOWN_EMAIL', 'Nobody on Sevenish uses that address yet.');
    }
    if (addressee.id === actor.id) {
        throw Refusal.ofField('email', 'That’s your own address.');
    }
    return context.db.transaction(trx =>
        requestFriendship(context, trx, actor, {addresseeId: addressee.id, typedEmail: email}),
    );
}

async function withPendingRequest(
    context: Context,
    actor: Actor,
    which: Partial<FriendshipRow>,
    change: (trx: Knex, request: FriendshipRow) => Promise<unknown>,
): Promise<void> {
    await limitChanges(context, actor.id);
    await context.db.transaction(async trx => {
        const request = await trx('friendships')
            .where({...which, state: 'pending'})
            .whereRaw(`not ${blockExists('?', 'friendships.requester_id')}`, [actor.id])
            .forUpdate()
            .first();
        if (!request) {
            throw new Refusal('NOT_FOUND', 'This request is no longer waiting.');
        }
        await change(trx, request);
    });
}

export function acceptFriendRequest(context: Context, actor: Actor, input: {id: string}): Promise<void> {
    return withPendingRequest(context, actor, {id: input.id, addresseeId: actor.id}, (trx, request) =>
        accept(context, trx, actor, request),
    );
}

export function declineFriendRequest(context: Context, actor: Actor, input: {id: string}): Promise<void> {
    return withPendingRequest(context, actor, {id: input.id, addresseeId: actor.id}, async (trx, request) => {
        await trx('friendships').where({id: request.id}).update(DECLINED);
        await tellBoth(context, trx, actor, request.requesterId);
    });
}

export function cancelFriendRequest(context: Context, actor: Actor, input: {id: string}): Promise<void> {
    return withPendingRequest(context, actor, {id: input.id, requesterId: actor.id}, async (trx, request) => {
        await endFriendship(trx, actor.id, request.addresseeId);
        await tellBoth(context, trx, actor, request.addresseeId);
    });
}

import {randomInt} from 'node:crypto';
import {
    firstNameOf,
    INVITE_CODE_LENGTH,
    Refusal,
    type InputOf,
    type Invitation,
    type OutputOf,
    type SentRequest,
} from '@sevenish/contract';
import type {Actor, Context} from '../../platform/context';
import {invitePath, publicAddress} from '../../platform/http/addresses';
import type {Exchange} from '../../platform/http/endpoints';
import {networkOf} from '../../platform/http/network';
import {toPerson, type PersonRow} from '../accounts';
import {hasBlocked} from './blocks/blockQueries';
import {friendshipBetween} from './friendQueries';
import {limitInviteLookups, limitRequests} from './limits';
import {requestFriendship} from './requestService';

// No vowels, so that no code spells a word, and nothing that can be read as something else.
const CODE_ALPHABET = '23456789BCDFGHJKMNPQRSTVWXYZ';

function randomCode(): string {
    return Array.from({length: INVITE_CODE_LENGTH}, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

export async function getMyInvite(context: Context, actor: Actor): Promise<OutputOf<'getMyInvite'>> {
    const invite = await context.db('invites').where({inviterId: actor.id}).first('code', 'uses');
    if (invite) {
        return {...invite, url: publicAddress(context, invitePath(invite.code))};
    }
    await context.db('invites').insert({code: randomCode(), inviterId: actor.id}).onConflict().ignore();
    return getMyInvite(context, actor);
}

async function requireInviter({db}: Context, code: string): Promise<PersonRow> {
    const inviter = await db('invites')
        .join('users', 'users.id', 'inviterId')
        .where({code, status: 'active'})
        .first<PersonRow | undefined>('id', 'displayName', 'photoId');
    if (!inviter) {
        throw new Refusal('NOT_FOUND', 'This invite link no longer works. Ask your friend for a new one.');
    }
    return inviter;
}

/** Anyone who holds the link can ask, so the surname is left out. */
export async function getInviter(
    context: Context,
    {code}: InputOf<'getInviter'>,
    {request}: Exchange,
): Promise<OutputOf<'getInviter'>> {
    await limitInviteLookups(context, networkOf(request));
    return {firstName: firstNameOf(await requireInviter(context, code))};
}

async function relationTo({db}: Context, actor: Actor, inviterId: string): Promise<Invitation['relation']> {
    if (inviterId === actor.id) {
        return 'self';
    }
    const friendship = await friendshipBetween(db, actor.id, inviterId).first();
    if (friendship?.state === 'accepted') {
        return 'friends';
    }
    return friendship?.state === 'pending' && friendship.requesterId === actor.id ? 'requested' : 'none';
}

export async function getInvitation(
    context: Context,
    actor: Actor,
    {code}: InputOf<'getInvitation'>,
): Promise<Invitation> {
    await limitInviteLookups(context, actor.id);
    const inviter = await requireInviter(context, code);
    return {inviter: toPerson(inviter), relation: await relationTo(context, actor, inviter.id)};
}

export async function answerInvitation(
    context: Context,
    actor: Actor,
    {code}: InputOf<'answerInvitation'>,
): Promise<SentRequest> {
    await limitRequests(context, actor.id);
    const inviter = await requireInviter(context, code);
    if (inviter.id === actor.id) {
        throw Refusal.ofField('code', 'That’s your own invite link.');
    }
    return context.db.transaction(async trx => {
        const request = await requestFriendship(context, trx, actor, {addresseeId: inviter.id, typedEmail: null});
        if (!(await hasBlocked(trx, inviter.id, actor.id))) {
            await trx('invites').where({code}).increment('uses');
        }
        return request;
    });
}

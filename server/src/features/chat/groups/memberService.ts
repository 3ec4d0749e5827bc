import {Refusal, type FellowMember, type InputOf} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../../platform/context';
import type {RawResult} from '../../../platform/database/types';
import {toPerson, type PersonRow} from '../../accounts';
import {limitChanges} from '../../friends';
import {memberBlocks, requireMembership, threadNotFound} from '../threads/membershipQueries';
import {storeGroupBlock} from './guestQueries';

type GuestKey = InputOf<'blockGroupGuest'>;

const MEMBERS = `
    select other.member_id as id, other.role, coalesce(other.guest_name, users.display_name) as display_name,
        users.photo_id, ${memberBlocks('own', 'other.member_id')} as blocked
    from conversations as thread
    join conversation_members as own on own.conversation_id = thread.id and own.member_id = :userId
    join conversation_members as other on other.conversation_id = thread.id
    left join users on users.id = other.member_id
    where thread.id = :id and thread.kind = 'group' and not thread.hidden
    order by other.role desc, display_name, other.member_id`;

export async function getGroupMembers(
    {db}: Context,
    actor: Actor,
    {id}: InputOf<'getGroupMembers'>,
): Promise<{members: FellowMember[]}> {
    type Row = PersonRow & Pick<FellowMember, 'role' | 'blocked'>;
    const {rows} = await db.raw<RawResult<Row>>(MEMBERS, {id, userId: actor.id});
    if (rows.length === 0) {
        throw threadNotFound();
    }
    const others = rows.filter(row => row.id !== actor.id);
    return {members: others.map(row => ({...toPerson(row), role: row.role, blocked: row.blocked}))};
}

async function requireGuest(db: Knex, {id, guestId}: GuestKey): Promise<void> {
    if (!(await db('conversationMembers').where({conversationId: id, memberId: guestId, role: 'guest'}).first())) {
        throw new Refusal('NOT_FOUND', 'This guest is no longer in the chat.');
    }
}

async function setGuestBlocked(context: Context, actor: Actor, key: GuestKey, blocked: boolean): Promise<void> {
    const {id, guestId} = key;
    await limitChanges(context, actor.id);
    await context.db.transaction(async trx => {
        await requireMembership(trx, {id, memberId: actor.id});
        await requireGuest(trx, key);
        await storeGroupBlock(trx, {id, memberId: actor.id}, guestId, blocked);
    });
}

export function blockGroupGuest(context: Context, actor: Actor, key: GuestKey): Promise<void> {
    return setGuestBlocked(context, actor, key, true);
}

export function unblockGroupGuest(context: Context, actor: Actor, key: GuestKey): Promise<void> {
    return setGuestBlocked(context, actor, key, false);
}

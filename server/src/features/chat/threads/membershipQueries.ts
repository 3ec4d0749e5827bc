import {PLACE_TAKES_NO_MESSAGES, Refusal, takesMessages, type PlaceStanding} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import {isoText} from '../../../platform/database/isoText';
import {runPrepared} from '../../../platform/database/preparedReads';
import type {RawResult} from '../../../platform/database/types';
import {blockExists} from '../../friends';
import {ownerIsActiveColumn} from '../../places';
import type {MemberRow, MessageRow, ThreadRow} from '../tables';

/** A thread as one of its members sees it. */
export interface Membership
    extends
        Pick<ThreadRow, 'id' | 'kind' | 'restaurantId'>,
        Pick<MemberRow, 'memberId' | 'role' | 'sinceSeq' | 'lastSeq' | 'readSeq'> {
    /** Null in a group, and once the other of the two has left. */
    otherId: string | null;
    ended: boolean;
}

export type MembershipKey = Pick<Membership, 'id' | 'memberId'>;
export type ThreadStanding = PlaceStanding & Pick<Membership, 'kind' | 'ended'>;

/** The columns of a `PlaceStanding`, for a query that has a `place`. */
export const PLACE_STANDING = `place.tier, place.status as place_status, ${ownerIsActiveColumn('place')}`;

export const HAS_ENDED = `(thread.kind <> 'group' and thread.pair is null)`;

/** The highest number that `thread` has given out. */
export const LAST_SEQ =
    'greatest(thread.erased_seq, (select max(seq) from messages where conversation_id = thread.id))';

export const MEMBERSHIP_COLUMNS = `thread.id, thread.kind, thread.restaurant_id, ${HAS_ENDED} as ended,
    own.member_id, own.role, own.since_seq, own.last_seq, own.read_seq, other.member_id as other_id`;

/** Each member as `own`, with their `thread`. */
export const OWN_THREADS = `conversation_members as own
    join conversations as thread on thread.id = own.conversation_id and not thread.hidden`;

/** `OWN_THREADS` with the thread's `other` member, unless it is a group. */
export const MEMBERSHIPS = `${OWN_THREADS}
    left join conversation_members as other
        on other.conversation_id = case when thread.kind <> 'group' then thread.id end
        and other.member_id <> own.member_id`;

/** Whether a member of `thread` has blocked someone else in it. */
export function memberBlocks(member: string, otherId: string): string {
    return `(case
        when thread.kind <> 'venue'
            then ${otherId} = any(${member}.blocked_guest_ids) or ${blockExists(`${member}.member_id`, otherId)}
        when ${member}.role = 'venue' then thread.guest_blocked_at is not null
        else ${blockExists(`${member}.member_id`, 'thread.restaurant_id', 'venue')}
    end is true)`;
}

export const PARTY_IS_BLOCKED = memberBlocks('own', 'other.member_id');

/** A guest's name is kept with their message, and a person's is looked up, since it can change. */
export function senderNameOf(message: string): string {
    return `coalesce(${message}.guest_name, (select display_name from users where users.id = ${message}.sender_id))`;
}

export function threadEnded(): Refusal {
    return new Refusal('FORBIDDEN', 'This conversation has ended.');
}

export function placeTakesNoMessages(): Refusal {
    return new Refusal('TIER_REQUIRED', PLACE_TAKES_NO_MESSAGES);
}

export function isClosed(thread: ThreadStanding): boolean {
    return thread.ended || (thread.kind === 'venue' && !takesMessages(thread));
}

export function threadNotFound(): Refusal {
    return new Refusal('NOT_FOUND', 'This conversation is no longer available.');
}

const ONE_MEMBERSHIP = `from ${MEMBERSHIPS} where thread.id = :id and own.member_id = :memberId`;
const FIND = `select ${MEMBERSHIP_COLUMNS} ${ONE_MEMBERSHIP}`;
const FIND_WITH_BLOCKS = `select ${MEMBERSHIP_COLUMNS}, ${PARTY_IS_BLOCKED} as blocks_other,
    ${memberBlocks('other', 'own.member_id')} as blocked_by_other ${ONE_MEMBERSHIP}`;

export async function findMembership(context: Context, key: MembershipKey): Promise<Membership | undefined> {
    return (await runPrepared<Membership>(context, FIND, key))[0];
}

type WithBlocks = Membership & {blocksOther: boolean; blockedByOther: boolean};

/** Someone else's thread is refused as if it didn't exist. */
export async function requireMembership(db: Knex, {id, memberId}: MembershipKey): Promise<WithBlocks> {
    const {rows} = await db.raw<RawResult<WithBlocks>>(FIND_WITH_BLOCKS, {id, memberId}).options({name: 'membership'});
    if (!rows[0]) {
        throw threadNotFound();
    }
    return rows[0];
}

/** Its `senderRole` is null when there is no message. */
export type LastMessageRow = Pick<MessageRow, 'senderId' | 'senderRole' | 'body' | 'removed'> &
    Pick<MemberRow, 'lastMessageAt' | 'unreadCount'>;

/** Memberships with their `last` message, and the person at the other end as `users`. */
export const WITH_LAST_MESSAGE = `${MEMBERSHIPS} left join users on users.id = other.member_id
    left join messages as last on last.conversation_id = own.conversation_id and last.seq = own.last_seq`;

// Columns are named, since a migration would break a prepared `own.*` in the processes that are still running.
export const LAST_MESSAGE_COLUMNS = `thread.id, ${isoText('own.last_message_at')} as last_message_at, own.unread_count,
    last.sender_id, last.sender_role, last.removed, case when last.removed then '' else last.body end as body`;

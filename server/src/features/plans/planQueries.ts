import type {KnownOfPlace, Needs, PlanState, PlanSummary, ReasonsByPlace, VotesByPlace} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import {isoText} from '../../platform/database/isoText';
import {asFields, jsonRows} from '../../platform/database/preparedReads';
import type {RawResult} from '../../platform/database/types';
import type {PersonRow} from '../accounts';
import {crewNamedFor} from '../crews';
import {blockExists} from '../friends';
import type {StoredPlan, Trouble, VoterRow} from './tables';

/** A member or, with no `userId`, a guest. */
export interface Voter extends PersonRow, Omit<VoterRow, 'planId' | 'position' | 'guestName' | 'startsAt'> {
    votes: VotesByPlace;
    reasons: ReasonsByPlace;
    /** The viewer has blocked this member. */
    blocked: boolean;
    inThread: boolean;
}

export interface PlanPlace extends KnownOfPlace {
    id: string;
    name: string;
    schedule: string;
    /** A voter's id. */
    suggestedBy: string | null;
    trouble: Trouble | null;
}

export interface PlanRow extends Omit<
    StoredPlan,
    'clientId' | 'state' | 'guestLinkSealed' | 'inherited' | 'createdAt'
> {
    state: PlanState;
    voters: Voter[];
    /** Both maps are keyed by the id of the person who gave the needs, who need not be in the plan. */
    planNeeds: Partial<Record<string, Needs>>;
    crewNeeds: Partial<Record<string, Needs>>;
    /** Those that are still listed, in the order in which they were added. */
    places: PlanPlace[];
    /** The winner, or places on an open ballot, that were unlisted and that the members haven't been notified of. */
    newlyUnlisted: Pick<PlanPlace, 'id' | 'name'>[];
    /** The viewer's unread messages in the plan's thread. */
    unreadCount: number | null;
    crew: PlanSummary['crew'];
}

/** A plan whose row this transaction has locked. */
export interface LockedPlan {
    context: Context;
    trx: Knex.Transaction;
    plan: PlanRow;
}

const threadMember = (memberId: string) =>
    `from conversation_members where conversation_id = plan.id and member_id = ${memberId}`;

const VOTERS = `
    select voter.id, user_id as "userId", guest_key as "guestKey", former_guest_key as "formerGuestKey",
        photo_id as "photoId", coalesce(display_name, guest_name) as "displayName",
        availability, rsvp, nudged_about as "nudgedAbout",
        coalesce(ballot.votes, '{}') as votes, coalesce(ballot.reasons, '{}') as reasons,
        ${blockExists(':viewerId', 'voter.user_id')} as blocked,
        user_id is not null or exists (select ${threadMember('voter.id')}) as "inThread"
    from plan_voters as voter left join users on users.id = user_id, lateral (
        select json_object_agg(restaurant_id, vote) as votes,
            json_object_agg(restaurant_id, reason) filter (where reason is not null) as reasons
        from plan_votes where voter_id = voter.id) as ballot
    where plan_id = plan.id order by position`;

const PLACES = `
    select place.id, place.name, schedule, suggested_by as "suggestedBy", trouble,
        coalesce(known.facts, '[]') as facts, known."priceLevel"
    from plan_places join restaurants as place on place.id = restaurant_id join search_rows using (id),
        json_to_record(cast(card as json)) as known (facts json, "priceLevel" integer)
    where plan_id = plan.id and place.status = 'live' order by plan_places.position`;

const NEWLY_UNLISTED = `
    select id, name from plan_places join restaurants on id = restaurant_id
    where plan_id = plan.id and status <> 'live' and trouble is distinct from 'unlisted'
        and (plan.state = 'open' or id = plan.winner_id)`;

const needsByOwner = (condition: string) =>
    `(select coalesce(json_object_agg(owner_id, needs), '{}') from applied_needs as applied where ${condition})`;

const PLAN_COLUMNS = `
    ${asFields('plan', ['id', 'organiserId', 'crewId', 'title', 'note', 'utcOffset', 'timeZone', 'times', 'hidden'])},
    ${asFields('plan', ['winnerPicked', 'finalCount', 'revision', 'guestLinkHash'])},
    ${isoText('starts_at')} as "startsAt", ${isoText('closes_at')} as "closesAt", winner.id as "winnerId",
    case when state <> 'closed' then state when winner.id is null then 'undecided' else 'decided' end as state,
    ${crewNamedFor('plan.crew_id', ':viewerId')} as crew,
    (select unread_count ${threadMember(':viewerId')}) as "unreadCount",
    ${jsonRows(VOTERS)} as voters, ${jsonRows(PLACES)} as places, ${jsonRows(NEWLY_UNLISTED)} as "newlyUnlisted",
    ${needsByOwner('applied.plan_id = plan.id')} as "planNeeds",
    ${needsByOwner('applied.crew_id = plan.crew_id')} as "crewNeeds"`;

/** Selects PlanRows for `:viewerId`. A winner that is no longer listed leaves its plan undecided. */
export function selectPlans(condition: string, ...moreColumns: string[]): string {
    return `
        select ${[PLAN_COLUMNS, ...moreColumns].join(', ')}
        from plans as plan left join restaurants as winner on winner.id = winner_id and winner.status = 'live'
        where ${condition}`;
}

const ONE_PLAN = selectPlans('plan.id = :id');

export async function loadPlan(db: Knex, id: string, viewerId: string | null = null): Promise<PlanRow | undefined> {
    // Named, because every vote reads it twice, and planning it costs more than running it.
    const {rows} = await db.raw<RawResult<PlanRow>>(ONE_PLAN, {id, viewerId}).options({name: 'one plan'});
    return rows[0];
}

/** Every write to a plan takes this lock, so they take turns on any number of servers. */
export async function lockPlan(trx: Knex.Transaction, id: string, viewerId?: string): Promise<PlanRow | undefined> {
    // The lock has its own statement: a read that waited for the lock would see the votes as they were before.
    await trx('plans').where({id}).forUpdate().select('id');
    return loadPlan(trx, id, viewerId);
}

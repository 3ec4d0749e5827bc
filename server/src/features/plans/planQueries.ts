import {Refusal, tallyVotes, type PlanState, type VotesByPlace} from '@sevenish/contract';
import type {PersonRow} from '../accounts';
import {blockExists} from '../friends';
import type {StoredPlan} from './tables';

export interface Voter extends PersonRow {
    /** Null for a guest. */
    userId: string | null;
    guestKey: string | null;
    votes: VotesByPlace;
    /** The one for whom the plan was read has blocked this member. */
    blocked: boolean;
}

export interface PlanPlace {
    id: string;
    name: string;
    /** A voter's id. */
    suggestedBy: string | null;
}

export interface PlanRow extends Omit<StoredPlan, 'clientId' | 'state' | 'guestLinkSealed' | 'createdAt'> {
    state: PlanState;
    voters: Voter[];
    /** Those that are still listed, in the order in which they were added. */
    places: PlanPlace[];
}

const VOTERS = `
    select voter.id, user_id as "userId", guest_key as "guestKey", photo_id as "photoId",
        coalesce(display_name, guest_name) as "displayName",
        (select coalesce(json_object_agg(restaurant_id, vote), '{}') from plan_votes where voter_id = voter.id) as votes,
        ${blockExists(':viewerId', 'voter.user_id')} as blocked
    from plan_voters as voter left join users on users.id = user_id
    where plan_id = plan.id order by position`;

const PLACES = `
    select id, name, suggested_by as "suggestedBy"
    from plan_places join restaurants on id = restaurant_id
    where plan_id = plan.id and status = 'live' order by position`;

export const jsonRows = (query: string) => `to_json(array(select item from (${query}) as item))`;

/** Selects PlanRows for `:viewerId`. A winner that is no longer listed leaves its plan undecided. */
export function selectPlans(condition: string, ...moreColumns: string[]): string {
    return `
        select plan.id, organiser_id, title, starts_at, closes_at, utc_offset, hidden, winner.id as winner_id,
            case when state <> 'closed' then state when winner.id is null then 'undecided' else 'decided' end as state,
            winner_picked, guest_link_hash,
            ${[`${jsonRows(VOTERS)} as voters`, `${jsonRows(PLACES)} as places`, ...moreColumns].join(', ')}
        from plans as plan left join restaurants as winner on winner.id = winner_id and winner.status = 'live'
        where ${condition}`;
}

export function memberOf({voters}: PlanRow, userId: string): Voter | undefined {
    return voters.find(voter => voter.userId === userId);
}

/** To a stranger, a plan looks the same as one that doesn't exist. */
export function requireMember<P extends PlanRow>(plan: P | undefined, userId: string): {plan: P; me: Voter} {
    const me = plan && memberOf(plan, userId);
    if (!plan || plan.hidden || !me) {
        throw new Refusal('UNKNOWN_PLAN', 'This plan is no longer here, or you aren’t in it.');
    }
    return {plan, me};
}

export function userIdsOf(voters: Pick<Voter, 'userId'>[]): string[] {
    return voters.flatMap(({userId}) => userId ?? []);
}

export function placeIn({places}: PlanRow, placeId: string | null): PlanPlace | undefined {
    return places.find(({id}) => id === placeId);
}

export function hasVoted({places}: PlanRow, {votes}: Voter): boolean {
    return places.every(({id}) => id in votes);
}

export function isOrganiser({organiserId}: PlanRow, voter: Voter | undefined): boolean {
    return voter?.userId === organiserId;
}

export function talliedPlaces({places, voters}: PlanRow) {
    return places.map(place => ({...place, tally: tallyVotes(voters, place.id), hoursByTime: ['unknown' as const]}));
}

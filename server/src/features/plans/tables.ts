import type {CastVote, MealStart, Needs, ReasonCounts, Rsvp, Tally} from '@sevenish/contract';
import type {Table} from '../../platform/database/types';

export interface Count {
    /** By the place's id. */
    tallies: Partial<Record<string, Tally & {reasons?: ReasonCounts}>>;
    /** How many people each time suits. */
    suited: Partial<Record<string, number>>;
    votedCount: number;
    voterCount: number;
    /** The place that would have won but for someone's needs. It is erased with them. */
    passedOverId?: string;
}

export interface StoredPlan {
    id: string;
    organiserId: string;
    /** The organiser took the plan over from someone else. */
    inherited: boolean;
    clientId: string | null;
    crewId: string | null;
    title: string;
    note: string | null;
    timeZone: string;
    /** Earliest first. */
    times: MealStart[];
    startsAt: string;
    closesAt: string;
    utcOffset: number;
    state: 'open' | 'closed' | 'cancelled';
    winnerId: string | null;
    winnerPicked: boolean;
    finalCount: Count | null;
    revision: number;
    guestLinkHash: string | null;
    guestLinkSealed: string | null;
    hidden: boolean;
    createdAt: string;
}

export interface VoterRow {
    id: string;
    planId: string;
    position: number;
    userId: string | null;
    guestName: string | null;
    guestKey: string | null;
    formerGuestKey: string | null;
    startsAt: string;
    /** Whether each time suits them. One that they haven't answered for is missing. */
    availability: Partial<Record<string, boolean>>;
    rsvp: Rsvp | null;
    nudgedAbout: 'vote' | 'rsvp' | null;
}

export type Trouble = 'closed' | 'unlisted';

interface PlanPlaceRow {
    planId: string;
    restaurantId: string;
    position: number;
    suggestedBy: string | null;
    trouble: Trouble | null;
}

interface RequestRow {
    planId: string;
    userId: string;
    position: number;
    /** The guest whose personal link they came with. */
    guestId: string | null;
    declined: boolean;
}

interface VoteRow extends CastVote {
    voterId: string;
    planId: string;
}

/** For a plan or for a crew. */
export interface NeedsCopy {
    /** A user's id, or a guest's. */
    ownerId: string;
    planId: string | null;
    crewId: string | null;
    /** Empty needs are stored only to keep the person's crew needs out of one plan. */
    needs: Needs;
}

declare module 'knex/types/tables' {
    interface Tables {
        plans: Table<StoredPlan, {times: string}>;
        planRequests: Table<RequestRow>;
        planVoters: Table<VoterRow>;
        planPlaces: Table<PlanPlaceRow>;
        planVotes: Table<VoteRow>;
        appliedNeeds: Table<NeedsCopy>;
    }
}

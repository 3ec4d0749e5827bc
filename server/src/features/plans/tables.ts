import type {CastVote} from '@sevenish/contract';
import type {Table} from '../../platform/database/types';

export interface StoredPlan {
    id: string;
    organiserId: string;
    clientId: string | null;
    title: string;
    startsAt: string;
    closesAt: string;
    utcOffset: number;
    state: 'open' | 'closed' | 'cancelled';
    winnerId: string | null;
    winnerPicked: boolean;
    guestLinkHash: string | null;
    guestLinkSealed: string | null;
    hidden: boolean;
    createdAt: string;
}

interface VoterRow {
    id: string;
    planId: string;
    position: number;
    userId: string | null;
    guestName: string | null;
    guestKey: string | null;
    startsAt: string;
}

interface PlanPlaceRow {
    planId: string;
    restaurantId: string;
    position: number;
    suggestedBy: string | null;
}

interface VoteRow extends CastVote {
    voterId: string;
    planId: string;
}

declare module 'knex/types/tables' {
    interface Tables {
        plans: Table<StoredPlan>;
        planVoters: Table<VoterRow>;
        planPlaces: Table<PlanPlaceRow>;
        planVotes: Table<VoteRow>;
    }
}

import {
    mealHoursOf,
    rankByVotes,
    type BallotPlace,
    type Plan,
    type PlanSummary,
    type PlanVoter,
} from '@sevenish/contract';
import {keyBy, partition} from 'es-toolkit';
import type {Context} from '../../platform/context';
import {toPerson} from '../accounts';
import {readSchedule, toPlaceCard, type CardRow} from '../places';
import {hasVoted, isOrganiser, placeIn, talliedPlaces, type PlanPlace, type PlanRow, type Voter} from './planQueries';
import {hasPlaceToSpare, mayRemovePlace} from './voting/ballotService';

export interface PlanWithCards extends PlanRow {
    cards: (CardRow & {special: string | null})[];
}

export function runnerUpOf(plan: PlanRow): PlanPlace | undefined {
    return plan.winnerId ? rankByVotes(talliedPlaces(plan)).find(({id}) => id !== plan.winnerId) : undefined;
}

export function toPlanSummary(plan: PlanRow, viewer: Voter | undefined): PlanSummary {
    const {id, title, startsAt, closesAt, utcOffset, state, winnerId, voters} = plan;
    return {
        id,
        title,
        startsAt,
        closesAt,
        utcOffset,
        state,
        winnerId,
        timeCount: 1,
        over: false,
        revision: 0,
        conversationId: id,
        headcount: 0,
        myRsvp: null,
        unreadCount: 0,
        winnerName: placeIn(plan, winnerId)?.name ?? null,
        voterCount: voters.length,
        votedCount: voters.filter(voter => hasVoted(plan, voter)).length,
        isOrganiser: isOrganiser(plan, viewer),
        hasVoted: viewer !== undefined && hasVoted(plan, viewer),
    };
}

function toBallot(plan: PlanWithCards, viewer: Voter | undefined, now: Date): BallotPlace[] {
    const cards = keyBy(plan.cards, ({facts}) => facts.id);
    const canShrink = plan.state === 'open' && hasPlaceToSpare(plan);
    return talliedPlaces(plan).map(place => {
        const stored = cards[place.id]!;
        return {
            ...toPlaceCard(stored, now),
            mealHours: mealHoursOf(readSchedule(stored.schedule), plan.startsAt),
            hoursByTime: [mealHoursOf(readSchedule(stored.schedule), plan.startsAt)],
            special: stored.special,
            tally: place.tally,
            myVote: viewer?.votes[place.id] ?? null,
            removable: canShrink && viewer !== undefined && mayRemovePlace(plan, viewer, place),
        };
    });
}

/** The viewer is undefined for someone who holds the guest link and hasn't joined. */
export function toPlan(context: Context, plan: PlanWithCards, viewer: Voter | undefined): Plan {
    const toVoter = (voter: Voter): PlanVoter => ({
        ...toPerson({...voter, id: voter.userId ?? voter.id}),
        hasVoted: hasVoted(plan, voter),
        rsvp: null,
        awaited: !hasVoted(plan, voter),
        nudged: false,
    });
    const visible = plan.voters.filter(({blocked}) => !blocked);
    const [members, guests] = partition(visible, ({userId}) => userId !== null);
    return {
        ...toPlanSummary(plan, viewer),
        organiserId: members.find(member => isOrganiser(plan, member))?.userId ?? null,
        members: members.map(toVoter),
        guests: guests.map(guest => ({...toVoter(guest), inThread: false})),
        note: null,
        timeZone: 'UTC',
        times: [{startsAt: plan.startsAt, utcOffset: plan.utcOffset, count: 0, suitsMe: false}],
        hasAnsweredTimes: false,
        maybeCount: 0,
        unansweredCount: plan.voters.length,
        joinRequests: [],
        canNudge: false,
        hasGuestLink: plan.guestLinkHash !== null,
        places: toBallot(plan, viewer, context.clock.now()),
        winnerPicked: plan.winnerPicked,
        runnerUpId: runnerUpOf(plan)?.id ?? null,
    };
}

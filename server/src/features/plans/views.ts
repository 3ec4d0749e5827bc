import {
    firstNameOf,
    headcountOf,
    isOver,
    NO_NEEDS,
    rankByVotes,
    type BallotPlace,
    type JoinRequest,
    type Needs,
    type Plan,
    type PlanSummary,
    type PlanVoter,
} from '@sevenish/contract';
import {keyBy, partition} from 'es-toolkit';
import type {Context} from '../../platform/context';
import {toPerson, type PersonRow} from '../accounts';
import {toPlaceCard, type CardRow} from '../places';
import {guestNamed} from './guests/names';
import {needsOf, ownerIdOf, pooledNeedsOf} from './needs/pooling';
import type {PlanRow, Voter} from './planQueries';
import {
    countedTimes,
    hasAnsweredTimes,
    hasVoted,
    hoursAt,
    isAwaited,
    isOrganiser,
    isStillOn,
    placeIn,
    questionOf,
    stillToNudge,
    talliedPlaces,
    turnoutOf,
} from './rules';
import {hasPlaceToSpare, mayRemovePlace} from './voting/ballotService';

type Asker = PersonRow & {guestId: string | null};

export interface PlanWithCards extends PlanRow {
    cards: (CardRow & {special: string | null})[];
    /** Empty unless the plan was read for its organiser. */
    requests?: Asker[];
}

export function toPlanSummary({clock}: Context, plan: PlanRow, viewer: Voter | undefined): PlanSummary {
    const {id, title, startsAt, closesAt, utcOffset, state, revision, winnerId} = plan;
    const {voterCount, votedCount} = turnoutOf(plan);
    return {
        id,
        title,
        startsAt,
        closesAt,
        utcOffset,
        timeCount: plan.times.length,
        state,
        over: isOver(plan, clock.now()),
        revision,
        conversationId: id,
        crew: plan.crew,
        headcount: headcountOf(plan.voters),
        winnerId,
        winnerName: placeIn(plan, winnerId)?.name ?? null,
        voterCount,
        votedCount,
        isOrganiser: isOrganiser(plan, viewer),
        hasVoted: viewer !== undefined && hasVoted(plan, viewer),
        myRsvp: viewer?.rsvp ?? null,
        unreadCount: plan.unreadCount ?? 0,
    };
}

function toBallot(plan: PlanWithCards, viewer: Voter | undefined, needs: Needs, now: Date): BallotPlace[] {
    const cards = keyBy(plan.cards, ({facts}) => facts.id);
    const chosenTime = plan.times.findIndex(({startsAt}) => startsAt === plan.startsAt);
    return talliedPlaces(plan, needs).map(place => ({
        mealHours: place.hoursByTime[chosenTime] ?? hoursAt(place, [plan])[0]!,
        hoursByTime: place.hoursByTime,
        special: cards[place.id]!.special,
        fit: place.fit,
        fitNotes: place.fitNotes,
        tally: place.tally,
        reasonCounts: place.reasonCounts,
        myVote: viewer?.votes[place.id] ?? null,
        myReason: viewer?.reasons[place.id] ?? null,
        removable: hasPlaceToSpare(plan) && viewer !== undefined && mayRemovePlace(plan, viewer, place),
        ...toPlaceCard(cards[place.id]!, now),
    }));
}

/** The place that was passed over may since have been merged with the winner. */
function passedOverIdOf({finalCount, winnerId, winnerPicked}: PlanRow): string | null {
    const id = finalCount?.passedOverId ?? null;
    return winnerPicked || id === winnerId ? null : id;
}

function toJoinRequest(plan: PlanRow, asker: Asker): JoinRequest {
    return {...toPerson(asker), likelyGuestId: asker.guestId ?? guestNamed(plan, firstNameOf(asker))?.id ?? null};
}

/** The viewer is undefined for someone who holds the guest link and hasn't joined. */
export function toPlan(context: Context, plan: PlanWithCards, viewer: Voter | undefined): Plan {
    const summary = toPlanSummary(context, plan, viewer);
    const isOn = isStillOn(context, plan);
    const toVoter = (voter: Voter): PlanVoter => ({
        hasVoted: hasVoted(plan, voter),
        rsvp: voter.rsvp,
        awaited: isOn && isAwaited(plan, voter),
        nudged: voter.nudgedAbout === questionOf(plan),
        ...toPerson({id: voter.userId ?? voter.id, displayName: voter.displayName, photoId: voter.photoId}),
    });
    // An organiser must see whom they have blocked, or they couldn't remove them.
    const visible = plan.voters.filter(({blocked}) => !blocked || summary.isOrganiser);
    const [members, guests] = partition(visible, ({userId}) => userId !== null);
    // A crew's needs outlast its plans, and mustn't go on showing in them.
    const showsNeeds = isOn && viewer !== undefined;
    const places = toBallot(plan, viewer, showsNeeds ? pooledNeedsOf(plan) : NO_NEEDS, context.clock.now());
    return {
        note: plan.note,
        timeZone: plan.timeZone,
        times: countedTimes(plan).map(time => ({...time, suitsMe: viewer?.availability[time.startsAt] ?? false})),
        hasAnsweredTimes: viewer !== undefined && hasAnsweredTimes(plan, viewer),
        maybeCount: headcountOf(plan.voters, 'maybe'),
        unansweredCount: plan.voters.filter(({rsvp}) => !rsvp).length,
        organiserId: members.find(member => isOrganiser(plan, member))?.userId ?? null,
        members: members.map(toVoter),
        guests: guests.map(guest => ({inThread: guest.inThread, ...toVoter(guest)})),
        joinRequests: isOn && plan.requests ? plan.requests.map(asker => toJoinRequest(plan, asker)) : [],
        canNudge: summary.isOrganiser && isOn && stillToNudge(plan).length > 0,
        hasGuestLink: plan.guestLinkHash !== null,
        places,
        winnerPicked: plan.winnerPicked,
        runnerUpId: (plan.winnerId && rankByVotes(places).find(({id}) => id !== plan.winnerId)?.id) ?? null,
        passedOverId: showsNeeds ? passedOverIdOf(plan) : null,
        myNeeds: showsNeeds ? needsOf(plan, ownerIdOf(viewer)) : null,
        ...summary,
    };
}

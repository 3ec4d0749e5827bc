import {randomUUID} from 'node:crypto';
import {planSummarySchema, type BallotPlace, type Person, type Plan, type PlanGuest} from '@sevenish/contract';
import {withAnswer} from '../../src/entities/planAnswers';
import {ME} from './accounts';
import {aPerson} from './chat';
import {onePage, type FakeRoutes} from './fakeServer';
import {needsRoutes} from './needs';
import {aCard} from './places';

const inHours = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString();

export function aBallotPlace(name: string, changes: Partial<BallotPlace> = {}): BallotPlace {
    const tally = {yes: 0, fine: 0, no: 0};
    return {
        ...aCard({name}),
        mealHours: 'open',
        hoursByTime: ['open'],
        special: null,
        tally,
        fit: 'yes',
        fitNotes: [],
        reasonCounts: {},
        myVote: null,
        myReason: null,
        removable: false,
        ...changes,
    };
}

export function aVoter(person: Person, changes: Partial<PlanGuest> = {}) {
    return {...person, hasVoted: false, rsvp: null, awaited: true, nudged: false, ...changes};
}

/** An open plan of Mara's with three places, in which nobody has voted. */
export function aPlan(changes: Partial<Plan> = {}): Plan {
    const members = [aPerson('Mara'), {...aPerson(ME.displayName), id: ME.id}];
    const id = randomUUID();
    return {
        id,
        conversationId: id,
        crew: null,
        title: 'Friday dinner',
        startsAt: inHours(3),
        closesAt: inHours(2),
        utcOffset: 0,
        timeZone: 'UTC',
        times: [{startsAt: inHours(3), utcOffset: 0, count: 0, suitsMe: false}],
        timeCount: 1,
        hasAnsweredTimes: false,
        note: null,
        over: false,
        revision: 0,
        unreadCount: 0,
        myRsvp: null,
        headcount: 0,
        maybeCount: 0,
        unansweredCount: 2,
        joinRequests: [],
        canNudge: false,
        state: 'open',
        winnerId: null,
        winnerName: null,
        winnerPicked: false,
        runnerUpId: null,
        passedOverId: null,
        myNeeds: null,
        voterCount: 2,
        votedCount: 0,
        isOrganiser: false,
        hasVoted: false,
        organiserId: members[0].id,
        members: members.map(member => aVoter(member)),
        guests: [],
        hasGuestLink: false,
        places: ['Night Owl', 'Casa Colibrí', 'Greenhouse'].map(name => aBallotPlace(name)),
        ...changes,
    };
}

/** Serves one plan, which a test may change in place. */
export function planRoutes(plan: Plan): FakeRoutes {
    return {
        ...needsRoutes(plan),
        getPlan: () => plan,
        listPlans: () => onePage([planSummarySchema.cast(plan, {stripUnknown: true})]),
        voteInPlan: vote => Object.assign(plan, withAnswer(plan, {kind: 'vote', ...vote})),
        setPlanAvailability: ({times}) => Object.assign(plan, withAnswer(plan, {kind: 'times', times})),
        setPlanRsvp: ({answer, extra = 0}) => Object.assign(plan, withAnswer(plan, {kind: 'rsvp', answer, extra})),
    };
}

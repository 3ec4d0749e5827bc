import {randomUUID} from 'node:crypto';
import {planSummarySchema, type BallotPlace, type Plan} from '@sevenish/contract';
import {withVote} from '../../src/entities/planVotes';
import {ME} from './accounts';
import {aPerson} from './chat';
import {onePage, type FakeRoutes} from './fakeServer';
import {aCard} from './places';

const inHours = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString();

export function aBallotPlace(name: string, changes: Partial<BallotPlace> = {}): BallotPlace {
    const tally = {yes: 0, fine: 0, no: 0};
    return {...aCard({name}), mealHours: 'open', special: null, tally, myVote: null, removable: false, ...changes};
}

/** An open plan of Mara's with three places, in which nobody has voted. */
export function aPlan(changes: Partial<Plan> = {}): Plan {
    const members = [aPerson('Mara'), {...aPerson(ME.displayName), id: ME.id}];
    return {
        id: randomUUID(),
        title: 'Friday dinner',
        startsAt: inHours(3),
        closesAt: inHours(2),
        utcOffset: 0,
        state: 'open',
        winnerId: null,
        winnerName: null,
        winnerPicked: false,
        runnerUpId: null,
        voterCount: 2,
        votedCount: 0,
        isOrganiser: false,
        hasVoted: false,
        organiserId: members[0].id,
        members: members.map(member => ({...member, hasVoted: false})),
        guests: [],
        hasGuestLink: false,
        places: ['Night Owl', 'Casa Colibrí', 'Greenhouse'].map(name => aBallotPlace(name)),
        ...changes,
    };
}

/** Serves one plan, which a test may change in place. */
export function planRoutes(plan: Plan): FakeRoutes {
    return {
        getPlan: () => plan,
        listPlans: () => onePage([planSummarySchema.cast(plan, {stripUnknown: true})]),
        voteInPlan: vote => Object.assign(plan, withVote(plan, vote)),
    };
}

import {
    headcountOf,
    moveOne,
    type Availability,
    type BallotPlace,
    type CastVote,
    type Plan,
    type Rsvp,
    type RsvpAnswer,
} from '@sevenish/contract';
import type {Tone} from '../styles/tones';

export type Answer = ({kind: 'vote'} & CastVote) | ({kind: 'times'} & Availability) | ({kind: 'rsvp'} & Rsvp);

/** An answer that the server doesn't have. */
export interface UnsentAnswer {
    planId: string;
    planTitle: string;
    answer: Answer;
    givenAt: number;
    /** Sending failed on the connection or the server, and will be tried again. */
    waiting?: boolean;
    /** The server refused the answer. It is kept until the person has read why. */
    refusal?: {late: boolean; message: string};
}

export const WAITING_LABEL = 'Waiting to send';

const questionOf = (answer: Answer) => (answer.kind === 'vote' ? answer.restaurantId : answer.kind);

export function replaces(later: UnsentAnswer, earlier: UnsentAnswer): boolean {
    return later.planId === earlier.planId && questionOf(later.answer) === questionOf(earlier.answer);
}

/** `question` is a place's id, "times" or "rsvp". */
export function isWaiting(unsent: UnsentAnswer[], question: string): boolean {
    return unsent.some(({answer, waiting}) => waiting && questionOf(answer) === question);
}

/** The label on the row of a plan that has such answers. */
export function markOfUnsent(unsent: UnsentAnswer[]): {title: string; tone: Tone} | undefined {
    if (unsent.some(({refusal}) => refusal)) {
        return {title: 'Not counted', tone: 'danger'};
    }
    return unsent.some(({waiting}) => waiting) ? {title: WAITING_LABEL, tone: 'notice'} : undefined;
}

/** "Your vote came too late. Voting has closed." */
export function refusalLine(refused: UnsentAnswer[]): string {
    const {refusal} = refused.at(-1)!;
    const noun = refused.every(({answer}) => answer.kind === 'vote') ? 'vote' : 'answer';
    const fate = refusal?.late ? 'came too late' : 'couldn’t be counted';
    return `Your ${noun}${refused.length > 1 ? 's' : ''} ${fate}. ${refusal?.message}`;
}

function withMyVote(place: BallotPlace, {vote, reason = null}: CastVote): BallotPlace {
    const tally = moveOne(place.tally, place.myVote, vote);
    const reasonCounts = moveOne(place.reasonCounts, place.myReason, reason);
    return {...place, tally, reasonCounts, myVote: vote, myReason: reason};
}

function withVote(plan: Plan, vote: CastVote): Plan {
    return {
        ...plan,
        places: plan.places.map(place => (place.id === vote.restaurantId ? withMyVote(place, vote) : place)),
    };
}

function withTimes(plan: Plan, {times: suiting}: Availability): Plan {
    const times = plan.times.map(time => {
        const suitsMe = suiting.includes(time.startsAt);
        return {...time, suitsMe, count: time.count + Number(suitsMe) - Number(time.suitsMe)};
    });
    return {...plan, times, hasAnsweredTimes: true};
}

function withRsvp(plan: Plan, {answer, extra}: Rsvp): Plan {
    const myRsvp = {answer, extra};
    const gain = (of: RsvpAnswer) => headcountOf([{rsvp: myRsvp}], of) - headcountOf([{rsvp: plan.myRsvp}], of);
    return {
        ...plan,
        myRsvp,
        headcount: plan.headcount + gain('going'),
        maybeCount: plan.maybeCount + gain('maybe'),
        unansweredCount: plan.unansweredCount - Number(!plan.myRsvp),
    };
}

/** The plan with the viewer's answer counted. Safe to apply twice. A closed vote's tally doesn't change. */
export function withAnswer(plan: Plan, answer: Answer): Plan {
    if (answer.kind === 'rsvp') {
        return withRsvp(plan, answer);
    }
    const isOpen = plan.state === 'open';
    if (answer.kind === 'times') {
        return isOpen ? withTimes(plan, answer) : plan;
    }
    const onlyGivesReason = plan.places.some(({id, myVote}) => id === answer.restaurantId && myVote === answer.vote);
    return isOpen || onlyGivesReason ? withVote(plan, answer) : plan;
}

import {
    countOf,
    isOverdue,
    MEAL_HOURS_LABELS,
    type BallotPlace,
    type PlaceCard,
    type Plan,
    type PlanSummary,
} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import type {Tone} from '../styles/tones';
import {spokenPlace} from './placeWording';

const MOST_NAMED = 2;

/** The plan can't finish until the viewer votes, or picks as its organiser. */
export function awaitsViewer({state, hasVoted, isOrganiser}: PlanSummary): boolean {
    return state === 'open' ? !hasVoted : state === 'undecided' && isOrganiser;
}

/** The label on a plan's row. */
export function markOf(plan: PlanSummary, now: Date): {title: string; tone: Tone} {
    if (isOverdue(plan, now)) {
        return {title: 'Voting closed', tone: 'neutral'};
    }
    if (awaitsViewer(plan)) {
        return {title: plan.state === 'open' ? 'Vote now' : 'Your pick', tone: 'brand'};
    }
    const titles = {
        open: `${plan.votedCount} of ${plan.voterCount} voted`,
        undecided: 'Voting closed',
        decided: 'Decided',
        cancelled: 'Cancelled',
    };
    return {title: titles[plan.state], tone: plan.state === 'decided' ? 'open' : 'neutral'};
}

/** "Waiting for you, Ana Adler and 2 others". Someone behind a block is only ever among the others. */
export function waitingLine(plan: Plan, myId: string): string {
    const others = [...plan.members, ...plan.guests].filter(({id, hasVoted}) => !hasVoted && id !== myId);
    const names = compact([!plan.hasVoted && 'you', ...others.map(({displayName}) => displayName)]).slice(
        0,
        MOST_NAMED,
    );
    const unnamed = plan.voterCount - plan.votedCount - names.length;
    const awaited = compact([...names, unnamed > 0 && countOf(unnamed, 'other')]);
    const last = awaited.pop();
    return last ? `Waiting for ${compact([awaited.join(', '), last]).join(' and ')}` : 'Everyone has voted';
}

/** How the vote will end. */
export function closingRule({hasGuestLink, isOrganiser}: Plan): string {
    return hasGuestLink
        ? `Guests can still join, so voting runs to the deadline unless ${isOrganiser ? 'you close' : 'the organiser closes'} it.`
        : 'Voting closes as soon as everyone has answered.';
}

/** What someone who is invited now comes into. */
export function invitationRule({state, winnerName}: Plan): string {
    return state === 'open'
        ? 'They can still vote, and the votes so far stay.'
        : `Voting has closed, so they’re invited to ${winnerName ?? 'the place that you pick'}.`;
}

export type PlaceAtMeal = PlaceCard & Partial<Pick<BallotPlace, 'mealHours' | 'special'>>;

/** All that a plan shows of a place, for a screen reader. */
export function spokenMealPlace(place: PlaceAtMeal, distance: string | undefined, standing?: string): string {
    const {mealHours, special} = place;
    const hours = {kind: mealHours ?? 'unknown', label: mealHours ? MEAL_HOURS_LABELS[mealHours] : ''};
    return compact([spokenPlace({...place, featured: false}, hours, distance), special, standing]).join(', ');
}

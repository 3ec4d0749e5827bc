import {
    formatMealTime,
    isOverdue,
    MEAL_HOURS_LABELS,
    type BallotPlace,
    type PlaceCard,
    type Plan,
    type PlanSummary,
} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import type {Tone} from '../styles/tones';
import {countOf} from './contributionWording';
import {spokenPlace} from './placeWording';

const MOST_NAMED = 2;

/** What a plan's row says besides its title. */
export function describePlan(plan: PlanSummary, now: Date): {line: string; mark: {title: string; tone: Tone}} {
    const line = compact([formatMealTime(plan, now), plan.winnerName]).join(' · ');
    const marked = (title: string, tone: Tone = 'neutral') => ({line, mark: {title, tone}});
    if (isOverdue(plan, now)) {
        return marked('Voting closed');
    }
    switch (plan.state) {
        case 'open':
            return plan.hasVoted
                ? marked(`${plan.votedCount} of ${plan.voterCount} voted`)
                : marked('Vote now', 'brand');
        case 'undecided':
            return plan.isOrganiser ? marked('Your pick', 'brand') : marked('Voting closed');
        case 'decided':
            return marked('Decided', 'open');
        case 'cancelled':
            return marked('Cancelled');
    }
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

export type PlaceAtMeal = PlaceCard & Partial<Pick<BallotPlace, 'mealHours' | 'special'>>;

/** All that a plan shows of a place, for a screen reader. */
export function spokenMealPlace(place: PlaceAtMeal, distance: string | undefined, standing?: string): string {
    const {mealHours, special} = place;
    const hours = {kind: mealHours ?? 'unknown', label: mealHours ? MEAL_HOURS_LABELS[mealHours] : ''};
    return compact([spokenPlace({...place, featured: false}, hours, distance), special, standing]).join(', ');
}

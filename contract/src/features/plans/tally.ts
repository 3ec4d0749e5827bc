import {number, object, type InferType} from 'yup';
import type {Fit} from './fit';

export const VOTES = ['yes', 'fine', 'no'] as const;
export type Vote = (typeof VOTES)[number];

export const MEAL_HOURS = ['open', 'closed', 'unknown'] as const;
export type MealHours = (typeof MEAL_HOURS)[number];

/** One person's votes, by the place's id. */
export type VotesByPlace = Partial<Record<string, Vote>>;

export const tallySchema = object({yes: number().required(), fine: number().required(), no: number().required()});
export type Tally = InferType<typeof tallySchema>;

export function tallyVotes(voters: readonly {votes: VotesByPlace}[], placeId: string): Tally {
    const tally = {yes: 0, fine: 0, no: 0};
    for (const {votes} of voters) {
        const vote = votes[placeId];
        if (vote) {
            tally[vote]++;
        }
    }
    return tally;
}

/** The counts after one person has gone from one answer to another. */
export function moveOne<C extends Partial<Record<string, number>>>(
    counts: C,
    from: string | null,
    to: string | null,
): C {
    const add = (before: C, answer: string | null, step: number) =>
        answer ? {...before, [answer]: (before[answer] ?? 0) + step} : before;
    return add(add(counts, from, -1), to, 1);
}

const suited = ({yes, fine}: Tally) => yes + fine;

/** Best first. Pass the places in the order in which they were added, since that settles a tie. */
export function rankByVotes<T extends {tally: Tally}>(places: readonly T[]): T[] {
    return [...places].sort(({tally: a}, {tally: b}) => suited(b) - suited(a) || a.no - b.no || b.yes - a.yes);
}

export function isClosedThroughout(hoursByTime: readonly MealHours[]): boolean {
    return hoursByTime.every(hours => hours === 'closed');
}

interface Contender {
    tally: Tally;
    hoursByTime: MealHours[];
    fit: Fit;
}

const isLiked = ({tally}: Contender) => suited(tally) > 0;

function rankOpen<T extends Contender>(places: readonly T[]): T[] {
    return rankByVotes(places).filter(({hoursByTime}) => !isClosedThroughout(hoursByTime));
}

/**
 * The place that would win now. It needs a Yes or a Fine, and must not be closed at every time on offer. A place that
 * fails someone's needs ranks last, and can't win while another suits everyone, even one that nobody voted for.
 */
export function leaderOf<T extends Contender>(places: readonly T[]): T | undefined {
    const open = rankOpen(places);
    const liked = open.filter(isLiked);
    return liked.find(({fit}) => fit !== 'no') ?? (open.some(({fit}) => fit === 'yes') ? undefined : liked[0]);
}

/** The place that would win if nobody had needs. */
export function passedOverIn<T extends Contender>(places: readonly T[]): T | undefined {
    const favourite = rankOpen(places).find(isLiked);
    return favourite === leaderOf(places) ? undefined : favourite;
}

/** The time that suits the most, then the earliest, leaving out those at which the place is known to be closed. */
export function bestTime<T extends {startsAt: string; count: number}>(
    times: readonly T[],
    hoursByTime: readonly MealHours[] = [],
): T | undefined {
    return times
        .filter((_time, index) => hoursByTime[index] !== 'closed')
        .sort((a, b) => b.count - a.count || Date.parse(a.startsAt) - Date.parse(b.startsAt))[0];
}

import {number, object, type InferType} from 'yup';

export const VOTES = ['yes', 'fine', 'no'] as const;
export type Vote = (typeof VOTES)[number];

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

const suited = ({yes, fine}: Tally) => yes + fine;

/** Best first. Pass the places in the order in which they were added, since that settles a tie. */
export function rankByVotes<T extends {tally: Tally}>(places: readonly T[]): T[] {
    return [...places].sort(({tally: a}, {tally: b}) => suited(b) - suited(a) || a.no - b.no || b.yes - a.yes);
}

/** The place that would win now. There is none until some place suits somebody. */
export function leaderOf<T extends {tally: Tally}>(places: readonly T[]): T | undefined {
    return rankByVotes(places).find(({tally}) => suited(tally) > 0);
}

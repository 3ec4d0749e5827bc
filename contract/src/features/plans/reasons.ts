import {number, object, type InferType} from 'yup';

/** Why someone answered No. */
export const REASON_LABELS = {too_far: 'Too far', too_dear: 'Too pricey', nothing_for_me: 'Nothing for me'} as const;

export type VoteReason = keyof typeof REASON_LABELS;

export const VOTE_REASONS = Object.keys(REASON_LABELS) as VoteReason[];

export const REASON_QUESTION = 'Add a reason? It’s anonymous, but others may guess.';

/** One person's reasons, by the place's id. */
export type ReasonsByPlace = Partial<Record<string, VoteReason>>;

/** A reason that nobody gave is left out. */
export const reasonCountsSchema = object({too_far: number(), too_dear: number(), nothing_for_me: number()});
export type ReasonCounts = InferType<typeof reasonCountsSchema>;

export function tallyReasons(voters: readonly {reasons: ReasonsByPlace}[], placeId: string): ReasonCounts {
    const counts: ReasonCounts = {};
    for (const {reasons} of voters) {
        const reason = reasons[placeId];
        if (reason) {
            counts[reason] = (counts[reason] ?? 0) + 1;
        }
    }
    return counts;
}

/** "Why not: too far (2), too pricey (1)", or nothing. */
export function formatReasons(counts: ReasonCounts): string {
    const given = VOTE_REASONS.filter(reason => counts[reason]);
    const parts = given.map(reason => `${REASON_LABELS[reason].toLowerCase()} (${counts[reason]})`);
    return parts.length > 0 ? `Why not: ${parts.join(', ')}` : '';
}

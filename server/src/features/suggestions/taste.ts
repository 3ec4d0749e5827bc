import {clamp, sumBy} from 'es-toolkit';

/** What one group has made of one place. */
export interface Taste {
    onCrewList?: boolean;
    /** How it did the last time that it was on their ballot. */
    runnerUp?: boolean;
    votedDown?: boolean;
    justWent?: boolean;
    /** `by` is a first name, or "You". */
    ratings?: {by: string; stars: number}[];
}

/** By the place's id. */
export type Tastes = ReadonlyMap<string, Taste>;

const POINTS = {onCrewList: 6, runnerUp: 4, votedDown: -6, eachStarAboveThree: 2.5, mostForRatings: 8};

/** In points, each worth a kilometre's walk. It is negative for a place that they rated badly or voted down. */
export function fondnessOf({onCrewList, runnerUp, votedDown, ratings = []}: Taste = {}): number {
    const forRatings = sumBy(ratings, ({stars}) => (stars - 3) * POINTS.eachStarAboveThree);
    return (
        (onCrewList ? POINTS.onCrewList : 0) +
        (runnerUp ? POINTS.runnerUp : 0) +
        (votedDown ? POINTS.votedDown : 0) +
        clamp(forRatings, -POINTS.mostForRatings, POINTS.mostForRatings)
    );
}

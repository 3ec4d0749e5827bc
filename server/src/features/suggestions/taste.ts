import {clamp, sumBy} from 'es-toolkit';

/** What one group has made of one place. */
export interface Taste {
    onCrewList?: boolean;
    runnerUp?: boolean;
    justWent?: boolean;
    /** `by` is a first name, or "You". */
    ratings?: {by: string; stars: number}[];
}

/** By the place's id. */
export type Tastes = ReadonlyMap<string, Taste>;

const POINTS = {onCrewList: 6, runnerUp: 4, eachStarAboveThree: 2.5, mostForRatings: 8};

/** In points, each worth a kilometre's walk. It is negative for a place that they rated badly. */
export function fondnessOf({onCrewList, runnerUp, ratings = []}: Taste = {}): number {
    const forRatings = sumBy(ratings, ({stars}) => (stars - 3) * POINTS.eachStarAboveThree);
    return (
        (onCrewList ? POINTS.onCrewList : 0) +
        (runnerUp ? POINTS.runnerUp : 0) +
        clamp(forRatings, -POINTS.mostForRatings, POINTS.mostForRatings)
    );
}

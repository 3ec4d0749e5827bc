import {
    describeMealHours,
    metersBetween,
    type MealTime,
    type PlaceCard,
    type PlanCandidate,
    type Point,
} from '@sevenish/contract';
import {partition, sortBy} from 'es-toolkit';
import {minutesBetween} from './planForm';
import {toLocalText} from './planTimes';
import type {HoursAtMeal} from './planWording';

const FARTHEST_METERS = 50_000;

export interface Candidate extends PlaceCard {
    timeZone: string;
    hours: HoursAtMeal;
}

/** Combines the server's replies, one for each time, into one list of places. */
export function toCandidates(times: MealTime[], answers: PlanCandidate[][]): Candidate[] {
    return (answers[0] ?? []).map(place => {
        const visits = answers.map(places => places.find(({id}) => id === place.id) ?? place);
        const starts = visits.map(({startsAt}, index) => {
            const utcOffset = minutesBetween(startsAt, `${toLocalText(times[index]!)}Z`);
            return {startsAt, utcOffset, count: 0, suitsMe: false};
        });
        const hoursByTime = visits.map(({mealHours}) => mealHours);
        return {
            ...place,
            hours: describeMealHours({...place, hoursByTime}, {state: 'open', times: starts}, new Date()),
        };
    });
}

/** The places that were asked for, then the saved ones within a drive of the first, or of the person, nearest first. */
export function placesToOffer(places: Candidate[], namedIds: string[], chosenIds: string[], home?: Point): Candidate[] {
    const [named, saved] = partition(places, ({id}) => namedIds.includes(id));
    const center = named[0] ?? home;
    const meters = (place: Candidate) => (center ? metersBetween(center, place) : 0);
    const inReach = saved.filter(place => meters(place) <= FARTHEST_METERS || chosenIds.includes(place.id));
    return [...named, ...sortBy(inReach, [meters])];
}

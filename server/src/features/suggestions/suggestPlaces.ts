import {
    checkNeeds,
    fitOf,
    MEAL_HOURS_LABELS,
    mealHoursOf,
    metersBetween,
    ratingScore,
    SUGGESTION_COUNT,
    type Fit,
    type MealHours,
    type MealName,
    type Needs,
    type PlaceCard,
    type PlaceKind,
    type Point,
    type Schedule,
} from '@sevenish/contract';
import {countBy, sortBy} from 'es-toolkit';
import {isSameName} from '../places';
import {cookAlike, cookingOf, isUsuallyOpen, servesMeal} from './food';
import {reasonsFor} from './reasons';
import {fondnessOf, type Tastes} from './taste';

/** A place with its `kind`, whether or not it has a cuisine. */
export type Candidate = Omit<PlaceCard, 'openState'> & {schedule: Schedule};

export interface Occasion {
    meal: MealName;
    /** The instants at which it may start. */
    times: string[];
    center: Point;
    needs: Needs;
    tastes: Tastes;
    ballotIds: string[];
}

// A point is worth a kilometre's walk, as in taste.ts.
const KIND_POINTS: Partial<Record<PlaceKind, number>> = {restaurant: 1, fast_food: -2, food_court: -2, bar: -2};
const POINTS = {servesBreakfast: 4, chain: -2, notForGroups: -3, eachStar: 2};
// A second café makes a better breakfast than a first oyster bar.
const CUISINE_REPEATED = {atBreakfast: -1.5, otherwise: -100};
const MIDDLING_STARS = 3.5;
// Hours are easier to find out than whether someone can eat or get in. But at 1 AM a place with none is a long shot.
const DOUBT = {eachNeed: 2, hours: 1, longShot: 100};
// Little is known of most places, so those that a group is fond of would otherwise hardly ever get a turn.
const KEPT_FOR_FAVOURITES = 2;

/** Closed if it is closed at any of the times, and open only if it is open at them all. */
function hoursAt(times: string[], {schedule}: Candidate): MealHours {
    const hours = times.map(time => mealHoursOf(schedule, time));
    return (['closed', 'unknown'] as const).find(worse => hours.includes(worse)) ?? 'open';
}

function doubtOf(place: Candidate, hours: MealHours, {meal, needs}: Occasion): number {
    const unknownNeeds = checkNeeds(place, needs).filter(({fit}) => fit === 'unknown');
    const unknownHours = isUsuallyOpen(place, meal) ? DOUBT.hours : DOUBT.longShot;
    return unknownNeeds.length * DOUBT.eachNeed + (hours === 'unknown' ? unknownHours : 0);
}

function appealOf(place: Candidate, {meal, center, tastes}: Occasion, isChain: boolean): number {
    return (
        fondnessOf(tastes.get(place.id)) +
        ((place.kind && KIND_POINTS[place.kind]) ?? 0) +
        (meal === 'breakfast' && isUsuallyOpen(place, meal) ? POINTS.servesBreakfast : 0) +
        (place.ratingCount > 0 ? (ratingScore(place) - MIDDLING_STARS) * POINTS.eachStar : 0) +
        (place.facts?.includes('no_good_for_groups') ? POINTS.notForGroups : 0) +
        (isChain ? POINTS.chain : 0) -
        metersBetween(center, place) / 1000
    );
}

/** The rule. Being featured or sponsored is no part of it. */
export function suggestPlaces(candidates: Candidate[], occasion: Occasion) {
    const {meal, times, needs, tastes, ballotIds} = occasion;
    const branches = countBy(candidates, ({name}) => name);
    const repeatPoints = meal === 'breakfast' ? CUISINE_REPEATED.atBreakfast : CUISINE_REPEATED.otherwise;
    const notesOn = (place: Candidate, fit: Fit) =>
        checkNeeds(place, needs).flatMap(note => (note.fit === fit ? note.label : []));

    // Leave out whatever is known not to do.
    let left = candidates
        .filter(place => servesMeal(place, meal) && fitOf(place, needs) !== 'no' && !tastes.get(place.id)?.justWent)
        .map(place => ({place, hours: hoursAt(times, place)}))
        .filter(({hours}) => hours !== 'closed')
        .map(({place, hours}) => ({
            place,
            hours,
            cooking: cookingOf(place),
            isFavourite: fondnessOf(tastes.get(place.id)) > 0,
            doubt: doubtOf(place, hours, occasion),
            appeal: appealOf(place, occasion, branches[place.name]! > 1),
        }));

    // Take one at a time: the least in doubt, then a cuisine that isn't on offer yet, then the most appealing.
    function offer(offered: Candidate): void {
        left = left.filter(({place}) => !isSameName(offered.name, place.name));
        const taken = cookingOf(offered);
        left.filter(({cooking}) => cookAlike(taken, cooking)).forEach(alike => (alike.appeal += repeatPoints));
    }
    candidates.filter(({id}) => ballotIds.includes(id)).forEach(offer);
    const picks: typeof left = [];
    while (picks.length < SUGGESTION_COUNT && left.length > 0) {
        left.sort((a, b) => a.doubt - b.doubt || b.appeal - a.appeal);
        const favourite = left.find(
            ({isFavourite, doubt, appeal}) => isFavourite && doubt < DOUBT.longShot && appeal > 0,
        );
        const next = favourite && picks.length >= SUGGESTION_COUNT - KEPT_FOR_FAVOURITES ? favourite : left[0]!;
        picks.push(next);
        offer(next.place);
    }

    return sortBy(picks, ['doubt']).map(({place, hours}) => ({
        ...place,
        mealHours: hours,
        fit: fitOf(place, needs),
        reasons: reasonsFor(place, hours, notesOn(place, 'yes'), tastes.get(place.id)),
        unknowns: [...notesOn(place, 'unknown'), ...(hours === 'unknown' ? [MEAL_HOURS_LABELS.unknown] : [])],
    }));
}

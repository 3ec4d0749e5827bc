import {boxContains, mealEndsAt, PLACE_KINDS, type Box, type PlaceCard} from '@sevenish/contract';
import {uniq} from 'es-toolkit';
import {readSchedule} from '../places';
import {
    allOf,
    anyOf,
    cuisineTag,
    filterBy,
    findNearest,
    IN_BUSINESS,
    kindTag,
    NO_PLACE,
    not,
    openAtFilter,
    passing,
    unknownHoursFilter,
    type Filter,
    type IndexedPlace,
    type PlaceIndex,
} from '../search';
import {NO_MEAL, USUALLY_OPEN, type Sorts} from './food';
import {needFilters} from './needFilters';
import type {Candidate, Occasion} from './suggestPlaces';
import {fondnessOf, type Tastes} from './taste';

const MOST = {favourites: 12, others: 28};
const KINDS_BY_TAG = new Map(PLACE_KINDS.map(kind => [kindTag(kind), kind]));

const tagsOf = ({cuisines, kinds}: Sorts): string[] => [...cuisines.map(cuisineTag), ...kinds.map(kindTag)];

function favouritesOf(tastes: Tastes): string[] {
    return Array.from(tastes, ([id, taste]) => ({id, fondness: taste.justWent ? 0 : fondnessOf(taste)}))
        .filter(({fondness}) => fondness > 0)
        .sort((a, b) => b.fondness - a.fondness)
        .map(({id}) => id);
}

function toCandidate({card, tags, schedule}: IndexedPlace): Candidate {
    return Object.assign(JSON.parse(card) as PlaceCard, {
        kind: tags.map(tag => KINDS_BY_TAG.get(tag)).find(Boolean),
        schedule: readSchedule(schedule),
    });
}

/** Open for the meal; with no hours, but of a sort that usually is; and with no hours, and unlikely to be. */
function hoursFilters(index: PlaceIndex, {meal, times}: Occasion): Record<'open' | 'likely' | 'unlikely', Filter> {
    const [start, end] = [new Date(times[0]!), mealEndsAt({startsAt: times[0]!})];
    const unknown = unknownHoursFilter(start);
    const usual = USUALLY_OPEN[meal] && index.withTag(tagsOf(USUALLY_OPEN[meal]));
    return {
        open: allOf([openAtFilter(start), openAtFilter(new Date(end.getTime() - 1))]),
        likely: usual ? allOf([usual, unknown]) : unknown,
        unlikely: usual ? allOf([not(usual), unknown]) : NO_PLACE,
    };
}

/**
 * What the rule chooses among: the ballot, the group's favourites in the box, and the places there that are least in
 * doubt. So the one halal restaurant at the edge of town comes before nearer places about which nothing is known.
 */
export async function findCandidates(index: PlaceIndex, box: Box, occasion: Occasion): Promise<Candidate[]> {
    const {meal, needs, tastes, ballotIds} = occasion;
    const {open, likely, unlikely} = hoursFilters(index, occasion);
    const {failsNone, grades} = needFilters(index, needs);
    const noMeal = new Set(tagsOf(NO_MEAL[meal]));
    // A place's first tag is its main cuisine or its kind.
    const mayDo = allOf([filterBy(place => !noMeal.has(place.tags[0]!)), failsNone]);

    const favourites = await passing(
        index.getAll(favouritesOf(tastes)).filter(place => boxContains(box, place)),
        allOf([IN_BUSINESS, mayDo, anyOf([open, likely, unlikely])]),
        MOST.favourites,
    );
    const steps = [[open, likely], [unlikely]].flatMap(pass =>
        grades.flatMap(grade => pass.map(hours => [grade, mayDo, hours])),
    );
    const others: IndexedPlace[] = [];
    for (const step of steps) {
        const {hits} = await findNearest(index, {box, filter: allOf(step), count: MOST.others - others.length});
        if (others.push(...hits.map(hit => hit.place)) === MOST.others) {
            break;
        }
    }
    return uniq([...index.getAll(ballotIds), ...favourites, ...others]).map(toCandidate);
}

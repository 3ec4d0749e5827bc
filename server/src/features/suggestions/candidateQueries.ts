import {EARTH_RADIUS_METERS, mealEndsAt, PLACE_KINDS, type Box} from '@sevenish/contract';
import {uniqBy} from 'es-toolkit';
import type {Context} from '../../platform/context';
import {runOnReplica} from '../../platform/database/replica';
import {CARD_COLUMNS, cuisineTag, kindTag, readSchedule, sphereBounds, type CardRow} from '../places';
import {HOURS_UNKNOWN, KEYS, openAtBothFilter, ringsOf, scopeOf} from '../search';
import {NO_MEAL, USUALLY_OPEN, type Sorts} from './food';
import {needKeys} from './needKeys';
import type {Candidate, Occasion} from './suggestPlaces';
import {fondnessOf, type Tastes} from './taste';

const MOST = {favourites: 12, others: 28};
const FIRST_RING = 500 / EARTH_RADIUS_METERS;
const KINDS_BY_TAG = new Map(PLACE_KINDS.map(kind => [kindTag(kind), kind]));

const tagsOf = ({cuisines, kinds}: Sorts): string[] => [...cuisines.map(cuisineTag), ...kinds.map(kindTag)];

function favouritesOf(tastes: Tastes): string[] {
    return Array.from(tastes, ([id, taste]) => ({id, fondness: taste.justWent ? 0 : fondnessOf(taste)}))
        .filter(({fondness}) => fondness > 0)
        .sort((a, b) => b.fondness - a.fondness)
        .map(({id}) => id);
}

/** The look-ups in the rule's own order of doubt, each from the centre outward. */
function stepsOf(box: Box, grades: ReturnType<typeof needKeys>['grades']) {
    const rings = ringsOf(box, FIRST_RING);
    const steps = grades.flatMap(grade => [true, false].flatMap(open => rings.map(ring => ({grade, open, ring}))));
    return {
        keys: steps.map(({grade}) => grade.keys),
        tests: steps.map(({grade}) => grade.noBetter),
        open: steps.map(({open}) => open),
        inner: steps.map(({ring}) => ring.from),
        outer: steps.map(({ring}) => ring.to),
        cells: steps.map(({ring}) => `{${ring.cells}}`),
    };
}

function selectCandidates(inScope: string, isOpen: string): string {
    // A row's first tag is its main cuisine or, if it has none, its kind.
    const mayDo = `tags[1] <> all(:noMeal) and array_to_tsvector(tags) @@ :failsNone::tsquery`;
    const hasStepsHours = `case when step.open then ${isOpen}
        else ${HOURS_UNKNOWN} and coalesce(tags && :usuallyOpen::text[], true) = pass.likely end`;
    // A second pass takes the long shots. Where nothing is usually open, that is every place with no hours.
    const isInPass = `step.open = pass.likely or (pass.likely and :usuallyOpen::text[] is distinct from '{}')`;

    const favourites = `
        select found.* from unnest(:favouriteIds::uuid[]) as favourite (place_id), lateral (
            select card, schedule, tags from search_rows
            where id = place_id and ${inScope} and ${mayDo} and (${isOpen} or ${HOURS_UNKNOWN}) limit 1
        ) as found limit ${MOST.favourites}`;
    // The `case` keeps the costly tests from running on all that a ring's cells hold.
    const meetingNeeds = `
        select found.*
        from unnest(:keys::text[], :tests::text[], :open::bool[], :inner::float8[], :outer::float8[], :cells::text[])
            as step (keys, test, open, nearest, furthest, cover),
        lateral (
            select card, schedule, tags from search_rows
            where cells && (select cover::int[]) and ${KEYS} @@ (select keys::tsquery) and ${inScope}
                and case when cube_distance(point, :center) < furthest and cube_distance(point, :center) >= nearest
                    then ${hasStepsHours} and ${mayDo} and array_to_tsvector(tags) @@ (select test::tsquery) end
            order by cube_distance(point, :center), id limit :count
        ) as found where ${isInPass}`;
    const theRest = `
        select found.* from unnest(array[true, false]) as step (open), lateral (
            select card, schedule, tags from search_rows
            where point <@ :bounds and ${inScope} and ${hasStepsHours} and ${mayDo}
                and array_to_tsvector(tags) @@ :meetsNone::tsquery
            order by point <-> :center limit :count
        ) as found where ${isInPass}`;
    return `
        select ${CARD_COLUMNS}, to_json(tags) as tags from (
            select card, schedule, tags from search_rows where id = any(:ballotIds)
            union all (${favourites})
            union all (
                select found.* from unnest(array[true, false]) as pass (likely),
                lateral (${meetingNeeds} union all ${theRest}) as found limit :count)
        ) as candidate`;
}

/**
 * What the rule chooses among, in one statement: the ballot, the group's favourites in the box, and the places there
 * that are least in doubt. PostgreSQL takes a step only while there is room, so the one halal restaurant at the edge
 * of town comes before any number of nearer places about which nothing is known.
 */
export async function findCandidates(context: Context, box: Box, occasion: Occasion): Promise<Candidate[]> {
    const {meal, times, needs, tastes, ballotIds} = occasion;
    const startsAt = times[0]!;
    const isOpen = openAtBothFilter(new Date(startsAt), new Date(mealEndsAt({startsAt}).getTime() - 1));
    const {inScope, values} = scopeOf({box, filters: [isOpen], count: MOST.others});
    const {failsNone, meetsNone, grades} = needKeys(needs);
    const rows = await runOnReplica<CardRow & {tags: string[]}>(context, selectCandidates(inScope, isOpen.sql), {
        ...values,
        ...stepsOf(box, grades),
        ballotIds,
        failsNone,
        meetsNone,
        bounds: sphereBounds(box),
        favouriteIds: `{${favouritesOf(tastes)}}`,
        noMeal: tagsOf(NO_MEAL[meal]),
        usuallyOpen: USUALLY_OPEN[meal] ? tagsOf(USUALLY_OPEN[meal]) : null,
    });
    return uniqBy(rows, ({facts}) => facts.id).map(({facts, tags, schedule}) =>
        Object.assign(facts, {
            kind: tags.map(tag => KINDS_BY_TAG.get(tag)).find(Boolean),
            schedule: readSchedule(schedule),
        }),
    );
}

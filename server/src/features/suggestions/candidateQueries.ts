import {EARTH_RADIUS_METERS, mealEndsAt, PLACE_KINDS, PRICE_LEVELS, type Box} from '@sevenish/contract';
import {orderBy, uniqBy} from 'es-toolkit';
import type {Context} from '../../platform/context';
import {runOnReplica} from '../../platform/database/replica';
import {allOf, anyOf} from '../../platform/database/tsquery';
import {
    CARD_COLUMNS,
    cuisineTag,
    kindTag,
    NO_PRICE_TAG,
    priceTag,
    readSchedule,
    toPlaceCard,
    type CardRow,
} from '../places';
import {HOURS_UNKNOWN, KEYS, openAtBothFilter, ringsOf, scopeOf} from '../search';
import {NO_MEAL} from './food';
import {needKeys} from './needKeys';
import type {Candidate, Occasion} from './suggestPlaces';
import {fondnessOf, type Tastes} from './taste';

const MOST = {favourites: 16, others: 32};
const FIRST_RING = 500 / EARTH_RADIUS_METERS;
const ANY_PLACE = anyOf([NO_PRICE_TAG, ...PRICE_LEVELS.map(priceTag)]);

function favouritesOf(tastes: Tastes): string[] {
    const known = Array.from(tastes, ([id, taste]) => ({id, fondness: taste.justWent ? 0 : fondnessOf(taste)}));
    return orderBy(
        known.filter(({fondness}) => fondness > 0),
        ['fondness'],
        ['desc'],
    ).map(({id}) => id);
}

/** The look-ups in the rule's own order of doubt, each from the centre outward. */
function stepsOf(box: Box, grades: ReturnType<typeof needKeys>['grades']) {
    const rings = ringsOf(box, FIRST_RING);
    const steps = grades.flatMap(grade => [true, false].flatMap(open => rings.map(ring => ({grade, open, ring}))));
    return {
        keys: steps.map(({grade}) => grade.keys || ANY_PLACE),
        tests: steps.map(({grade}) => grade.noBetter || ANY_PLACE),
        open: steps.map(({open}) => open),
        inner: steps.map(({ring}) => ring.from),
        outer: steps.map(({ring}) => ring.to),
        cells: steps.map(({ring}) => `{${ring.cells}}`),
    };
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
    const {failsNone, grades} = needKeys(needs);
    // A row's first tag is its main cuisine or, if it has none, its kind.
    const mayDo = `${inScope} and tags[1] <> all(:noMeal) and array_to_tsvector(tags) @@ :failsNone::tsquery`;
    const sql = `
        select ${CARD_COLUMNS}, tags from search_rows where id = any(:ballotIds)
        union all (
            select liked.* from unnest(:favouriteIds::uuid[]) as favourite (place_id), lateral (
                select ${CARD_COLUMNS}, tags from search_rows
                where id = place_id and ${mayDo} and (${isOpen.sql} or ${HOURS_UNKNOWN}) limit 1
            ) as liked limit ${MOST.favourites}
        ) union all (
            select ${CARD_COLUMNS}, tags
            from unnest(:keys::text[], :tests::text[], :open::bool[], :inner::float8[], :outer::float8[], :cells::text[])
                as step (keys, test, open, nearest, furthest, cover),
            lateral (
                select card, schedule, tags from search_rows
                where cells && (select cover::int[]) and ${KEYS} @@ (select keys::tsquery) and ${mayDo}
                    and cube_distance(point, :center) >= nearest and cube_distance(point, :center) < furthest
                    and array_to_tsvector(tags) @@ (select test::tsquery)
                    and case when step.open then ${isOpen.sql} else ${HOURS_UNKNOWN} end
                order by cube_distance(point, :center), id limit :count
            ) as found limit :count
        )`;
    const rows = await runOnReplica<CardRow & {tags: string[]}>(context, sql, {
        ...values,
        ...stepsOf(box, grades),
        ballotIds,
        favouriteIds: favouritesOf(tastes),
        failsNone: allOf([ANY_PLACE, failsNone]),
        noMeal: [...NO_MEAL[meal].cuisines.map(cuisineTag), ...NO_MEAL[meal].kinds.map(kindTag)],
    });
    const now = context.clock.now();
    return uniqBy(rows, ({facts}) => facts.id).map(row => ({
        ...toPlaceCard(row, now),
        kind: PLACE_KINDS.find(kind => row.tags.includes(kindTag(kind))),
        schedule: readSchedule(row.schedule),
    }));
}

import type {Context} from '../../platform/context';
import {runOnReplica} from '../../platform/database/replica';
import {allOf} from '../../platform/database/tsquery';
import {cellsCovering, GRADE_TAGS} from '../places';
import {KEYS, type Filter} from './filters';
import {findNearest, scopeOf, type Found, type Hit, type NearestQuery} from './nearestQueries';

const BEFORE_ALL = {score: Infinity, distance: 0, id: '00000000-0000-0000-0000-000000000000'};
const UNRATED: Filter = {sql: 'rating_score = 0', values: {}};

/** Asks the matching index grade by grade, as a search by distance does ring by ring. */
function findRated(context: Context, {after = BEFORE_ALL, ...query}: NearestQuery): Promise<Hit[]> {
    const {inScope, matches, values} = scopeOf(query);
    const {keys = '', pieces = []} = query.filters.find(filter => filter.lookup)?.lookup ?? {};
    const sql = `select found.* from unnest(:grades::tsquery[], :keys::tsquery[]) as grade (tag, keys),
        lateral (
            select id, rating_score as score, cube_distance(point, :center) as distance, featured, schedule, card
            from search_rows
            where cells && :cells and (${KEYS} @@ grade.keys or ${KEYS} @@ grade.tag and indexed_name like any (:pieces))
                and ${inScope} and ${matches}
                and (-rating_score, cube_distance(point, :center), id) > (-:score::float8, :distance, :id)
            order by score desc, distance, id limit :count
        ) as found limit :count`;
    return runOnReplica(context, sql, {
        ...values,
        ...after,
        cells: cellsCovering(query.box),
        grades: GRADE_TAGS,
        keys: GRADE_TAGS.map(tag => allOf([tag, keys])),
        pieces,
    });
}

/** The first `count` matches by `ratingScore`, distance and id. The unrated come last, nearest first. */
export async function findBestRated(context: Context, query: NearestQuery): Promise<Found> {
    const {filters, after, count} = query;
    const isPastTheRated = after && !after.score;
    const rated = isPastTheRated ? [] : await findRated(context, query);
    if (rated.length === count) {
        return {hits: rated};
    }
    const {hits, stoppedAt} = await findNearest(context, {
        ...query,
        filters: [...filters, UNRATED],
        after: isPastTheRated ? after : undefined,
        count: count - rated.length,
    });
    return {hits: [...rated, ...hits], stoppedAt};
}

import {
    boxCenter,
    DETAILS,
    MAX_COUNTED,
    topicOf,
    withTypedFilters,
    type Detail,
    type LeftOut,
} from '@sevenish/contract';
import {DateTime} from 'luxon';
import type {Context} from '../../platform/context';
import {runOnReplica} from '../../platform/database/replica';
import {anyOf} from '../../platform/database/tsquery';
import {timeZoneAt} from '../../platform/time/timeZoneAt';
import {amenityTag, cellsCovering, lackTag, NO_PRICE_TAG, NO_RATING_TAG} from '../places';
import type {Filter} from './filters';
import {HOURS_UNKNOWN} from './hoursFilter';
import {LOOKED_UP, lookupFor, scopeOf} from './nearestQueries';
import {filtersOf, unfiltered, type Question} from './question';

const USUAL_HAPPY_HOUR = 17;

const tagged = (told: string): Filter => ({sql: 'array_to_tsvector(tags) @@ :told::tsquery', values: {told}});

/** For each detail that the filters ask about, the test of whether a place tells it. */
function detailsAskedAbout({search, chips, times}: Question): Partial<Record<Detail, Filter>> {
    const {openNow, openLate, price, minRating, amenities = []} = withTypedFilters(search, chips);
    const answers = amenities.map(topicOf).flatMap(topic => [amenityTag(topic), lackTag(topic)]);
    return {
        hours: times.then || openNow || openLate ? {sql: `not (${HOURS_UNKNOWN})`, values: {}} : undefined,
        price: price?.length ? tagged(`!${NO_PRICE_TAG}`) : undefined,
        rating: minRating ? tagged(`!${NO_RATING_TAG}`) : undefined,
        amenities: answers.length > 0 ? tagged(anyOf(answers)) : undefined,
    };
}

async function countMatches(
    context: Context,
    question: Question,
    level: number,
    more: Filter[] = [],
    atMost = MAX_COUNTED,
): Promise<number> {
    const filters = [...((await filtersOf(context, question, level)) ?? []), ...more];
    const query = {box: question.search.bbox, filters, count: atMost};
    const {inScope, matches, values} = scopeOf(query);
    const lookup = lookupFor(query);
    const sql = `select count(*) from (
            select from search_rows
            where cells && :cells and ${lookup ? LOOKED_UP : 'true'} and ${inScope} and ${matches} limit :count
        ) as counted`;
    const rows = await runOnReplica<{count: number}>(context, sql, {
        ...values,
        ...lookup,
        cells: cellsCovering(query.box),
    });
    return rows[0]!.count;
}

/** Most of the day no happy hour is on, so a search for one now is also tried at the next usual time. */
async function findHappyHoursLater(context: Context, question: Question, level: number): Promise<LeftOut['later']> {
    const {search, chips, times} = question;
    if (times.then || !withTypedFilters(search, chips).happyHour) {
        return undefined;
    }
    const now = DateTime.fromJSDate(times.now, {zone: timeZoneAt(boxCenter(search.bbox))});
    const then = now
        .plus({days: now.hour < USUAL_HAPPY_HOUR ? 0 : 1})
        .set({hour: USUAL_HAPPY_HOUR})
        .startOf('hour');
    const count = await countMatches(context, {...question, times: {...times, then: then.toJSDate()}}, level);
    return {openAtLocal: then.toFormat("yyyy-MM-dd'T'HH:mm"), count};
}

/** What the filters hide of the places that match at this level, beside the `listed` ones. Undefined if nothing. */
export async function findLeftOut(
    context: Context,
    question: Question,
    level: number,
    listed: number,
): Promise<LeftOut | undefined> {
    const {search} = question;
    const matching = await countMatches(context, unfiltered(question), level);
    if (matching <= listed) {
        return undefined;
    }
    const tells = detailsAskedAbout(question);
    const unknown: LeftOut['unknown'] = [];
    for (const detail of DETAILS.filter(one => tells[one] && !search.unknown?.includes(one))) {
        const lenient = {...question, search: {...search, unknown: [...(search.unknown ?? []), detail]}};
        const count = (await countMatches(context, lenient, level)) - listed;
        const noneKnown = (await countMatches(context, unfiltered(question), level, [tells[detail]!], 1)) === 0;
        if (count > 0 || noneKnown) {
            unknown.push({detail, count, noneKnown});
        }
    }
    const later = await findHappyHoursLater(context, question, level);
    return {count: matching - listed, unknown, later: later && later.count > listed ? later : undefined};
}

import {DETAILS, MAX_COUNTED, topicOf, withTypedFilters, type Detail, type LeftOut} from '@sevenish/contract';
import type {Context} from '../../platform/context';
import {runOnReplica} from '../../platform/database/replica';
import {anyOf} from '../../platform/database/tsquery';
import {amenityTag, cellsCovering, lackTag, NO_PRICE_TAG, NO_RATING_TAG} from '../places';
import type {Filter} from './filters';
import {HOURS_UNKNOWN} from './hoursFilter';
import {LOOKED_UP, lookupFor, scopeOf} from './nearestQueries';
import {filtersOf, unfiltered, type Question} from './question';

const tagged = (told: string): Filter => ({sql: 'array_to_tsvector(tags) @@ :told::tsquery', values: {told}});

/** For each detail that the filters ask about, the test of whether a place tells it. */
function detailsAskedAbout({search, chips, times}: Question): Partial<Record<Detail, Filter>> {
    const {openNow, openLate, happyHour, price, minRating, amenities = []} = withTypedFilters(search, chips);
    const answers = amenities.map(topicOf).flatMap(topic => [amenityTag(topic), lackTag(topic)]);
    return {
        hours: times.then || openNow || openLate || happyHour ? {sql: `not (${HOURS_UNKNOWN})`, values: {}} : undefined,
        price: price?.length ? tagged(`!${NO_PRICE_TAG}`) : undefined,
        rating: minRating ? tagged(`!${NO_RATING_TAG}`) : undefined,
        amenities: answers.length > 0 ? tagged(anyOf(answers)) : undefined,
    };
}

async function countMatches(context: Context, question: Question, level: number, ...more: Filter[]): Promise<number> {
    const filters = [...(filtersOf(question, level) ?? []), ...more];
    const query = {box: question.search.bbox, filters, count: MAX_COUNTED};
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
        const noneKnown = (await countMatches(context, unfiltered(question), level, tells[detail]!)) === 0;
        if (count > 0 || noneKnown) {
            unknown.push({detail, count, noneKnown});
        }
    }
    return {count: matching - listed, unknown};
}

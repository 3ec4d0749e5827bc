import {
    boxCenter,
    DETAILS,
    MAX_COUNTED,
    topicOf,
    withTypedFilters,
    type Detail,
    type LeftOut,
} from '@sevenish/contract';
import {difference} from 'es-toolkit';
import {DateTime} from 'luxon';
import type {Context} from '../../platform/context';
import {timeZoneAt} from '../../platform/time/timeZoneAt';
import {NO_PLACE, not, passing, type Filter} from './filters';
import {unknownHoursFilter} from './hoursFilters';
import {findNearest} from './nearest';
import type {IndexedPlace} from './placeIndex/IndexedPlace';
import {amenityTag, lackTag, NO_PRICE_TAG, NO_RATING_TAG} from './placeIndex/tags';
import {filterOf, unfiltered, type Question} from './question';

const USUAL_HAPPY_HOUR = 17;

/** For each detail that the filters ask about, the places that tell it. */
function detailsAskedAbout({index, search, chips, times}: Question): Record<Detail, Filter | undefined> {
    const {openNow, openLate, price, minRating, amenities = []} = withTypedFilters(search, chips);
    const answers = amenities.map(topicOf).flatMap(topic => [amenityTag(topic), lackTag(topic)]);
    return {
        hours: times.then || openNow || openLate ? not(unknownHoursFilter(times.then ?? times.now)) : undefined,
        price: price?.length ? not(index.withTag([NO_PRICE_TAG])) : undefined,
        rating: minRating ? not(index.withTag([NO_RATING_TAG])) : undefined,
        amenities: answers.length > 0 ? index.withTag(answers) : undefined,
    };
}

/** Most of the day no happy hour is on, so a search for one now is also tried at this time. */
function nextUsualHappyHour({search, chips, times}: Question): DateTime | undefined {
    if (times.then || !withTypedFilters(search, chips).happyHour) {
        return undefined;
    }
    const now = DateTime.fromJSDate(times.now, {zone: timeZoneAt(boxCenter(search.bbox))});
    return now
        .plus({days: now.hour < USUAL_HAPPY_HOUR ? 0 : 1})
        .set({hour: USUAL_HAPPY_HOUR})
        .startOf('hour');
}

/** What the filters hide of the places that match at this level, beside the `listed` ones. Undefined if nothing. */
export async function findLeftOut(
    context: Context,
    question: Question,
    level: number,
    listed: IndexedPlace[],
): Promise<LeftOut | undefined> {
    const {index, search, times} = question;
    const filterFor = async (asked: Question) => (await filterOf(context, asked, level)) ?? NO_PLACE;
    const countIf = async (places: IndexedPlace[], changed: Partial<Question>) =>
        (await passing(places, await filterFor({...question, ...changed}))).length;

    const byWords = {box: search.bbox, filter: await filterFor(unfiltered(question)), count: MAX_COUNTED};
    const matching = (await findNearest(index, byWords)).hits.map(hit => hit.place);
    const hidden = difference(matching, listed);
    if (hidden.length === 0) {
        return undefined;
    }

    const tells = detailsAskedAbout(question);
    const unknown: LeftOut['unknown'] = [];
    for (const detail of DETAILS.filter(one => tells[one] && !search.unknown?.includes(one))) {
        const count = await countIf(hidden, {search: {...search, unknown: [...(search.unknown ?? []), detail]}});
        const noneKnown = (await passing([...listed, ...hidden], tells[detail]!, 1)).length === 0;
        if (count > 0 || noneKnown) {
            unknown.push({detail, count, noneKnown});
        }
    }

    const then = nextUsualHappyHour(question);
    const later = then && {
        openAtLocal: then.toFormat("yyyy-MM-dd'T'HH:mm"),
        count: await countIf(matching, {times: {...times, then: then.toJSDate()}}),
    };
    return {count: hidden.length, unknown, later: later && later.count > listed.length ? later : undefined};
}

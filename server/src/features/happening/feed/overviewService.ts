import {FEED_LIMITS, type InputOf, type TonightSpecial} from '@sevenish/contract';
import type {Actor, Context} from '../../../platform/context';
import {runPrepared} from '../../../platform/database/preparedReads';
import {JsonText} from '../../../platform/http/endpoints';
import {nameKey} from '../../../platform/text/foldName';
import {localDay} from '../../../platform/time/localDay';
import {unknownArea} from '../../areas';
import {listWithPlaces, type StoredCard} from '../../places';
import {VIEWED_AREA} from '../viewedArea';
import {ENTRIES, IS_SHOWN, POST_IS_SHOWN, TIER_VALUES} from './shownQueries';

const EVENING_STARTS_AT_MINUTE = 17 * 60;

// One probe for each day, however much the day holds.
const MARKED_DAYS = `
    select area.time_zone, (
        select coalesce(json_agg(marked.date), '[]')
        from generate_series(0, ${FEED_LIMITS.days - 1}) as days_on, lateral (
            select entry.date from ${ENTRIES}
            where entry.area_id = area.id and entry.date = area.today + days_on and entry.ends_at > :now and ${IS_SHOWN}
            order by entry.rank desc, entry.id desc limit 1
        ) as marked
    ) as marked_days
    from ${VIEWED_AREA}`;

// Nothing runs past the second midnight after its day starts, which bounds the scan.
const TONIGHT = `
    select entry.id, post.title, entry.ends_at, listed.card, listed.schedule
    from ${ENTRIES}
    join search_rows as listed on listed.id = entry.restaurant_id
    join posts as post on post.id = entry.post_id
    where entry.area_id = (select id from ${VIEWED_AREA})
        and entry.kind = 'special' and entry.end_minute > ${EVENING_STARTS_AT_MINUTE}
        and entry.day_starts_at <= :now and entry.ends_at > :now and entry.ends_at < :now + interval '49 hours'
        and ${POST_IS_SHOWN}
    order by entry.ends_at, entry.id limit ${FEED_LIMITS.specialsTonight}`;

export async function getHappeningOverview(
    context: Context,
    viewer: Actor,
    input: InputOf<'getHappeningOverview'>,
): Promise<JsonText> {
    const now = context.clock.now();
    const values = {...TIER_VALUES, areaKey: nameKey(input.area), viewerId: viewer.id, now};
    const [[area], specials] = await Promise.all([
        runPrepared<{timeZone: string; markedDays: string[]}>(context, MARKED_DAYS, values),
        runPrepared<Omit<TonightSpecial, 'place'> & StoredCard>(context, TONIGHT, values),
    ]);
    if (!area) {
        throw unknownArea();
    }
    const {date, endsAt} = localDay(area.timeZone, now);
    const tonight = specials.map(({card, schedule, ...fields}) => ({fields, place: {card, schedule}}));
    return listWithPlaces({today: {date, endsAt}, markedDays: area.markedDays}, 'tonight', tonight, now);
}

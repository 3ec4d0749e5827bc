import type {FeedItem} from '@sevenish/contract';
import type {QueryClient} from '@tanstack/react-query';
import {useEffect, useMemo, useState} from 'react';
import {presentDate} from '../../entities/happeningDays';
import {toFeedRows} from '../../factories/feedRows';
import {invalidate, pagedKey, reload} from '../../services/api/keys';
import {CALENDAR_CHECKS} from '../../services/calendar/followOutings';
import {useApiQuery} from '../api/useApiQuery';
import {usePagedQuery} from '../api/usePagedQuery';
import {useReloadOnReturn} from '../api/useReloadOnReturn';
import {useMinute} from '../time/useMinute';
import {useServices} from '../useServices';

/** A later day's items from today's feed, as a fallback when that day's feed can't be loaded. */
function knownItems(queries: QueryClient, area: string, from: string): FeedItem[] | undefined {
    const pages = queries.getQueryData(pagedKey('listHappening', {area}))?.pages ?? [];
    const items = pages.flatMap(page => page.items).filter(item => item.date >= from && item.kind !== 'sponsored');
    return items.length > 0 ? items : undefined;
}

/** One area's feed and calendar. Unless `persist` is set, nothing about the area is written to the phone. */
export function useHappening(area: string, persist: boolean) {
    const {queries} = useServices();
    const now = useMinute();
    const [pickedDay, pickDay] = useState<string>();
    const overview = useApiQuery('getHappeningOverview', {area}, {meta: {persist}});
    const days = overview.data && {today: presentDate(overview.data.today, now), markedDays: overview.data.markedDays};
    const today = days?.today;
    // Today's feed is asked for with no date, so the one stored last is found on any later day.
    const from = pickedDay && today && pickedDay > today ? pickedDay : undefined;
    const feed = usePagedQuery('listHappening', {area, from}, {meta: {persist}});
    const firstDay = from ?? today;
    const rows = useMemo(() => {
        const items = feed.data ?? (from && feed.error ? knownItems(queries, area, from) : undefined);
        return items && toFeedRows(items, firstDay);
    }, [feed.data, feed.error, queries, area, from, firstDay]);

    const dayHasTurned = today !== overview.data?.today.date;
    useEffect(() => {
        if (dayHasTurned) {
            void invalidate(queries, 'getHappeningOverview', 'listHappening');
        }
    }, [dayHasTurned, queries]);

    useReloadOnReturn(CALENDAR_CHECKS.post);
    const refetch = () => Promise.all([feed.refetch(), overview.refetch(), reload(queries, CALENDAR_CHECKS.post)]);

    return {
        firstDay,
        pickDay,
        days: {data: days, error: overview.error, refetch: overview.refetch},
        tonight: overview.data?.tonight.filter(special => Date.parse(special.endsAt) > now.getTime()) ?? [],
        feed: {...feed, data: rows, refetch},
    };
}

import type {FlashListRef} from '@shopify/flash-list';
import {useRef, useState} from 'react';
import type {SearchScope} from '../../entities/searchScope';
import type {FeedRow} from '../../factories/feedRows';
import {useHappening} from '../../hooks/happening/useHappening';
import SectionState from '../SectionState';
import Sheet from '../Sheet';
import SkeletonRows from '../SkeletonRows';
import DayStrip from './DayStrip';
import DayStripSkeleton from './DayStripSkeleton';
import FeedList from './FeedList';
import MonthCalendar from './MonthCalendar';
import NothingOn from './NothingOn';
import Ticker from './Ticker';

interface Props {
    areaName: string;
    /** Where a search that starts here looks. */
    scope: SearchScope | undefined;
    keptOffline: boolean;
    calendarOpen: boolean;
    onCloseCalendar(): void;
}

export default function AreaFeed({areaName, scope, keptOffline, calendarOpen, onCloseCalendar}: Props) {
    const {days, tonight, feed, firstDay, pickDay} = useHappening(areaName, keptOffline);
    const today = days.data?.today;
    const list = useRef<FlashListRef<FeedRow>>(null);
    const [dayInView, setDayInView] = useState<string>();
    const selected = dayInView && firstDay && dayInView > firstDay ? dayInView : firstDay;
    const isEmpty = days.data?.markedDays.length === 0 && firstDay === today && !feed.data?.length;

    function showDay(date: string) {
        pickDay(date);
        setDayInView(undefined);
        list.current?.scrollToTop();
        onCloseCalendar();
    }

    return (
        <>
            {tonight.length > 0 && <Ticker specials={tonight} />}
            {days.data && !isEmpty && <DayStrip {...days.data} selected={selected} onPick={showDay} />}
            {!days.data && !days.error && <DayStripSkeleton />}
            <FeedList
                ref={list}
                feed={feed}
                today={today}
                onDayInView={setDayInView}
                empty={
                    <NothingOn
                        scope={scope}
                        onBackToToday={today && firstDay !== today ? () => showDay(today) : undefined}
                    />
                }
            />
            <Sheet visible={calendarOpen} title="Pick a day" onClose={onCloseCalendar}>
                <SectionState query={days} skeleton={<SkeletonRows count={4} />}>
                    {known => <MonthCalendar {...known} selected={selected} onPick={showDay} />}
                </SectionState>
            </Sheet>
        </>
    );
}

import type {FlashListRef} from '@shopify/flash-list';
import type {ReactElement, Ref} from 'react';
import {dayHeading} from '../../entities/happeningDays';
import type {FeedRow} from '../../factories/feedRows';
import type {PagedQuery} from '../../hooks/api/usePagedQuery';
import PagedList from '../PagedList';
import MapDataCredit from '../places/MapDataCredit';
import Row from '../Row';
import SectionHeader from '../SectionHeader';
import FeedCard from './FeedCard';
import FeedSkeleton from './FeedSkeleton';

interface Props {
    feed: PagedQuery<FeedRow>;
    today: string | undefined;
    empty: ReactElement;
    onDayInView(date: string | undefined): void;
    ref: Ref<FlashListRef<FeedRow>>;
}

const VIEWABILITY = {itemVisiblePercentThreshold: 50, minimumViewTime: 80};

const rowType = (row: FeedRow) => (row.type === 'item' ? row.item.kind : row.type);

export default function FeedList({feed, today, empty, onDayInView, ref}: Props) {
    function renderRow({item: row}: {item: FeedRow}) {
        if (row.type === 'item') {
            return <FeedCard item={row.item} />;
        }
        return row.type === 'heading' ? (
            <SectionHeader title={dayHeading(row.date, today)} />
        ) : (
            <Row
                icon="calendar-blank-outline"
                title={row.date === today ? 'Nothing more today' : 'Nothing on this day'}
            />
        );
    }

    const places = feed.data?.flatMap(row => (row.type === 'item' ? [row.item.place] : []));
    return (
        <PagedList
            ref={ref}
            query={feed}
            empty={empty}
            skeleton={<FeedSkeleton />}
            footer={<MapDataCredit places={places} />}
            keyExtractor={row => row.key}
            getItemType={rowType}
            renderItem={renderRow}
            viewabilityConfig={VIEWABILITY}
            onViewableItemsChanged={({viewableItems}) => onDayInView(viewableItems[0]?.item?.date)}
        />
    );
}

import type {FeedItem} from '@sevenish/contract';
import {groupBy, uniqBy} from 'es-toolkit';

export type FeedRow = {key: string; date: string} & ({type: 'heading' | 'quiet'} | {type: 'item'; item: FeedItem});

/** A weekly post has one id for all its dates. */
const keyOf = ({date, id}: FeedItem) => `${date} ${id}`;

/** A heading for each day and then its items. The day that was asked for has a heading even when nothing is on. */
export function toFeedRows(items: FeedItem[], firstDay: string | undefined): FeedRow[] {
    // A post that is edited between two pages can be on both.
    const byDay = groupBy(uniqBy(items, keyOf), item => item.date);
    if (firstDay && items.length > 0) {
        byDay[firstDay] ??= [];
    }
    return Object.keys(byDay)
        .sort()
        .flatMap(date => {
            const rows: FeedRow[] = byDay[date]!.map(item => ({type: 'item', key: keyOf(item), date, item}));
            if (byDay[date]!.every(item => item.kind === 'sponsored')) {
                rows.unshift({type: 'quiet', key: `${date} quiet`, date});
            }
            return [{type: 'heading', key: date, date}, ...rows];
        });
}

import {countOf, formatRating, TIER_LABELS, type ReportReason, type Tier} from '@sevenish/contract';
import {DateTime} from 'luxon';
import type {ReactElement} from 'react';
import type {PlaceRow} from '../../features/places';
import {MAX_COUNT} from '../../features/stats';
import {useFrame} from './frame';

export const REASON_LABELS: Record<ReportReason, string> = {
    spam: 'Spam',
    offensive: 'Offensive',
    wrong: 'Wrong',
    other: 'Other',
};

export function formatCount(count: number): string {
    return count > MAX_COUNT ? `${MAX_COUNT}+` : String(count);
}

export function describeAverage({ratingAvg, ratingCount}: PlaceRow): string | undefined {
    return ratingCount > 0 ? `${formatRating(ratingAvg)} from ${countOf(ratingCount, 'rating')}` : undefined;
}

export function Count({value, meaning = 'waiting'}: {value?: number; meaning?: string}): ReactElement | null {
    return value ? (
        <span className="count">
            {formatCount(value)}
            <span className="unseen"> {meaning}</span>
        </span>
    ) : null;
}

export function TierChip({tier}: {tier: Tier}): ReactElement | null {
    return tier === 'none' ? null : <span className="chip tier">{TIER_LABELS[tier]}</span>;
}

export function Ago({at}: {at: string}): ReactElement {
    const base = DateTime.fromJSDate(useFrame().requestContext.context.clock.now(), {zone: 'utc'});
    const then = DateTime.fromISO(at, {zone: 'utc', locale: 'en-US'});
    return <time dateTime={at}>{base < then.plus({minutes: 1}) ? 'just now' : then.toRelative({base})}</time>;
}

import {
    addsToWeek,
    CLOSURE_LABELS,
    CUISINE_LABELS,
    FACT_LABELS,
    factsOf,
    foldWeek,
    formatDistance,
    formatPriceLevel,
    hasHours,
    metersBetween,
    weekOf,
    type Area,
    type Hours,
    type PlaceStatus,
} from '@sevenish/contract';
import {compact, round} from 'es-toolkit';
import type {ReactElement, ReactNode} from 'react';
import {mapLink} from '../../platform/html/mapLink';
import {describeSource, STATUS_LABELS, type PlaceWithHours} from '../../features/places';
import {formatRuleDays, formatRuleHours} from '../hours/dayWording';
import {formatPoint} from '../parsers/addresses';
import {describeAverage} from '../parts/labels';
import {Facts} from '../parts/lists';
import {PlaceLink} from './links';

const STATUS_LOOKS: Record<PlaceStatus, string> = {pending: 'chip special', live: 'chip good', hidden: 'chip bad'};

export function StatusChip({status}: {status: PlaceStatus}): ReactElement {
    return <span className={STATUS_LOOKS[status]}>{STATUS_LABELS[status]}</span>;
}

function HoursFacts({place}: {place: Hours}): ReactElement {
    const week = weekOf(place);
    const lines = [
        ...(week.length > 0 ? foldWeek(week) : []).map(
            ({name, spans}) => [name, spans.join('\n') || 'Closed'] as const,
        ),
        ...place.hoursRules
            .filter(rule => !addsToWeek(rule))
            .map(rule => [formatRuleDays(rule), formatRuleHours(rule)] as const),
    ];
    return <Facts facts={Object.fromEntries(lines)} />;
}

interface Props {
    place: PlaceWithHours;
    areas: Area[];
}

export function PlaceFacts({place, areas}: Props): ReactElement {
    const cuisines = place.cuisines.map(cuisine => CUISINE_LABELS[cuisine]).join(', ');
    const facts = {
        Address: place.address,
        Area: areas.find(({id}) => id === place.areaId)?.name ?? <span className="error">Outside every area</span>,
        Serves: compact([cuisines, place.priceLevel && formatPriceLevel(place.priceLevel)]).join(' · '),
        'Good to know': factsOf(place)
            .map(fact => FACT_LABELS[fact])
            .join(', '),
        Hours: place.closedForGood ? CLOSURE_LABELS.permanent : hasHours(place) && <HoursFacts place={place} />,
        Position: (
            <a href={mapLink(place)} target="_blank" rel="noreferrer">
                {formatPoint({lat: round(place.lat, 5), lng: round(place.lng, 5)})}
            </a>
        ),
        Phone: place.contactPhone,
        Website: place.website,
        Rated: describeAverage(place),
        From: place.source && describeSource(place.source),
    };
    return <Facts facts={facts} />;
}

export function PossibleDuplicate({
    place,
    twin,
    areas,
    children,
}: Props & {twin: PlaceWithHours; children?: ReactNode}): ReactElement {
    return (
        <div className="twin">
            <p>Possible duplicate, {formatDistance(metersBetween(place, twin))} away</p>
            <h2>
                <PlaceLink {...twin} /> <StatusChip status={twin.status} />
            </h2>
            <PlaceFacts place={twin} areas={areas} />
            {children}
        </div>
    );
}

import {
    countOf,
    CUISINE_LABELS,
    formatDistance,
    formatPriceLevel,
    formatRating,
    metersBetween,
    type Area,
    type PlaceStatus,
} from '@sevenish/contract';
import {compact, round} from 'es-toolkit';
import type {ReactElement} from 'react';
import {STATUS_LABELS, type PlaceRow} from '../../features/places';
import {formatPoint} from '../parsers/addresses';
import {Facts} from '../parts/lists';
import {PlaceLink} from './links';

const STATUS_LOOKS: Record<PlaceStatus, string> = {pending: 'chip special', live: 'chip good', hidden: 'chip bad'};

export function StatusChip({status}: {status: PlaceStatus}): ReactElement {
    return <span className={STATUS_LOOKS[status]}>{STATUS_LABELS[status]}</span>;
}

interface Props {
    place: PlaceRow;
    areas: Area[];
}

export function PlaceFacts({place, areas}: Props): ReactElement {
    const cuisines = place.cuisines.map(cuisine => CUISINE_LABELS[cuisine]).join(', ');
    const facts = {
        Address: place.address,
        Area: areas.find(({id}) => id === place.areaId)?.name ?? <span className="error">Outside every area</span>,
        Serves: compact([cuisines, place.priceLevel && formatPriceLevel(place.priceLevel)]).join(' · '),
        Position: formatPoint({lat: round(place.lat, 5), lng: round(place.lng, 5)}),
        Rated: place.ratingCount && `${formatRating(place.ratingAvg)} from ${countOf(place.ratingCount, 'rating')}`,
    };
    return <Facts facts={facts} />;
}

export function PossibleDuplicate({place, twin, areas}: Props & {twin: PlaceRow}): ReactElement {
    return (
        <div className="twin">
            <p>Possible duplicate, {formatDistance(metersBetween(place, twin))} away</p>
            <h2>
                <PlaceLink {...twin} /> <StatusChip status={twin.status} />
            </h2>
            <PlaceFacts place={twin} areas={areas} />
        </div>
    );
}

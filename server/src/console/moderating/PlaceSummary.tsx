import {
    AMENITY_LABELS,
    CUISINE_LABELS,
    describeWeek,
    formatDistance,
    formatPriceLevel,
    metersBetween,
    type Area,
    type HoursRow,
    type PlaceStatus,
} from '@sevenish/contract';
import {compact, round, uniq} from 'es-toolkit';
import type {ReactElement} from 'react';
import {STATUS_LABELS, type PlaceWithHours} from '../../features/places';
import {formatPoint} from '../parsers/addresses';
import {describeAverage} from '../parts/labels';
import {Facts} from '../parts/lists';
import {PlaceLink} from './links';

const STATUS_LOOKS: Record<PlaceStatus, string> = {pending: 'chip special', live: 'chip good', hidden: 'chip bad'};

export function StatusChip({status}: {status: PlaceStatus}): ReactElement {
    return <span className={STATUS_LOOKS[status]}>{STATUS_LABELS[status]}</span>;
}

/** From Monday, with one line for days in a row that have the same hours. */
function Week({hours}: {hours: HoursRow[]}): ReactElement {
    const [sunday, ...otherDays] = describeWeek(hours);
    const runs: {days: string[]; times: string}[] = [];
    for (const {name, spans} of [...otherDays, sunday!]) {
        const times = spans.join('\n') || 'Closed';
        if (runs.at(-1)?.times !== times) {
            runs.push({days: [], times});
        }
        runs.at(-1)!.days.push(name.slice(0, 3));
    }
    return (
        <Facts
            facts={Object.fromEntries(runs.map(({days, times}) => [uniq([days[0], days.at(-1)]).join(' – '), times]))}
        />
    );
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
        Amenities: place.amenities.map(amenity => AMENITY_LABELS[amenity]).join(', '),
        Hours: place.hours.length > 0 && <Week hours={place.hours} />,
        Position: formatPoint({lat: round(place.lat, 5), lng: round(place.lng, 5)}),
        Rated: describeAverage(place),
    };
    return <Facts facts={facts} />;
}

export function PossibleDuplicate({place, twin, areas}: Props & {twin: PlaceWithHours}): ReactElement {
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

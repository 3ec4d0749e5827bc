import {
    decidingFacts,
    describeFood,
    FACT_LABELS,
    formatPriceLevel,
    formatRating,
    type FitNote,
    type MealHours,
    type PlaceCard,
} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {mapLink} from '../../platform/html/mapLink';

interface Props {
    place: PlaceCard & {special?: string | null; fitNotes?: FitNote[]};
    hours?: {hours: MealHours; label: string};
    leading?: boolean;
}

const HOURS_CLASSES = {open: 'chip', closed: 'chip closed', unknown: 'chip special'};
const FIT_CLASSES = {yes: 'chip good', unknown: 'chip special', no: 'chip closed'};
const FACTS_SHOWN = 4;

export function PlaceFacts({place, hours, leading}: Props): ReactElement {
    const {ratingAvg, ratingCount, priceLevel, address, facts = [], fitNotes = [], special} = place;
    const details = compact([
        describeFood(place),
        priceLevel && formatPriceLevel(priceLevel),
        ratingCount && `★ ${formatRating(ratingAvg)} (${ratingCount})`,
        address,
    ]);
    return (
        <>
            {details.length > 0 && <p className="details">{details.join(' · ')}</p>}
            <p className="chips">
                {leading && <span className="chip good">Leading</span>}
                {fitNotes.map(({fit, label}) => (
                    <span key={label} className={FIT_CLASSES[fit]}>
                        {label}
                    </span>
                ))}
                {hours && <span className={HOURS_CLASSES[hours.hours]}>{hours.label}</span>}
                {special && <span className="chip special">{special}</span>}
                {decidingFacts(facts)
                    .slice(0, FACTS_SHOWN)
                    .filter(fact => fitNotes.every(({label}) => label !== FACT_LABELS[fact]))
                    .map(fact => (
                        <span key={fact} className="chip">
                            {FACT_LABELS[fact]}
                        </span>
                    ))}
            </p>
        </>
    );
}

/** It has no photo, since a diner's photo of a place may show people. */
export function PlaceSummary(props: Props): ReactElement {
    const {place} = props;
    return (
        <div className="summary">
            <h3>{place.name}</h3>
            <a
                className="action"
                href={mapLink(place)}
                rel="noreferrer"
                target="_blank"
                aria-label={`Map of ${place.name}`}>
                Map
            </a>
            <PlaceFacts {...props} />
        </div>
    );
}

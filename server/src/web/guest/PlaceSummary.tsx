import {CUISINE_LABELS, formatPriceLevel, formatRating, MEAL_HOURS_LABELS, type BallotPlace} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';

interface Props {
    place: BallotPlace;
    /** Leaves the hours out, where a heading has spoken for all the places. */
    withoutHours?: boolean;
    leading?: boolean;
}

const HOURS_CLASSES = {open: 'chip good', closed: 'chip closed', unknown: 'chip'};

/** It has no photo, since a diner's photo of a place may show people. */
export function PlaceSummary({place, withoutHours, leading}: Props): ReactElement {
    const {name, ratingAvg, ratingCount, priceLevel, cuisines, mealHours, special} = place;
    const facts = compact([
        ratingCount && `★ ${formatRating(ratingAvg)} (${ratingCount})`,
        priceLevel && formatPriceLevel(priceLevel),
        cuisines[0] && CUISINE_LABELS[cuisines[0]],
    ]);
    return (
        <div className="summary">
            <h3>{name}</h3>
            {leading && <span className="chip good">Leading</span>}
            <p className="facts muted">
                {facts.length > 0 && <span>{facts.join(' · ')}</span>}
                {!withoutHours && <span className={HOURS_CLASSES[mealHours]}>{MEAL_HOURS_LABELS[mealHours]}</span>}
                {special && <span className="chip special">{special}</span>}
            </p>
        </div>
    );
}

import {mdiStar} from '@mdi/js';
import {
    countOf,
    cuisineLook,
    formatRating,
    openStatusOf,
    priceAndCuisines,
    TILE_TINTS,
    type Place,
} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {Icon} from '../../platform/html/Icon';
import {iconPath} from '../iconPath';

/** Pages may hold no inline style, so it is drawn in both themes and the stylesheet shows one. */
function CuisineTile({cuisines}: Pick<Place, 'cuisines'>): ReactElement {
    const {icon, tint} = cuisineLook(cuisines);
    return (
        <svg className="tile" viewBox="-14 -14 52 52" aria-hidden>
            {Object.entries(TILE_TINTS[tint]).map(([theme, {ink, ground}]) => (
                <g key={theme} className={theme}>
                    <rect x={-14} y={-14} width={52} height={52} fill={ground} />
                    <path d={iconPath(icon)} fill={ink} />
                </g>
            ))}
        </svg>
    );
}

export function Heading({place, now}: {place: Place; now: Date}): ReactElement {
    const {name, cuisines, photos, ratingAvg, ratingCount, neighbourhood, areaName} = place;
    const {kind, label, detail, warns} = openStatusOf(place, now);
    const details = compact([
        ratingCount > 0 && ` (${countOf(ratingCount, 'rating')})`,
        ...priceAndCuisines(place, Infinity),
        ratingCount === 0 && (neighbourhood ?? areaName),
    ]);
    return (
        <div className="heading">
            {photos.length === 0 && <CuisineTile cuisines={cuisines} />}
            <div>
                <h1>{name}</h1>
                <p>
                    {ratingCount > 0 && (
                        <strong className="rating">
                            <Icon path={mdiStar} />
                            {formatRating(ratingAvg)}
                        </strong>
                    )}
                    {details.join(' · ')}
                </p>
                <p id="status">
                    <strong className={warns ? 'warning' : kind}>{label}</strong>
                    {detail && (kind === 'closed' ? ` · ${detail}` : ` ${detail}`)}
                </p>
            </div>
        </div>
    );
}

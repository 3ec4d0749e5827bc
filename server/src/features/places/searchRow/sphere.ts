import {boxWidth, toRadians, type Box, type Point} from '@sevenish/contract';

type Interval = [min: number, max: number];

/** A point on the unit sphere, as a `cube`. Straight lines between these order exactly as great circles do. */
export function spherePoint({lat, lng}: Point): string {
    const [latitude, longitude] = [toRadians(lat), toRadians(lng)];
    const fromAxis = Math.cos(latitude);
    return `(${fromAxis * Math.cos(longitude)},${fromAxis * Math.sin(longitude)},${Math.sin(latitude)})`;
}

function cosines(from: number, to: number): Interval {
    const passes = (angle: number) => Math.ceil((from - angle) / 360) <= Math.floor((to - angle) / 360);
    const ends = [Math.cos(toRadians(from)), Math.cos(toRadians(to))];
    return [passes(180) ? -1 : Math.min(...ends), passes(0) ? 1 : Math.max(...ends)];
}

function products([a, b]: Interval, [c, d]: Interval): Interval {
    return [Math.min(a * c, a * d, b * c, b * d), Math.max(a * c, a * d, b * c, b * d)];
}

const ROUNDING_MARGIN = 1e-12;

/** The smallest `cube` that holds every point of a box. */
export function sphereBounds(box: Box): string {
    const [west, south, , north] = box;
    const east = west + boxWidth(box);
    const fromAxis = cosines(south, north);
    const axes = [
        products(fromAxis, cosines(west, east)),
        products(fromAxis, cosines(west - 90, east - 90)),
        cosines(south - 90, north - 90),
    ];
    return `(${axes.map(([min]) => min - ROUNDING_MARGIN)}),(${axes.map(([, max]) => max + ROUNDING_MARGIN)})`;
}

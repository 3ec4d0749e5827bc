import {mixed, number} from 'yup';

export interface Point {
    lat: number;
    lng: number;
}

/** A box whose west is greater than its east crosses the date line. */
export type Box = [west: number, south: number, east: number, north: number];

export const EARTH_RADIUS_METERS = 6_371_008.8;

export function toRadians(degrees: number): number {
    return (degrees * Math.PI) / 180;
}

/** Great-circle distance, by the haversine formula. */
export function metersBetween(from: Point, to: Point): number {
    const halfChordSquared =
        Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
        Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
    return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(halfChordSquared)));
}

export function wrapLongitude(lng: number): number {
    return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

/** In degrees of longitude. */
export function boxWidth([west, , east]: Box): number {
    return west <= east ? east - west : east - west + 360;
}

export function boxCenter(box: Box): Point {
    const [west, south, , north] = box;
    return {lat: (south + north) / 2, lng: wrapLongitude(west + boxWidth(box) / 2)};
}

export function boxContains([west, south, east, north]: Box, {lat, lng}: Point): boolean {
    const betweenMeridians = west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
    return betweenMeridians && lat >= south && lat <= north;
}

/** The box of that height and width in degrees, kept within the globe. */
export function boxAround({lat, lng}: Point, height: number, width: number): Box {
    const [south, north] = [Math.max(-90, lat - height / 2), Math.min(90, lat + height / 2)];
    return width >= 360
        ? [-180, south, 180, north]
        : [wrapLongitude(lng - width / 2), south, wrapLongitude(lng + width / 2), north];
}

function coordinate(label: string, limit: number) {
    const message = `${label} must be a number from -${limit} to ${limit}.`;
    return number().typeError(message).min(-limit, message).max(limit, message);
}

export const latitude = () => coordinate('Latitude', 90);
export const longitude = () => coordinate('Longitude', 180);

function isBox(value: unknown): value is Box {
    return (
        Array.isArray(value) &&
        value.length === 4 &&
        value.every((edge, index) => typeof edge === 'number' && Math.abs(edge) <= (index % 2 ? 90 : 180)) &&
        value[1] <= value[3]
    );
}

/** A box, as four numbers or as `west,south,east,north`. */
export function boundingBox() {
    return mixed(isBox)
        .meta({type: 'array', items: {type: 'number'}, minItems: 4, maxItems: 4})
        .transform(value =>
            typeof value === 'string' ? value.split(',').map(edge => (edge.trim() ? Number(edge) : NaN)) : value,
        )
        .typeError('A map area must be west,south,east,north in degrees, with south at or below north.');
}

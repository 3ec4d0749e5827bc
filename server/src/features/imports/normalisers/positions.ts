import {metersBetween, type Point} from '@sevenish/contract';
import {groupBy, inRange, median, once} from 'es-toolkit';
import {timeZoneAt} from '../../../platform/time/timeZoneAt';

/** Too far to be one city with its surroundings. */
export const ELSEWHERE_METERS = 150_000;
// A stray is also this many times further from the middle of the table than is typical.
const STRAY_FACTOR = 20;
const TOWN_METERS = 50_000;
const SQUARES_PER_DEGREE = 4;

/** A zero is what spreadsheets and geocoders leave when they found nothing. */
export function isOnEarth(position: Point | undefined): position is Point {
    const {lat = NaN, lng = NaN} = position ?? {};
    return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
}

function medianPoint(points: Point[]): Point {
    return {lat: median(points.map(point => point.lat)), lng: median(points.map(point => point.lng))};
}

const squareOf = ({lat, lng}: Point) =>
    `${Math.round(lat * SQUARES_PER_DEGREE)} ${Math.round(lng * SQUARES_PER_DEGREE)}`;

/** Where a point would be, had a sign not been lost or its cells not swapped. */
function mendings({lat, lng}: Point): Point[] {
    return [
        {lat, lng: -lng},
        {lat: -lat, lng},
        {lat: -lat, lng: -lng},
        {lat: lng, lng: lat},
    ];
}

/**
 * Finds the rows of a table whose sign was lost, whose cells were swapped, or that a geocoder sent abroad. A cluster of
 * distant rows is another town, unless they share one position, which means that a geocoder found only the country.
 */
export function strayTest(points: Point[]): (point: Point) => boolean {
    const middle = medianPoint(points);
    const reach = Math.max(ELSEWHERE_METERS, STRAY_FACTOR * median(points.map(point => metersBetween(middle, point))));
    const isInReach = (point: Point) => metersBetween(middle, point) <= reach;
    const squares = once(() => groupBy(points, squareOf));
    function hasCompany(point: Point): boolean {
        const isCompany = (other: Point) => inRange(metersBetween(point, other), 1, ELSEWHERE_METERS);
        return (
            squares()[squareOf(point)]!.some(isCompany) || Object.values(squares()).some(([other]) => isCompany(other!))
        );
    }
    return point =>
        !isInReach(point) &&
        (mendings(point).some(mended => metersBetween(middle, mended) <= TOWN_METERS) || !hasCompany(point));
}

export function spansSeveralTowns(points: Point[]): boolean {
    return points.some(point => metersBetween(points[0]!, point) > ELSEWHERE_METERS);
}

const isInhabited = (point: Point) => isOnEarth(point) && point.lat > -60 && !timeZoneAt(point).startsWith('Etc/');

/** Whether the places lie at sea or in Antarctica, and would be on land with latitude and longitude swapped. */
export function areSwapped(points: Point[]): boolean {
    const {lat, lng} = medianPoint(points);
    return !isInhabited({lat, lng}) && isInhabited({lat: lng, lng: lat});
}

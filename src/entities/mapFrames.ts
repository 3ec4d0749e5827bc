import {
    boxAround,
    boxCenter,
    boxWidth,
    SEARCH_GRID_DEGREES,
    toRadians,
    wrapLongitude,
    type Box,
    type Point,
} from '@sevenish/contract';
import type {SearchResults} from './searchResults';
import type {SearchScope} from './searchScope';

const FEW_BLOCKS_DEGREES = 0.004;
// Large enough to include the blocks around someone at the edge of their grid cell.
const NEARBY_DEGREES = FEW_BLOCKS_DEGREES + SEARCH_GRID_DEGREES;
const PLACES_FRAMED = {nearby: 8, area: 15, widened: 3};
// Keeps whole pins inside the edges.
const MARGIN = 1.25;
const NUDGE_SHARE = 0.08;

const isNearOne = (ratio: number) => Math.abs(ratio - 1) <= NUDGE_SHARE;
const widthOfSquare = (height: number, lat: number) => height / Math.cos(toRadians(lat));

/** The box with that centre that holds every point, and is no smaller than a square of `leastHeight` degrees. */
function frameAround(center: Point, points: readonly Point[], leastHeight: number): Box {
    const span = (offsets: number[]) => 2 * MARGIN * Math.max(0, ...offsets.map(Math.abs));
    return boxAround(
        center,
        Math.max(leastHeight, span(points.map(({lat}) => lat - center.lat))),
        Math.max(widthOfSquare(leastHeight, center.lat), span(points.map(({lng}) => wrapLongitude(lng - center.lng)))),
    );
}

export function frameHolding(points: readonly Point[], leastHeight: number): Box {
    const middle = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;
    // Measured from one of the points, longitudes don't jump at the date line.
    const origin = points[0]?.lng ?? 0;
    const center = {
        lat: middle(points.map(({lat}) => lat)),
        lng: wrapLongitude(origin + middle(points.map(({lng}) => wrapLongitude(lng - origin)))),
    };
    return frameAround(center, points, leastHeight);
}

export function frameOfPlaces({places, widened}: SearchResults): Box {
    return frameHolding(places.slice(0, PLACES_FRAMED[widened ? 'widened' : 'area']), FEW_BLOCKS_DEGREES);
}

/** What the map shows for a search. The exact position plays no part, since a later search sends the map's view. */
export function frameFor({kind, box}: SearchScope, results?: SearchResults): Box {
    if (results?.within && results.places.length === 0) {
        return results.within.bbox;
    }
    if (results?.widened || results?.within) {
        return frameOfPlaces(results);
    }
    if (kind === 'view' || results?.places.length === 0) {
        return box;
    }
    if (kind === 'nearby') {
        return frameAround(boxCenter(box), results?.places.slice(0, PLACES_FRAMED.nearby) ?? [], NEARBY_DEGREES);
    }
    return results ? frameOfPlaces(results) : box;
}

export function sharesCenter(view: Box, other: Box): boolean {
    const [one, two] = [boxCenter(view), boxCenter(other)];
    const shift = Math.hypot(wrapLongitude(one.lng - two.lng), widthOfSquare(one.lat - two.lat, one.lat));
    return shift <= NUDGE_SHARE * boxWidth(view);
}

/** Whether the view is as close as it can be while it holds the frame. */
export function fitsFrame(view: Box, frame: Box): boolean {
    return isNearOne(Math.min(boxWidth(view) / boxWidth(frame), (view[3] - view[1]) / (frame[3] - frame[1])));
}

/** Heights are left out: they change whenever the panel moves. */
export function isSameView(view: Box, other: Box): boolean {
    return sharesCenter(view, other) && isNearOne(boxWidth(other) / boxWidth(view));
}

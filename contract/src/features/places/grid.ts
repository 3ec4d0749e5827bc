import {boxAround, boxCenter, boxWidth, metersBetween, toRadians, type Box, type Point} from '../../geometry';

/** About 250 m. The server never learns a more precise position than this. */
export const SEARCH_GRID_DEGREES = 0.0025;

const NEARBY_HEIGHT_DEGREES = 0.03;
// Further than anyone stands from their nearest grid point.
const NEARBY_METERS = 300;

// Floating-point noise such as 40.712500000000006 would distinguish two people in one cell.
const withoutDust = (value: number) => Number(value.toFixed(6)) + 0;

function snap(degrees: number, step: number, round: (steps: number) => number): number {
    return withoutDust(round(withoutDust(degrees / step)) * step);
}

export function nearestGridPoint({lat, lng}: Point, step = SEARCH_GRID_DEGREES): Point {
    return {lat: snap(lat, step, Math.round), lng: snap(lng, step, Math.round)};
}

/** The smallest box on the grid that holds `box`. */
export function snapBoxOutward(box: Box, step = SEARCH_GRID_DEGREES): Box {
    const snapped = box.map((edge, index) => snap(edge, step, index < 2 ? Math.floor : Math.ceil)) as Box;
    const edgesMetRoundTheGlobe = boxWidth(snapped) < boxWidth(box) - step;
    return edgesMetRoundTheGlobe ? [-180, snapped[1], 180, snapped[3]] : snapped;
}

/** The box to search around a position. It is square on the ground, and equal for everyone in a grid cell. */
export function nearbySearchBox(position: Point, heightDegrees = NEARBY_HEIGHT_DEGREES): Box {
    const center = nearestGridPoint(position);
    return snapBoxOutward(boxAround(center, heightDegrees, heightDegrees / Math.cos(toRadians(center.lat))));
}

/** Whether a page ends so near the box's centre that the next might hold someone's nearest place. */
export function endsNearCenter(box: Box, page: readonly Point[]): boolean {
    const last = page[page.length - 1];
    return last !== undefined && metersBetween(boxCenter(box), last) <= NEARBY_METERS;
}

import {boxAround, boxCenter, boxWidth, toRadians, type Box} from '@sevenish/contract';
import {cellsCovering} from '../places';

const GROWTH = 4;
const ROUNDING_MARGIN_DEGREES = 1e-7;

/** The part of a box between two distances from its centre, as chords of the unit sphere. */
export interface Ring {
    from: number;
    to: number;
    cells: number[];
}

/** The height and width in degrees of the box round a circle. One that holds a pole takes in every longitude. */
function circleSize(lat: number, chord: number): [height: number, width: number] {
    const radius = 2 * Math.asin(Math.min(1, chord / 2));
    const holdsPole = Math.abs(toRadians(lat)) + radius >= Math.PI / 2;
    const halfWidth = holdsPole ? Math.PI : Math.asin(Math.min(1, Math.sin(radius) / Math.cos(toRadians(lat))));
    return [(360 * radius) / Math.PI, (360 * halfWidth) / Math.PI];
}

/** Rings that cover a box from its centre outward, each much wider than the last. */
export function ringsOf(box: Box, to: number, from = 0): Ring[] {
    const center = boxCenter(box);
    const [height, width] = [box[3] - box[1], boxWidth(box)];
    const [circleHeight, circleWidth] = circleSize(center.lat, to);
    // A ring that would leave only a rim of the box takes all of it.
    if (2 * circleHeight >= height && 2 * circleWidth >= width) {
        return [{from, to: Infinity, cells: cellsCovering(box)}];
    }
    const covered = boxAround(
        center,
        Math.min(height, circleHeight) + ROUNDING_MARGIN_DEGREES,
        Math.min(width, circleWidth) + ROUNDING_MARGIN_DEGREES,
    );
    return [{from, to, cells: cellsCovering(covered)}, ...ringsOf(box, to * GROWTH, to)];
}

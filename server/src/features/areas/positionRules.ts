import {
    boxCenter,
    boxContains,
    boxWidth,
    metersBetween,
    Refusal,
    type Area,
    type Box,
    type Point,
} from '@sevenish/contract';

const HALF_THE_GLOBE = 180;
// Nearer than this, either sign may be meant, as near Greenwich or the equator.
const DOUBTFUL_METERS = 200_000;
const TIMES_NEARER = 10;
const FARTHEST_METERS = 1_000_000;

/** Refuses a point that is far from a landmark, and would be close to it with a minus sign or two. */
function checkSigns(field: string, point: Point, landmark: Point, landmarkName: string): void {
    const meters = metersBetween(point, landmark);
    const [lat, lng] = [-Math.abs(point.lat), -Math.abs(point.lng)];
    const signed = [
        {...point, lng},
        {...point, lat},
        {lat, lng},
    ];
    const meant = signed.find(other => metersBetween(other, landmark) < meters / TIMES_NEARER);
    if (meant && meters > DOUBTFUL_METERS) {
        const question = `Is a minus sign missing, as in “${meant.lat}, ${meant.lng}”?`;
        throw Refusal.ofField(field, `This position is far from ${landmarkName}. ${question}`);
    }
}

export function boxBetween(southWest: Point, northEast: Point): Box {
    checkSigns('southWest', southWest, northEast, 'the other corner');
    checkSigns('northEast', northEast, southWest, 'the other corner');
    const box: Box = [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
    if (northEast.lat < southWest.lat || boxWidth(box) > HALF_THE_GLOBE) {
        throw Refusal.ofField(
            'northEast',
            'The north-east corner must be north and east of the other. West and south need a minus sign.',
        );
    }
    return box;
}

export function checkSignsNear(area: Area, field: string, point: Point): void {
    if (!boxContains(area.bbox, point)) {
        checkSigns(field, point, boxCenter(area.bbox), area.name);
    }
}

/** A place may lie outside its area's box, but not across the world from it. */
export function checkWithinReach(area: Area, field: string, point: Point): void {
    checkSignsNear(area, field, point);
    if (!boxContains(area.bbox, point) && metersBetween(point, boxCenter(area.bbox)) > FARTHEST_METERS) {
        throw Refusal.ofField(
            field,
            `This position is too far from ${area.name}. Check its signs and that the latitude comes first, or choose another area.`,
        );
    }
}

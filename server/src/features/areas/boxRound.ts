import {boxCenter, wrapLongitude, type Box, type Point} from '@sevenish/contract';
import {round} from 'es-toolkit';

const BOX_DECIMALS = 4;

/** Takes the shorter way around the globe, so that a city on the date line gets a small box. */
export function boxRound(points: Point[], margin: number): Box {
    const extent = (values: number[]) =>
        [values.reduce((a, b) => Math.min(a, b)) - margin, values.reduce((a, b) => Math.max(a, b)) + margin] as const;
    const [south, north] = extent(points.map(point => point.lat));
    const plain = extent(points.map(point => point.lng));
    const across = extent(points.map(point => (point.lng < 0 ? point.lng + 360 : point.lng)));
    const [west, east] = plain[1] - plain[0] > 180 && across[1] - across[0] < plain[1] - plain[0] ? across : plain;
    const edges = [wrapLongitude(west), Math.max(-90, south), wrapLongitude(east), Math.min(90, north)];
    return edges.map(edge => round(edge, BOX_DECIMALS)) as Box;
}

/** Points that stand for a box in `boxRound`. */
export function outline(box: Box): Point[] {
    const [west, south, east, north] = box;
    return [{lat: south, lng: west}, boxCenter(box), {lat: north, lng: east}];
}

import {
    boxCenter,
    boxContains,
    metersBetween,
    wrapLongitude,
    type Area,
    type Box,
    type Point,
} from '@sevenish/contract';
import {countBy, maxBy, round} from 'es-toolkit';
import type {Knex} from 'knex';
import {timeZoneAt} from '../../platform/time/timeZoneAt';
import {createArea, findArea, requireArea, updateArea} from '../areas';
import type {Run} from './importQueries';
import {ELSEWHERE_METERS} from './normalisers/positions';
import {UnreadableFile} from './sourceRecord';

// About a kilometre, so that someone just past the outermost place is still in the area.
const MARGIN_DEGREES = 0.01;
const BOX_DECIMALS = 4;
const ZONE_SAMPLES = 100;

/** The narrower of the two ways round the globe, so that a city on the date line gets a small box. */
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

function outline(box: Box): Point[] {
    const [west, south, east, north] = box;
    return [{lat: south, lng: west}, boxCenter(box), {lat: north, lng: east}];
}

/** The middle of a coastal area's box can lie at sea, so the zone comes from its places. */
function usualZone(points: Point[]): string | undefined {
    const step = Math.ceil(points.length / ZONE_SAMPLES);
    const counts = countBy(
        points.filter((_, index) => index % step === 0),
        timeZoneAt,
    );
    return maxBy(Object.entries(counts), ([, count]) => count)?.[0];
}

/** One city's file under another's name would stretch that area, and its people's home area, over all between. */
export async function requireNearArea(trx: Knex.Transaction, name: string, points: Point[]): Promise<void> {
    const area = await findArea(trx, {name});
    const isNear = ({bbox}: Area, point: Point) =>
        boxContains(bbox, point) || outline(bbox).some(mark => metersBetween(mark, point) <= ELSEWHERE_METERS);
    if (area && !points.some(point => isNear(area, point))) {
        throw new UnreadableFile(
            `Every place in this file is far from ${area.name}. Check its positions, or give it an --area of its own.`,
        );
    }
}

export function createAreaRound(trx: Knex.Transaction, name: string, points: Point[]): Promise<Area> {
    return createArea(trx, {name, bbox: boxRound(points, MARGIN_DEGREES), timeZone: usualZone(points)});
}

/** Widens the area to take these places in. It never shrinks. */
export async function widenArea(run: Run, id: string, points: Point[]): Promise<void> {
    const area = await requireArea(run.trx, {id});
    const outside = points.filter(point => !boxContains(area.bbox, point));
    if (outside.length > 0) {
        const bbox = boxRound([...outline(area.bbox), ...outline(boxRound(outside, MARGIN_DEGREES))], 0);
        await updateArea(run, run.trx, id, {...area, bbox});
    }
}

import {boxContains, metersBetween, type Area, type Point} from '@sevenish/contract';
import {countBy, maxBy} from 'es-toolkit';
import type {Knex} from 'knex';
import {timeZoneAt} from '../../platform/time/timeZoneAt';
import {boxRound, createArea, findArea, outline, requireArea, updateArea} from '../areas';
import type {Run} from './importQueries';
import {ELSEWHERE_METERS} from './normalisers/positions';
import {UnreadableFile} from './sourceRecord';

// About a kilometre, so that someone just past the outermost place is still in the area.
const MARGIN_DEGREES = 0.01;
const ZONE_SAMPLES = 100;

/** The middle of a coastal area's box can lie at sea, so the zone comes from its places. */
function usualZone(points: Point[]): string | undefined {
    const step = Math.ceil(points.length / ZONE_SAMPLES);
    const counts = countBy(
        points.filter((_, index) => index % step === 0),
        timeZoneAt,
    );
    return maxBy(Object.entries(counts), ([, count]) => count)?.[0];
}

/** Importing one city's file under another's name would stretch that area to cover both cities. */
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

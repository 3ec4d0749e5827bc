import {partition} from 'es-toolkit';
import type {Context} from '../../platform/context';
import {advisoryLock} from '../../platform/database/advisoryLock';
import {findArea, storeNeighbourhoods} from '../areas';
import {placesRound, refreshOutdatedPlaces} from '../places';
import {announceManyChanges} from '../search';
import {sortArrivals} from './arrivals';
import {createAreaRound, requireNearArea, widenArea} from './coverArea';
import {
    adoptClosed,
    hideClosedDown,
    noteDeparture,
    reportToModerators,
    settleAbsent,
    withdrawReports,
} from './departures';
import {openFile, type ReadOptions} from './formats/openFile';
import {earlierImports, inStorageOrder, storeRows, type Run} from './importQueries';
import {matchEarlier, ofThisSource} from './matching';
import {assignNeighbourhoods, outlineNeighbourhoods, type NeighbourhoodPoint} from './normalisers/localities';
import {readSourcePlaces} from './readSourcePlaces';
import {emptyReport, explainNoPlaces, type ImportReport} from './report';
import type {SourcePlace} from './sourcePlace';
import {UnreadableFile} from './sourceRecord';

// Reading takes about this share of an import's time.
const READING_SHARE = 0.25;

export const IMPORT_LOCK = 'import';

export interface ImportOptions extends Omit<ReadOptions, 'onRead'> {
    area: string;
    now: Date;
    dryRun?: boolean;
    /** From 0 to 1. */
    onProgress?(done: number): void;
    /** From here on, it is too late to stop. */
    onCommitting?(): void;
}

async function merge(run: Run, sourcePlaces: SourcePlace[], areaName: string): Promise<void> {
    const {trx, source} = run;
    await requireNearArea(trx, areaName, sourcePlaces);
    const earlier = ofThisSource(sourcePlaces, await earlierImports(run, sourcePlaces), source);
    const [closedDown, open] = partition(sourcePlaces, sourcePlace => sourcePlace.standing === 'closedDown');
    run.onStored(closedDown.length);

    const matches = matchEarlier(open, earlier, source);
    const known = [...matches].map(([sourcePlace, place]) => ({
        sourcePlace,
        restaurantId: place.restaurantId,
        earlier: place,
    }));
    const fresh = inStorageOrder(open.filter(sourcePlace => !matches.has(sourcePlace)));
    const arrivals = fresh.length > 0 ? sortArrivals(fresh, known, await placesRound(trx, fresh)) : [];
    let area = await findArea(trx, {name: areaName});
    if (fresh.length > 0) {
        area ??= await createAreaRound(trx, areaName, fresh);
    }
    await storeRows(run, known, arrivals, area);
    await announceManyChanges(trx);

    // Open rows choose first, since a permit list often keeps a place's old, closed permit beside its new one.
    const stillOpen = new Set(matches.values());
    const returned = [...stillOpen].filter(place => place.departure);
    const missing = earlier.filter(place => !stillOpen.has(place));
    const closures = matchEarlier(closedDown, missing, source);
    const neverListed = closedDown.filter(sourcePlace => !closures.has(sourcePlace));
    const closed = new Set([...closures.values(), ...(await adoptClosed(run, neverListed, [...earlier, ...arrivals]))]);
    await noteDeparture(trx, returned, null);
    const keptListed = await hideClosedDown(run, [...closed]);
    if (!run.dryRun) {
        // The first requests shouldn't wait for autovacuum to learn the tables' sizes.
        await trx.raw('set local default_statistics_target = 25; analyze restaurants, opening_hours, search_rows');
    }

    // Last, because the rest locks rows that diners wait for: reports, the area, and the people whose home it is.
    await withdrawReports(trx, returned);
    await reportToModerators(run, 'closedDown', keptListed);
    if (area) {
        const absent = missing.filter(place => place.areaId === area.id && !closed.has(place));
        await settleAbsent(run, absent, [...matches.keys()]);
        await widenArea(run, area.id, fresh);
    }
}

/** Reads the whole file, then writes in one transaction: a fault or an interrupt at any point changes nothing. */
export async function importFile(
    {db, features}: Pick<Context, 'db' | 'features'>,
    path: string,
    options: ImportOptions,
): Promise<ImportReport> {
    const {area, now, dryRun, onProgress} = options;
    const report = emptyReport();
    const file = await openFile(path, {
        ...options,
        onRead: (bytes, total) => onProgress?.((READING_SHARE * bytes) / total),
    });
    const points: NeighbourhoodPoint[] = [];
    const sourcePlaces = await readSourcePlaces(file, report, now, point => points.push(point));
    const addsOnlyNeighbourhoods = sourcePlaces.length === 0;
    if (addsOnlyNeighbourhoods && !(points.length > 0 && (await findArea(db, {name: area})))) {
        throw new UnreadableFile(explainNoPlaces(report, file.source));
    }

    const details = sourcePlaces.map(sourcePlace => sourcePlace.details);
    assignNeighbourhoods(details, points);

    let stored = 0;
    const onStored = (count: number) => {
        stored += count;
        onProgress?.(READING_SHARE + ((1 - READING_SHARE) * stored) / sourcePlaces.length);
    };
    await db.transaction(async trx => {
        // Two imports at once would each miss what the other adds.
        await advisoryLock(trx, IMPORT_LOCK);
        await (addsOnlyNeighbourhoods
            ? requireNearArea(trx, area, points)
            : merge({trx, features, source: file.source, now, dryRun, report, onStored}, sourcePlaces, area));
        await storeNeighbourhoods(trx, area, outlineNeighbourhoods(details, points));
        if (dryRun) {
            await trx.rollback();
        } else {
            options.onCommitting?.();
        }
    });
    await refreshOutdatedPlaces(db);
    return report;
}

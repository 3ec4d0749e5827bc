import {partition, pick} from 'es-toolkit';
import type {Context} from '../../platform/context';
import {advisoryLock} from '../../platform/database/advisoryLock';
import {findArea} from '../areas';
import {OSM_SOURCE, refreshOutdatedPlaces} from '../places';
import {createAreaRound, requireNearArea, widenArea} from './coverArea';
import {hideClosedDown, reportToModerators, settleAbsent, withdrawReports} from './departures';
import {openFile, type ReadOptions} from './formats/openFile';
import {addNew, earlierImports, fingerprintOf, updateChanged, type Run} from './importQueries';
import {matchEarlier, OSM_SIGNS, TABLE_SIGNS} from './matching';
import {readSourcePlaces} from './readSourcePlaces';
import {emptyReport, explainNoPlaces, type ImportReport} from './report';
import type {SourcePlace} from './sourcePlace';
import {UnreadableFile} from './sourceRecord';

// Reading takes about this share of an import's time.
const READING_SHARE = 0.25;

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
    const {trx, source, report} = run;
    await requireNearArea(trx, areaName, sourcePlaces);
    const fromOsm = source === OSM_SOURCE;
    const signs = fromOsm ? OSM_SIGNS : TABLE_SIGNS;
    const earlier = (await earlierImports(trx, sourcePlaces)).filter(
        place => (place.source === OSM_SOURCE) === fromOsm,
    );
    const [closedDown, open] = partition(sourcePlaces, sourcePlace => sourcePlace.standing === 'closedDown');

    const matches = matchEarlier(open, earlier, source, signs);
    const known = [...matches].map(([sourcePlace, place]) => ({
        ...sourcePlace,
        ...pick(place, ['restaurantId', 'fingerprint', 'source']),
    }));
    const changed = known.filter(sourcePlace => sourcePlace.fingerprint !== fingerprintOf(sourcePlace));
    report.unchanged = known.length - changed.length;
    run.onStored(report.unchanged + closedDown.length);
    await updateChanged(run, changed);

    // Open rows choose first, since a permit list often keeps a place's old, closed permit beside its new one.
    const stillOpen = new Set(matches.values());
    const missing = earlier.filter(place => !stillOpen.has(place));
    const closed = new Set(matchEarlier(closedDown, missing, source, signs).values());
    const keptListed = await hideClosedDown(run, [...closed]);

    const fresh = open.filter(sourcePlace => !matches.has(sourcePlace));
    let area = await findArea(trx, {name: areaName});
    if (fresh.length > 0) {
        area ??= await createAreaRound(trx, areaName, fresh);
        await addNew(run, fresh, known, area.id);
    }
    if (!run.dryRun) {
        // The first searches shouldn't wait for autovacuum to learn the tables' sizes.
        await trx.raw('analyze restaurants, opening_hours, search_rows');
    }

    // Last, because the rest locks rows that diners wait for: reports, the area, and the people whose home it is.
    await withdrawReports(trx, [...stillOpen]);
    await reportToModerators(run, 'closedDown', keptListed);
    if (area) {
        // A table that was renamed still answers for the places that it brought under its old name.
        const sources = new Set([source]);
        matches.forEach((place, {sourceId}) => place.sourceId === sourceId && sources.add(place.source));
        const absent = missing.filter(
            place => sources.has(place.source) && place.areaId === area.id && !closed.has(place),
        );
        await settleAbsent(run, absent, known);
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
    const sourcePlaces = await readSourcePlaces(file, report, now);
    if (sourcePlaces.length === 0) {
        throw new UnreadableFile(explainNoPlaces(report, file.source === OSM_SOURCE));
    }

    let stored = 0;
    const onStored = (count: number) => {
        stored += count;
        onProgress?.(READING_SHARE + ((1 - READING_SHARE) * stored) / sourcePlaces.length);
    };
    await db.transaction(async trx => {
        // Two imports at once would each miss what the other adds.
        await advisoryLock(trx, 'import');
        await merge({trx, features, source: file.source, now, dryRun, report, onStored}, sourcePlaces, area);
        if (dryRun) {
            await trx.rollback();
        } else {
            options.onCommitting?.();
        }
    });
    await refreshOutdatedPlaces(db);
    return report;
}

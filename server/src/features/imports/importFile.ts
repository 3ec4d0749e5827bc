import {partition} from 'es-toolkit';
import type {Knex} from 'knex';
import {takeTurns} from '../../database/takeTurns';
import {findArea} from '../areas/areas';
import {OSM_SOURCE} from '../restaurants/restaurants';
import {coverArea, requireNearArea} from './coverArea';
import {settleAbsent, settleClosedDown, withdrawReports} from './departures';
import {openFile, type ReadOptions} from './formats/openFile';
import type {Listing} from './listing';
import {matchEarlier, OSM_SIGNS, TABLE_SIGNS} from './matching';
import {readListings} from './readListings';
import {emptyReport, explainNoPlaces, type ImportReport} from './report';
import {UnreadableFile} from './sourceRecord';
import {addNew, earlierImports, fingerprintOf, updateChanged, type Run} from './storeListings';

// Reading takes about this share of an import's time.
const READING_SHARE = 0.25;

export interface ImportOptions extends Omit<ReadOptions, 'onRead'> {
    area: string;
    now: Date;
    dryRun?: boolean;
    /** From 0 to 1. */
    onProgress?(done: number): void;
}

async function merge(run: Run, listings: Listing[], areaName: string): Promise<void> {
    const {trx, source, report} = run;
    await requireNearArea(trx, areaName, listings);
    const fromOsm = source === OSM_SOURCE;
    const signs = fromOsm ? OSM_SIGNS : TABLE_SIGNS;
    const earlier = (await earlierImports(trx, listings)).filter(place => (place.source === OSM_SOURCE) === fromOsm);
    const [closedDown, open] = partition(listings, listing => listing.standing === 'closedDown');

    const matches = matchEarlier(open, earlier, source, signs);
    const known = [...matches].map(([listing, {restaurantId, fingerprint}]) => ({
        ...listing,
        restaurantId,
        fingerprint,
    }));
    const changed = known.filter(listing => listing.fingerprint !== fingerprintOf(listing));
    report.unchanged = known.length - changed.length;
    run.onStored(report.unchanged + closedDown.length);
    await updateChanged(run, changed);

    // Open rows choose first, since a permit list often keeps a place's old, closed permit beside its new one.
    const stillOpen = new Set(matches.values());
    await withdrawReports(trx, [...stillOpen]);
    const missing = earlier.filter(place => !stillOpen.has(place));
    const closed = new Set(matchEarlier(closedDown, missing, source, signs).values());
    await settleClosedDown(run, [...closed]);

    const fresh = open.filter(listing => !matches.has(listing));
    const area = await (fresh.length > 0 ? coverArea(trx, areaName, fresh) : findArea(trx, {name: areaName}));
    if (area) {
        await addNew(run, fresh, known, area.id);
        // A table that was renamed still answers for the places that it brought under its old name.
        const sources = new Set([source]);
        matches.forEach((place, {sourceId}) => place.sourceId === sourceId && sources.add(place.source));
        const absent = missing.filter(
            place => sources.has(place.source) && place.areaId === area.id && !closed.has(place),
        );
        await settleAbsent(run, absent, known);
    }
}

/** Reads the whole file, then writes in one transaction: a fault or an interrupt at any point changes nothing. */
export async function importFile(db: Knex, path: string, options: ImportOptions): Promise<ImportReport> {
    const {area, now, dryRun, onProgress} = options;
    const report = emptyReport();
    const file = await openFile(path, {
        ...options,
        onRead: (bytes, total) => onProgress?.((READING_SHARE * bytes) / total),
    });
    const listings = await readListings(file, report, now);
    if (listings.length === 0) {
        throw new UnreadableFile(explainNoPlaces(report, file.source === OSM_SOURCE));
    }

    let stored = 0;
    const onStored = (count: number) => {
        stored += count;
        onProgress?.(READING_SHARE + ((1 - READING_SHARE) * stored) / listings.length);
    };
    await db.transaction(async trx => {
        // Two imports at once would each miss what the other adds.
        await takeTurns(trx, 'import');
        await merge({trx, source: file.source, now, report, onStored}, listings, area);
        if (dryRun) {
            await trx.rollback();
        } else {
            // The first searches shouldn't wait for autovacuum to learn the tables' sizes.
            await trx.raw('analyze restaurants, opening_hours, search_rows');
        }
    });
    return report;
}

import {boxContains, type Point} from '@sevenish/contract';
import {chunk, difference, groupBy, partition, uniqBy} from 'es-toolkit';
import type {Knex} from 'knex';
import {boxRound} from '../areas';
import {fileAutomaticReports, withdrawAutomaticReports} from '../moderation';
import {copyOfPlace, outranks, placesByIds, placesRound, updatePlaces, type DataSource} from '../places';
import {findClosedElsewhere, type Placed} from './arrivals';
import {BATCH_SIZE, earlierImports, remember, type Earlier, type Run} from './importQueries';
import type {ImportReport} from './report';
import type {SourcePlace} from './sourcePlace';

const NOTES = {
    absent: 'From an import: its source no longer lists it, so it may have closed.',
    closedDown: 'From an import: its source says that it has closed down.',
};

// Reporting this many missing places costs the moderators little, even if the file was partial.
const FEW = 10;
const MOST_THAT_CLOSE = 0.25;

const idsOf = (places: Pick<Placed, 'restaurantId'>[]) => places.map(place => place.restaurantId);

function noteNames({report}: Run, key: keyof ImportReport['departed'], places: Earlier[]): void {
    if (places.length > 0) {
        report.departed[key] = uniqBy(places, place => place.restaurantId)
            .map(place => place.name)
            .sort();
    }
}

export async function noteDeparture(trx: Knex, places: Earlier[], departure: Earlier['departure']): Promise<void> {
    await trx('importedPlaces')
        .whereRaw('id = any(?)', [places.map(place => place.id)])
        .update({departure});
}

/** Records that these rows have left their source, and gives the sources that still list each one's place as open. */
async function depart(
    trx: Knex,
    places: Earlier[],
    departure: keyof typeof NOTES,
): Promise<(place: Earlier) => DataSource[]> {
    await noteDeparture(trx, places, departure);
    const listings = await trx('importedPlaces')
        .whereRaw('restaurant_id = any(?)', [idsOf(places)])
        .whereNull('departure');
    const byPlace = groupBy(listings, listing => listing.restaurantId);
    return ({restaurantId}) => byPlace[restaurantId]?.map(listing => listing.source) ?? [];
}

/** Files a report on each place, beside any that diners have sent. The place stays listed meanwhile. */
export async function reportToModerators(run: Run, departure: keyof typeof NOTES, places: Earlier[]): Promise<void> {
    const listed = await placesByIds(run.trx, idsOf(places));
    await fileAutomaticReports(
        run.trx,
        {kind: 'reported', targetType: 'place', reason: 'wrong', note: NOTES[departure]},
        listed.map(place => ({...copyOfPlace(place), targetId: place.id})),
        run.now,
    );
    noteNames(run, departure, places);
}

/** Withdraws an import's reports on places that are in the file again. */
export async function withdrawReports(trx: Knex.Transaction, returned: Earlier[]): Promise<void> {
    await withdrawAutomaticReports(trx, {targetType: 'place', targetIds: idsOf(returned)}, Object.values(NOTES));
}

/** Links the file's closed rows to places that only other sources have listed. `own` are this source's places. */
export async function adoptClosed(
    run: Run,
    closedDown: SourcePlace[],
    own: Pick<Placed, 'restaurantId'>[],
): Promise<Earlier[]> {
    const named = closedDown.filter(row => row.name);
    const found = named.length > 0 ? findClosedElsewhere(named, await placesRound(run.trx, named), idsOf(own)) : [];
    if (found.length === 0) {
        return [];
    }
    await remember(run, found);
    const ids = new Set(idsOf(found));
    const listings = await earlierImports(run, named);
    return listings.filter(({source, restaurantId}) => source === run.source && ids.has(restaurantId));
}

/**
 * Hides the places that have closed down, and gives those to report instead. An owner, a moderator who listed the
 * place, or an equally trusted source may know better than this file.
 */
export async function hideClosedDown(run: Run, rows: Earlier[]): Promise<Earlier[]> {
    const stillListing = await depart(run.trx, rows, 'closedDown');
    const closed = rows.filter(place => !stillListing(place).includes(place.source));
    const undisputed = closed.filter(
        place =>
            place.status !== 'hidden' &&
            !place.ownerUserId &&
            stillListing(place).every(other => outranks(run.source, other)),
    );
    const hiddenIds = new Set<string>();
    for (const batch of chunk(undisputed, BATCH_SIZE)) {
        const changes = idsOf(batch).map(id => ({id, status: 'hidden' as const}));
        (await updatePlaces(run, run.trx, changes, run.source)).forEach(id => hiddenIds.add(id));
    }
    const [hidden, kept] = partition(closed, place => hiddenIds.has(place.restaurantId));
    noteNames(run, 'hidden', hidden);
    return kept.filter(({status, departure}) => status === 'live' && departure !== 'closedDown');
}

/**
 * If more than a few places are missing, only those within the file's bounds count as gone. If too many of those are
 * missing, the file is taken to be partial, and none counts.
 */
function likelyGone(absent: Earlier[], found: Point[]): Earlier[] {
    if (found.length === 0) {
        return [];
    }
    if (absent.length <= Math.min(FEW, found.length)) {
        return absent;
    }
    const box = boxRound(found, 0);
    const within = absent.filter(place => boxContains(box, place));
    return within.length <= MOST_THAT_CLOSE * (within.length + found.length) ? within : [];
}

/** Absence hides nothing, because the file may be partial. `found` are the earlier places that it does have. */
export async function settleAbsent(run: Run, absent: Earlier[], found: Point[]): Promise<void> {
    const unreported = absent.filter(({status, departure}) => status === 'live' && !departure);
    const gone = likelyGone(unreported, found);
    const stillListing = await depart(run.trx, gone, 'absent');
    const unlisted = gone.filter(place => stillListing(place).length === 0);
    await reportToModerators(run, 'absent', unlisted);
    noteNames(run, 'uncovered', difference(unreported, gone));
}

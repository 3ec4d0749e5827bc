import {boxContains, type Point} from '@sevenish/contract';
import {chunk, difference, partition} from 'es-toolkit';
import type {Knex} from 'knex';
import {fileAutomaticReports, withdrawAutomaticReports} from '../moderation';
import {copyOfPlace, placesByIds, updatePlaces} from '../places';
import {boxRound} from './coverArea';
import {BATCH_SIZE, type Earlier, type Run} from './importQueries';
import type {ImportReport} from './report';

const NOTES = {
    absent: 'From an import: its source no longer lists it, so it may have closed.',
    closedDown: 'From an import: its source says that it has closed down.',
};

// So few cost the moderators little, even if the file was only a part.
const FEW = 10;
const MOST_THAT_CLOSE = 0.25;

function noteNames({report}: Run, key: keyof ImportReport['departed'], places: Earlier[]): void {
    if (places.length > 0) {
        report.departed[key] = places.map(place => place.name).sort();
    }
}

/** Puts each in the queue of reports, beside any that diners have sent about it. It stays listed meanwhile. */
export async function reportToModerators(run: Run, reportedAs: keyof typeof NOTES, places: Earlier[]): Promise<void> {
    const ids = places.map(place => place.restaurantId);
    const listed = await placesByIds(run.trx, ids);
    await fileAutomaticReports(
        run.trx,
        {kind: 'reported', targetType: 'place', reason: 'wrong', note: NOTES[reportedAs]},
        listed.map(place => ({...copyOfPlace(place), targetId: place.id})),
        run.now,
    );
    await run.trx('importedPlaces').whereRaw('restaurant_id = any(?)', [ids]).update({reportedAs});
    noteNames(run, reportedAs, places);
}

/** Takes back what an import told the moderators about places that are in the file again. */
export async function withdrawReports(trx: Knex.Transaction, found: Earlier[]): Promise<void> {
    const ids = found.filter(place => place.reportedAs).map(place => place.restaurantId);
    await withdrawAutomaticReports(trx, {targetType: 'place', targetIds: ids}, Object.values(NOTES));
    await trx('importedPlaces').whereRaw('restaurant_id = any(?)', [ids]).update({reportedAs: null});
}

/** Gives those to report instead: an owner, or a moderator who listed the place, may know better than the source. */
export async function hideClosedDown(run: Run, closed: Earlier[]): Promise<Earlier[]> {
    const unowned = closed.filter(({status, ownerUserId}) => status !== 'hidden' && !ownerUserId);
    const hiddenIds = new Set<string>();
    for (const batch of chunk(unowned, BATCH_SIZE)) {
        const changes = batch.map(({restaurantId}) => ({id: restaurantId, status: 'hidden' as const}));
        (await updatePlaces(run, run.trx, changes, run.source)).forEach(id => hiddenIds.add(id));
    }
    const [hidden, kept] = partition(closed, place => hiddenIds.has(place.restaurantId));
    noteNames(run, 'hidden', hidden);
    return kept.filter(({status, reportedAs}) => status === 'live' && reportedAs !== 'closedDown');
}

/** A file says nothing of what lies beyond its edges, and one that lacks too much within them is a selection. */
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
    const unreported = absent.filter(({status, reportedAs}) => status === 'live' && !reportedAs);
    const gone = likelyGone(unreported, found);
    await reportToModerators(run, 'absent', gone);
    noteNames(run, 'uncovered', difference(unreported, gone));
}

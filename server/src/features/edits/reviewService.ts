import {
    differencesFrom,
    id,
    instant,
    placeLink,
    Refusal,
    weekOf,
    type Difference,
    type Page,
    type Paging,
} from '@sevenish/contract';
import {keyBy, omit, uniq} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import {readPage} from '../../platform/database/paging';
import type {Precondition, Query} from '../../platform/database/types';
import {alreadyDecided, moderate, requireModerator, type ConsoleActor} from '../moderation';
import {announceChange, notify} from '../notifications';
import {
    beginEdit,
    lockPlaces,
    placesWithHours,
    requireOwner,
    requirePlaceWithHours,
    updatePlace,
    withCheckDate,
    type Owner,
    type PlaceWithHours,
} from '../places';
import {editableOf, remainingChanges, toPlaceChanges} from './changes';
import {pendingEdits, pendingForOwner} from './suggestionQueries';
import type {EditRow} from './tables';

export interface EditToReview extends EditRow {
    place: PlaceWithHours;
    /** Against the place as it is now, with a mark on whatever has changed since the diner saw it. */
    differences: (Difference & {changedSince: boolean})[];
    movesPin: boolean;
}

export interface EditDecision {
    editId: string;
    state: 'approved' | 'rejected';
    /** Refuses the approval if the edit differs from what the reviewer saw. */
    check?: Precondition<EditToReview>;
}

const OUTCOMES = {
    approved: {action: 'Approved an edit', notice: 'Your edit was approved. Thank you!'},
    rejected: {action: 'Declined an edit', notice: 'Your edit wasn’t approved.'},
};

function toReview(edit: EditRow, place: PlaceWithHours, now: Date): EditToReview {
    const changes = remainingChanges(place, edit, now);
    const since = differencesFrom(edit.previous, editableOf(place, now)).map(({label}) => label);
    const differences = differencesFrom({...editableOf(place, now), hours: weekOf(place)}, changes).map(difference => ({
        ...difference,
        changedSince: since.includes(difference.label),
    }));
    return {...edit, place, differences, movesPin: 'lat' in changes};
}

async function readQueue({db, clock}: Context, edits: Query<EditRow>, paging: Paging): Promise<Page<EditToReview>> {
    const page = await readPage<EditRow>(edits, {direction: 'asc', columns: {createdAt: instant(), id: id()}}, paging);
    const placeIds = page.items.map(edit => edit.restaurantId);
    const places = keyBy(await placesWithHours(db).whereRaw('id = any(?)', [placeIds]), place => place.id);
    return {...page, items: page.items.map(edit => toReview(edit, places[edit.restaurantId]!, clock.now()))};
}

/** What waits for a moderator, oldest first. */
export async function listPendingEdits(
    context: Context,
    actor: ConsoleActor,
    paging: Paging,
): Promise<Page<EditToReview>> {
    requireModerator(actor);
    return readQueue(context, pendingEdits(context.db), paging);
}

export async function listOwnEdits(
    context: Context,
    owner: Owner,
    placeId: string,
    paging: Paging,
): Promise<Page<EditToReview>> {
    await requireOwner(context.db, owner, placeId);
    return readQueue(context, pendingForOwner(context.db, owner.id, placeId), paging);
}

/** The caller has checked the owner. */
export async function countOwnEdits({db}: Context, owner: Owner, placeId: string, atMost: number): Promise<number> {
    return (await pendingForOwner(db, owner.id, placeId).limit(atMost).pluck('id')).length;
}

async function close(
    context: Context,
    trx: Knex.Transaction,
    place: PlaceWithHours,
    edits: EditRow[],
    state: EditDecision['state'],
): Promise<void> {
    const dinerIds = uniq(edits.map(edit => edit.userId));
    const ids = edits.map(edit => edit.id);
    await trx('placeEdits').whereIn('id', ids).update({state, decidedAt: context.clock.now()});
    await announceChange(trx, dinerIds, 'edits');
    await notify(context, trx, dinerIds, {
        title: place.name,
        body: OUTCOMES[state].notice,
        link: placeLink(place.id),
        from: [],
    });
}

/** Also approves other people's identical suggestions, so that nobody has to review those. */
async function approve(context: Context, trx: Knex.Transaction, {place, ...edit}: EditToReview): Promise<void> {
    const now = context.clock.now();
    const changes = toPlaceChanges(place, remainingChanges(place, edit, now), now);
    // A pin that leaves every area's box keeps the place's area, so it needs none chosen.
    await beginEdit(trx, place.id, {changes: omit(changes, ['lat', 'lng'])});
    await updatePlace(context, trx, place.id, withCheckDate(context, place, changes), 'diner');
    const after = await requirePlaceWithHours(trx, place.id);
    const waiting = await pendingEdits(trx).where({restaurantId: place.id});
    const fulfilled = waiting.filter(
        other => other.id === edit.id || toReview(other, after, now).differences.length === 0,
    );
    await close(context, trx, after, fulfilled, 'approved');
}

/** `edits` are those that the caller may decide. */
async function decide(
    context: Context,
    trx: Knex.Transaction,
    edits: Query<EditRow>,
    {editId, state, check}: EditDecision,
): Promise<EditToReview> {
    await lockPlaces(trx, trx('placeEdits').where({id: editId}).select('restaurantId'));
    const row = await edits.where({id: editId}).forUpdate().first();
    if (!row) {
        throw alreadyDecided();
    }
    const edit = toReview(row, await requirePlaceWithHours(trx, row.restaurantId), context.clock.now());
    if (state === 'approved') {
        check?.(edit);
        await approve(context, trx, edit);
    } else {
        await close(context, trx, edit.place, [edit], state);
    }
    return edit;
}

export function decideEdit(context: Context, actor: ConsoleActor, decision: EditDecision): Promise<EditToReview> {
    return moderate(context, actor, async trx => {
        const edit = await decide(context, trx, pendingEdits(trx), decision);
        const detail = edit.differences.map(({label}) => label).join(', ') || undefined;
        const {restaurantId, userId: personId} = edit;
        return {...edit, log: {action: OUTCOMES[decision.state].action, detail, restaurantId, personId}};
    });
}

export function decideOwnEdit(
    context: Context,
    owner: Owner,
    placeId: string,
    decision: EditDecision,
): Promise<EditToReview> {
    function check(edit: EditToReview) {
        if (edit.movesPin) {
            throw new Refusal('FORBIDDEN', 'Only a moderator can move a place on the map.');
        }
        decision.check?.(edit);
    }
    return context.db.transaction(async trx => {
        await lockPlaces(trx, [placeId]);
        await requireOwner(trx, owner, placeId);
        return decide(context, trx, pendingForOwner(trx, owner.id, placeId), {...decision, check});
    });
}

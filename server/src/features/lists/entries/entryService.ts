import {MAX_LISTED_PLACES, Refusal, type InputOf} from '@sevenish/contract';
import type {Actor, Context} from '../../../platform/context';
import {requireLivePlace} from '../../places';
import {changeList, type ListChange} from '../changeList';
import {countChange} from '../limits';
import {recount} from '../listQueries';
import {tellOfAddition} from '../notices';
import type {EntryRow} from '../tables';
import {wordColumns} from '../words';
import {entriesAddedBy} from './entryQueries';

type WhichEntry = {restaurantId: string} | {id: string; restaurantId: null};
type Removal = Omit<InputOf<'removeListPlace'>, 'restaurantId'>;

const MOST = MAX_LISTED_PLACES.toLocaleString('en-US');

/** Follows any insert, and undoes it by refusing if it went past a limit. */
export async function finishAdding(change: ListChange, what: string): Promise<void> {
    const {context, trx, actor, list} = change;
    await recount(trx, [list.id], context.clock.now());
    const {mine, inList} = await trx.first<{mine: number; inList: number}>(
        entriesAddedBy(trx, actor.id).count().as('mine'),
        trx('lists').where({id: list.id}).select(trx.raw('place_count + name_count')).as('inList'),
    );
    if (mine > MAX_LISTED_PLACES) {
        throw new Refusal('CONFLICT', `You can save up to ${MOST} places in all your lists. Remove some to make room.`);
    }
    if (inList > MAX_LISTED_PLACES) {
        throw new Refusal('CONFLICT', `A list can hold up to ${MOST} places.`);
    }
    await tellOfAddition(change, what);
}

function findEntry({trx, list}: ListChange, which: WhichEntry): Promise<EntryRow | undefined> {
    return trx('listEntries')
        .where({listId: list.id, ...which})
        .first();
}

async function writeNote({trx, actor}: ListChange, entry: EntryRow, note?: string | null): Promise<void> {
    if (note === undefined) {
        return;
    }
    if (entry.addedBy === actor.id) {
        await trx('listEntries')
            .where({id: entry.id})
            .update(wordColumns({...entry, note: note ?? ''}));
    } else if (note) {
        throw new Refusal('FORBIDDEN', 'Someone else added this place to the list, so only they can write its note.');
    }
}

export async function putListPlace(
    context: Context,
    actor: Actor,
    {id, restaurantId, note}: InputOf<'putListPlace'>,
): Promise<void> {
    await countChange(context, actor.id);
    await changeList(context, actor, {id}, async change => {
        const place = await requireLivePlace(change.trx, restaurantId);
        const entry = await findEntry(change, {restaurantId});
        if (entry) {
            return writeNote(change, entry, note);
        }
        const added = {listId: id, restaurantId, addedBy: actor.id, addedAt: context.clock.now()};
        await change.trx('listEntries').insert({...added, ...wordColumns({note: note ?? ''})});
        await finishAdding(change, place.name);
    });
}

export async function editListName(
    context: Context,
    actor: Actor,
    {id, entryId, note}: InputOf<'editListName'>,
): Promise<void> {
    await countChange(context, actor.id);
    await changeList(context, actor, {id}, async change => {
        const entry = await findEntry(change, {id: entryId, restaurantId: null});
        if (!entry) {
            throw new Refusal('NOT_FOUND', 'This name is no longer in the list.');
        }
        await writeNote(change, entry, note);
    });
}

async function removeEntry(
    context: Context,
    actor: Actor,
    {id, onlyOwnWithoutNote}: Removal,
    which: WhichEntry,
): Promise<void> {
    await countChange(context, actor.id);
    await changeList(context, actor, {id}, async change => {
        const {trx, list} = change;
        const entry = await findEntry(change, which);
        if (!entry) {
            return;
        }
        if (list.kind !== 'crew' && actor.id !== entry.addedBy && actor.id !== list.ownerId) {
            throw new Refusal('FORBIDDEN', 'Only whoever added this place, or the list’s owner, can remove it.');
        }
        if (onlyOwnWithoutNote && (entry.addedBy !== actor.id || entry.note)) {
            const reason = entry.addedBy === actor.id ? 'It has a note' : 'Someone else added it';
            throw new Refusal('CONFLICT', `${reason}, which your phone didn’t know.`);
        }
        await trx('listEntries').where({id: entry.id}).delete();
        await recount(trx, [id], context.clock.now());
    });
}

export function removeListPlace(context: Context, actor: Actor, input: InputOf<'removeListPlace'>): Promise<void> {
    return removeEntry(context, actor, input, {restaurantId: input.restaurantId});
}

export function removeListName(context: Context, actor: Actor, input: InputOf<'removeListName'>): Promise<void> {
    return removeEntry(context, actor, input, {id: input.entryId, restaurantId: null});
}

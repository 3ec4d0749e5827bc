import type {InputOf, Paging} from '@sevenish/contract';
import {pick} from 'es-toolkit';
import type {Actor, Context} from '../../platform/context';
import {isoText} from '../../platform/database/isoText';
import {readPageWith} from '../../platform/database/paging';
import {runPrepared} from '../../platform/database/preparedReads';
import type {JsonText} from '../../platform/http/endpoints';
import {cardPage, type StoredCard} from '../places';
import {putListPlace, removeListPlace} from './entries/entryService';
import {PLACE_ENTRIES} from './entries/readingQueries';
import {LAST_ADDED} from './entries/readingService';

const SAVED_CARDS = `select ${LAST_ADDED.key}, ${isoText('added_at')} as added_at, card, schedule
    from ${PLACE_ENTRIES} and ${LAST_ADDED.after} limit :count`;

export function savePlace(context: Context, actor: Actor, {restaurantId}: InputOf<'savePlace'>): Promise<void> {
    return putListPlace(context, actor, {id: actor.id, restaurantId});
}

export function unsavePlace(context: Context, actor: Actor, {restaurantId}: InputOf<'unsavePlace'>): Promise<void> {
    return removeListPlace(context, actor, {id: actor.id, restaurantId});
}

export async function listSavedPlaces(context: Context, actor: Actor, paging: Paging): Promise<JsonText> {
    const {start, schema} = LAST_ADDED;
    const read = (after = start, count: number) =>
        runPrepared<StoredCard & typeof start>(context, SAVED_CARDS, {...after, listId: actor.id, count});
    const page = await readPageWith(read, {schema, of: row => pick(row, ['addedAt', 'id'])}, paging);
    return cardPage(page, context.clock.now());
}

import type {PlaceCard, Schedule} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import {readSchedule} from '../hours/schedules';
import {fieldsNow} from './openStates';

/** For callers that need a card as an object, and not as part of a reply's text. */
export interface CardRow {
    facts: Omit<PlaceCard, 'openState'>;
    schedule: string;
}

/** Selects a CardRow from `search_rows`. */
export const CARD_COLUMNS = 'cast(card as json) as facts, schedule';

export function toPlaceCard({facts, schedule}: CardRow, now: Date): PlaceCard {
    return {...facts, ...fieldsNow(schedule, now).value};
}

async function cardRows(db: Knex, ids: readonly string[]): Promise<CardRow[]> {
    return ids.length === 0
        ? []
        : db('searchRows')
              .select<CardRow[]>(db.raw(CARD_COLUMNS))
              .whereRaw('id = any(?)', [[...ids]]);
}

/** The cards of those places that are live, in one statement. */
export async function cardsByIds(
    {db, clock}: Pick<Context, 'db' | 'clock'>,
    ids: readonly string[],
): Promise<Map<string, PlaceCard>> {
    return new Map((await cardRows(db, ids)).map(row => [row.facts.id, toPlaceCard(row, clock.now())]));
}

/** The schedules of those places that are live, for `isOpenFor`. */
export async function schedulesByIds(db: Knex, ids: readonly string[]): Promise<Map<string, Schedule>> {
    const rows = await db('searchRows')
        .select('id', 'schedule')
        .whereRaw('id = any(?)', [[...ids]]);
    return new Map(rows.map(row => [row.id, readSchedule(row.schedule)]));
}

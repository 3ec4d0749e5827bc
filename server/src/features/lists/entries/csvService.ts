import {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {placePagePath, type InputOf} from '@sevenish/contract';
import type {Knex} from 'knex';
import Papa from 'papaparse';
import type {Actor, Context} from '../../../platform/context';
import {eachBatch} from '../../../platform/database/batches';
import {publicAddress} from '../../../platform/http/addresses';
import type {Exchange} from '../../../platform/http/endpoints';
import {countExport} from '../limits';
import {requireList} from '../listQueries';
import {ENTRY_COLUMNS, WORDS_SHOW, type ShownEntry} from './readingQueries';

// Without it, Excel takes the file for the computer's old code page.
const BYTE_ORDER_MARK = '\ufeff';
const HEADINGS = ['Title', 'Note', 'Address', 'Latitude', 'Longitude', 'URL', 'Added by'];
// Papaparse's own pattern misses a formula that has a second line.
const FORMULA = /^[=+\-@\t\r]/;

interface ExportedEntry extends ShownEntry {
    restaurantId: string | null;
    name: string;
    address: string | null;
    lat: number | null;
    lng: number | null;
}

// Every text is quoted, or a spreadsheet that parts cells at semicolons could find a formula inside one.
const csvLines = (rows: unknown[][]) =>
    `${Papa.unparse(rows, {escapeFormulae: FORMULA, quotes: (cell: unknown) => typeof cell === 'string'})}\r\n`;

/** The places and then the names, each along its own index. */
async function* batchesOf(db: Knex, userId: string, listId: string): AsyncGenerator<ExportedEntry[]> {
    const entries = db('listEntries as entry')
        .leftJoin('restaurants as place', 'place.id', 'restaurantId')
        .where({listId, takenDown: false})
        .select('restaurantId', 'lat', 'lng', db.raw(ENTRY_COLUMNS, {userId}))
        .select(db.raw('coalesce(place.name, entry.name) as name, coalesce(place.address, entry.address) as address'));
    const names = entries.clone().whereNull('restaurantId').whereRaw(WORDS_SHOW, {userId});
    yield* eachBatch<ExportedEntry>(entries.whereNotNull('restaurantId'), ['entry.addedAt', 'restaurantId']);
    yield* eachBatch<ExportedEntry>(names, ['entry.addedAt', 'entry.id']);
}

async function* csvOf(context: Context, userId: string, listId: string): AsyncGenerator<string> {
    const cellsOf = ({name, note, address, lat, lng, restaurantId, adder}: ExportedEntry) => {
        const url = restaurantId && publicAddress(context, placePagePath(restaurantId));
        return [name, note, address, lat, lng, url, adder?.displayName];
    };

    yield BYTE_ORDER_MARK + csvLines([HEADINGS]);
    for await (const rows of batchesOf(context.db, userId, listId)) {
        if (rows.length > 0) {
            yield csvLines(rows.map(cellsOf));
        }
    }
}

export async function exportList(
    context: Context,
    actor: Actor,
    {id}: InputOf<'exportList'>,
    {response}: Exchange,
): Promise<void> {
    await countExport(context, actor.id);
    const {name} = await requireList(context.db, actor.id, id);
    response.attachment(`${name.replace(/[/\\]/g, '-')}.csv`);
    await pipeline(Readable.from(csvOf(context, actor.id, id), {objectMode: false}), response).catch(error => {
        // The phone hung up, which is no fault.
        if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
            throw error;
        }
    });
}

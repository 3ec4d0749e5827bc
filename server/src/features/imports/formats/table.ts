import {on} from 'node:events';
import {Readable} from 'node:stream';
import {minBy} from 'es-toolkit';
import Papa from 'papaparse';
import {UnreadableFile, type SourceRecord, type Tags} from '../sourceRecord';
import {locateColumns, missingColumns, type Column, type ColumnIndexes, type ColumnNames} from './columns';
import {readPosition} from './coordinates';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_ROWS_ABOVE_HEADER = 50;
const MISSING_VALUE = /^(|[-–—?.]+|#?n\/?a|n\.a\.|null|nil|none|nan|unknown|not available|tbd|\\N)$/i;
const FORMULA_ERROR = /^#(REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|ERROR!)$/;
// "Nan", "Nil" and "Na" are also names of restaurants.
const MISSING_NAME = /^(|[-–—?.]+|#?[nN]\/[aA]|NA|NaN|null|NULL|None|[uU]nknown|UNKNOWN|\\N)$/;

const TAG_COLUMNS = Object.entries<Column>({
    name: 'name',
    'addr:full': 'address',
    'addr:housenumber': 'number',
    'addr:street': 'street',
    'addr:suburb': 'neighbourhood',
    cuisine: 'cuisine',
    kind: 'kind',
    amenity: 'amenity',
    amenities: 'amenities',
    price: 'price',
    opening_hours: 'hours',
    happy_hours: 'happyhour',
    phone: 'phone',
    website: 'website',
    check_date: 'checked',
    status: 'status',
    disused: 'closed',
    end_date: 'ended',
    inspected: 'inspected',
    result: 'result',
});

type Dialect = Pick<Papa.ParseConfig, 'delimiter' | 'newline'>;

interface Header {
    dialect: Dialect;
    row: number;
    cells: string[];
    indexes: ColumnIndexes;
}

/** The header is the first row that names the needed columns. That also settles the separator, whatever a title holds. */
function findHeader(opening: string, named: ColumnNames): Header {
    // Cells are trimmed, so splitting at LF also serves CRLF and files that mix the two.
    const newline: Dialect['newline'] = /\r[^\n\r]/.test(opening.split('\n', 1).join()) ? '\r' : '\n';
    const candidates = DELIMITERS.flatMap(delimiter =>
        Papa.parse<string[]>(opening, {delimiter, newline, preview: MAX_ROWS_ABOVE_HEADER}).data.map((cells, index) => {
            const indexes = locateColumns(cells, named);
            return {
                dialect: {delimiter, newline},
                row: index + 1,
                cells,
                indexes,
                missing: missingColumns(indexes, named),
            };
        }),
    );
    const widestFirst = candidates.sort((a, b) => b.cells.length - a.cells.length);
    const best = minBy(widestFirst, ({missing}) => missing.length);
    if (best?.missing.length === 0) {
        return best;
    }
    const [column = 'name'] = best?.missing ?? [];
    throw new UnreadableFile(
        `Found no column for ${named[column] ?? column} among: ${best?.cells.join(', ').slice(0, 400)}. ` +
            `Name it with --column ${column}=HEADING.`,
    );
}

async function* rowsOf(text: AsyncIterable<string>, dialect: Dialect): AsyncGenerator<[row: number, cells: string[]]> {
    const input = Readable.from(text, {highWaterMark: 1});
    const chunks = on(input, 'parsed') as AsyncIterable<[Papa.ParseResult<string[]>?]>;
    // Callbacks, because Papa's own stream drops its errors.
    Papa.parse<string[]>(input, {
        ...dialect,
        chunk: result => input.pause().emit('parsed', result),
        complete: () => input.emit('parsed'),
    });
    let row = 0;
    for await (const [result] of chunks) {
        if (!result) {
            return;
        }
        // An error past the last row is in a part that the next chunk completes.
        const fault = result.errors.find(error => (error.row ?? 0) < result.data.length);
        if (fault) {
            const at = row + (fault.row ?? 0) + 1;
            throw new UnreadableFile(`Row ${at} opens a quote and doesn’t close it: the file is broken or truncated.`);
        }
        for (const cells of result.data) {
            yield [++row, cells.map(cell => cell.trim())];
        }
        input.resume();
    }
}

/** Programs save 007 as 7 or 7.0, and a spreadsheet rounds all long ids to the same 1.23E+11. */
function readId(cell: string | undefined): string | undefined {
    return cell && !/E\+\d+$/.test(cell) ? cell.replace(/^0*(\d+)(?:\.0)?$/, '$1') : undefined;
}

function toRecord(row: number, cells: string[], keys: string[], indexes: ColumnIndexes): SourceRecord {
    const known = cells.map((text, index) =>
        (index === indexes.name ? MISSING_NAME : MISSING_VALUE).test(text) || FORMULA_ERROR.test(text)
            ? undefined
            : text,
    );
    const cell = (column: Column) => known[indexes[column] ?? -1];
    // Other columns count when they are headed like a tag, as "Outdoor seating" is.
    const tags: Tags = Object.fromEntries(keys.map((key, index) => [key, known[index]]));
    for (const [tag, column] of TAG_COLUMNS) {
        if (column in indexes) {
            tags[tag] = cell(column);
        }
    }
    // A licence list gives a trade name only where it differs from the company's.
    tags.name ??= cell('company');
    return {
        row,
        id: readId(cell('id')),
        position: readPosition({lat: cell('lat'), lng: cell('lng'), position: cell('position')}),
        tags,
        overflows: cells.slice(keys.length).some(Boolean),
    };
}

export async function* readTable(
    text: AsyncIterable<string>,
    opening: string,
    named: ColumnNames,
): AsyncGenerator<SourceRecord> {
    const header = findHeader(opening, named);
    const keys = header.cells.map(heading =>
        heading
            .trim()
            .toLowerCase()
            .replace(/[\s-]+/g, '_'),
    );
    let shortRows = 0;
    let unfinishedRow: number | undefined;
    for await (const [row, cells] of rowsOf(text, header.dialect)) {
        const isData = row > header.row && cells.some(Boolean);
        unfinishedRow = isData && cells.length < keys.length ? row : undefined;
        shortRows += unfinishedRow ? 1 : 0;
        if (isData) {
            yield toRecord(row, cells, keys, header.indexes);
        }
    }
    // Some programs omit every row's empty last cells. A single short row with no line end means the file was cut off.
    if (unfinishedRow && shortRows === 1) {
        throw new UnreadableFile(`The file ends in the middle of row ${unfinishedRow}: it is truncated.`);
    }
}

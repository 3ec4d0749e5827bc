import {isUtf8} from 'node:buffer';
import {createReadStream, statSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import {basename} from 'node:path';
import {pipeline, type Readable} from 'node:stream';
import {text} from 'node:stream/consumers';
import {noop} from 'es-toolkit';
import iconv from 'iconv-lite';
import {OSM_SOURCE, OVERTURE_SOURCE, type DataSource} from '../../places';
import {FOOD_AMENITIES} from '../normalisers/eligibility';
import {NEIGHBOURHOOD_KINDS} from '../normalisers/localities';
import {UnreadableFile, type SourceRecord} from '../sourceRecord';
import type {ColumnNames} from './columns';
import {readJsonItems, RECORD_SEPARATOR} from './json';
import {fromOsmJson} from './osmJson';
import {fromOverture, isOverture, isOvertureTable} from './overture';
import {readParquet} from './parquet';
import {readTable} from './table';

const PARQUET_MARK = 'PAR1';
const OPENING_BYTES = 256 * 1024;
// Small, so that the objects parsed from a chunk are freed by V8's cheap young-generation collection.
const CHUNK_BYTES = 32 * 1024;

// The encoding is detected from the whole file, since its only accent may be in the last row.
const DETECTION = {includeEncodings: ['utf-8', 'utf-16-le', 'utf-16-be', 'cp1252'], maxBytes: Number.MAX_SAFE_INTEGER};
const MOST_DETECTED_BYTES = 2_000_000_000;

export interface ReadOptions {
    columns?: ColumnNames;
    encoding?: string;
    onRead?(bytes: number, total: number): void;
}

export interface SourceFile {
    /** The same for each download of one data set. */
    source: DataSource;
    records: AsyncIterable<SourceRecord>;
}

function osmiumAdvice(path: string): string {
    const argument = /^[\w./-]+$/.test(path) ? path : `'${path.replaceAll("'", `'\\''`)}'`;
    return [
        'This is raw OpenStreetMap data. Convert it with osmium, then import city.geojson:',
        `  osmium tags-filter ${argument} nwr/amenity=${FOOD_AMENITIES.join(',')} nwr/place=${NEIGHBOURHOOD_KINDS} -o food.osm.pbf`,
        '  osmium export food.osm.pbf -a type,id --geometry-types=point,polygon -o city.geojson',
    ].join('\n');
}

/** "Permits 2027-01 (2).csv" and "permits.csv" are downloads of one table, but "ward1.csv" and "ward2.csv" may not be. */
function tableSource(path: string): DataSource {
    return `table:${basename(path)
        .toLowerCase()
        .replace(/\.\w+$|\(\d+\)|\d([-_. ]?\d){3,}|[^\p{L}\d]/gu, '')}`;
}

/** Text in UTF-16 may be valid UTF-8 too, but has zeros. */
async function detectEncoding(bytes: Buffer): Promise<string | null> {
    return isUtf8(bytes) && !bytes.includes(0)
        ? 'utf-8'
        : (await import('jschardet')).chardet.detect(bytes, DETECTION).encoding;
}

/** The first item shows which source the file is from, and so how to read the rest. */
async function byFirstItem<Item>(
    items: AsyncGenerator<Item>,
    choose: (first?: Item) => [DataSource, (item: Item, number: number) => SourceRecord],
): Promise<SourceFile> {
    const first = await items.next();
    const [source, toRecord] = choose(first.value);
    async function* records() {
        let number = 0;
        if (!first.done) {
            yield toRecord(first.value, ++number);
        }
        for await (const item of items) {
            yield toRecord(item, ++number);
        }
    }
    return {source, records: records()};
}

function openJson(items: AsyncGenerator<{properties?: object}>): Promise<SourceFile> {
    return byFirstItem(items, first =>
        isOverture(Object.keys({...first, ...first?.properties}))
            ? [OVERTURE_SOURCE, (item, row) => fromOverture(row, {...item, ...item.properties})]
            : [OSM_SOURCE, (item, row) => fromOsmJson(row, item as object)],
    );
}

function openTable(records: AsyncGenerator<SourceRecord>, path: string): Promise<SourceFile> {
    return byFirstItem(records, first =>
        first && isOvertureTable(first)
            ? [OVERTURE_SOURCE, record => ({...record, ...fromOverture(record.row, record.tags, record.position)})]
            : [tableSource(path), record => record],
    );
}

/** Detects the format from the content, since file names are unreliable. */
export async function openFile(path: string, {columns = {}, encoding, onRead}: ReadOptions): Promise<SourceFile> {
    if (/\.(pbf|osm\.(gz|bz2))$/i.test(path)) {
        throw new UnreadableFile(osmiumAdvice(path));
    }
    const stats = statSync(path, {throwIfNoEntry: false});
    if (!stats?.isFile()) {
        throw new UnreadableFile(`There is no file at ${path}.`);
    }
    if (stats.size === 0) {
        throw new UnreadableFile('The file is empty.');
    }

    if ((await text(createReadStream(path, {end: PARQUET_MARK.length - 1}))) === PARQUET_MARK) {
        return {source: OVERTURE_SOURCE, records: readParquet(path, onRead)};
    }

    if (!encoding && stats.size > MOST_DETECTED_BYTES) {
        throw new UnreadableFile(
            'This file is over 2 GB. Unpack it if it is an archive, and name its encoding, as in --encoding utf-8.',
        );
    }
    const charset = encoding ?? (await detectEncoding(await readFile(path)));
    if (!charset) {
        throw new UnreadableFile('This file is not text. Unpack an archive first, or save a workbook as CSV.');
    }
    const decode = (bytes: Readable) => pipeline(bytes, iconv.decodeStream(charset), noop);
    const opening = await text(decode(createReadStream(path, {end: OPENING_BYTES - 1})));
    if (/^\s*</.test(opening)) {
        const notData =
            'This is a web page or XML, which a failed download often leaves. Use JSON, GeoJSON, Parquet or CSV.';
        throw new UnreadableFile(/<osm\b/.test(opening) ? osmiumAdvice(path) : notData);
    }
    const file = createReadStream(path, {highWaterMark: CHUNK_BYTES});
    file.on('data', () => onRead?.(file.bytesRead, stats.size));
    return /^\s*(\{|\[\s*[{\]])/.test(opening.replace(RECORD_SEPARATOR, ''))
        ? openJson(readJsonItems(decode(file), opening))
        : openTable(readTable(decode(file), opening, columns), path);
}

import {readFile} from 'node:fs/promises';
import {basename} from 'node:path';
import iconv from 'iconv-lite';
import {chardet} from 'jschardet';
import {OSM_SOURCE} from '../../restaurants/restaurants';
import {FOOD_AMENITIES} from '../meaning/eligibility';
import {UnreadableFile, type SourceRecord} from '../sourceRecord';
import type {ColumnNames} from './columns';
import {readOsmJson} from './osmJson';
import {readTable} from './table';

const CHUNK_BYTES = 256 * 1024;
const ENCODINGS = ['utf-8', 'utf-16-le', 'utf-16-be', 'cp1252'];

export interface ReadOptions {
    columns?: ColumnNames;
    encoding?: string;
    onRead?(bytes: number, total: number): void;
}

export interface SourceFile {
    /** The same for each download of one data set. */
    source: string;
    records: AsyncIterable<SourceRecord>;
}

function osmiumAdvice(path: string): string {
    const argument = /^[\w./-]+$/.test(path) ? path : `'${path.replaceAll("'", `'\\''`)}'`;
    return [
        'This is raw OpenStreetMap data. Convert it with osmium, then import city.geojson:',
        `  osmium tags-filter ${argument} nwr/amenity=${FOOD_AMENITIES.join(',')} -o food.osm.pbf`,
        '  osmium export food.osm.pbf -a type,id --geometry-types=point,polygon -o city.geojson',
    ].join('\n');
}

/** "Permits 2027-01 (2).csv" and "permits.csv" are downloads of one table. */
function tableSource(path: string): string {
    return `table:${basename(path)
        .toLowerCase()
        .replace(/\.\w+$|\P{L}/gu, '')}`;
}

function* decode(bytes: Buffer, encoding: string, onRead?: ReadOptions['onRead']): Generator<string> {
    const decoder = iconv.getDecoder(encoding);
    for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
        yield decoder.write(bytes.subarray(start, start + CHUNK_BYTES));
        onRead?.(Math.min(start + CHUNK_BYTES, bytes.length), bytes.length);
    }
    yield decoder.end() ?? '';
}

/** Tells the format by the content, since downloads are named in every way. */
export async function openFile(path: string, {columns = {}, encoding, onRead}: ReadOptions): Promise<SourceFile> {
    if (/\.(pbf|osm\.(gz|bz2))$/i.test(path)) {
        throw new UnreadableFile(osmiumAdvice(path));
    }
    const bytes = await readFile(path).catch((error: NodeJS.ErrnoException) => {
        throw new UnreadableFile(error.code === 'ENOENT' ? `There is no file at ${path}.` : `${error.message}.`);
    });
    const detection = {includeEncodings: ENCODINGS, noMatchEncoding: 'utf-8', maxBytes: bytes.length + 1};
    const charset = encoding ?? chardet.detect(bytes, detection).encoding;
    if (!charset) {
        throw new UnreadableFile('This file is not text. Unpack an archive first, or save a workbook as CSV.');
    }

    const [opening = ''] = decode(bytes, charset);
    const text = decode(bytes, charset, onRead);
    if (!opening.trim()) {
        throw new UnreadableFile('The file is empty.');
    }
    if (/^\s*</.test(opening)) {
        const notData = 'This is a web page or XML, which a failed download often leaves. Use JSON, GeoJSON or CSV.';
        throw new UnreadableFile(/<osm\b/.test(opening) ? osmiumAdvice(path) : notData);
    }
    return /^\s*(\{|\[\s*[{\]])/.test(opening)
        ? {source: OSM_SOURCE, records: readOsmJson(text)}
        : {source: tableSource(path), records: readTable(text, opening, columns)};
}

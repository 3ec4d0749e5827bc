import {mapValues} from 'es-toolkit';
import {UnreadableFile, type SourceRecord} from '../sourceRecord';
import {fromOverture, OVERTURE_COLUMN} from './overture';

const WKB_POINT_BYTES = 21;

/** The library decodes a geometry only where the file has GeoParquet's metadata. */
function decoded(value: unknown, column: string): unknown {
    if (!(value instanceof Uint8Array)) {
        return value;
    }
    if (!/^geom/i.test(column) || value.length !== WKB_POINT_BYTES) {
        return Buffer.from(value).toString();
    }
    const view = new DataView(value.buffer, value.byteOffset);
    return {coordinates: [5, 13].map(offset => view.getFloat64(offset, value[0] === 1))};
}

async function* rowsOf(path: string, onRead?: (rows: number, total: number) => void): AsyncGenerator<object[]> {
    // Loaded here, so that the server and every other import start without them.
    const {asyncBufferFromFile, parquetMetadataAsync, parquetReadObjects, parquetSchema} = await import('hyparquet');
    const {compressors} = await import('hyparquet-compressors');
    const file = await asyncBufferFromFile(path);
    const metadata = await parquetMetadataAsync(file);
    const names = parquetSchema(metadata).children.map(child => child.element.name);
    if (!names.some(name => /categor|taxonomy/i.test(name))) {
        throw new UnreadableFile(
            `Parquet must hold Overture’s places, with their category. Its columns are: ${names.join(', ').slice(0, 400)}.`,
        );
    }
    const columns = names.filter(name => OVERTURE_COLUMN.test(name));
    let rowEnd = 0;
    for (const group of metadata.row_groups) {
        const rowStart = rowEnd;
        rowEnd += Number(group.num_rows);
        yield await parquetReadObjects({file, metadata, columns, compressors, rowStart, rowEnd, utf8: false});
        onRead?.(rowEnd, Number(metadata.num_rows));
    }
}

export async function* readParquet(
    path: string,
    onRead?: (rows: number, total: number) => void,
): AsyncGenerator<SourceRecord> {
    let row = 0;
    try {
        for await (const rows of rowsOf(path, onRead)) {
            for (const columns of rows) {
                yield fromOverture(++row, mapValues(columns, decoded));
            }
        }
    } catch (error) {
        throw error instanceof UnreadableFile
            ? error
            : new UnreadableFile(
                  `The Parquet is broken or truncated (${(error as Error).message}). Download it again.`,
              );
    }
}

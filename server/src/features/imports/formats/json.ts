import {createInterface} from 'node:readline';
import {Readable} from 'node:stream';
import {attempt} from 'es-toolkit';
import chain from 'stream-chain';
import {parser} from 'stream-json';
import {pick} from 'stream-json/filters/pick.js';
import {streamValues} from 'stream-json/streamers/stream-values.js';
import {UnreadableFile} from '../sourceRecord';

// RFC 8142 puts it before each line.
export const RECORD_SEPARATOR = '\x1e';

const broken = (cause: string) => new UnreadableFile(`The JSON is broken or truncated (${cause}). Download it again.`);

const parseLine = (line: string) => attempt<unknown, Error>(() => JSON.parse(line.replace(RECORD_SEPARATOR, '')));

function hasItemPerLine(opening: string): boolean {
    const keys = Object.keys(
        parseLine(
            opening
                .trimStart()
                .split(/[\r\n]/, 1)
                .join(),
        )[1] ?? {},
    );
    return keys.some(key => /^(geometry|properties|names?|lat|latitude)$/.test(key)) && !keys.includes('features');
}

async function* itemsOfLines(text: AsyncIterable<string>): AsyncGenerator<object> {
    let number = 0;
    for await (const line of createInterface({input: Readable.from(text), crlfDelay: Infinity})) {
        number++;
        if (line.trim()) {
            const [fault, item] = parseLine(line);
            if (fault) {
                throw broken(`line ${number}`);
            }
            yield Object(item);
        }
    }
}

function isWanted([key, index]: (string | number | null)[]): boolean {
    return (
        key === 'remark' ||
        typeof key === 'number' ||
        ((key === 'elements' || key === 'features') && typeof index === 'number')
    );
}

async function* wantedValues(text: AsyncIterable<string>): AsyncGenerator<{value: unknown}> {
    try {
        yield* chain([
            Readable.from(text, {highWaterMark: 1}),
            parser({streamValues: false}),
            pick({filter: isWanted}),
            streamValues(),
        ]);
    } catch (error) {
        throw broken((error as Error).message);
    }
}

async function* itemsOfList(text: AsyncIterable<string>): AsyncGenerator<object> {
    let isEmpty = true;
    for await (const {value} of wantedValues(text)) {
        // Overpass reports running out of time or memory in a remark, after a list that looks whole.
        if (typeof value === 'string' && /error/i.test(value)) {
            throw new UnreadableFile(`Overpass gave only part of the answer (${value}). Run the query again.`);
        }
        if (typeof value !== 'string') {
            isEmpty = false;
            yield Object(value);
        }
    }
    if (isEmpty) {
        throw new UnreadableFile('This JSON lists no Overpass "elements" and no GeoJSON "features".');
    }
}

/** Overpass's elements or GeoJSON's features, one at a time, from one document, a bare list or from a line each. */
export function readJsonItems(text: AsyncIterable<string>, opening: string): AsyncGenerator<object> {
    return hasItemPerLine(opening) ? itemsOfLines(text) : itemsOfList(text);
}

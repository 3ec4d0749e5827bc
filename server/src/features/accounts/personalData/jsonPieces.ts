import {delay} from 'es-toolkit';

const INDENT = '  ';
// Each piece costs the zip a trip to a worker thread.
const PIECE_LENGTH = 32_768;
// Time for another request to be answered whole, before the next piece holds up one of its steps.
const REST_AFTER_PIECE_MS = 3;

function lineBreak(depth: number): string {
    return `\n${INDENT.repeat(depth)}`;
}

function indented(value: unknown, depth: number): string {
    return JSON.stringify(value ?? null, null, INDENT).replaceAll('\n', lineBreak(depth));
}

function comesInPieces(section: unknown): section is AsyncIterable<unknown> {
    return Symbol.asyncIterator in Object(section);
}

async function* listPieces(items: AsyncIterable<unknown>): AsyncGenerator<string> {
    let isEmpty = true;
    for await (const item of items) {
        yield (isEmpty ? '[' : ',') + lineBreak(2) + indented(item, 2);
        isEmpty = false;
    }
    yield isEmpty ? '[]' : `${lineBreak(1)}]`;
}

async function* objectPieces(sections: Record<string, unknown>): AsyncGenerator<string> {
    yield '{';
    for (const [index, [name, section]] of Object.entries(sections).entries()) {
        yield `${index > 0 ? ',' : ''}${lineBreak(1)}${JSON.stringify(name)}: `;
        yield* comesInPieces(section) ? listPieces(section) : [indented(section, 1)];
    }
    yield '\n}';
}

/** An object as indented JSON, in which a field that is an async iterable becomes a list, read as it is needed. */
export async function* jsonPieces(sections: Record<string, unknown>): AsyncGenerator<string> {
    let gathered = '';
    for await (const piece of objectPieces(sections)) {
        if (gathered.length >= PIECE_LENGTH) {
            yield gathered;
            gathered = '';
            await delay(REST_AFTER_PIECE_MS);
        }
        gathered += piece;
    }
    yield gathered;
}

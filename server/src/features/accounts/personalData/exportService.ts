import {PassThrough, Readable} from 'node:stream';
import {finished, pipeline} from 'node:stream/promises';
import {TOO_MANY_EXPORTS_MESSAGE} from '@sevenish/contract';
import {noop} from 'es-toolkit';
import type {Response} from 'express';
import {ZipFile} from 'yazl';
import type {Actor, Context} from '../../../platform/context';
import type {ExportedData} from '../../../platform/feature';
import type {Exchange} from '../../../platform/http/endpoints';
import {withLease} from '../../../platform/lease';
import {defineLimit} from '../../../platform/rateLimit';
import {jsonPieces} from './jsonPieces';

const limitExports = defineLimit({
    name: 'exports',
    times: 10,
    perSeconds: 3_600,
    message: TOO_MANY_EXPORTS_MESSAGE,
});

interface ExportedFile {
    name: string;
    content: Readable;
    compress: boolean;
}

async function gather(context: Context, userId: string): Promise<ExportedData[]> {
    const parts: ExportedData[] = [];
    for (const {personalData} of context.features) {
        if (personalData) {
            parts.push(await personalData.export(context, userId));
        }
    }
    return parts;
}

async function* filesOf({media}: Context, exportedAt: string, parts: ExportedData[]): AsyncGenerator<ExportedFile> {
    const sections: Record<string, unknown> = Object.assign({exportedAt}, ...parts.map(part => part.sections));
    yield {name: 'data.json', content: Readable.from(jsonPieces(sections), {objectMode: false}), compress: true};
    for (const {mediaKeys = []} of parts) {
        for await (const name of mediaKeys) {
            const bytes = await media.get(name);
            if (bytes) {
                // The zip keeps every stream until it ends. A PassThrough frees its bytes once they are read.
                yield {name, content: new PassThrough().end(bytes), compress: false};
            }
        }
    }
}

/** Reads no faster than the phone does, and stops when it hangs up. */
async function addFiles(zip: ZipFile, files: AsyncIterable<ExportedFile>, response: Response): Promise<void> {
    const hangUp = new AbortController();
    // The pipeline fails only when the phone hangs up, which isn't an error.
    pipeline(zip.outputStream, response).catch(() => hangUp.abort());
    try {
        for await (const {name, content, compress} of files) {
            zip.addReadStream(content, name, {compress});
            // A batch of rows may still fail after the phone has hung up.
            await finished(content.on('error', noop), {signal: hangUp.signal});
        }
    } catch (error) {
        if (!hangUp.signal.aborted) {
            throw error;
        }
    }
}

/** Holds one batch of rows or one photo in memory at a time. */
export async function exportAccount(
    context: Context,
    actor: Actor,
    _input: undefined,
    {response}: Exchange,
): Promise<void> {
    const zip = new ZipFile();
    const lease = {key: `export ${actor.id}`, message: 'Your data is being exported already. Wait for that to finish.'};
    await withLease(context, lease, async () => {
        await limitExports(context, actor.id);
        const exportedAt = context.clock.now().toISOString();
        const files = filesOf(context, exportedAt, await gather(context, actor.id));
        await addFiles(zip, files, response.attachment(`sevenish-${exportedAt.slice(0, 10)}.zip`));
    });
    // The zip ends last, so that whoever has the whole file may ask for another export at once.
    zip.end();
}

import {PassThrough} from 'node:stream';
import {finished, pipeline} from 'node:stream/promises';
import {TOO_MANY_EXPORTS_MESSAGE} from '@sevenish/contract';
import {noop} from 'es-toolkit';
import {ZipFile} from 'yazl';
import type {Actor, Context} from '../../../platform/context';
import type {Exchange} from '../../../platform/http/endpoints';
import {defineLimit} from '../../../platform/rateLimit';

const limitExports = defineLimit({
    name: 'exports',
    times: 10,
    perSeconds: 3_600,
    message: TOO_MANY_EXPORTS_MESSAGE,
});

async function gather(context: Context, userId: string): Promise<{sections: object; mediaKeys: Set<string>}> {
    const all = {sections: {}, mediaKeys: new Set<string>()};
    for (const {personalData} of context.features) {
        const share = await personalData?.export(context, userId);
        Object.assign(all.sections, share?.sections);
        share?.mediaKeys?.forEach(key => all.mediaKeys.add(key));
    }
    return all;
}

/** Holds one photo in memory at a time, and reads the next only once the phone has taken the last. */
export async function exportAccount(
    context: Context,
    actor: Actor,
    _input: undefined,
    {response}: Exchange,
): Promise<void> {
    await limitExports(context, actor.id);
    const exportedAt = context.clock.now().toISOString();
    const {sections, mediaKeys} = await gather(context, actor.id);

    const zip = new ZipFile();
    response.attachment(`sevenish-${exportedAt.slice(0, 10)}.zip`);
    // It fails only when the phone hangs up, which is no fault.
    const closed = pipeline(zip.outputStream, response).catch(noop);
    zip.addBuffer(Buffer.from(JSON.stringify({exportedAt, ...sections}, null, 2)), 'data.json');
    for (const key of mediaKeys) {
        if (response.destroyed) {
            return;
        }
        const bytes = await context.media.get(key);
        if (bytes) {
            // The zip keeps every stream until it ends, and this kind lets go of its bytes once they are read.
            const file = new PassThrough().end(bytes);
            zip.addReadStream(file, key, {compress: false});
            await Promise.race([finished(file), closed]);
        }
    }
    zip.end();
    await closed;
}

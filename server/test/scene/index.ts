import {asyncNoop} from 'es-toolkit';
import {createLog} from '../../src/runtime/log';
import {startTestServer} from '../server';
import {addCast} from './cast';
import {takeSnapshot} from './snapshot';
import {addThings} from './things';

/** A server on which every route has something real to act on, and that can be put back after each attempt. */
export async function setScene() {
    const logLines: string[] = [];
    const files = new Map<string, Buffer>();
    const server = await startTestServer({
        // Morning in the town, so that the day's posts outlast the run.
        now: '2027-01-15T15:00:00Z',
        log: createLog('info', {write: line => logLines.push(line)}),
        // Files stay, because the rows that name them come back.
        media: {put: async (key, bytes) => files.set(key, bytes), get: async key => files.get(key), remove: asyncNoop},
    });
    try {
        const cast = await addCast(server);
        const things = await addThings(server, cast);
        return {server, cast, ...things, ...(await takeSnapshot(server)), log: () => logLines.join('')};
    } catch (error) {
        await server.stop();
        throw error;
    }
}

export type Scene = Awaited<ReturnType<typeof setScene>>;

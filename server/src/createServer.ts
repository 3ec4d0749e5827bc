import {consoleFeature} from './console';
import {features} from './features';
import {builtIns} from './platform/builtIns';
import type {Context, ServerParts} from './platform/context';
import {migrate} from './platform/database/migrate';
import {createApp} from './platform/http/createApp';
import {startJobs} from './platform/jobs/queue';
import {serveMetrics} from './platform/monitoring/metrics';
import {bus} from './platform/realtime/events';
import {upgradeToSocket} from './platform/realtime/socket/upgrade';
import type {Server} from './platform/server';
import {web} from './web';

/** Migrates, then builds the whole server. Production, the preview and the tests all start here. */
export async function createServer(parts: ServerParts): Promise<Server> {
    const closingTasks: (() => unknown)[] = [];
    const context: Context = {
        ...parts,
        features: [builtIns, ...features, web, consoleFeature],
        onClose: task => closingTasks.unshift(task),
    };

    await migrate(context.settings.DATABASE_URL);
    await bus(context).connected;
    for (const feature of context.features) {
        await feature.start?.(context);
    }
    const app = await createApp(context);
    await startJobs(context);
    if (context.settings.METRICS_PORT) {
        await serveMetrics(context, context.settings.METRICS_PORT);
    }

    return {
        context,
        app,
        upgrade: (...handshake) => upgradeToSocket(context, ...handshake),
        async close() {
            for (const task of closingTasks.splice(0)) {
                await task();
            }
        },
    };
}

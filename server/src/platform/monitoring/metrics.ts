import {once} from 'node:events';
import express from 'express';
import {collectDefaultMetrics, Gauge, Histogram, Registry} from 'prom-client';
import {perServer, type Context} from '../context';
import {retryKey} from '../jobs/queue';

const registry = perServer(() => new Registry());

/** Labelled by the route's pattern, so that no id, place or person becomes a label. */
export const requestSeconds = perServer(
    context =>
        new Histogram({
            name: 'sevenish_request_seconds',
            help: 'Time to answer a request',
            labelNames: ['method', 'route', 'status'],
            buckets: [0.005, 0.025, 0.1, 0.5, 2.5],
            registers: [registry(context)],
        }),
);

/** Serves Prometheus on a port of its own, on loopback whatever HOST is. */
export async function serveMetrics(context: Context, port: number): Promise<void> {
    const register = registry(context);
    collectDefaultMetrics({register});
    register.registerMetric(
        new Gauge({
            name: 'sevenish_jobs_behind',
            help: 'Jobs that are due or have failed before; NaN while the database is down',
            registers: [],
            async collect() {
                const behind = context
                    .db('graphile_worker.jobs')
                    .whereRaw('run_at <= now() or attempts > 0 or key like ?', [retryKey('%')]);
                const row = await behind
                    .count()
                    .first()
                    .catch(() => undefined);
                this.set(Number(row?.count));
            },
        }),
    );
    const listener = express()
        .get('/metrics', async (_request, response) => {
            response.type(register.contentType).send(await register.metrics());
        })
        .listen(port, '127.0.0.1');
    await once(listener, 'listening').catch((error: NodeJS.ErrnoException) => {
        throw new Error(`Can’t serve metrics on port ${port} (${error.code}). Give each process its own METRICS_PORT.`);
    });
    context.onClose(() => listener.close());
}

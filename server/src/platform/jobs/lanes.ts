import {EventEmitter} from 'node:events';
import {countBy, Mutex} from 'es-toolkit';
import type {RunnerOptions, WorkerEvents} from 'graphile-worker';

/** What a job may have to wait for. */
const LANES = ['database', 'mail', 'push', 'media', 'apple'] as const;
export type Lane = (typeof LANES)[number];

const JOBS_PER_LANE = 4;
const POLL_INTERVAL_MS = 1_000;
const WORKER_SLEEP_MS = 3_600_000;

/**
 * Shares one runner's workers, and so its connections, between the lanes. A job carries its lane as a flag, and a
 * worker passes over the flags of the lanes that are full.
 */
export function divideWorkers(laneOfTask: (name: string) => Lane) {
    const events = new EventEmitter() as WorkerEvents;
    const running = new Map<string, Lane>();
    // Workers ask one at a time, or several could take a lane's last place.
    const turn = new Mutex();

    async function fullLanes(): Promise<Lane[]> {
        await turn.acquire();
        const counts = countBy([...running.values()], lane => lane);
        return LANES.filter(lane => counts[lane] >= JOBS_PER_LANE);
    }

    events.on('job:start', ({job}) => running.set(job.id, laneOfTask(job.task_identifier)));
    events.on('job:complete', ({job}) => running.delete(job.id));
    for (const answer of ['job:start', 'worker:getJob:empty', 'worker:getJob:error'] as const) {
        events.on(answer, () => turn.release());
    }

    // One worker polls for all, and each that finds a job wakes the next.
    events.once('pool:create', ({workerPool}) => {
        const wakeOne = () => workerPool.nudge(1);
        const polling = setInterval(wakeOne, POLL_INTERVAL_MS);
        events.on('job:start', wakeOne).once('pool:gracefulShutdown', () => {
            clearInterval(polling);
            events.off('job:start', wakeOne);
        });
    });

    const options: RunnerOptions = {
        events,
        concurrency: LANES.length * JOBS_PER_LANE,
        pollInterval: WORKER_SLEEP_MS,
        forbiddenFlags: fullLanes,
    };
    return {options, runningJobIds: () => [...running.keys()]};
}

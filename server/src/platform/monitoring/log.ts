import {pino, type DestinationStream, type Logger} from 'pino';

// One write for many lines. Pino flushes what is left as the process exits.
const BUFFERED = {sync: false, minLength: 12_288, periodicFlush: 250};

/** Database and mail errors quote the values that they refuse, so an error's message never reaches the log. */
function withoutMessage(thrown: unknown): object {
    const error: Error & {code?: unknown; constraint?: unknown} = Object(thrown);
    const frames = error.stack?.replace(error.message, '').match(/^ {4}at .*$/gm);
    return {
        type: error.name,
        code: error.code,
        constraint: error.constraint,
        stack: frames?.map(frame => frame.trim()),
    };
}

export function createLog(level: string, destination: DestinationStream = pino.destination(BUFFERED)): Logger {
    return pino({level, serializers: {err: withoutMessage}}, destination);
}

/** Node would print uncaught errors in full, including any personal data in their messages. */
export function logStrayErrors(log: Logger): void {
    // Not fatal: the job queue leaves one behind when its connection drops just as a job ends.
    process.on('unhandledRejection', err => log.error({err}, 'Background work failed'));
    process.on('uncaughtException', err => {
        log.fatal({err}, 'Crashed');
        process.exit(1);
    });
}

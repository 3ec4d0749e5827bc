import {pino, type DestinationStream, type Logger} from 'pino';

// One write for many lines. Pino flushes what is left as the process exits.
const BUFFERED = {sync: false, minLength: 4096, periodicFlush: 250};

/** Database and mail errors quote the values that they refuse, so an error's message never reaches the log. */
function withoutMessage(error: Error & {code?: unknown; constraint?: unknown}): object {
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

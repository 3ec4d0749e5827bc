import {Refusal, type ErrorCode} from '@sevenish/contract';

export const UNEXPECTED_FAILURE = 'Something went wrong. Try again in a moment.';

/** No answer came from the server, so the request may or may not have been carried out. */
export class Unreachable extends Error {
    override readonly name = 'Unreachable';

    constructor() {
        super('Sevenish can’t be reached. Check your connection and try again.');
    }
}

/** `status` is set when the server refused. Otherwise the connection or the phone's disk failed. */
export class DownloadFailed extends Error {
    override readonly name = 'DownloadFailed';
    readonly status: number | undefined;

    constructor(status?: number) {
        super('The download failed.');
        this.status = status;
    }
}

export function isRefusal(error: unknown, ...codes: ErrorCode[]): error is Refusal {
    return error instanceof Refusal && codes.includes(error.code);
}

/** The server says that what was asked for is gone, or is no longer this person's to see. */
export function isWithdrawn(error: unknown): boolean {
    return error instanceof Refusal && (error.status === 403 || error.status === 404);
}

/** The same request may well work later. */
export function isTemporary(error: unknown): boolean {
    return error instanceof Unreachable || isRefusal(error, 'RATE_LIMITED', 'INTERNAL', 'UNAVAILABLE');
}

/** A message that can be shown to the person, for any error. */
export function messageOf(error: unknown): string {
    return error instanceof Refusal || error instanceof Unreachable ? error.message : UNEXPECTED_FAILURE;
}

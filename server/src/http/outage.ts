// SQLSTATE classes for a lost connection, a lack of resources and a shutdown or timeout; a deadlock; then the system's own codes.
const PASSING_CODES = /^(08...|53...|57...|40P01|ECONN\w+|ETIMEDOUT|EPIPE|EHOSTUNREACH|EAI_AGAIN)$/;
// pg, Knex and AbortSignal give these no code.
const PASSING_FAULTS = /TimeoutError|AbortError|Connection (terminated|ended)|not queryable|timeout expired/;

/** True when the database or another service was out of reach, so that the same request may work in a moment. */
export function isOutage(error: unknown): boolean {
    return PASSING_CODES.test(String((error as {code?: unknown}).code)) || PASSING_FAULTS.test(String(error));
}

// Lost connection, lack of resources, shutdown or timeout, deadlock, read-only standby, idle transaction.
const PASSING_SQL_STATES = /^(08...|53...|57...|40P01|25006|25P03)$/;
const PASSING_SYSTEM_CODES = /^(ECONN\w+|ETIMEDOUT|EPIPE|ENOSPC)$/;
const NETWORK_CALLS = /^(connect|getaddrinfo)$/;
// pg, Knex and AbortSignal give these no code.
const PASSING_FAULTS = /TimeoutError|AbortError|Connection (terminated|ended)|not queryable|timeout expired/;

interface Failure {
    code?: unknown;
    syscall?: unknown;
    /** Set by the S3 client. */
    $metadata?: {httpStatusCode?: number};
}

/** True when the database or another service was out of reach, so that the same request may work in a moment. */
export function isOutage(error: unknown): boolean {
    const {code, syscall, $metadata} = error as Failure;
    return (
        PASSING_SQL_STATES.test(String(code)) ||
        PASSING_SYSTEM_CODES.test(String(code)) ||
        NETWORK_CALLS.test(String(syscall)) ||
        PASSING_FAULTS.test(String(error)) ||
        Number($metadata?.httpStatusCode) >= 500
    );
}

import assert from 'node:assert/strict';

// Two libraries ask for a newer Node than 20.
const RUNTIME_WARNINGS =
    /^.*oidc-provider WARNING: Unsupported runtime.*\n|^\(node:\d+\) Warning: NodeVersionSupportWarning[^{]*/gm;

/** Every field that a log line may have, and its shape. None has room for a coordinate, token, address or message. */
const FIELDS = {
    level: /^\d0$/,
    time: /^\d+$/,
    pid: /^\d+$/,
    hostname: /^[\w.-]+$/,
    msg: /^[A-Z][a-z]*( [a-z]+| SMTP)*$/,
    port: /^\d+$/,
    job: /^[a-z_]+$/,
    requestId: /^[\da-f-]{36}$/,
    method: /^[A-Z]+$/,
    route: /^(\/(:\w+|[a-z.-]*))*(\{\/:\w+\})?$/,
    status: /^\d{3}$/,
    ms: /^\d+$/,
    type: /^[A-Za-z]+$/,
    code: /^[A-Z\d_]+$/,
    constraint: /^[a-z_]+$/,
};
const STACK_FRAME = /^at .*(:\d+:\d+|<anonymous>|index \d+)\)?$/;

/** Gives the number of lines. Tests put "Telltale" in what people write, to catch it even in a field of the right shape. */
export function assertDiscreet(log: string): number {
    // A killed process may leave half a line at the end.
    const lines = log.replace(RUNTIME_WARNINGS, '').split('\n').slice(0, -1);
    for (const line of lines) {
        assert.doesNotMatch(line, /^[^{]|telltale|sevenish\.test/i);
        const {err: {stack = [], ...error} = {}, ...entry} = JSON.parse(line);
        stack.forEach(frame => assert.match(frame, STACK_FRAME));
        for (const [name, value] of Object.entries({...entry, ...error})) {
            assert.ok(FIELDS[name]?.test(String(value)), `The log may not hold this ${name}: ${line}`);
        }
    }
    return lines.length;
}

import assert from 'node:assert/strict';
import {AsyncLocalStorage} from 'node:async_hooks';
import type {Knex} from 'knex';

const enclosing = new AsyncLocalStorage<Knex.Transaction>();

/** A test may hold a transaction open while it does other things. */
function isCalledByServer(): boolean {
    const frames = new Error().stack!.split('\n').slice(1);
    const caller = frames.find(frame => !/node_modules|secondConnections\.ts/.test(frame)) ?? '';
    return caller.includes('/server/src/') && !caller.includes('.test.');
}

/**
 * Fails server code that asks the pool for a connection inside a transaction. That works until as many requests do it
 * at once as the pool has connections, and then they all wait for each other.
 */
export function forbidSecondConnections({client}: Knex): void {
    const transaction = client.transaction.bind(client);
    const acquireConnection = client.acquireConnection.bind(client);
    client.transaction = (work: (trx: Knex.Transaction) => unknown, ...rest: unknown[]) =>
        transaction(
            isCalledByServer() ? (trx: Knex.Transaction) => enclosing.run(trx, async () => work(trx)) : work,
            ...rest,
        );
    client.acquireConnection = async () => {
        assert.ok(
            enclosing.getStore()?.isCompleted() ?? true,
            'A transaction took a second connection. Use its `trx`.',
        );
        return acquireConnection();
    };
}

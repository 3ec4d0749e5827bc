import assert from 'node:assert/strict';
import {test} from 'node:test';
import {endpoints} from '@sevenish/contract';
import {tourEveryRoute} from '.';
import {startTestServer} from '../server';
import {statementsDuring} from '../statements';
import {BUDGETS} from './budgets';
import {addDiners} from './history';
import {addTown} from './town';

// More than a page, so that a statement for each row would break any budget.
const OUTINGS = 40;

test('every route keeps to its budget of statements and bytes', async t => {
    const server = await startTestServer();
    t.after(server.stop);
    const town = await addTown(server, await addDiners(server.db, OUTINGS));
    const costs = {};
    async function meter(name, call) {
        let reply;
        const {length} = await statementsDuring(async () => (reply = await call()));
        costs[name] = {statements: Math.min(length, costs[name]?.statements ?? length), kilobytes: reply.length / 1000};
        return reply;
    }
    // The lesser of two counts, since a scheduled job may run beside a call.
    await tourEveryRoute(town, meter);
    await tourEveryRoute(town, meter);

    assert.deepEqual(Object.keys(costs).sort(), Object.keys(endpoints).sort(), 'The tour must call every endpoint');
    const overBudget = Object.entries(costs).filter(([name, cost]) => {
        const [statements, kilobytes = 1] = BUDGETS[name];
        return cost.statements > statements || cost.kilobytes > kilobytes;
    });
    assert.deepEqual(overBudget, []);
});

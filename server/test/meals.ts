import {fromNow} from '../src/platform/time/fromNow';
import {addPlan} from './plans';
import type {TestServer} from './server';

/** Ana, Ben and Cleo decide on the first place, with the second as runner-up. The meal is in three hours. */
export async function addDecidedPlan(server: TestServer) {
    const plan = await addPlan(server);
    for (const voter of [plan.ana, plan.ben, plan.cleo]) {
        await plan.vote(voter, 'yes', 'fine', 'no');
    }
    return plan;
}

export function passHours(server: TestServer, hours: number) {
    server.clock.set(fromNow(server.context, {hours}).toISOString());
}

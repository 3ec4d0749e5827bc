import type {ServerFrame} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from '../context';
import {defineTopic} from './events';

export interface Delivery {
    userIds: string[];
    frame: ServerFrame;
    exceptSocketId?: string;
}

const frames = defineTopic<Delivery[]>('frames');

/** Sends frames to people's sockets on every server when `trx` commits, in the order of the commits. */
export function deliver(trx: Knex, deliveries: Delivery[]): Promise<void> {
    return frames.publish(trx, deliveries);
}

export function onDelivery(context: Context, listener: (delivery: Delivery) => void): void {
    frames.subscribe(context, deliveries => deliveries.forEach(listener));
}

import type {ServerFrame} from '@sevenish/contract';
import {chunk} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../context';
import {defineTopic} from './events';

export interface Delivery<Frame = ServerFrame> {
    userIds: string[];
    frame: Frame;
    exceptSocketId?: string;
}

// Every server receives every frame, so frames travel as ready-made text that no server has to parse.
// Tabs separate the fields. JSON never contains a raw tab.
const frames = defineTopic<Delivery<string>[]>('frames', {
    stringify: deliveries =>
        deliveries.map(({userIds, exceptSocketId = '', frame}) => `${userIds}\t${exceptSocketId}\t${frame}`).join('\t'),
    parse: line =>
        chunk(line.split('\t'), 3).map(([ids = '', exceptSocketId, frame = '']) => ({
            userIds: ids.split(','),
            exceptSocketId,
            frame,
        })),
});

/** Sends frames to people's sockets on every server when `trx` commits, in the order of the commits. */
export function deliver(trx: Knex, deliveries: Delivery[]): Promise<void> {
    return frames.publish(
        trx,
        deliveries.map(({userIds, exceptSocketId, frame}) => ({userIds, exceptSocketId, frame: JSON.stringify(frame)})),
    );
}

export function onDelivery(context: Context, listener: (delivery: Delivery<string>) => void): void {
    frames.subscribe(context, deliveries => deliveries.forEach(listener));
}

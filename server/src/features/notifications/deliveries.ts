import {randomUUID} from 'node:crypto';
import type {ServerFrame} from '@sevenish/contract';
import {range} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../../context';
import {defineTopic} from '../../runtime/bus';

const PIECE_LENGTH = 7_600;

export interface Delivery {
    userIds: string[];
    frame: ServerFrame;
    exceptSocketId?: string;
}

interface Piece {
    /** PostgreSQL folds equal notifications of one transaction into one, so no two parcels may look alike. */
    parcelId: string;
    start: number;
    total: number;
    text: string;
}

// One message can outgrow a notification. Those of a transaction arrive together and in order, so a parcel is cut up.
const pieces = defineTopic<Piece>('frames');

/** Sends frames to people's sockets on every server when `trx` commits, in the order of the commits. */
export async function deliver(trx: Knex, deliveries: Delivery[]): Promise<void> {
    const parcel = Buffer.from(JSON.stringify(deliveries)).toString('base64');
    const label = {parcelId: randomUUID(), total: parcel.length};
    const starts = range(0, parcel.length, PIECE_LENGTH);
    await pieces.publish(
        trx,
        ...starts.map(start => ({...label, start, text: parcel.slice(start, start + PIECE_LENGTH)})),
    );
}

export function onDelivery(context: Context, listener: (delivery: Delivery) => void): void {
    let parcel = '';
    pieces.subscribe(context, ({start, total, text}) => {
        parcel = start === 0 ? text : parcel + text;
        if (parcel.length === total) {
            const deliveries: Delivery[] = JSON.parse(Buffer.from(parcel, 'base64').toString());
            deliveries.forEach(listener);
        }
    });
}

import {object, string, type InferType} from 'yup';
import type {ErrorCode} from '../../errors';
import {id, UUID} from '../../fields';
import {parse} from '../../parse';
import type {LiveSubject, Notice} from '../notifications';
import {MAX_MESSAGE_LENGTH, messageBody, type Message} from './messages';

export const SOCKET_PATH = '/ws';
/** Room for the longest message with every character written as a JSON escape. */
export const MAX_FRAME_BYTES = 32 * 1024;
export const MAX_CLIENT_ID_LENGTH = 64;

export const outgoingMessageSchema = object({
    /** Chosen by the sender. A repeated id gets the first ack again, and nothing new is stored. */
    clientId: string().max(MAX_CLIENT_ID_LENGTH).required(),
    conversationId: id().required(),
    body: messageBody,
    /** A place to show as a card. Send the place's name as the body. */
    placeId: id(),
});
export type OutgoingMessage = InferType<typeof outgoingMessageSchema>;

const PLAIN_CLIENT_ID = new RegExp(`^[\\w-]{1,${MAX_CLIENT_ID_LENGTH}}$`);
const STORABLE = /^[^\0\ud800-\udfff]+$/u;

const matches = (value: unknown, shape: RegExp): value is string => typeof value === 'string' && shape.test(value);

/** Like `parse` with the schema, but a clearly valid frame skips it: parsing costs as much as the insert. */
export function readOutgoingMessage(frame: Partial<Record<keyof OutgoingMessage, unknown>>): OutgoingMessage {
    const {clientId, conversationId, placeId} = frame;
    const body = matches(frame.body, STORABLE) ? messageBody.cast(frame.body) : '';
    return placeId === undefined &&
        matches(clientId, PLAIN_CLIENT_ID) &&
        matches(conversationId, UUID) &&
        body.length <= MAX_MESSAGE_LENGTH &&
        body !== ''
        ? {clientId, conversationId, body}
        : parse(outgoingMessageSchema, frame);
}

export type ClientFrame = ({type: 'message'} & OutgoingMessage) | {type: 'ping'};
export const clientFrames = {message: outgoingMessageSchema, ping: object()} satisfies Record<
    ClientFrame['type'],
    unknown
>;

export type Ack = Pick<Message, 'clientId' | 'id' | 'seq' | 'sentAt'>;

export type ServerFrame =
    | ({type: 'ack'} & Ack)
    /** Sent to the recipients and the sender's other phones. `muted` is set for those who muted the thread. */
    | ({type: 'message'; senderName: string; group?: {title: string; link: string}; muted?: true} & Message)
    /** To the reader's own phones. */
    | {type: 'read'; conversationId: string; unreadCount: number}
    /** To the person whose messages were read. */
    | {type: 'receipt'; conversationId: string; readSeq: number}
    /** A moderator removed or restored the message. */
    | ({type: 'revised'} & Message)
    | ({type: 'notice'} & Notice)
    | {type: 'changed'; subject: LiveSubject}
    /** With a `clientId`, that message was refused and is not stored. */
    | {type: 'error'; code: ErrorCode; message: string; clientId?: string}
    | {type: 'pong'};

/** Why the server ends a socket. After any of these, a client resends whatever has no ack. */
export const CLOSE_CODES = {tooFrequent: 1008, restarting: 1012, tryLater: 1013, sessionEnded: 4401} as const;

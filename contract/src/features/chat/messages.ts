import {boolean, object, string, type InferType} from 'yup';
import {choice, id, instant, text, wholeNumber} from '../../fields';
import {placeCardSchema} from '../places';

export const MAX_MESSAGE_LENGTH = 2000;

export const messageBody = text('A message', MAX_MESSAGE_LENGTH).required('Write a message first.');

/** A message's position in its thread. It is committed before any message with a higher number. */
export const messageSeq = wholeNumber('seq', 1, 2 ** 31 - 1);

export const senderRole = choice(['user', 'venue', 'guest', 'system']);

export const messageSchema = object({
    id: id().required(),
    conversationId: id().required(),
    seq: messageSeq.required(),
    clientId: string().required(),
    /** A place's messages carry the place's id, and system messages carry the thread's id. */
    senderId: id().required(),
    /** Only groups have guests, and lines from the `system` that say what changed. */
    senderRole: senderRole.required(),
    /** Set in groups, except on system messages. */
    senderName: string(),
    /** Empty once the message is removed. */
    body: string().defined(),
    place: placeCardSchema.nullable().defined(),
    removed: boolean().required(),
    sentAt: instant().required(),
    readAt: instant().nullable().defined(),
});
export type Message = InferType<typeof messageSchema>;

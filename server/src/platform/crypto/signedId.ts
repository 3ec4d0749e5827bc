import {timingSafeEqual} from 'node:crypto';
import {UUID} from '@sevenish/contract';
import type {Context} from '../context';
import {keyedHash} from './secrets';

const ID_LENGTH = 36;

/** A link token that holds an id and is valid for one purpose. It isn't stored. */
export function signedId(context: Context, purpose: string, id: string): string {
    return id + keyedHash(context, purpose, id);
}

/** The id in a token, without checking the signature. */
export function idIn(token: string): string | undefined {
    return UUID.exec(token.slice(0, ID_LENGTH))?.[0];
}

export function isSignedFor(context: Context, purpose: string, token: string): boolean {
    const [given, right] = [Buffer.from(token), Buffer.from(signedId(context, purpose, token.slice(0, ID_LENGTH)))];
    return given.length === right.length && timingSafeEqual(given, right);
}

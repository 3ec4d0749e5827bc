import {timingSafeEqual} from 'node:crypto';
import {UUID} from '@sevenish/contract';
import type {Context} from '../context';
import {keyedHash} from './secrets';

const ID_LENGTH = 36;

/** A token for a link, which names an id and serves one purpose. Nothing of it is stored. */
export function signedId(context: Context, purpose: string, id: string): string {
    return id + keyedHash(context, purpose, id);
}

/** The id that a token claims to be for. That proves nothing. */
export function idIn(token: string): string | undefined {
    return UUID.exec(token.slice(0, ID_LENGTH))?.[0];
}

export function isSignedFor(context: Context, purpose: string, token: string): boolean {
    const [given, right] = [Buffer.from(token), Buffer.from(signedId(context, purpose, token.slice(0, ID_LENGTH)))];
    return given.length === right.length && timingSafeEqual(given, right);
}

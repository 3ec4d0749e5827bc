import {createHmac, hkdfSync, randomBytes} from 'node:crypto';
import type {Context} from '../context';

/** A 256-bit key of its own for each purpose, all from SECRET_KEY. */
export function deriveKey({settings}: Pick<Context, 'settings'>, purpose: string): Uint8Array {
    return new Uint8Array(hkdfSync('sha256', settings.SECRET_KEY, '', purpose, 32));
}

/** Keyed, so that a copy of the database can't be used to test guesses at a code or an address. */
export function keyedHash({settings}: Pick<Context, 'settings'>, purpose: string, value: string): string {
    return createHmac('sha256', settings.SECRET_KEY).update(`${purpose}\n${value}`).digest('base64url');
}

export function randomToken(): string {
    return randomBytes(24).toString('base64url');
}

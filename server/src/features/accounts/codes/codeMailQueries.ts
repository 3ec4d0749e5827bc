import {randomInt} from 'node:crypto';
import {sumBy} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import {keyedHash} from '../../../platform/crypto/secrets';
import {advisoryLock} from '../../../platform/database/advisoryLock';
import {fromNow} from '../../../platform/time/fromNow';
import type {CodeMailRow} from '../tables';

/*
 * Limits on the codes mailed to one address. A hard limit would let a stranger lock the owner out. So once the day's
 * codes are used up, all requests share one spare code, which becomes too long to guess after wrong guesses.
 */

export const CODE_DIGITS = 6;
export const LONG_CODE_DIGITS = 16;
export const CODE_MINUTES = 10;
export const SPARE_CODE_MINUTES = 40;
export const MAX_TRIES = 5;
const OWN_CODES_A_DAY = 10;
// If the server dies while sending a spare code, the next one is delayed by only a minute.
const UNSENT_SPARE_MINUTES = CODE_MINUTES + 1;
const ENDED = {spareEndsAt: new Date(0)};

export interface ReservedCode {
    id: string;
    code: string;
    isSpare: boolean;
}

export interface SpareCode {
    digits: number;
    /** A new spare code is due when this one has less time left than an ordinary code lasts. */
    minutesUntilNext: number;
}

const randomCode = (length: number) => Array.from({length}, () => randomInt(10)).join('');

const addressHashOf = (context: Context, email: string) => keyedHash(context, 'code address', email);

/** `holder` is the id of the request that the code is for, or the address for a spare code. */
export const codeHashOf = (context: Context, holder: string, code: string): string =>
    keyedHash(context, 'mailed code', `${holder}\n${code}`);

const minutesLeft = ({clock}: Context, {spareEndsAt}: CodeMailRow) =>
    spareEndsAt ? (Date.parse(spareEndsAt) - clock.now().getTime()) / 60_000 : 0;

async function readDay(context: Context, db: Knex, email: string) {
    const mails = await db('codeMails')
        .where({addressHash: addressHashOf(context, email)})
        .where('expiresAt', '>', context.clock.now())
        .orderBy('expiresAt', 'desc');
    const safeDigits = sumBy(mails, mail => mail.wrongGuesses) < MAX_TRIES ? CODE_DIGITS : LONG_CODE_DIGITS;
    const spares = mails.filter(mail => minutesLeft(context, mail) > 0 && mail.spareDigits! >= safeDigits);
    const latestSpare: SpareCode | undefined = spares[0] && {
        digits: spares[0].spareDigits!,
        minutesUntilNext: Math.max(0, Math.ceil(minutesLeft(context, spares[0]) - CODE_MINUTES)),
    };
    return {ownCodes: mails.filter(mail => !mail.spareEndsAt).length, safeDigits, spares, latestSpare};
}

const lockCodes = (trx: Knex.Transaction, email: string) => advisoryLock(trx, `codes ${email}`);

/** The latest spare code that still works. */
export async function findSpareCode(context: Context, email: string): Promise<SpareCode | undefined> {
    return (await readDay(context, context.db, email)).latestSpare;
}

/** Gives the code to mail, or nothing if the spare code that was already mailed can still be used. */
export function reserveCode(context: Context, requestId: string, email: string): Promise<ReservedCode | undefined> {
    return context.db.transaction(async trx => {
        await lockCodes(trx, email);
        const {ownCodes, safeDigits, latestSpare} = await readDay(context, trx, email);
        if (latestSpare?.minutesUntilNext) {
            return undefined;
        }
        const isSpare = ownCodes >= OWN_CODES_A_DAY;
        const code = randomCode(isSpare ? safeDigits : CODE_DIGITS);
        const [mail] = await trx('codeMails').insert(
            {
                addressHash: addressHashOf(context, email),
                codeHash: codeHashOf(context, isSpare ? email : requestId, code),
                expiresAt: fromNow(context, {days: 1}),
                spareDigits: isSpare ? code.length : null,
                spareEndsAt: isSpare ? fromNow(context, {minutes: UNSENT_SPARE_MINUTES}) : null,
            },
            ['id'],
        );
        return {id: mail!.id, code, isSpare};
    });
}

export async function markSent(context: Context, {id, isSpare}: ReservedCode): Promise<void> {
    if (isSpare) {
        const unspent = context.db('codeMails').where({id}).where('spareEndsAt', '>', context.clock.now());
        await unspent.update({spareEndsAt: fromNow(context, {minutes: SPARE_CODE_MINUTES})});
    }
}

/** For a code whose mail couldn't be sent. Wrong guesses at it still count. */
export async function withdrawCode({db}: Context, {id}: ReservedCode): Promise<void> {
    await db('codeMails').where({id, wrongGuesses: 0}).delete();
    await db('codeMails').where({id}).update(ENDED);
}

/** A code that its own browser used successfully doesn't count against the address's daily limit. */
export async function refundCode(context: Context, email: string, codeHash: string): Promise<void> {
    const addressHash = addressHashOf(context, email);
    await context.db('codeMails').where({addressHash, codeHash}).delete();
}

/** The right code ends all of the address's spare codes, and a wrong one is counted. */
export function spendSpareCode(context: Context, email: string, code: string): Promise<boolean> {
    return context.db.transaction(async trx => {
        await lockCodes(trx, email);
        const {spares} = await readDay(context, trx, email);
        const ids = spares.map(({id}) => id);
        const isRight = spares.some(({codeHash}) => codeHash === codeHashOf(context, email, code));
        if (isRight) {
            await trx('codeMails').whereIn('id', ids).update(ENDED);
        } else {
            await trx('codeMails').whereIn('id', ids.slice(0, 1)).increment('wrongGuesses');
        }
        return isRight;
    });
}

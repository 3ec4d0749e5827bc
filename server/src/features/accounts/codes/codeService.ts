import {Refusal} from '@sevenish/contract';
import type {Context} from '../../../platform/context';
import {keyedHash} from '../../../platform/crypto/secrets';
import {defineLimit} from '../../../platform/rateLimit';
import {fromNow} from '../../../platform/time/fromNow';
import type {MailedCodeRow} from '../tables';
import {
    CODE_MINUTES,
    codeHashOf,
    findSpareCode,
    markSent,
    MAX_TRIES,
    refundCode,
    reserveCode,
    spendSpareCode,
    withdrawCode,
    type ReservedCode,
    type SpareCode,
} from './codeMailQueries';
import {sendCode} from './sendCode';

const USED_UP = 'This code has expired or had too many tries. Send a new one.';

const limitNetwork = defineLimit({
    name: 'codes by network',
    times: 2_000,
    perSeconds: 3_600,
    message: 'Too many codes were asked for from this network. Try again in an hour.',
});

/** One browser's request for a code, for one purpose. Its code works for no other request. */
export interface CodeRequest {
    /** A secret that only that browser holds. */
    id: string;
    /** Completes "Enter this code to …". */
    purpose: string;
    ip: string;
}

export interface AwaitedCode {
    email: string;
    /** Set when the request got no code of its own. */
    spare?: SpareCode;
}

const requestHashOf = (context: Context, {purpose, id}: CodeRequest) =>
    keyedHash(context, 'code request', `${purpose}\n${id}`);

/** Gives the code that was sent, if one had to be. */
async function sendIfDue(
    context: Context,
    {id, purpose, ip}: CodeRequest,
    email: string,
): Promise<ReservedCode | undefined> {
    // Asking without causing a mail isn't counted, or a stranger could use up the network's codes on one address.
    if ((await findSpareCode(context, email))?.minutesUntilNext) {
        return undefined;
    }
    await limitNetwork(context, ip);
    const reserved = await reserveCode(context, id, email);
    if (!reserved) {
        return undefined;
    }
    try {
        await sendCode(context, email, reserved, purpose);
    } catch (error) {
        await withdrawCode(context, reserved);
        throw error;
    }
    await markSent(context, reserved);
    return reserved;
}

/** Replaces the request's earlier code. False when no mail was sent, because a mailed spare code still works. */
export async function mailCode(context: Context, request: CodeRequest, email: string): Promise<boolean> {
    const sent = await sendIfDue(context, request, email);
    const codeHash = sent && !sent.isSpare ? codeHashOf(context, request.id, sent.code) : null;
    const expiresAt = fromNow(context, {minutes: CODE_MINUTES});
    await context
        .db('mailedCodes')
        .insert({requestHash: requestHashOf(context, request), email, codeHash, tries: 0, expiresAt})
        .onConflict('requestHash')
        .merge();
    return Boolean(sent);
}

/** Undefined unless this request has asked for a code. */
export async function awaitedCode(context: Context, request: CodeRequest): Promise<AwaitedCode | undefined> {
    const requestHash = requestHashOf(context, request);
    const row = await context.db('mailedCodes').where({requestHash}).first();
    return row && {email: row.email, spare: row.codeHash ? undefined : await findSpareCode(context, row.email)};
}

/** Spends the code, and gives the address that it proves. */
export async function redeemCode(context: Context, request: CodeRequest, code: string): Promise<string> {
    const row = () => context.db('mailedCodes').where({requestHash: requestHashOf(context, request)});
    // The try is counted before it is judged, so guesses sent together can't outrun the count.
    const [counted] = await row()
        .where('tries', '<', MAX_TRIES)
        .where('expiresAt', '>', context.clock.now())
        .increment('tries')
        .returning<MailedCodeRow[]>('*');
    if (!counted) {
        throw Refusal.ofField('code', USED_UP);
    }
    const {email, tries} = counted;
    const codeHash = codeHashOf(context, request.id, code);
    if ((await row().where({codeHash}).delete()) > 0) {
        await refundCode(context, email, codeHash);
        return email;
    }
    if (await spendSpareCode(context, email, code)) {
        await row().delete();
        return email;
    }
    if (!counted.codeHash && !(await findSpareCode(context, email))) {
        throw Refusal.ofField('code', USED_UP);
    }
    const advice = tries < MAX_TRIES ? 'Check the latest e-mail and try again.' : 'Send a new one.';
    throw Refusal.ofField('code', `That code isn’t right. ${advice}`);
}

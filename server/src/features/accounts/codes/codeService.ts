import {randomInt} from 'node:crypto';
import {Refusal} from '@sevenish/contract';
import type {Context} from '../../../platform/context';
import {keyedHash} from '../../../platform/crypto/secrets';
import {defineLimit} from '../../../platform/rateLimit';
import {fromNow} from '../../../platform/time/fromNow';

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;
const MAX_TRIES = 5;
const DAY_SECONDS = 86_400;
const TOO_MANY_FOR_ADDRESS = 'Too many codes went to this address today. Use the latest one, or try again tomorrow.';

const limitNetwork = defineLimit({
    name: 'codes by network',
    times: 2_000,
    perSeconds: 3_600,
    message: 'Too many codes were asked for from this network. Try again in an hour.',
});
// Lower than the address's own limit, so that one stranger can't use up someone else's codes.
const limitAddressFromNetwork = defineLimit({
    name: 'codes by address and network',
    times: 10,
    perSeconds: DAY_SECONDS,
    message: TOO_MANY_FOR_ADDRESS,
});
const limitAddress = defineLimit({
    name: 'codes by address',
    times: 20,
    perSeconds: DAY_SECONDS,
    message: TOO_MANY_FOR_ADDRESS,
});

/** One browser's attempt at one thing. A code is good for no other. */
export interface CodeRequest {
    /** A secret that only that browser holds. */
    id: string;
    /** Completes "Enter this code to …". */
    purpose: string;
    ip: string;
}

const requestHashOf = (context: Context, {purpose, id}: CodeRequest) =>
    keyedHash(context, 'code request', `${purpose}\n${id}`);

const codeHashOf = (context: Context, {id}: CodeRequest, code: string) =>
    keyedHash(context, 'mailed code', `${id}\n${code}`);

async function countCode(context: Context, {ip}: CodeRequest, email: string): Promise<void> {
    await limitNetwork(context, ip);
    await limitAddressFromNetwork(context, `${email} ${ip}`);
    await limitAddress(context, email);
}

/** A code that was used, or never left, gave nobody a guess, so it doesn't count against the address. */
async function refundCode(context: Context, {ip}: CodeRequest, email: string): Promise<void> {
    await limitAddressFromNetwork.refund(context, `${email} ${ip}`);
    await limitAddress.refund(context, email);
}

function deliveryRefusal({log}: Context, err: unknown): Refusal {
    const {command, responseCode = 0} = err as {command?: string; responseCode?: number};
    log.warn({err}, 'A code could not be mailed');
    return command === 'RCPT TO' && responseCode >= 500
        ? Refusal.ofField('email', 'Mail to this address was refused. Check its spelling.')
        : new Refusal('UNAVAILABLE', 'We couldn’t send the e-mail just now. Try again in a minute.');
}

/** Replaces the request's earlier code. It is sent at once and not queued, since someone is waiting for it. */
export async function mailCode(context: Context, request: CodeRequest, email: string): Promise<void> {
    await countCode(context, request, email);
    const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
    try {
        await context.mailer.send({
            to: email,
            subject: `${code} is your Sevenish code`,
            text: [
                `Enter this code to ${request.purpose}:`,
                code,
                `It works once, for ${CODE_MINUTES} minutes. Don’t pass it on: we will never ask you for it.`,
                'If you didn’t ask for a code, you can ignore this e-mail.',
            ].join('\n\n'),
        });
    } catch (error) {
        await refundCode(context, request, email);
        throw deliveryRefusal(context, error);
    }
    await context
        .db('mailedCodes')
        .insert({
            requestHash: requestHashOf(context, request),
            email,
            codeHash: codeHashOf(context, request, code),
            tries: 0,
            expiresAt: fromNow(context, {minutes: CODE_MINUTES}),
        })
        .onConflict('requestHash')
        .merge();
}

/** Where this request's code went, if one did. */
export async function addressAwaitingCode(context: Context, request: CodeRequest): Promise<string | undefined> {
    const requestHash = requestHashOf(context, request);
    return (await context.db('mailedCodes').where({requestHash}).first('email'))?.email;
}

/** Spends the code, and gives the address that it proves. */
export async function redeemCode(context: Context, request: CodeRequest, code: string): Promise<string> {
    const row = () => context.db('mailedCodes').where({requestHash: requestHashOf(context, request)});
    // The try is counted before it is judged, so guesses sent together can't outrun the count.
    const [counted] = await row()
        .where('tries', '<', MAX_TRIES)
        .where('expiresAt', '>', context.clock.now())
        .increment('tries')
        .returning<{email: string; tries: number}[]>(['email', 'tries']);
    if (!counted) {
        throw Refusal.ofField('code', 'This code has expired or had too many tries. Send a new one.');
    }
    const codeHash = codeHashOf(context, request, code);
    if ((await row().where({codeHash}).delete()) === 0) {
        const advice = counted.tries < MAX_TRIES ? 'Check the latest e-mail and try again.' : 'Send a new one.';
        throw Refusal.ofField('code', `That code isn’t right. ${advice}`);
    }
    await refundCode(context, request, counted.email);
    return counted.email;
}

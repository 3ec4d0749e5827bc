import {Refusal} from '@sevenish/contract';
import {mailRefusalIn, type Mail} from '../../../adapters/mailer';
import type {Context} from '../../../platform/context';
import {mailNow} from '../../../platform/mail/mailNow';
import {operatorOf} from '../../../platform/operator';
import {CODE_DIGITS, CODE_MINUTES, SPARE_CODE_MINUTES, type ReservedCode} from './codeMailQueries';

/** Goes in the subject, so that the address's owner can pick this mail out from those that a stranger caused. */
export const SPARE_CODE_NAME = 'spare Sevenish code';

const WHY_SPARE =
    'Many codes were asked for with this address today, so this one serves for every Sevenish page that asks:';

function wordingOf({code, isSpare}: ReservedCode, purpose: string): Omit<Mail, 'to'> {
    const minutes = isSpare ? SPARE_CODE_MINUTES : CODE_MINUTES;
    return {
        subject: `${code} is your ${isSpare ? SPARE_CODE_NAME : 'Sevenish code'}`,
        text: [
            isSpare ? WHY_SPARE : `Enter this code to ${purpose}:`,
            code.length > CODE_DIGITS ? code.replace(/\d{4}\B/g, '$& ') : code,
            `It works once, for ${minutes} minutes. Don’t pass it on: we will never ask you for it.`,
            'If you didn’t ask for a code, you can ignore this e-mail.',
        ].join('\n\n'),
    };
}

/** Sends at once and not through the queue, since someone is waiting. A failure is thrown as a readable refusal. */
export async function sendCode(context: Context, to: string, code: ReservedCode, purpose: string): Promise<void> {
    const refusal = await mailNow(context, {to, ...wordingOf(code, purpose)}).catch(err => {
        const {status, blamesAddress} = mailRefusalIn(err) ?? {};
        context.log.warn({err, status}, 'A code could not be mailed');
        // Postfix reports a domain that doesn't exist as a temporary failure.
        throw blamesAddress
            ? Refusal.ofField('email', 'We couldn’t reach this address. Check its spelling, or try again in a minute.')
            : new Refusal('UNAVAILABLE', 'We couldn’t send the e-mail just now. Try again in a minute.');
    });
    if (refusal?.blamesAddress) {
        throw Refusal.ofField('email', 'Mail to this address was refused. Check its spelling.');
    }
    if (refusal) {
        const {email} = operatorOf(context);
        throw new Refusal('UNAVAILABLE', `Our mail server wouldn’t send this e-mail. Please tell us at ${email}.`);
    }
}

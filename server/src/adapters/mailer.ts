import {isIP} from 'node:net';
import {domainToASCII} from 'node:url';
import {createTransport, type NodemailerError, type SendMailOptions} from 'nodemailer';
import addressparser from 'nodemailer/lib/addressparser';
import {encodeWord} from 'nodemailer/lib/mime-funcs';
import type {Settings} from '../platform/settings';

const SMTP_TIMEOUT_MS = 8_000;
const TIMEOUTS = {connectionTimeout: SMTP_TIMEOUT_MS, greetingTimeout: SMTP_TIMEOUT_MS, socketTimeout: SMTP_TIMEOUT_MS};
const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];
const ENCODED_WORD_LENGTH = 52;
const STATUS = /^\d{3}([ -]\d\.\d+\.\d+)?/;
// RFC 3463 and 7505. The other x.1.x codes can mean the sender's address.
const BAD_RECIPIENT = /\.1\.(1|2|3|6|10)$/;

type MailSettings = Pick<Settings, 'SMTP_URL' | 'MAIL_FROM' | 'PUBLIC_URL'>;

export interface Mail {
    to: string;
    subject: string;
    text: string;
    html?: string;
    /** An iCalendar file to attach. */
    calendar?: string;
    /** A POST to this address unsubscribes the recipient. */
    unsubscribeUrl?: string;
}

export interface MailRefusal {
    /** Such as "550 5.1.1", without the server's words, which quote the address. */
    status: string;
    blamesAddress: boolean;
}

export interface Mailer {
    /** Gives the refusal if the mail is refused for good. It throws only when a later try could work. */
    send(mail: Mail): Promise<MailRefusal | undefined>;
    /** Connects and signs in, and sends nothing. */
    check(): Promise<unknown>;
}

/** Undefined if the connection or the login failed, because that isn't a refusal of this mail. */
export function mailRefusalIn(error: unknown): MailRefusal | undefined {
    const {code, response} = error as NodemailerError;
    const status = (code === 'EENVELOPE' || code === 'EMESSAGE') && response?.match(STATUS)?.[0];
    return status ? {status, blamesAddress: BAD_RECIPIENT.test(status)} : undefined;
}

/** By default, nodemailer greets as [127.0.0.1] if the machine's name has no dot, and relays refuse that. */
function greetingName({PUBLIC_URL, MAIL_FROM}: MailSettings): string {
    const {hostname} = new URL(PUBLIC_URL);
    const sender = addressparser(MAIL_FROM, {flatten: true})[0]?.address ?? '';
    return hostname.includes('.') && !isIP(hostname) ? hostname : domainToASCII(sender.replace(/.*@/, ''));
}

function toMessage({to, subject, text, html, calendar, unsubscribeUrl}: Mail): SendMailOptions {
    const listHeaders = {
        // `prepared` stops the line from being folded before the address, which some mail programs can't read.
        'List-Unsubscribe': {prepared: true, value: `<${unsubscribeUrl}>`},
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
        'Auto-Submitted': 'auto-generated',
    };
    return {
        to: {name: '', address: to},
        // Encode a subject that looks like an encoded word, or the mail program would decode it.
        subject: subject.includes('=?') ? encodeWord(subject, 'B', ENCODED_WORD_LENGTH) : subject,
        text,
        html,
        headers: unsubscribeUrl ? listHeaders : {},
        attachments: calendar ? [{filename: 'plan.ics', content: calendar}] : [],
    };
}

export function createMailer(settings: MailSettings): Mailer {
    const url = new URL(settings.SMTP_URL);
    // Sign-in codes and the password must be encrypted on any network. A local relay is usually self-signed.
    const encryption = THIS_MACHINE.includes(url.hostname) ? {'tls.rejectUnauthorized': false} : {requireTLS: true};
    for (const [option, value] of Object.entries({...TIMEOUTS, ...encryption, name: greetingName(settings)})) {
        url.searchParams.set(option, url.searchParams.get(option) ?? String(value));
    }
    const transport = createTransport(url.href, {from: settings.MAIL_FROM});
    return {
        async send(mail) {
            try {
                await transport.sendMail(toMessage(mail));
                return undefined;
            } catch (error) {
                const refusal = mailRefusalIn(error);
                if (refusal && (error as NodemailerError).permanent) {
                    return refusal;
                }
                throw error;
            }
        },
        check: () => transport.verify(),
    };
}

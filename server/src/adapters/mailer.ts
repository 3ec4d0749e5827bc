import {createTransport} from 'nodemailer';
import type {Settings} from '../platform/settings';

const SMTP_TIMEOUT_MS = 8_000;
const TIMEOUTS = {connectionTimeout: SMTP_TIMEOUT_MS, greetingTimeout: SMTP_TIMEOUT_MS, socketTimeout: SMTP_TIMEOUT_MS};
const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

export interface Mail {
    to: string;
    subject: string;
    text: string;
}

export interface Mailer {
    send(mail: Mail): Promise<void>;
    /** Connects and signs in, and sends nothing. */
    check(): Promise<unknown>;
}

export function createMailer({SMTP_URL, MAIL_FROM}: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
    const url = new URL(SMTP_URL);
    // Sign-in codes and the password cross no network in clear. A relay on this machine is usually self-signed.
    const encryption = THIS_MACHINE.includes(url.hostname) ? {'tls.rejectUnauthorized': false} : {requireTLS: true};
    for (const [option, value] of Object.entries({...TIMEOUTS, ...encryption})) {
        url.searchParams.set(option, url.searchParams.get(option) ?? String(value));
    }
    const transport = createTransport(url.href, {from: MAIL_FROM});
    return {
        async send({to, subject, text}) {
            await transport.sendMail({to: {name: '', address: to}, subject, text});
        },
        check: () => transport.verify(),
    };
}

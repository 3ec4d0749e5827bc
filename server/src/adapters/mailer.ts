import {createTransport} from 'nodemailer';
import type {Settings} from '../settings';

const SMTP_TIMEOUT_MS = 8_000;

export interface Mail {
    to: string;
    subject: string;
    text: string;
}

export interface Mailer {
    send(mail: Mail): Promise<void>;
}

export function createMailer({SMTP_URL, MAIL_FROM}: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
    const url = new URL(SMTP_URL);
    for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
        url.searchParams.set(option, url.searchParams.get(option) ?? String(SMTP_TIMEOUT_MS));
    }
    const transport = createTransport(url.href, {from: MAIL_FROM});
    return {
        async send({to, subject, text}) {
            await transport.sendMail({to: {name: '', address: to}, subject, text});
        },
    };
}

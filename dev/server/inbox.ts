import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser, type ParsedMail} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import type {Mail} from '../../server/src/adapters/mailer';
import {postfixRefusal, type RelayRules} from './postfixReplies';

export interface Inbox {
    smtpUrl: string;
    /** Oldest first. */
    mails: Mail[];
    /** Each recipient that was offered, taken or not, and the name that the sender greeted with. */
    offers: {to: string; greeting: string}[];
    /** It takes everything until these are changed. */
    rules: RelayRules;
    latestTo(address: string): Mail | undefined;
    close(): Promise<void>;
}

/** Gives an unsubscribe address only where the headers offer it for one click, as a mail program would. */
function contentsOf({subject = '', text = '', html, attachments, headerLines}: ParsedMail): Omit<Mail, 'to'> {
    const headers = headerLines.map(({line}) => line).join('\n');
    const isOneClick = /^List-Unsubscribe-Post: List-Unsubscribe=One-Click$/m.test(headers);
    const unsubscribeUrl = isOneClick && /^List-Unsubscribe: <(.+)>$/m.exec(headers)?.[1];
    const calendar = attachments.find(({contentType}) => contentType === 'text/calendar')?.content.toString();
    return {subject, text, ...(html && {html}), ...(calendar && {calendar}), ...(unsubscribeUrl && {unsubscribeUrl})};
}

/** A real SMTP server on loopback that keeps what it receives. */
export async function startInbox(): Promise<Inbox> {
    const mails: Mail[] = [];
    const offers: Inbox['offers'] = [];
    const rules: RelayRules = {checksGreeting: false, refusals: new Map()};
    const smtp = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        greetingDelay: 0,
        closeTimeout: 100,
        onRcptTo({address: to}, {hostNameAppearsAs: greeting, envelope: {mailFrom}}, done) {
            offers.push({to, greeting});
            done(postfixRefusal(rules, {greeting, from: mailFrom ? mailFrom.address : '', to}));
        },
        onData(stream, {envelope}, done) {
            simpleParser(stream).then(parsed => {
                mails.push(...envelope.rcptTo.map(({address}) => ({to: address, ...contentsOf(parsed)})));
                done();
            }, done);
        },
    });
    // A sender that hangs up halfway is no fault of the inbox.
    smtp.on('error', () => undefined);
    const listener = smtp.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    return {
        smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
        mails,
        offers,
        rules,
        latestTo: address => mails.findLast(mail => mail.to === address),
        close: () => new Promise(resolve => smtp.close(resolve)),
    };
}

import {randomUUID} from 'node:crypto';
import type {Mail} from '../../adapters/mailer';
import type {Context} from '../../platform/context';
import {advisoryLock} from '../../platform/database/advisoryLock';
import {publicAddress, unsubscribePath} from '../../platform/http/addresses';
import type {Job} from '../../platform/jobs/queue';
import {mailNow} from '../../platform/mail/mailNow';
import {fromNow} from '../../platform/time/fromNow';
import {earliestSending, type Claim} from './dailyCap';
import {letterHtml} from './letters/letterHtml';
import {letterText} from './letters/letterText';
import type {Letter} from './letters/Letter';
import type {Recipient} from './recipientQueries';
import {unsubscribeToken} from './settingsService';

// After this long, a process that began to send a mail and didn't finish is assumed to have died.
const LONGEST_SENDING_MS = 60_000;

const aDayAgo = (context: Context) => fromNow(context, {days: -1});

/** Counts the mail if it may go now. One person's mails take turns here, and hold no lock while they are sent. */
function claimTurn(
    context: Context,
    userId: string,
    id: string,
    claim: Claim,
): Promise<{isDue?: boolean; waitUntil?: Date}> {
    return context.db.transaction(async trx => {
        await advisoryLock(trx, `mail to ${userId}`);
        const sentAt = context.clock.now();
        const sent = await trx('sentMails').where({userId}).where('sentAt', '>', aDayAgo(context));
        const begun = sent.find(mail => mail.id === id);
        const earliest = begun
            ? new Date(Date.parse(begun.sentAt) + LONGEST_SENDING_MS)
            : earliestSending(claim, sent, sentAt);
        if (!earliest || earliest > sentAt) {
            return {waitUntil: earliest};
        }
        await trx('sentMails')
            .insert({id, userId, senderId: claim.senderId, link: claim.link, sentAt})
            .onConflict('id')
            .merge();
        return {isDue: true};
    });
}

function toMail(context: Context, {id, email}: Recipient, letter: Letter): Mail {
    const unsubscribeUrl = publicAddress(context, unsubscribePath(unsubscribeToken(context, id)));
    return {
        to: email,
        subject: letter.subject,
        text: letterText(letter, unsubscribeUrl),
        html: letterHtml(letter, unsubscribeUrl),
        calendar: letter.calendar,
        unsubscribeUrl,
    };
}

/**
 * Sends the letter if the daily cap allows. Gives a time if it must wait until then, and otherwise nothing. If two jobs
 * pass the same `id` at once, one of them waits.
 */
export async function sendWithinCap(
    context: Context,
    recipient: Recipient,
    letter: Letter,
    id: string = randomUUID(),
): Promise<Date | undefined> {
    const {isDue, waitUntil} = await claimTurn(context, recipient.id, id, letter);
    if (isDue) {
        await mailNow(context, toMail(context, recipient, letter)).catch(async error => {
            await context.db('sentMails').where({id}).delete();
            throw error;
        });
    }
    return waitUntil;
}

export const forgetSentMails: Job = {
    name: 'forget_sent_mails',
    schedule: '37 * * * *',
    run: context => context.db('sentMails').where('sentAt', '<', aDayAgo(context)).delete(),
};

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

const aDayAgo = (context: Context) => fromNow(context, {days: -1});

/** Counts the mail if it may go now. One person's mails take turns here, and hold no lock while they are sent. */
function claimTurn(context: Context, userId: string, claim: Claim): Promise<{id?: string; waitUntil?: Date}> {
    return context.db.transaction(async trx => {
        await advisoryLock(trx, `mail to ${userId}`);
        const sentAt = context.clock.now();
        const sent = await trx('sentMails').where({userId}).where('sentAt', '>', aDayAgo(context));
        const earliest = earliestSending(claim, sent, sentAt);
        if (!earliest || earliest > sentAt) {
            return {waitUntil: earliest};
        }
        const id = randomUUID();
        await trx('sentMails').insert({id, userId, senderId: claim.senderId, link: claim.link, sentAt});
        return {id};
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

/** Sends it if the day's cap lets it go now. Gives a time if it must wait until then, and nothing if it is done with. */
export async function sendWithinCap(context: Context, recipient: Recipient, letter: Letter): Promise<Date | undefined> {
    const {id, waitUntil} = await claimTurn(context, recipient.id, letter);
    if (id) {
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

import {MAIL_TOPICS, Refusal, type InputOf, type MailSettings} from '@sevenish/contract';
import {pick} from 'es-toolkit';
import type {Actor, Context} from '../../platform/context';
import {idIn, isSignedFor, signedId} from '../../platform/crypto/signedId';
import {defineLimit} from '../../platform/rateLimit';
import {findRecipient, saveRecipient} from './recipientQueries';

const UNSUBSCRIBING = 'unsubscribing';
const NO_MAIL = Object.fromEntries(MAIL_TOPICS.map(topic => [topic, false]));

const limitChanges = defineLimit({
    name: 'mail settings',
    times: 120,
    perSeconds: 3600,
    message: 'You’ve changed these settings very often. Try again in a while.',
});

export async function getMailSettings(context: Context, {id}: Pick<Actor, 'id'>): Promise<MailSettings> {
    return pick((await findRecipient(context, id))!, [...MAIL_TOPICS, 'getsPushes']);
}

export async function updateMailSettings(
    context: Context,
    actor: Actor,
    choices: InputOf<'updateMailSettings'>,
): Promise<MailSettings> {
    await limitChanges(context, actor.id);
    await saveRecipient(context, actor.id, choices);
    return getMailSettings(context, actor);
}

export const unsubscribeToken = (context: Context, userId: string): string => signedId(context, UNSUBSCRIBING, userId);

/** Whether the token's owner gets any mail. Its holder learns nothing else, since a mail may be forwarded. */
export async function isSubscribed(context: Context, token: string): Promise<boolean> {
    if (!isSignedFor(context, UNSUBSCRIBING, token)) {
        throw new Refusal('NOT_FOUND', 'This link doesn’t work. You can turn e-mail off in the app, under Settings.');
    }
    const recipient = await findRecipient(context, idIn(token)!);
    return MAIL_TOPICS.some(topic => recipient?.[topic]);
}

/** A token can only turn mail off. Turning it on again takes a session. */
export async function unsubscribe(context: Context, token: string): Promise<void> {
    if (await isSubscribed(context, token)) {
        await saveRecipient(context, idIn(token)!, NO_MAIL);
    }
}

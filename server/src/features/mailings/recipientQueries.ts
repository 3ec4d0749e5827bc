import {MAIL_TOPICS, type MailSettings, type MailTopic} from '@sevenish/contract';
import type {Context} from '../../platform/context';
import type {RawResult} from '../../platform/database/types';
import {hasAppOpen, hasPushToken} from '../notifications';

export interface Recipient extends MailSettings {
    id: string;
    email: string;
    /** The person has notifications on, and no push can reach them. */
    takesMail: boolean;
    hasAppOpen: boolean;
}

// A token is of no use to a server that has no relay.
const GETS_PUSHES = `(:hasRelay and ${hasPushToken('users.id')})`;

/** Selects everyone as a Recipient, given `reachValues`. */
export const RECIPIENTS = `
    select users.id, email, ${MAIL_TOPICS.map(topic => `${topic} is not false as ${topic}`)}, ${GETS_PUSHES} as gets_pushes,
        status = 'active' and notifications_on and not ${GETS_PUSHES} as takes_mail, ${hasAppOpen('users.id')} as has_app_open
    from users left join mail_recipients on user_id = users.id`;

export const reachValues = ({push, clock}: Context) => ({hasRelay: Boolean(push), now: clock.now()});

export async function findRecipient(context: Context, id: string): Promise<Recipient | undefined> {
    const values = {...reachValues(context), id};
    return (await context.db.raw<RawResult<Recipient>>(`${RECIPIENTS} where users.id = :id`, values)).rows[0];
}

type Changes = Partial<Record<MailTopic, boolean>> | {messagesToldAt: string};

export async function saveRecipient({db}: Context, userId: string, changes: Changes): Promise<void> {
    await db('mailRecipients')
        .insert({...changes, userId})
        .onConflict('userId')
        .merge({...changes, userId});
}

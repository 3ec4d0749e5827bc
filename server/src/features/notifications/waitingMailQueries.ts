import type {Knex} from 'knex';
import type {NoticeRow} from './tables';

const awaitingMail = (trx: Knex) => trx('notices').whereNotNull('mail');

/** Whether the person has yet to get this notice by banner or mail, or to see it in the app. */
export async function isUntold(trx: Knex, notice: Pick<NoticeRow, 'userId' | 'subject' | 'kind'>): Promise<boolean> {
    return Boolean(
        await awaitingMail(trx)
            .where({...notice, banner: 'none'})
            .first('id'),
    );
}

/** Takes out the notices on a subject, to or from these people, whose mail is still waiting. */
export function takeUnmailed(trx: Knex, userIds: string[], subject: string): Promise<NoticeRow[]> {
    return awaitingMail(trx)
        .where({subject})
        .whereRaw('(user_id = any(:userIds) or sender_ids && :userIds)', {userIds})
        .delete('*');
}

/** Puts the notices back with no sender. They keep their ids and jobs, so that no mail is sent twice. */
export async function putBackUnmailed(trx: Knex, notices: NoticeRow[]): Promise<void> {
    if (notices.length > 0) {
        await trx('notices').insert(notices.map(notice => ({...notice, senderIds: []})));
    }
}

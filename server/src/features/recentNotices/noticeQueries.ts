import type {Knex} from 'knex';
import {blockExists} from '../friends';

/** Whether a row of `notices` may still be shown. Checked at each read, since a block can come at any time. */
export const NOTICE_IS_SHOWN = `not exists (
    select from users as sender where sender.id = any(notices.sender_ids) and (
        sender.status <> 'active' or ${blockExists('notices.user_id', 'sender.id')}
        or ${blockExists('notices.user_id', `substring(notices.link from '/place/(.{36})$')::uuid`, 'venue')}))`;

export function noticesShownTo(db: Knex, userId: string) {
    return db('notices').where({userId}).whereRaw(NOTICE_IS_SHOWN);
}

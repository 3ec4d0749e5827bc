import {NOTICE_DAYS} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import type {Hooks} from '../../platform/hooks';
import type {Job} from '../../platform/jobs/queue';
import {queueEach} from '../../platform/jobs/queueEach';
import {fromNow} from '../../platform/time/fromNow';
import type {OutgoingNotice} from './outgoingNotice';
import {hasAppOpen} from './reach';
import type {NoticeRow} from './tables';

/** Queued here, for one person and subject, and run by the feature that writes mail. */
export const MAIL_NOTICES_JOB = {name: 'mail_notices', lane: 'mail', maxAttempts: 10} as const;

// Long enough to make one mail of a slip and its correction, and to read a banner.
const GATHERING_SECONDS = 20;

const QUEUE_MAIL = queueEach(
    MAIL_NOTICES_JOB,
    `select concat_ws(' ', 'mail', user_id, subject) as key, json_build_object('userId', user_id, 'subject', subject) as payload
    from changed where mail <> 'unread' group by user_id, subject`,
    {delaySeconds: GATHERING_SECONDS},
);

// A repeat gets a new id, so that whoever is marking the earlier one as seen or mailed leaves it alone.
const RECORD = `
    with changed as (
        insert into notices (user_id, subject, kind, title, body, link, sender_ids, mail, banner, created_at)
        select id, :subject, coalesce(:kind, md5(:body)), :title, :body, :link, :senderIds, :mail,
            case when ${hasAppOpen('users.id')} then 'sent' else 'none' end, :now
        from users where id = any(:userIds) order by id
        on conflict (user_id, subject, kind) do update
        set (id, title, body, link, sender_ids, mail, banner, seen, created_at) = (
            excluded.id, excluded.title, excluded.body, excluded.link, excluded.sender_ids, excluded.mail,
            excluded.banner, false, excluded.created_at)
        returning user_id, subject, mail
    ) ${QUEUE_MAIL}`;

/** Adds the notice to each person's list, replacing any that it repeats, and queues its mail. */
export async function recordNotice({clock}: Context, trx: Knex, userIds: string[], notice: OutgoingNotice) {
    const {title, lastingTitle = title, body, link, subject = link, kind = null, mail = null} = notice;
    const senderIds = compact([...notice.from, notice.aboutId]);
    const values = {userIds, subject, kind, title: lastingTitle, body, link, senderIds, mail};
    await trx.raw(RECORD, {...values, now: clock.now()}).options({name: 'record notice'});
}

/** A dead socket looks open for a while, so the banners that were sent to it are mailed after all. */
export const mailWhatWasMissed: Hooks['socketsLost'] = async ({db}, silences) => {
    if (silences.length > 0) {
        await db.raw(
            `with changed as (
                update notices set banner = 'none' where id in (
                    select id from notices join json_to_recordset(?) as silence("userId" uuid, since timestamptz)
                        on user_id = silence."userId" and created_at >= since
                    where mail is not null and not seen for update of notices skip locked)
                returning user_id, subject, mail
            ) ${QUEUE_MAIL}`,
            [JSON.stringify(silences)],
        );
    }
};

/** A notice that is locked is being replaced or withdrawn, and waiting for it could deadlock. */
const unlocked = (db: Knex, notices: Knex.QueryBuilder) =>
    db('notices').whereIn('id', notices.select('id').forUpdate().skipLocked());

async function change(db: Knex, userId: string, ids: string[], changes: Partial<NoticeRow>): Promise<void> {
    if (ids.length > 0) {
        await unlocked(db, db('notices').where({userId}).whereIn('id', ids)).update(changes);
    }
}

export const markSeen = (db: Knex, userId: string, ids: string[]) => change(db, userId, ids, {mail: null, seen: true});

export const markBannerShown = (db: Knex, userId: string, ids: string[]) => change(db, userId, ids, {banner: 'shown'});

/** Marks these notices as needing no more mail. */
export const settleMail = (db: Knex, userId: string, ids: string[]) => change(db, userId, ids, {mail: null});

/** Deletes from everyone's list the notices that these people or guests caused or are named in. */
export async function eraseNoticesFrom(trx: Knex, senderIds: string[]): Promise<void> {
    await trx('notices').whereRaw('sender_ids && ?', [senderIds]).delete();
}

export const forgetNotices: Job = {
    name: 'forget_notices',
    schedule: '29 * * * *',
    run(context) {
        const {db} = context;
        return unlocked(db, db('notices').where('createdAt', '<', fromNow(context, {days: -NOTICE_DAYS}))).delete();
    },
};

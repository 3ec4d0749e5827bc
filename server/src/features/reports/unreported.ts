import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import {alreadyDecided, closeGroup, fileReport, openGroup, reportTarget, type Target} from '../moderation';
import {keepPhoto} from '../photos';

/** The copy is taken as someone who is in no thread and no plan, so nothing private can be reached this way. */
const STRANGER = {id: '00000000-0000-0000-0000-000000000000'};

/**
 * Takes down something public that a moderator came across, as a report that is decided at once. If reports of it
 * wait, it decides those instead.
 */
export async function hideTarget(context: Context, trx: Knex.Transaction, target: Target): Promise<void> {
    const inTransaction = {...context, db: trx};
    const waiting = await trx('reportGroups')
        .where({...target, kind: 'reported', state: 'open'})
        .first('id');
    // A second moderator waits here for the first, and then finds nothing left to copy.
    const groupId = waiting?.id ?? (await openGroup(context, trx, 'noticed', target));
    const copy = await reportTarget(context, target.targetType).copy(inTransaction, STRANGER, target.targetId);
    if (!copy) {
        throw alreadyDecided();
    }
    if (!waiting) {
        const copyPhotoKey = await keepPhoto(inTransaction, copy);
        await fileReport(context, trx, {groupId, reporterId: null, reason: 'other', note: null, copyPhotoKey}, copy);
    }
    await closeGroup(context, trx, groupId, 'hide');
}

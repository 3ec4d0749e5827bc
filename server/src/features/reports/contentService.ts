import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import {keepPhoto} from '../photos/reportedCopies';
import {alreadyDecided} from '../moderation/moderator';
import {decideReports, restoreReported} from '../moderation/reportGroups/decisionQueries';
import {copyColumns, openGroup, reportTarget, type Target} from '../moderation/reportGroups/targets';

/** The copy is taken as someone who is in no thread and no plan, so nothing private can be reached this way. */
const STRANGER = {id: '00000000-0000-0000-0000-000000000000'};

/**
 * Takes down something public that a moderator came across, as a report that is decided at once. If reports of it
 * wait, it decides those instead. The caller has checked that a moderator is acting.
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
        await trx('reports').insert({
            groupId,
            reason: 'other',
            ...copyColumns(copy),
            copyPhotoKey: await keepPhoto(inTransaction, copy),
            createdAt: context.clock.now(),
        });
    }
    await decideReports(context, trx, groupId, 'hide');
}

/** Undoes whichever decision hid it. */
export async function restoreTarget(context: Context, trx: Knex.Transaction, target: Target): Promise<void> {
    const group = await trx('reportGroups')
        .where({...target, targetHidden: true})
        .first('id');
    if (!group) {
        throw alreadyDecided();
    }
    await restoreReported(context, trx, group.id);
}

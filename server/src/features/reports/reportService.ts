import {Refusal, type InputOf} from '@sevenish/contract';
import type {Actor, Context} from '../../platform/context';
import {defineLimit} from '../../platform/rateLimit';
import type {ReportedCopy} from '../../platform/reportTarget';
import {fileReport, openGroup, reportTarget, targetGone} from '../moderation';
import {keepPhoto} from '../photos';

const BY_GUEST = 'Reported by a guest of the plan.';

const countReport = defineLimit({
    name: 'reports',
    times: 60,
    perSeconds: 3600,
    message: 'You’ve sent a lot of reports. Please try again in an hour.',
});

async function copyFor(
    context: Context,
    actor: Pick<Actor, 'id'>,
    input: Pick<InputOf<'sendReport'>, 'targetType' | 'targetId'>,
): Promise<ReportedCopy> {
    await countReport(context, actor.id);
    const copy = await reportTarget(context, input.targetType).copy(context, actor, input.targetId);
    if (!copy) {
        throw targetGone();
    }
    if (copy.authorId === actor.id) {
        throw new Refusal('INVALID_INPUT', 'You can’t report yourself or what you shared.');
    }
    return copy;
}

export async function sendReport(
    context: Context,
    actor: Pick<Actor, 'id'>,
    input: InputOf<'sendReport'>,
): Promise<{id: string}> {
    const copy = await copyFor(context, actor, input);
    const copyPhotoKey = await keepPhoto(context, copy);
    return context.db.transaction(async trx => {
        const groupId = await openGroup(context, trx, 'reported', input);
        const complaint = {groupId, reporterId: actor.id, reason: input.reason, note: input.note || null, copyPhotoKey};
        return fileReport(context, trx, complaint, copy);
    });
}

/** A plan's guest has no account to file it under, so guests' reports of one message count once between them. */
export async function reportAsGuest(context: Context, guestId: string, messageId: string): Promise<void> {
    const target = {targetType: 'message', targetId: messageId} as const;
    const copy = await copyFor(context, {id: guestId}, target);
    await context.db.transaction(async trx => {
        const groupId = await openGroup(context, trx, 'reported', target);
        const complaint = {groupId, reporterId: null, reason: 'other', note: BY_GUEST, copyPhotoKey: null} as const;
        if (!(await trx('reports').where(complaint).first('id'))) {
            await fileReport(context, trx, complaint, copy);
        }
    });
}

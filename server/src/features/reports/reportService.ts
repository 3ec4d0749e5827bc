import {Refusal, type InputOf} from '@sevenish/contract';
import type {Actor, Context} from '../../platform/context';
import {defineLimit} from '../../platform/rateLimit';
import {fileReport, openGroup, reportTarget, targetGone} from '../moderation';
import {keepPhoto} from '../photos';

const countReport = defineLimit({
    name: 'reports',
    times: 60,
    perSeconds: 3600,
    message: 'You’ve sent a lot of reports. Please try again in an hour.',
});

export async function sendReport(
    context: Context,
    actor: Pick<Actor, 'id'>,
    input: InputOf<'sendReport'>,
): Promise<{id: string}> {
    await countReport(context, actor.id);
    const copy = await reportTarget(context, input.targetType).copy(context, actor, input.targetId);
    if (!copy) {
        throw targetGone();
    }
    if (copy.authorId === actor.id) {
        throw new Refusal('INVALID_INPUT', 'You can’t report yourself or what you shared.');
    }
    const copyPhotoKey = await keepPhoto(context, copy);
    return context.db.transaction(async trx => {
        const groupId = await openGroup(context, trx, 'reported', input);
        const complaint = {groupId, reporterId: actor.id, reason: input.reason, note: input.note || null, copyPhotoKey};
        return fileReport(context, trx, complaint, copy);
    });
}

import type {Context} from '../../platform/context';
import type {Job} from '../../platform/jobs/queue';
import {defineLimit} from '../../platform/rateLimit';
import {fromNow} from '../../platform/time/fromNow';
import type {ConsoleActor} from '../moderation';
import {findConsoleUser} from './sessionService';
import type {ConsoleDraftRow} from './tables';

const DRAFT_LIFE = {days: 1};

const countDraft = defineLimit({
    name: 'console drafts',
    times: 30,
    perSeconds: 3600,
    message: 'Your session has ended. Sign in again in another tab, then reload this one.',
});

function draftsOf({db, clock}: Context, email: string) {
    return db('consoleDrafts').where({email}).where('expiresAt', '>', clock.now());
}

type KeptForm = Pick<ConsoleDraftRow, 'postedTo' | 'form'>;

/** False when its author may no longer sign in. */
export async function storeDraft(context: Context, email: string, page: string, form: KeptForm): Promise<boolean> {
    if (!(await findConsoleUser(context.db, email))) {
        return false;
    }
    await countDraft(context, email);
    await draftsOf(context, email).where({page}).delete();
    await context.db('consoleDrafts').insert({email, page, ...form, expiresAt: fromNow(context, DRAFT_LIFE)});
    return true;
}

export async function removeDraft(
    context: Context,
    {email}: ConsoleActor,
    page: string,
): Promise<KeptForm | undefined> {
    const [draft] = await draftsOf(context, email).where({page}).delete().returning<KeptForm[]>(['form', 'postedTo']);
    return draft;
}

export async function pageOfLatestDraft(context: Context, email: string): Promise<string | undefined> {
    return (await draftsOf(context, email).orderBy('id', 'desc').first('page'))?.page;
}

export const forgetExpiredDrafts: Job = {
    name: 'forget_expired_console_drafts',
    schedule: '25 * * * *',
    run: ({db, clock}) => db('consoleDrafts').where('expiresAt', '<=', clock.now()).delete(),
};

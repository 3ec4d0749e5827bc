import {omit} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../context';
import {fromNow} from '../features/accounts/fromNow';
import type {Exchange} from '../http/endpoints';
import type {Job} from '../runtime/jobs';
import {defineLimit} from '../runtime/rateLimit';
import {authorOfForm} from './formTokens';
import {findVisitor} from './sessions';
import {valuesOf} from './typed/values';
import type {Visit} from './visit';

const DRAFT_LIFE = {days: 1};

const countDraft = defineLimit({
    name: 'console drafts',
    times: 30,
    perSeconds: 3600,
    message: 'Your session has ended. Sign in again in another tab, then reload this one.',
});

function draftsOf({db, clock}: Context, email: string): Knex.QueryBuilder {
    return db('consoleDrafts').where({email}).where('expiresAt', '>', clock.now());
}

/** Keeps a form that was posted from `page` with no session, if its author may still sign in. */
export async function keepDraft(context: Context, {request}: Exchange, page: string): Promise<boolean> {
    const email = await authorOfForm(context, request);
    if (!email || !(await findVisitor(context.db, email))) {
        return false;
    }
    await countDraft(context, email);
    await draftsOf(context, email).where({page}).delete();
    await context.db('consoleDrafts').insert({
        email,
        page,
        postedTo: request.path,
        form: JSON.stringify(omit(valuesOf(request.body), ['csrf'])),
        expiresAt: fromNow(context, DRAFT_LIFE),
    });
    return true;
}

export async function pageOfLatestDraft(context: Context, email: string): Promise<string | undefined> {
    return (await draftsOf(context, email).orderBy('id', 'desc').first('page'))?.page;
}

/** Hands over, once, what the visitor left on this page. A background refresh doesn't count as opening it. */
export async function takeDraft(visit: Visit): Promise<Pick<Visit, 'form' | 'postedTo'> | undefined> {
    const {context, exchange, visitor} = visit;
    if (!visitor.hasDrafts || exchange.request.get('sec-fetch-dest') === 'empty') {
        return undefined;
    }
    const [draft] = await draftsOf(context, visitor.email)
        .where({page: exchange.request.originalUrl})
        .delete(['form', 'postedTo']);
    return draft && {...draft, form: JSON.parse(draft.form)};
}

export const forgetExpiredDrafts: Job = {
    name: 'forget_expired_console_drafts',
    schedule: '25 * * * *',
    run: ({db, clock}) => db('consoleDrafts').where('expiresAt', '<=', clock.now()).delete(),
};

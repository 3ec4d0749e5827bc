import {omit} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../platform/context';
import {fromNow} from '../platform/time/fromNow';
import type {Exchange} from '../platform/http/endpoints';
import type {Job} from '../platform/jobs/queue';
import {defineLimit} from '../platform/rateLimit';
import {authorOfForm} from './formTokens';
import {findConsoleUser} from './sessions';
import {valuesOf} from './parsers/values';
import type {RequestContext} from './requestContext';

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
    if (!email || !(await findConsoleUser(context.db, email))) {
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

/** Hands over, once, what the person left on this page. A background refresh doesn't count as opening it. */
export async function takeDraft(
    requestContext: RequestContext,
): Promise<Pick<RequestContext, 'form' | 'postedTo'> | undefined> {
    const {context, exchange, actor} = requestContext;
    if (!actor.hasDrafts || exchange.request.get('sec-fetch-dest') === 'empty') {
        return undefined;
    }
    const [draft] = await draftsOf(context, actor.email)
        .where({page: exchange.request.originalUrl})
        .delete(['form', 'postedTo']);
    return draft && {...draft, form: JSON.parse(draft.form)};
}

export const forgetExpiredDrafts: Job = {
    name: 'forget_expired_console_drafts',
    schedule: '25 * * * *',
    run: ({db, clock}) => db('consoleDrafts').where('expiresAt', '<=', clock.now()).delete(),
};

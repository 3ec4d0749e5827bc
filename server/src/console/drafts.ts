import {omit} from 'es-toolkit';
import {removeDraft, storeDraft} from '../features/consoleAccess';
import type {Context} from '../platform/context';
import type {Exchange} from '../platform/http/endpoints';
import {authorOfForm} from './formTokens';
import {valuesOf} from './parsers/values';
import type {RequestContext} from './requestContext';

/** Keeps a form that was posted from `page` with no session, if its author may still sign in. */
export async function keepDraft(context: Context, {request}: Exchange, page: string): Promise<boolean> {
    const email = await authorOfForm(context, request);
    const form = JSON.stringify(omit(valuesOf(request.body), ['csrf']));
    return email ? storeDraft(context, email, page, {postedTo: request.path, form}) : false;
}

/** Returns the draft that the person left on this page, once. A background refresh doesn't use it up. */
export async function takeDraft(
    requestContext: RequestContext,
): Promise<Pick<RequestContext, 'form' | 'postedTo'> | undefined> {
    const {context, exchange, actor} = requestContext;
    if (!actor.hasDrafts || exchange.request.get('sec-fetch-dest') === 'empty') {
        return undefined;
    }
    const draft = await removeDraft(context, actor, exchange.request.originalUrl);
    return draft && {...draft, form: JSON.parse(draft.form)};
}

import {promisify} from 'node:util';
import {id, paging, parse, Refusal} from '@sevenish/contract';
import cookieParser from 'cookie-parser';
import {Router, type Request} from 'express';
import {object} from 'yup';
import {requireModerator} from '../features/moderation';
import {requireOwner, requireTier} from '../features/places';
import type {Context} from '../platform/context';
import {formBody, readUpload} from '../platform/http/bodies';
import type {Exchange} from '../platform/http/endpoints';
import {asksForFile, shares, type SHARES} from '../platform/http/shares';
import {withCurrentIds} from '../platform/movedIds';
import {defineLimit} from '../platform/rateLimit';
import {leaveWantedPage} from './cookies';
import {keepDraft, takeDraft} from './drafts';
import {FOREIGN_FORM, requireFormToken, sessionEnded} from './formTokens';
import {valuesOf} from './parsers/values';
import {SIGN_IN_AGAIN_PATH, SIGN_IN_PATH, SIGN_OUT_PATH} from './paths';
import {actOnce} from './repeats';
import {sendProblem, sendReply} from './replies';
import type {ConsoleRoute, Handling, OwnerRequestContext, RequestContext} from './requestContext';
import {consoleRoutes} from './routes';
import {signedInUser} from './sessions';

const pathId = id().strict();
const pagingSchema = object({cursor: paging.cursor});
const readForm = promisify(formBody);

const countChange = defineLimit({
    name: 'console changes',
    times: 300,
    perSeconds: 60,
    message: 'That’s too many changes at once. Try again in a minute.',
});

function asRefusal(error: unknown): Refusal {
    if (error instanceof Refusal) {
        return error;
    }
    throw error;
}

async function admit(
    route: ConsoleRoute,
    requestContext: RequestContext,
): Promise<RequestContext | OwnerRequestContext> {
    const {context, exchange, actor} = requestContext;
    const params = exchange.request.params as Record<string, string>;
    if (route.access === 'moderator') {
        requireModerator(actor);
    }
    if (!Object.values(params).every(value => pathId.isValidSync(value))) {
        throw new Refusal('NOT_FOUND', 'There is nothing at this address.');
    }
    const admitted = {...requestContext, id: params.id ?? '', paging: parse(pagingSchema, requestContext.query)};
    if (route.access !== 'owner') {
        return admitted;
    }
    if (!actor.userId) {
        throw new Refusal('FORBIDDEN', 'This page is for the place’s owner.');
    }
    const owner = {id: actor.userId};
    const {placeId} = withCurrentIds(context, params);
    return {...admitted, owner, place: await requireOwner(context.db, owner, placeId!)};
}

async function submit(
    {act, show, upload}: Handling<RequestContext> & {method: 'POST'},
    requestContext: RequestContext,
): Promise<void> {
    const {context, exchange, actor} = requestContext;
    requestContext.postedTo = exchange.request.path;
    try {
        await readForm(exchange.request, exchange.response);
        if (upload) {
            await readUpload(context, upload, exchange);
        }
        requestContext.form = valuesOf(exchange.request.body);
        await requireFormToken(requestContext);
        await countChange(context, actor.email);
        await sendReply(requestContext, await actOnce(requestContext, act));
    } catch (error) {
        const refusal = asRefusal(error);
        if (refusal === FOREIGN_FORM) {
            throw refusal;
        }
        await sendReply(requestContext, await show(requestContext), refusal);
    }
}

async function open({show}: Handling<RequestContext>, requestContext: RequestContext): Promise<void> {
    const reply = await show(requestContext);
    const draft = await takeDraft(requestContext);
    await sendReply({...requestContext, ...draft}, reply, draft && sessionEnded());
}

/** The address of the page that was asked for, or that holds the form: the nearest one up the route's path. */
function pageOf(route: ConsoleRoute, request: Request): string {
    const pages = consoleRoutes.filter(({method, path}) => method === 'GET' && `${route.path}/`.startsWith(`${path}/`));
    const depth = Math.max(...pages.map(({path}) => path.split('/').length));
    return request.path.split('/', depth).join('/') + request.originalUrl.replace(/^[^?]*/, '');
}

async function sendToSignIn(context: Context, route: ConsoleRoute, exchange: Exchange): Promise<void> {
    const {request, response} = exchange;
    const page = pageOf(route, request);
    await readForm(request, response);
    const isKept =
        route.method === 'POST' && route.path !== SIGN_OUT_PATH && (await keepDraft(context, exchange, page));
    leaveWantedPage(context, exchange, page);
    response.redirect(303, isKept ? SIGN_IN_AGAIN_PATH : SIGN_IN_PATH);
}

async function serve(
    context: Context,
    route: ConsoleRoute,
    exchange: Exchange,
    actor: RequestContext['actor'],
): Promise<void> {
    const query = valuesOf(exchange.request.query);
    const page = pageOf(route, exchange.request);
    let requestContext: RequestContext = {context, exchange, actor, page, query, id: '', paging: {}, form: {}};
    try {
        requestContext = await admit(route, requestContext);
        if (route.access === 'owner' && route.perk) {
            requireTier((requestContext as OwnerRequestContext).place, route.perk);
        }
        // `admit` has made the kind of context that this route's handlers take.
        const handling = route as Handling<RequestContext>;
        await (handling.method === 'POST' ? submit(handling, requestContext) : open(handling, requestContext));
    } catch (error) {
        await sendProblem(requestContext, asRefusal(error));
    }
}

function shareFor(route: ConsoleRoute, request: Request): keyof typeof SHARES {
    if (route.method === 'POST' && route.upload) {
        return 'uploads';
    }
    return asksForFile(request) ? 'files' : 'calls';
}

async function answer(context: Context, route: ConsoleRoute, exchange: Exchange): Promise<void> {
    const actor = await signedInUser(context, exchange);
    if (!actor) {
        return sendToSignIn(context, route, exchange);
    }
    await shares(context)[shareFor(route, exchange.request)](actor.email, () => serve(context, route, exchange, actor));
}

/** Each route's access is checked here before its form is read. The services that it calls check again. */
export function bindRoutes(context: Context): Router {
    const router = Router();
    for (const route of consoleRoutes) {
        router[route.method === 'GET' ? 'get' : 'post'](route.path, cookieParser(), (request, response) =>
            answer(context, route, {request, response}),
        );
    }
    return router;
}

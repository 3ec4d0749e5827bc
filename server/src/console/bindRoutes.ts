import {promisify} from 'node:util';
import {id, paging, parse, Refusal} from '@sevenish/contract';
import cookieParser from 'cookie-parser';
import {Router, type Request} from 'express';
import {object} from 'yup';
import type {Context} from '../context';
import {requireOwner, requireTier} from '../features/restaurants/restaurants';
import {formBody, readUpload} from '../http/bodies';
import type {Exchange} from '../http/endpoints';
import {defineLimit} from '../runtime/rateLimit';
import {leaveWantedPage} from './cookies';
import {keepDraft, takeDraft} from './drafts';
import {requireFormToken, sessionEnded} from './formTokens';
import {SIGN_IN_AGAIN_PATH, SIGN_IN_PATH, SIGN_OUT_PATH} from './paths';
import {sendProblem, sendReply} from './replies';
import {consoleRoutes} from './routes';
import {signedInVisitor} from './sessions';
import {valuesOf} from './typed/values';
import type {ConsoleRoute, Handling, OwnerVisit, Visit} from './visit';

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

async function admit(route: ConsoleRoute, visit: Visit): Promise<Visit | OwnerVisit> {
    const {context, exchange, visitor} = visit;
    const params = exchange.request.params as Record<string, string>;
    if (route.access === 'moderator' && !visitor.moderates) {
        throw new Refusal('FORBIDDEN', 'This page is for moderators.');
    }
    if (!Object.values(params).every(value => pathId.isValidSync(value))) {
        throw new Refusal('NOT_FOUND', 'There is nothing at this address.');
    }
    const admitted = {...visit, id: params.id ?? '', paging: parse(pagingSchema, visit.query)};
    if (route.access !== 'owner') {
        return admitted;
    }
    if (!visitor.userId) {
        throw new Refusal('FORBIDDEN', 'This page is for the place’s owner.');
    }
    const owner = {id: visitor.userId};
    return {...admitted, owner, place: await requireOwner(context.db, owner, params.placeId!)};
}

async function submit({act, show, upload}: Handling<Visit> & {method: 'POST'}, visit: Visit): Promise<void> {
    const {context, exchange, visitor} = visit;
    visit.postedTo = exchange.request.path;
    try {
        await readForm(exchange.request, exchange.response);
        if (upload) {
            await readUpload(context, upload, exchange);
        }
        visit.form = valuesOf(exchange.request.body);
        await requireFormToken(visit);
        await countChange(context, visitor.email);
        await sendReply(visit, await act(visit));
    } catch (error) {
        const refusal = asRefusal(error);
        if (refusal.code === 'FORBIDDEN') {
            throw refusal;
        }
        await sendReply(visit, await show(visit), refusal);
    }
}

async function open({show}: Handling<Visit>, visit: Visit): Promise<void> {
    const reply = await show(visit);
    const draft = await takeDraft(visit);
    await sendReply({...visit, ...draft}, reply, draft && sessionEnded());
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

async function answer(context: Context, route: ConsoleRoute, exchange: Exchange): Promise<void> {
    const visitor = await signedInVisitor(context, exchange);
    if (!visitor) {
        return sendToSignIn(context, route, exchange);
    }
    const query = valuesOf(exchange.request.query);
    let visit: Visit = {context, exchange, visitor, query, id: '', paging: {}, form: {}};
    try {
        visit = await admit(route, visit);
        if (route.access === 'owner' && route.perk) {
            requireTier((visit as OwnerVisit).place, route.perk);
        }
        // `admit` has made the kind of visit that this route's handlers take.
        const handling = route as Handling<Visit>;
        await (handling.method === 'POST' ? submit(handling, visit) : open(handling, visit));
    } catch (error) {
        await sendProblem(visit, asRefusal(error));
    }
}

/** The one place where the console's routes are bound, and so where their access is enforced. */
export function bindRoutes(context: Context): Router {
    const router = Router();
    for (const route of consoleRoutes) {
        router[route.method === 'GET' ? 'get' : 'post'](route.path, cookieParser(), (request, response) =>
            answer(context, route, {request, response}),
        );
    }
    return router;
}

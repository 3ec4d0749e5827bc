import {firstNameOf, paging, parse, Refusal, takesSuggestions} from '@sevenish/contract';
import cookieParser from 'cookie-parser';
import {pick} from 'es-toolkit';
import {Router, type Request, type RequestHandler} from 'express';
import {object} from 'yup';
import {
    calendarFile,
    followLink,
    followMemberLink,
    giveNeedsAsGuest,
    giveRsvpAsGuest,
    guestOf,
    hasBecomeMember,
    joinAsGuest,
    personalTokenOf,
    readGuestView,
    searchAsGuest,
    suggestAsGuest,
    tickTimeAsGuest,
    voteAsGuest,
    writeAsGuest,
    type Visit,
} from '../../features/plans';
import type {Context} from '../../platform/context';
import {sendPage} from '../../platform/html/Page';
import {GUEST_PATH, guestPath, MEMBER_PATH, memberPath, publicAddress} from '../../platform/http/addresses';
import {formBody, formFields} from '../../platform/http/bodies';
import type {Exchange} from '../../platform/http/endpoints';
import {networkOf} from '../../platform/http/network';
import {asThisBrowser, rememberGuest} from './guestCookie';
import {GuestPage} from './GuestPage';
import type {Attempt, PartProps} from './partProps';
import {showSafety, takeSafetyForm} from './safety';
import {SuggestPage} from './SuggestPage';
import {SwitchGuestPage} from './SwitchGuestPage';

type Answer = (context: Context, exchange: Exchange, visit: Visit) => Promise<void>;

/** The posted form is the first one whose field was sent. Without scripts, the page reloads at that section. */
const FORMS = [
    {field: 'vote', submit: voteAsGuest, section: undefined},
    {field: 'restaurantId', submit: suggestAsGuest, section: undefined},
    {field: 'suits', submit: tickTimeAsGuest, section: 'when'},
    {field: 'answer', submit: giveRsvpAsGuest, section: 'who'},
    {field: 'need', submit: giveNeedsAsGuest, section: 'needs'},
    {field: 'maxPrice', submit: giveNeedsAsGuest, section: 'needs'},
    {field: 'body', submit: writeAsGuest, section: 'chat'},
];
/** A member's link may have been forwarded, so it can only send a vote, a time and whether they are coming. */
const MEMBER_FORMS = {vote: ['restaurantId'], suits: ['time'], answer: ['extra']};
const threadPageSchema = object(paging).pick(['cursor']);

const tokenOf = (request: Request) => String(request.params.token);
const pathOf = ({token, memberId}: Visit) => (memberId ? memberPath : guestPath)(token);
/** The app claims no address that ends in a slash, so a redirect to this stays in the browser. */
const pageOf = (visit: Visit) => `${pathOf(visit)}/`;

function asRefusal(error: unknown): Refusal {
    if (error instanceof Refusal) {
        return error;
    }
    throw error;
}

async function readParts(context: Context, visit: Visit, cursor?: string): Promise<PartProps> {
    return {path: pathOf(visit), now: context.clock.now(), ...(await readGuestView(context, visit, cursor))};
}

async function showPlan(context: Context, {request, response}: Exchange, visit: Visit, attempt?: Attempt) {
    const {cursor} = parse(threadPageSchema, request.query);
    const parts = await readParts(context, visit, cursor);
    const token = parts.guest ? personalTokenOf(visit) : visit.token;
    const link = {token, url: publicAddress(context, guestPath(token))};
    sendPage(response, <GuestPage link={link} showsEarlier={Boolean(cursor)} attempt={attempt} {...parts} />);
}

/** A refusal is shown on the plan's current page, which may already be the result. */
const takeForm: Answer = async (context, exchange, visit) => {
    const {request, response} = exchange;
    const typed = formFields(request);
    const form = FORMS.find(({field}) => field in typed);
    try {
        await (form ? form.submit(context, visit, typed) : joinAsGuest(context, visit, typed, networkOf(request)));
        response.redirect(303, pageOf(visit) + (form ? `#${form.section ?? typed.restaurantId}` : ''));
    } catch (error) {
        const refusal = asRefusal(error);
        const {plan} = await (visit.memberId ? followMemberLink : followLink)(context, visit.token);
        response.status(refusal.status);
        await showPlan(context, exchange, {...visit, plan}, {refusal, typed});
    }
};

const takeMemberForm: Answer = (context, exchange, visit) => {
    const typed = formFields(exchange.request);
    const form = Object.entries(MEMBER_FORMS).find(([field]) => field in typed);
    if (!form) {
        throw new Refusal('FORBIDDEN', 'This link is for voting and answering. Do anything else in the app.');
    }
    exchange.request.body = pick(typed, form.flat());
    return takeForm(context, exchange, visit);
};

const showSearch: Answer = async (context, {request, response}, visit) => {
    const parts = await readParts(context, visit);
    if (!parts.guest || !takesSuggestions(parts.plan)) {
        return response.redirect(303, pageOf(visit));
    }
    const q = String(request.query.q ?? '');
    try {
        sendPage(response, <SuggestPage {...parts} q={q} found={await searchAsGuest(context, visit, q)} />);
    } catch (error) {
        const attempt = {refusal: asRefusal(error), typed: {q}};
        sendPage(
            response.status(attempt.refusal.status),
            <SuggestPage {...parts} q={q} found={[]} attempt={attempt} />,
        );
    }
};

const sendCalendarFile: Answer = async (context, {response}, visit) => {
    const {plan, now} = await readParts(context, visit);
    const file = calendarFile(plan, now);
    response.attachment('plan.ics').send(file);
};

/** Redirects to the plan's shared address, so that sharing the page doesn't give away the personal link. */
function openPersonalLink(context: Context, exchange: Exchange, linked: Visit, own: Visit): void {
    const {request, response} = exchange;
    const [owner, present, path] = [guestOf(context, linked), guestOf(context, own), pageOf(linked)];
    if (owner && present && owner !== present && request.method !== 'POST') {
        const names = {linkName: firstNameOf(owner), browserName: firstNameOf(present)};
        return sendPage(response, <SwitchGuestPage path={path} {...names} />);
    }
    if (owner || (!present && hasBecomeMember(context, linked))) {
        rememberGuest(context, exchange, linked);
    }
    response.redirect(303, path);
}

const unindexed: RequestHandler = (_request, response, next) => {
    response.setHeader('X-Robots-Tag', 'noindex, nofollow');
    next();
};

/** The guest page, for the link in a member's mail. It sets no cookie, and opening it changes nothing. */
export function memberRoutes(context: Context): Router {
    const visiting =
        (answer: Answer): RequestHandler =>
        async (request, response) =>
            answer(context, {request, response}, await followMemberLink(context, tokenOf(request)));

    const pages = Router()
        .use(formBody, unindexed)
        .get('/:token', visiting(showPlan))
        .post('/:token', visiting(takeMemberForm))
        .get('/:token/plan.ics', visiting(sendCalendarFile));
    return Router().use(MEMBER_PATH, pages);
}

export function guestRoutes(context: Context): Router {
    const visiting =
        (answer: Answer): RequestHandler =>
        async (request, response) => {
            const exchange = {request, response};
            const linked = await followLink(context, tokenOf(request));
            const own = asThisBrowser(context, exchange, linked);
            await (linked.secret ? openPersonalLink(context, exchange, linked, own) : answer(context, exchange, own));
        };

    const pages = Router()
        .use(cookieParser(), formBody, unindexed)
        .get('/:token', visiting(showPlan))
        .post('/:token', visiting(takeForm))
        .get('/:token/suggest', visiting(showSearch))
        .get('/:token/safety', visiting(showSafety))
        .post('/:token/safety', visiting(takeSafetyForm))
        .get('/:token/plan.ics', visiting(sendCalendarFile));
    return Router().use(GUEST_PATH, pages);
}

import {Refusal} from '@sevenish/contract';
import cookieParser from 'cookie-parser';
import {Router, type Request, type Response} from 'express';
import {firstNameOf} from '../../features/accounts';
import {
    guestOf,
    guestsKeptUntil,
    joinAsGuest,
    memberOf,
    readLinkedPlan,
    toPlan,
    voteAsGuest,
    type GuestRequestContext,
} from '../../features/plans';
import type {Context} from '../../platform/context';
import {keyedHash} from '../../platform/crypto/secrets';
import {sendPage} from '../../platform/html/Page';
import {GUEST_PATH, guestPath} from '../../platform/http/addresses';
import {formBody, formFields} from '../../platform/http/bodies';
import {browserId} from '../../platform/http/browserId';
import {networkOf} from '../../platform/http/network';
import {calendarFile} from './calendarFile';
import {GuestPage} from './GuestPage';
import type {Attempt} from './JoinForm';

const pathOf = ({token}: GuestRequestContext) => guestPath(token);

export function guestRoutes(context: Context): Router {
    async function readRequestContext(request: Request, response: Response): Promise<GuestRequestContext> {
        const token = String(request.params.token);
        const plan = await readLinkedPlan(context, token);
        // A cookie for each plan, which ends with the guest's data, so that nothing follows them from one to the next.
        const maxAge = guestsKeptUntil(plan).getTime() - context.clock.now().getTime();
        const browser = browserId(context, {request, response}, {name: `guest-${plan.id}`, maxAge});
        return {token, plan, guestKey: keyedHash(context, `guest of ${plan.id}`, browser)};
    }

    function show(response: Response, requestContext: GuestRequestContext, attempt?: Attempt): void {
        const {plan, guestKey} = requestContext;
        const [guest, organiser] = [guestOf(plan, guestKey), memberOf(plan, plan.organiserId)];
        sendPage(
            response,
            <GuestPage
                path={pathOf(requestContext)}
                plan={toPlan(context, plan, guest)}
                guestName={guest && firstNameOf(guest)}
                organiserName={organiser && firstNameOf(organiser)}
                now={context.clock.now()}
                attempt={attempt}
            />,
        );
    }

    /** Takes either form. A refusal shows on the page as it is by then, which may be the result. */
    async function submit(request: Request, response: Response): Promise<void> {
        const requestContext = await readRequestContext(request, response);
        const typed = formFields(request);
        try {
            if ('vote' in typed) {
                await voteAsGuest(context, requestContext, typed);
                response.redirect(303, `${pathOf(requestContext)}#${typed.restaurantId}`);
            } else {
                await joinAsGuest(context, requestContext, typed, networkOf(request));
                response.redirect(303, pathOf(requestContext));
            }
        } catch (refusal) {
            if (!(refusal instanceof Refusal)) {
                throw refusal;
            }
            show(response.status(refusal.status), await readRequestContext(request, response), {refusal, typed});
        }
    }

    const pages = Router()
        .use(cookieParser(), formBody, (_request, response, next) => {
            response.setHeader('X-Robots-Tag', 'noindex, nofollow');
            next();
        })
        .get('/:token', async (request, response) => show(response, await readRequestContext(request, response)))
        .post('/:token', submit)
        .get('/:token/plan.ics', async (request, response) => {
            const plan = toPlan(context, await readLinkedPlan(context, request.params.token), undefined);
            const file = calendarFile(plan, context.clock.now());
            response.attachment('plan.ics').send(file);
        });
    return Router().use(GUEST_PATH, pages);
}

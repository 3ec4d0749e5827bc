import {Refusal} from '@sevenish/contract';
import cookieParser from 'cookie-parser';
import {Router, type Request, type Response} from 'express';
import type {Context} from '../../../context';
import {formBody} from '../../../http/bodies';
import {networkOf} from '../../../http/network';
import {sendPage} from '../../../pages/Page';
import {keyedHash} from '../../../runtime/secrets';
import {browserId} from '../../accounts/codes/browserId';
import {firstNameOf} from '../../accounts/displayName';
import {GUEST_PATH, guestsKeptUntil} from '../guestLinks';
import {memberOf} from '../rows';
import {toPlan} from '../views';
import {calendarFile} from './calendarFile';
import {GuestPage} from './GuestPage';
import type {Attempt} from './JoinForm';
import {guestOf, joinAsGuest, readLinkedPlan, voteAsGuest, type Visit} from './visits';

const pathOf = ({token}: Visit) => `${GUEST_PATH}/${token}`;

export function guestPages(context: Context): Router {
    async function readVisit(request: Request, response: Response): Promise<Visit> {
        const token = String(request.params.token);
        const plan = await readLinkedPlan(context, token);
        // A cookie for each plan, which ends with the guest's data, so that nothing follows them from one to the next.
        const maxAge = guestsKeptUntil(plan).getTime() - context.clock.now().getTime();
        const browser = browserId(context, {request, response}, {name: `guest-${plan.id}`, maxAge});
        return {token, plan, guestKey: keyedHash(context, `guest of ${plan.id}`, browser)};
    }

    function show(response: Response, visit: Visit, attempt?: Attempt): void {
        const {plan, guestKey} = visit;
        const [guest, organiser] = [guestOf(plan, guestKey), memberOf(plan, plan.organiserId)];
        sendPage(
            response,
            <GuestPage
                path={pathOf(visit)}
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
        const visit = await readVisit(request, response);
        const typed = request.body ?? {};
        try {
            if ('vote' in typed) {
                await voteAsGuest(context, visit, typed);
                response.redirect(303, `${pathOf(visit)}#${typed.restaurantId}`);
            } else {
                await joinAsGuest(context, visit, typed, networkOf(request));
                response.redirect(303, pathOf(visit));
            }
        } catch (refusal) {
            if (!(refusal instanceof Refusal)) {
                throw refusal;
            }
            show(response.status(refusal.status), await readVisit(request, response), {refusal, typed});
        }
    }

    const pages = Router()
        .use(cookieParser(), formBody, (_request, response, next) => {
            response.setHeader('X-Robots-Tag', 'noindex, nofollow');
            next();
        })
        .get('/:token', async (request, response) => show(response, await readVisit(request, response)))
        .post('/:token', submit)
        .get('/:token/plan.ics', async (request, response) => {
            const plan = toPlan(context, await readLinkedPlan(context, request.params.token), undefined);
            const file = calendarFile(plan, context.clock.now());
            response.attachment('plan.ics').send(file);
        });
    return Router().use(GUEST_PATH, pages);
}

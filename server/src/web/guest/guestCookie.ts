import {Duration} from 'luxon';
import {guestsKeptUntil, type Visit} from '../../features/plans';
import type {Context} from '../../platform/context';
import {browserId} from '../../platform/http/browserId';
import type {Exchange} from '../../platform/http/endpoints';
import {privateCookie} from '../../platform/http/privateCookie';

const ROOM_TO_POSTPONE_MS = Duration.fromObject({days: 30}).toMillis();

/** Each plan has its own cookie, so that a guest can't be tracked from one plan to another. */
function cookieOf({clock}: Context, {plan}: Visit) {
    const maxAge = guestsKeptUntil(plan).getTime() - clock.now().getTime() + ROOM_TO_POSTPONE_MS;
    return {name: `guest-${plan.id}`, maxAge};
}

/** The same link, as followed by whoever this browser already is. */
export function asThisBrowser(context: Context, exchange: Exchange, visit: Visit): Visit {
    return {...visit, secret: browserId(context, exchange, cookieOf(context, visit))};
}

export function rememberGuest(context: Context, {request, response}: Exchange, visit: Visit): void {
    const {name, maxAge} = cookieOf(context, visit);
    response.cookie(name, visit.secret, {...privateCookie(context, request.baseUrl), maxAge});
}

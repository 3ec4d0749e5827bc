import {hash} from 'node:crypto';
import {carryOutOnce} from '../features/consoleAccess';
import type {Outcome, RequestContext} from './requestContext';

// The first try's own confirmation may no longer be true.
const ALREADY_SENT = 'This form had already been sent, so nothing was done twice.';

/** Detects a reload or a second press, which posts the same values and token. Each render has a new token. */
export async function actOnce(
    requestContext: RequestContext,
    act: (requestContext: RequestContext) => Promise<Outcome>,
): Promise<Outcome> {
    const {context, exchange, form} = requestContext;
    const {path, file} = exchange.request;
    const posted = JSON.stringify([path, form, file && hash('sha256', file.buffer)]);
    const result = await carryOutOnce(context, posted, () => act(requestContext));
    return 'first' in result ? result.first : {...result.repeat, confirmation: ALREADY_SENT};
}

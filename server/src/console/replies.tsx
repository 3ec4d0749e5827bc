import {mdiAlertCircleOutline} from '@mdi/js';
import type {Refusal} from '@sevenish/contract';
import {isValidElement, type ReactElement} from 'react';
import {errorTitle} from '../platform/html/ErrorPage';
import {sendPage} from '../platform/html/Page';
import {CONSOLE_PATH} from '../platform/http/addresses';
import {leaveConfirmation, takeConfirmation} from './cookies';
import {issueFormToken} from './formTokens';
import {moderatorMenu} from './moderating/menu';
import {ownerMenu} from './owning/menu';
import {lockedPage} from './owning/tiers';
import {FrameContext, type Menu} from './parts/frame';
import {Empty} from './parts/lists';
import {Screen} from './parts/Screen';
import type {Outcome, OwnerRequestContext, Reply, RequestContext} from './requestContext';

async function menuFor(requestContext: RequestContext | OwnerRequestContext): Promise<Menu> {
    if ('place' in requestContext) {
        return ownerMenu(requestContext);
    }
    return requestContext.actor.moderates ? moderatorMenu(requestContext) : [];
}

async function sendFramed(requestContext: RequestContext, page: ReactElement, refusal?: Refusal): Promise<void> {
    const {context, exchange} = requestContext;
    const [menu, csrf] = await Promise.all([menuFor(requestContext), issueFormToken(requestContext)]);
    const frame = {requestContext, menu, refusal, csrf, confirmation: takeConfirmation(context, exchange)};
    sendPage(exchange.response, <FrameContext value={frame}>{page}</FrameContext>);
}

export async function sendReply(requestContext: RequestContext, reply: Reply, refusal?: Refusal): Promise<void> {
    const {request, response} = requestContext.exchange;
    if (Buffer.isBuffer(reply)) {
        response.type('jpeg').send(reply);
    } else if (isValidElement(reply)) {
        response.status(refusal && request.method === 'POST' ? refusal.status : 200);
        await sendFramed(requestContext, reply, refusal);
    } else if (refusal) {
        await sendProblem(requestContext, refusal);
    } else {
        const {next = request.originalUrl, confirmation} = reply as Outcome;
        if (confirmation) {
            leaveConfirmation(requestContext.context, requestContext.exchange, confirmation);
        }
        response.redirect(303, next);
    }
}

function problemPage({status, message}: Refusal): ReactElement {
    return (
        <Screen title={errorTitle(status)}>
            <Empty icon={mdiAlertCircleOutline} title={message}>
                <a href={CONSOLE_PATH}>Go to the start page</a>
            </Empty>
        </Screen>
    );
}

/** For a refusal that leaves no page to show it on. */
export function sendProblem(requestContext: RequestContext | OwnerRequestContext, refusal: Refusal): Promise<void> {
    requestContext.exchange.response.status(refusal.status);
    const isLocked = 'place' in requestContext && refusal.code === 'TIER_REQUIRED';
    return sendFramed(requestContext, isLocked ? lockedPage(requestContext) : problemPage(refusal));
}

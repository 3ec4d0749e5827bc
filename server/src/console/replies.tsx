import {mdiAlertCircleOutline} from '@mdi/js';
import type {Refusal} from '@sevenish/contract';
import {isValidElement, type ReactElement} from 'react';
import {sendPage} from '../pages/Page';
import {leaveNews, takeNews} from './cookies';
import {issueFormToken} from './formTokens';
import {moderatorMenu} from './moderating/menu';
import {ownerMenu} from './owning/menu';
import {lockedPage} from './owning/tiers';
import {FrameContext, type Menu} from './parts/frame';
import {Empty} from './parts/lists';
import {Screen} from './parts/Screen';
import {HOME_PATH} from './paths';
import type {Outcome, OwnerVisit, Reply, Visit} from './visit';

async function menuFor(visit: Visit | OwnerVisit): Promise<Menu> {
    if ('place' in visit) {
        return ownerMenu(visit);
    }
    return visit.visitor.moderates ? moderatorMenu(visit) : [];
}

async function sendFramed(visit: Visit, page: ReactElement, refusal?: Refusal): Promise<void> {
    const {context, exchange} = visit;
    const [menu, csrf] = await Promise.all([menuFor(visit), issueFormToken(visit)]);
    const frame = {visit, menu, refusal, csrf, news: takeNews(context, exchange)};
    sendPage(exchange.response, <FrameContext value={frame}>{page}</FrameContext>);
}

export async function sendReply(visit: Visit, reply: Reply, refusal?: Refusal): Promise<void> {
    const {request, response} = visit.exchange;
    if (Buffer.isBuffer(reply)) {
        response.type('jpeg').send(reply);
    } else if (isValidElement(reply)) {
        response.status(refusal && request.method === 'POST' ? refusal.status : 200);
        await sendFramed(visit, reply, refusal);
    } else if (refusal) {
        await sendProblem(visit, refusal);
    } else {
        const {next = request.originalUrl, news} = reply as Outcome;
        if (news) {
            leaveNews(visit.context, visit.exchange, news);
        }
        response.redirect(303, next);
    }
}

function problemPage({status, message}: Refusal): ReactElement {
    return (
        <Screen title={status === 404 ? 'Nothing here' : 'That didn’t work'}>
            <Empty icon={mdiAlertCircleOutline} title={message}>
                <a href={HOME_PATH}>Go to the start page</a>
            </Empty>
        </Screen>
    );
}

/** For a refusal that leaves no page to show it on. */
export function sendProblem(visit: Visit | OwnerVisit, refusal: Refusal): Promise<void> {
    visit.exchange.response.status(refusal.status);
    const isLocked = 'place' in visit && refusal.code === 'TIER_REQUIRED';
    return sendFramed(visit, isLocked ? lockedPage(visit) : problemPage(refusal));
}

import {Router} from 'express';
import type {ReactElement} from 'react';
import {isSubscribed, unsubscribe} from '../../features/mailings';
import type {Context} from '../../platform/context';
import {Page, sendPage} from '../../platform/html/Page';
import {unsubscribePath} from '../../platform/http/addresses';

function Question(): ReactElement {
    return (
        <Page title="Stop e-mails from Sevenish?">
            <p>
                You’ll get no more e-mail about invitations, plans or unread messages, so you may not hear if a plan
                moves or is cancelled. Sign-in codes still come when you ask for one.
            </p>
            <form method="post">
                <button className="wide">Unsubscribe</button>
            </form>
            <p className="muted">To stop only some kinds, open Settings in the app.</p>
        </Page>
    );
}

function Confirmation(): ReactElement {
    return (
        <Page title="You’re unsubscribed">
            <p className="notice good">Sevenish won’t e-mail you about invitations, plans or unread messages.</p>
            <p className="muted">To turn any of them back on, open Settings in the app.</p>
        </Page>
    );
}

/** RFC 8058: a mail program's POST acts, with no cookie and no redirect. A GET only asks, since scanners open links. */
export function unsubscribeRoutes(context: Context): Router {
    return Router()
        .get(unsubscribePath(':token'), async ({params}, response) => {
            sendPage(response, (await isSubscribed(context, String(params.token))) ? <Question /> : <Confirmation />);
        })
        .post(unsubscribePath(':token'), async ({params}, response) => {
            await unsubscribe(context, String(params.token));
            sendPage(response, <Confirmation />);
        });
}

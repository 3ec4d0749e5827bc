import {Router} from 'express';
import type {ReactElement} from 'react';
import {codeRoutes} from '../features/accounts';
import {pageOfLatestDraft} from '../features/consoleAccess';
import type {Context} from '../platform/context';
import {Page, sendPage} from '../platform/html/Page';
import {operatorOf} from '../platform/operator';
import {takeWantedPage} from './cookies';
import {SIGN_IN_AGAIN_PATH, SIGN_IN_PATH} from './paths';
import type {Outcome, RequestContext} from './requestContext';
import {closeSession, openSession} from './sessions';

const WELCOME =
    'For restaurant owners and moderators. If you claimed a place, use the address of your Sevenish account.';
const DRAFT_KEPT = 'Your session has ended. Sign in with the same address, and whatever you typed will be waiting.';

function NoAccess({email, contact}: {email: string; contact: string}): ReactElement {
    return (
        <Page title="No access for this address">
            <p>
                The console is for restaurant owners and moderators, and isn’t open to <strong>{email}</strong>.
            </p>
            <p className="muted">
                If you run a restaurant, find it in the Sevenish app and claim it. We’ll e-mail you once the claim is
                approved. If you had access before, write to <a href={`mailto:${contact}`}>{contact}</a>.
            </p>
            <a className="button quiet wide" href={SIGN_IN_PATH}>
                Use another address
            </a>
        </Page>
    );
}

function codePages(context: Context, title: string, introduction: string): Router {
    return codeRoutes(context, {
        title,
        introduction: <p className="muted">{introduction}</p>,
        purpose: 'sign in to the Sevenish console',
        async onProven(email, exchange) {
            const {response} = exchange;
            if (await openSession(context, exchange, email)) {
                const wantedPage = takeWantedPage(context, exchange);
                response.redirect(303, (await pageOfLatestDraft(context, email)) ?? wantedPage);
            } else {
                sendPage(response.status(403), <NoAccess email={email} contact={operatorOf(context).email} />);
            }
        },
    });
}

export function signInRoutes(context: Context): Router {
    return Router()
        .use(SIGN_IN_PATH, codePages(context, 'Sign in to the console', WELCOME))
        .use(SIGN_IN_AGAIN_PATH, codePages(context, 'Sign in again', DRAFT_KEPT));
}

export async function signOut({context, exchange}: RequestContext): Promise<Outcome> {
    await closeSession(context, exchange);
    return {next: SIGN_IN_PATH};
}

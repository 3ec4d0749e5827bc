import type {Router} from 'express';
import type {ReactElement} from 'react';
import type {Context} from '../context';
import {mailedCodePages} from '../features/accounts/codes/mailedCodePages';
import {operatorOf} from '../features/legal/operator';
import {Page, sendPage} from '../pages/Page';
import {takeWantedPage} from './cookies';
import {SIGN_IN_PATH} from './paths';
import {closeSession, openSession} from './sessions';
import type {Outcome, Visit} from './visit';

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

export function signInPages(context: Context): Router {
    return mailedCodePages(context, {
        title: 'Sign in to the console',
        introduction: (
            <p className="muted">
                For restaurant owners and moderators. If you claimed a place, use the address of your Sevenish account.
            </p>
        ),
        purpose: 'sign in to the Sevenish console',
        async onProven(email, exchange) {
            const {response} = exchange;
            if (await openSession(context, exchange, email)) {
                response.redirect(303, takeWantedPage(context, exchange));
            } else {
                sendPage(response.status(403), <NoAccess email={email} contact={operatorOf(context).email} />);
            }
        },
    });
}

export async function signOut({context, exchange}: Visit): Promise<Outcome> {
    await closeSession(context, exchange);
    return {next: SIGN_IN_PATH};
}

import {inviteCodeSchema, inviteLink, parse} from '@sevenish/contract';
import {Router} from 'express';
import type {ReactElement} from 'react';
import {firstNameOf} from '../features/accounts';
import {limitInviteLookups, requireInviter} from '../features/friends';
import type {Context} from '../platform/context';
import {Page, sendPage} from '../platform/html/Page';
import {invitePath} from '../platform/http/addresses';
import {networkOf} from '../platform/http/network';

function InvitePage({firstName, code}: {firstName: string; code: string}): ReactElement {
    return (
        <Page title={`${firstName} invited you to Sevenish`}>
            <p>Find a place that’s open, agree on it with your friends, and go. It’s free, and it has no trackers.</p>
            <p>
                <a className="button wide" href={inviteLink(code)}>
                    Open in Sevenish
                </a>
            </p>
            <h2>Don’t have the app yet?</h2>
            <ol>
                <li>Get Sevenish from the App Store or Google Play.</li>
                <li>Come back to this page and tap Open in Sevenish.</li>
                <li>{`Sign up, and ${firstName}’s invite will be waiting.`}</li>
            </ol>
        </Page>
    );
}

export function inviteRoutes(context: Context): Router {
    return Router().get(invitePath(':code'), async (request, response) => {
        await limitInviteLookups(context, networkOf(request));
        const {code} = parse(inviteCodeSchema, request.params);
        // Anyone who holds the link can read this page, so it leaves the surname out.
        const firstName = firstNameOf(await requireInviter(context, code));
        sendPage(response, <InvitePage firstName={firstName} code={code} />);
    });
}

import {inviteCodeSchema, inviteLink, parse} from '@sevenish/contract';
import {Router} from 'express';
import type {ReactElement} from 'react';
import {getInviter} from '../features/friends';
import type {Context} from '../platform/context';
import {Page, sendPage} from '../platform/html/Page';
import {invitePath} from '../platform/http/addresses';
import {cardPicture} from './cards/cardRoutes';
import {StoreLinks} from './StoreLinks';

const PITCH = 'Find a place that’s open, agree on it with your friends, and go. It’s free, and it has no trackers.';

const titleFor = (firstName: string) => `${firstName} invited you to Sevenish`;

function InvitePage({firstName, code}: {firstName: string; code: string}): ReactElement {
    return (
        <Page title={titleFor(firstName)}>
            <p>{PITCH}</p>
            <p>
                <a className="button wide" href={inviteLink(code)}>
                    Open in Sevenish
                </a>
            </p>
            <h2>Don’t have the app yet?</h2>
            <p>{`Install Sevenish, then come back here and tap the button. You can add ${firstName} once you’ve signed up.`}</p>
            <StoreLinks />
        </Page>
    );
}

export function inviteRoutes(context: Context): Router {
    return Router().get(invitePath(':code'), async (request, response) => {
        const {code} = parse(inviteCodeSchema, request.params);
        const {firstName} = await getInviter(context, {code}, {request, response});
        response.locals.card = {title: titleFor(firstName), description: PITCH, image: cardPicture(context, 'app')};
        sendPage(response, <InvitePage firstName={firstName} code={code} />);
    });
}

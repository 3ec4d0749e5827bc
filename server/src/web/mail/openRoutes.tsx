import {APP_PATHS, LINK_SCHEME, parseLink} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {Router} from 'express';
import type {ReactElement} from 'react';
import type {Context} from '../../platform/context';
import {Page, sendPage} from '../../platform/html/Page';
import {StoreLinks} from '../StoreLinks';

function OpenPage({link}: {link: string}): ReactElement {
    return (
        <Page title="Open this in the app">
            <p>Use the phone where you’re signed in to Sevenish.</p>
            <p>
                <a className="button wide" href={link}>
                    Open in Sevenish
                </a>
            </p>
            <StoreLinks />
        </Page>
    );
}

/** The page for a mail's link when the app didn't open it. It looks nothing up, so it reveals nothing. */
export function openRoutes({settings}: Context): Router {
    return Router().get(`${APP_PATHS.open}/:kind{/:id}`, ({params}, response, next) => {
        const link = `${LINK_SCHEME}://${compact([params.kind, params.id]).map(encodeURIComponent).join('/')}`;
        return parseLink(link, settings.PUBLIC_URL) ? sendPage(response, <OpenPage link={link} />) : next();
    });
}

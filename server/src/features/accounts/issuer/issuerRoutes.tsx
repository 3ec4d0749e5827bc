import {SIGN_IN} from '@sevenish/contract';
import {isString, pickBy} from 'es-toolkit';
import {Router, type RequestHandler} from 'express';
import type {Context} from '../../../platform/context';
import {pageHeaders} from '../../../platform/html/headers';
import {sendPage} from '../../../platform/html/Page';
import {formBody} from '../../../platform/http/bodies';
import {networkOf} from '../../../platform/http/network';
import {defineLimit} from '../../../platform/rateLimit';
import {createIssuer} from './createIssuer';
import {interactionRoutes} from './interactionRoutes';
import {CALLBACK_PATH, parkReply} from './redirectService';
import {StartAgain} from './views';

const limitSteps = defineLimit({
    name: 'sign-in steps',
    times: 10_000,
    perSeconds: 600,
    message: 'Too many people are signing in from this network. Try again in a few minutes.',
});

/** How a content security policy names where a redirect leads: an origin, or an app's scheme. */
function policySource(uri: string): string {
    const {protocol, origin} = new URL(uri);
    return protocol.startsWith('http') ? origin : protocol;
}

export function issuerRoutes(context: Context): Router {
    const issuer = createIssuer(context);
    const publicUrl = new URL(context.settings.PUBLIC_URL);
    const redirectUris = [SIGN_IN.redirectUri, ...(context.extraRedirectUris ?? [])];

    const prepare: RequestHandler = async (request, _response, next) => {
        await limitSteps(context, networkOf(request));
        // The issuer builds its addresses and secures its cookies by these, whatever a proxy or a caller sent.
        request.headers['x-forwarded-proto'] = publicUrl.protocol.replace(':', '');
        request.headers['x-forwarded-host'] = publicUrl.host;
        next();
    };

    const receiveReply: RequestHandler = async (request, response) => {
        const parked = await parkReply(context, pickBy({...request.query, ...request.body}, isString));
        if (!parked) {
            return sendPage(response.status(400), <StartAgain />);
        }
        response.redirect(303, `/sign-in/${parked.uid}/return?ticket=${parked.ticket}`);
    };

    return Router()
        .use([SIGN_IN.issuerPath, '/sign-in', CALLBACK_PATH], pageHeaders(redirectUris.map(policySource)), prepare)
        .use(SIGN_IN.issuerPath, issuer.callback())
        .use('/sign-in/:uid', interactionRoutes(context, issuer))
        .get(CALLBACK_PATH, receiveReply)
        .post(CALLBACK_PATH, formBody, receiveReply);
}

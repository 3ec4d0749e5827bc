import {SIGN_IN} from '@sevenish/contract';
import cookieParser from 'cookie-parser';
import {isString, pickBy} from 'es-toolkit';
import {Router, type RequestHandler} from 'express';
import type {Context} from '../../../platform/context';
import {pageHeaders} from '../../../platform/html/headers';
import {sendPage} from '../../../platform/html/Page';
import {formBody, formFields} from '../../../platform/http/bodies';
import {browserId} from '../../../platform/http/browserId';
import {networkOf} from '../../../platform/http/network';
import {defineLimit} from '../../../platform/rateLimit';
import {answerOnce} from '../signIn/answerOnce';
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
        // The issuer builds its URLs and secures its cookies from these headers, so a caller mustn't set them.
        request.headers['x-forwarded-proto'] = publicUrl.protocol.replace(':', '');
        request.headers['x-forwarded-host'] = publicUrl.host;
        next();
    };

    // The issuer's own cookies can't tell a second tap from another browser: it clears one as the sign-in ends.
    const markBrowser: RequestHandler = (request, response, next) => {
        if (request.method === 'GET') {
            browserId(context, {request, response});
        }
        next();
    };

    // No cookie comes with Apple's reply, but only one browser was given its code.
    const onceForEachReply = answerOnce(context, request => request.query.code ?? formFields(request).code);

    const receiveReply: RequestHandler = async (request, response) => {
        const parked = await parkReply(context, pickBy({...request.query, ...request.body}, isString));
        if (!parked) {
            return sendPage(response.status(400), <StartAgain />);
        }
        response.redirect(303, `/sign-in/${parked.uid}/return?ticket=${parked.ticket}`);
    };

    return Router()
        .use([SIGN_IN.issuerPath, '/sign-in', CALLBACK_PATH], pageHeaders(redirectUris.map(policySource)), prepare)
        .use([SIGN_IN.authorizationPath, '/sign-in'], cookieParser(), markBrowser)
        .get(`${SIGN_IN.authorizationPath}/:uid`, answerOnce(context))
        .use(SIGN_IN.issuerPath, issuer.callback())
        .use('/sign-in/:uid', interactionRoutes(context, issuer))
        .get(CALLBACK_PATH, onceForEachReply, receiveReply)
        .post(CALLBACK_PATH, formBody, onceForEachReply, receiveReply);
}

import {Refusal, SIGN_IN, SIGN_IN_PROVIDERS} from '@sevenish/contract';
import {Router, type ErrorRequestHandler, type RequestHandler, type Response} from 'express';
import {errors, type default as Provider, type Interaction, type InteractionResults} from 'oidc-provider';
import type {Context} from '../../../platform/context';
import {sendPage} from '../../../platform/html/Page';
import {codeRoutes} from '../codes/codeRoutes';
import {answerOnce} from '../signIn/answerOnce';
import {recordSignIn, type ProvenIdentity} from '../signIn/signInQueries';
import {beginRedirect, finishRedirect} from './redirectService';
import {BackToApp, ProviderFailed, StartAgain} from './views';

const CANCELLED = {error: 'access_denied', error_description: 'The sign-in was cancelled.'};

const interactionOf = (response: Response): Interaction => response.locals.interaction;

const offerOtherWays: ErrorRequestHandler = (error, request, response, next) => {
    if (!(error instanceof Refusal)) {
        return next(error);
    }
    sendPage(response.status(error.status), <ProviderFailed reason={error.message} path={request.baseUrl} />);
};

const askToStartAgain: ErrorRequestHandler = (error, _request, response, next) =>
    error instanceof errors.SessionNotFound ? sendPage(response.status(400), <StartAgain />) : next(error);

/** The issuer's login step: a mailed code, or a visit to Apple or Google. */
export function interactionRoutes(context: Context, issuer: Provider): Router {
    /** Consent goes with the login: the app is our own, and a second prompt would find no session. */
    async function signedInAs(identity: ProvenIdentity): Promise<InteractionResults> {
        const accountId = await recordSignIn(context, identity);
        const grant = new issuer.Grant({accountId, clientId: SIGN_IN.clientId});
        grant.addOIDCScope(SIGN_IN.scopes.join(' '));
        return {login: {accountId, remember: false}, consent: {grantId: await grant.save()}};
    }

    const loadInteraction: RequestHandler = async (request, response, next) => {
        const interaction = await issuer.interactionDetails(request, response);
        const {result, returnTo} = interaction;
        if (result) {
            return sendPage(response, <BackToApp signedIn={Boolean(result.login)} href={returnTo} />);
        }
        response.locals.interaction = interaction;
        next();
    };

    const begin: RequestHandler = async (request, response) => {
        const {uid, params} = interactionOf(response);
        const provider = SIGN_IN_PROVIDERS.find(name => name === params.provider) ?? 'email';
        const next = provider === 'email' ? `${request.baseUrl}/email` : await beginRedirect(context, uid, provider);
        response.redirect(303, next);
    };

    const comeBack: RequestHandler = async (request, response) => {
        const identity = await finishRedirect(context, interactionOf(response).uid, String(request.query.ticket));
        await issuer.interactionResult(request, response, identity ? await signedInAs(identity) : CANCELLED);
        response.redirect(303, request.baseUrl);
    };

    const emailPages = codeRoutes(context, {
        title: 'Sign in with e-mail',
        introduction: <p className="muted">We’ll send you a code, so there’s no password to remember.</p>,
        purpose: 'sign in to Sevenish',
        admit: loadInteraction,
        requestId: (_, {response}) => interactionOf(response).uid,
        suggestedAddress: ({response}) => interactionOf(response).params.login_hint as string | undefined,
        async onProven(email, {request, response}) {
            const result = await signedInAs({provider: 'email', subject: email, email});
            await issuer.interactionFinished(request, response, result);
        },
    });

    return Router()
        .get('/', loadInteraction, begin, offerOtherWays)
        .get('/return', answerOnce(context), loadInteraction, comeBack, offerOtherWays)
        .use('/email', emailPages)
        .use(askToStartAgain);
}

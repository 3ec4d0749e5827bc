import {SIGN_IN} from '@sevenish/contract';
import type {Response} from 'express';
import Provider from 'oidc-provider';
import type {Context} from '../../../platform/context';
import {deriveKey} from '../../../platform/crypto/secrets';
import {sendPage} from '../../../platform/html/Page';
import {findSignIn, SIGN_IN_MINUTES} from '../signIn/signInQueries';
import {IDENTITY_TOKEN_ALGORITHM, issuerKeys, issuerUrl} from './identityToken';
import {issuerAdapter} from './issuerAdapter';
import {StartAgain} from './views';

const SIGN_IN_SECONDS = SIGN_IN_MINUTES * 60;
const EXCHANGE_SECONDS = 120;

/** The one OpenID issuer that the app talks to, cut down to the code flow with PKCE. */
export function createIssuer(context: Context): Provider {
    const {extraRedirectUris = []} = context;
    const issuer = new Provider(issuerUrl(context), {
        adapter: kind => issuerAdapter(context, kind),
        jwks: {keys: [issuerKeys(context).privateKey]},
        cookies: {keys: [Buffer.from(deriveKey(context, 'issuer cookies'))]},
        clients: [
            {
                client_id: SIGN_IN.clientId,
                application_type: 'native',
                token_endpoint_auth_method: 'none',
                id_token_signed_response_alg: IDENTITY_TOKEN_ALGORITHM,
                redirect_uris: [SIGN_IN.redirectUri, ...extraRedirectUris],
            },
        ],
        clientAuthMethods: ['none'],
        clientBasedCORS: (_, origin) => extraRedirectUris.some(uri => uri.startsWith(`${origin}/`)),
        responseTypes: ['code'],
        scopes: [...SIGN_IN.scopes],
        claims: {openid: ['sub', 'name'], email: ['email', 'email_verified']},
        conformIdTokenClaims: false,
        extraParams: ['provider'],
        expiresWithSession: () => false,
        features: {
            devInteractions: {enabled: false},
            dPoP: {enabled: false},
            pushedAuthorizationRequests: {enabled: false},
            resourceIndicators: {enabled: false},
            rpInitiatedLogout: {enabled: false},
            userinfo: {enabled: false},
        },
        ttl: {
            Interaction: SIGN_IN_SECONDS,
            Grant: SIGN_IN_SECONDS,
            IdToken: SIGN_IN_SECONDS,
            AuthorizationCode: EXCHANGE_SECONDS,
            AccessToken: EXCHANGE_SECONDS,
            Session: EXCHANGE_SECONDS,
        },
        interactions: {url: (_, {uid}) => `/sign-in/${uid}`},
        async findAccount(_, sub) {
            const signIn = await findSignIn(context, sub);
            const claims = {sub, email: signIn?.email, email_verified: true, name: signIn?.name ?? undefined};
            return signIn && {accountId: sub, claims: () => claims};
        },
        renderError(koa) {
            koa.respond = false;
            sendPage(koa.res as Response, <StartAgain />);
        },
    });
    issuer.proxy = true;
    issuer.use(async (koa, next) => {
        await next();
        // Koa doesn't answer a browser that has hung up, but a second tap may be waiting for that answer.
        if (!koa.writable && koa.respond !== false) {
            koa.res.end();
        }
    });
    issuer.on('server_error', (_, err) => context.log.error({err}, 'The issuer failed'));
    return issuer;
}

import {createPrivateKey, type KeyObject} from 'node:crypto';
import {attempt, omit} from 'es-toolkit';
import {SignJWT} from 'jose';
import {buildAuthorizationUrl, tokenRevocation, type ClientAuth} from 'openid-client';
import type {IdentityProvider} from '.';
import type {Settings} from '../../platform/settings';
import {discoverOnce, redeemReply} from './openId';

export type AppleSettings = Pick<Settings, 'APPLE_CLIENT_ID' | 'APPLE_TEAM_ID' | 'APPLE_KEY_ID' | 'APPLE_PRIVATE_KEY'>;

/** Line breaks may be written as \n, since many hosts keep a setting on one line. */
function readPrivateKey(pem = ''): KeyObject {
    const [, key] = attempt(() => createPrivateKey(pem.replaceAll('\\n', '\n')));
    if (key?.asymmetricKeyDetails?.namedCurve !== 'prime256v1') {
        throw new Error('APPLE_PRIVATE_KEY must be the text of the .p8 file from Apple.');
    }
    return key;
}

/** Apple's client secret is a token that we sign. Each call signs a new one, so it never expires in use. */
function signedSecret({APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY}: AppleSettings): ClientAuth {
    const key = readPrivateKey(APPLE_PRIVATE_KEY);
    return async ({issuer}, {client_id}, body) => {
        const secret = await new SignJWT({iss: APPLE_TEAM_ID, sub: client_id, aud: issuer})
            .setProtectedHeader({alg: 'ES256', kid: APPLE_KEY_ID})
            .setIssuedAt()
            .setExpirationTime('5 minutes')
            .sign(key);
        body.set('client_id', client_id);
        body.set('client_secret', secret);
    };
}

/** The name comes beside the code, as JSON, and only at the first consent. */
function nameIn(user = '{}'): string | undefined {
    const [, name] = attempt(() => {
        const {firstName = '', lastName = ''} = JSON.parse(user).name;
        return `${firstName} ${lastName}`;
    });
    return name ?? undefined;
}

export function createAppleProvider(settings: AppleSettings, issuer: string): IdentityProvider | undefined {
    if (!settings.APPLE_CLIENT_ID) {
        return undefined;
    }
    const discover = discoverOnce(issuer, settings.APPLE_CLIENT_ID, signedSecret(settings));

    return {
        async authorizationUrl({redirectUri, state, nonce}) {
            const url = buildAuthorizationUrl(await discover(), {
                redirect_uri: redirectUri,
                scope: 'name email',
                response_mode: 'form_post',
                state,
                nonce,
            });
            // Apple asks for the space between scopes to be percent-encoded.
            return url.href.replaceAll('+', '%20');
        },

        async identify(reply, challenge) {
            if (reply.error === 'user_cancelled_authorize') {
                return undefined;
            }
            // Apple documents no PKCE.
            const identity = await redeemReply(await discover(), reply, omit(challenge, ['codeVerifier']));
            return {...identity, name: nameIn(reply.user)};
        },

        async revoke(refreshToken) {
            await tokenRevocation(await discover(), refreshToken, {token_type_hint: 'refresh_token'});
        },
    };
}

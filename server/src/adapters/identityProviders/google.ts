import {omit} from 'es-toolkit';
import {buildAuthorizationUrl, calculatePKCECodeChallenge, ClientSecretPost} from 'openid-client';
import type {IdentityProvider} from '.';
import type {Settings} from '../../platform/settings';
import {discoverOnce, redeemReply} from './openId';

export type GoogleSettings = Pick<Settings, 'GOOGLE_CLIENT_ID' | 'GOOGLE_CLIENT_SECRET'>;

export function createGoogleProvider(settings: GoogleSettings, issuer: string): IdentityProvider | undefined {
    if (!settings.GOOGLE_CLIENT_ID) {
        return undefined;
    }
    const discover = discoverOnce(issuer, settings.GOOGLE_CLIENT_ID, ClientSecretPost(settings.GOOGLE_CLIENT_SECRET));

    return {
        async authorizationUrl({redirectUri, state, nonce, codeVerifier}) {
            return buildAuthorizationUrl(await discover(), {
                redirect_uri: redirectUri,
                scope: 'openid email profile',
                // Otherwise Google silently picks whoever used this browser last.
                prompt: 'select_account',
                code_challenge: await calculatePKCECodeChallenge(codeVerifier),
                code_challenge_method: 'S256',
                state,
                nonce,
            }).href;
        },

        async identify(reply, challenge) {
            if (reply.error === 'access_denied') {
                return undefined;
            }
            return omit(await redeemReply(await discover(), reply, challenge), ['refreshToken']);
        },
    };
}

import {
    allowInsecureRequests,
    authorizationCodeGrant,
    discovery,
    enableNonRepudiationChecks,
    type ClientAuth,
    type Configuration,
    type IDToken,
} from 'openid-client';
import type {Challenge, ClaimedIdentity, ProviderReply} from '.';

const TIMEOUT_SECONDS = 10;

/** Reads the provider's metadata on first use, and again on the next use if that failed. */
export function discoverOnce(issuer: string, clientId: string, clientAuth: ClientAuth): () => Promise<Configuration> {
    const execute = [enableNonRepudiationChecks, ...(issuer.startsWith('http:') ? [allowInsecureRequests] : [])];
    let configuration: Configuration | undefined;
    return async () => {
        configuration ??= await discovery(new URL(issuer), clientId, undefined, clientAuth, {
            timeout: TIMEOUT_SECONDS,
            execute,
        });
        return configuration;
    };
}

/** Trades the reply's code for tokens, checking the state, the nonce and the identity token's signature. */
export async function redeemReply(
    configuration: Configuration,
    reply: ProviderReply,
    {redirectUri, state, nonce, codeVerifier}: Omit<Challenge, 'codeVerifier'> & Partial<Challenge>,
): Promise<ClaimedIdentity> {
    const url = new URL(`${redirectUri}?${new URLSearchParams(reply as Record<string, string>)}`);
    const tokens = await authorizationCodeGrant(configuration, url, {
        expectedState: state,
        expectedNonce: nonce,
        pkceCodeVerifier: codeVerifier,
    });
    const claims = tokens.claims() as IDToken & {email?: string; name?: string};
    return {
        subject: claims.sub,
        // Apple may send the flag as text.
        verifiedEmail: String(claims.email_verified) === 'true' ? claims.email : undefined,
        name: claims.name,
        refreshToken: tokens.refresh_token,
    };
}

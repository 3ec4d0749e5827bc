import type {SignInProvider} from '@sevenish/contract';
import {createAppleProvider, type AppleSettings} from './apple';
import {createGoogleProvider, type GoogleSettings} from './google';

/** The secrets of one visit to a provider, against which its reply is checked. */
export interface Challenge {
    redirectUri: string;
    state: string;
    nonce: string;
    codeVerifier: string;
}

/** The fields that the provider sent back through the browser. */
export type ProviderReply = Partial<Record<string, string>>;

export interface ClaimedIdentity {
    subject: string;
    /** Left out unless the provider vouches for it. */
    verifiedEmail?: string;
    name?: string;
    /** Given only by a provider that asks for it to be revoked when the account is deleted. */
    refreshToken?: string;
}

export interface IdentityProvider {
    authorizationUrl(challenge: Challenge): Promise<string>;
    /** Gives undefined when the person cancelled. */
    identify(reply: ProviderReply, challenge: Challenge): Promise<ClaimedIdentity | undefined>;
    revoke?(refreshToken: string): Promise<void>;
}

export type IdentityProviders = Partial<Record<SignInProvider, IdentityProvider>>;

const ISSUERS = {apple: 'https://appleid.apple.com', google: 'https://accounts.google.com'};

/** The providers that the settings hold credentials for. None is contacted until someone signs in with it. */
export function createIdentityProviders(
    settings: AppleSettings & GoogleSettings,
    issuers = ISSUERS,
): IdentityProviders {
    return {
        apple: createAppleProvider(settings, issuers.apple),
        google: createGoogleProvider(settings, issuers.google),
    };
}

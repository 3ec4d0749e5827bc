import {emailAddress, MAX_DISPLAY_NAME_LENGTH, plainText, Refusal, type SignInProvider} from '@sevenish/contract';
import {capitalize} from 'es-toolkit';
import {randomPKCECodeVerifier} from 'openid-client';
import type {Challenge, IdentityProvider, ProviderReply} from '../../../adapters/identityProviders';
import type {Context} from '../../../platform/context';
import {randomToken} from '../../../platform/crypto/secrets';
import {publicAddress} from '../../../platform/http/addresses';
import {recordsOf} from '../signIn/recordQueries';
import {findUserByIdentity, SIGN_IN_MINUTES, type ProvenIdentity} from '../signIn/signInQueries';

export const CALLBACK_PATH = '/auth/callback';
const RETURN_SECONDS = 120;

/** One visit to Apple or Google on behalf of the interaction `uid`. */
interface Redirect extends Challenge {
    uid: string;
    provider: SignInProvider;
}

interface AnsweredRedirect extends Redirect {
    reply: ProviderReply;
}

// The kinds are stored with each sign-in that is under way, so they keep these names.
const redirectsUnderWay = (context: Context) => recordsOf<Redirect>(context, 'Hop');
const answeredRedirects = (context: Context) => recordsOf<AnsweredRedirect>(context, 'AnsweredHop');

async function ask<T>(context: Context, name: SignInProvider, call: (provider: IdentityProvider) => Promise<T>) {
    const provider = context.identityProviders?.[name];
    if (!provider) {
        throw new Refusal('NOT_FOUND', `Signing in with ${capitalize(name)} isn’t offered here.`);
    }
    try {
        return await call(provider);
    } catch (err) {
        context.log.warn({err, provider: name}, 'An identity provider failed');
        throw new Refusal('UNAVAILABLE', `We couldn’t sign you in with ${capitalize(name)} just now.`);
    }
}

/** Gives the address of the provider's own sign-in page. */
export async function beginRedirect(context: Context, uid: string, provider: SignInProvider): Promise<string> {
    const redirect = {
        uid,
        provider,
        redirectUri: publicAddress(context, CALLBACK_PATH),
        state: randomToken(),
        nonce: randomToken(),
        codeVerifier: randomPKCECodeVerifier(),
    };
    const url = await ask(context, provider, remote => remote.authorizationUrl(redirect));
    await redirectsUnderWay(context).upsert(redirect.state, redirect, SIGN_IN_MINUTES * 60);
    return url;
}

/**
 * Apple posts its reply from its own site, so no cookie comes with it. The reply is parked under a one-time ticket,
 * and counts only when that ticket and the interaction's cookie arrive from the same browser.
 */
export async function parkReply(
    context: Context,
    reply: ProviderReply,
): Promise<{uid: string; ticket: string} | undefined> {
    const redirect = await redirectsUnderWay(context).take(reply.state ?? '');
    if (!redirect) {
        return undefined;
    }
    const ticket = randomToken();
    await answeredRedirects(context).upsert(`${redirect.uid} ${ticket}`, {...redirect, reply}, RETURN_SECONDS);
    return {uid: redirect.uid, ticket};
}

/** Apple passes the name through the browser, unsigned, so it can hold anything. */
function tidyName(name = ''): string | undefined {
    const characters = Array.from(
        plainText(name)
            .replace(/[\p{Cs}\s]+/gu, ' ')
            .trim(),
    );
    return characters.slice(0, MAX_DISPLAY_NAME_LENGTH).join('') || undefined;
}

/** Gives undefined when the person cancelled. */
export async function finishRedirect(
    context: Context,
    uid: string,
    ticket: string,
): Promise<ProvenIdentity | undefined> {
    const redirect = await answeredRedirects(context).take(`${uid} ${ticket}`);
    if (!redirect) {
        throw new Refusal('INVALID_INPUT', 'This step took too long, or was already used.');
    }
    const {provider, reply} = redirect;
    const claimed = await ask(context, provider, remote => remote.identify(reply, redirect));
    if (!claimed) {
        return undefined;
    }
    const {subject, verifiedEmail, name, refreshToken} = claimed;
    // Even a new account needs a verified address: its true owner would later be signed in to that account.
    const email = (await findUserByIdentity(context.db, {provider, subject}))?.email ?? verifiedEmail?.toLowerCase();
    if (!email || !emailAddress().isValidSync(email, {strict: true})) {
        throw new Refusal('FORBIDDEN', `${capitalize(provider)} hasn’t verified an e-mail address for this account.`);
    }
    return {provider, subject, email, name: tidyName(name), refreshToken};
}

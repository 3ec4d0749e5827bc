import {SIGN_IN} from '@sevenish/contract';
import * as oauth from 'oauth4webapi';
import {create} from 'zustand';
import type {SignIn} from '../../src/definitions/SignIn';
import {SIGNED_IN_PATH} from '../preview/api';
import {showModally} from './showModally';

interface Visit {
    url: string;
    finish(callback: URL | null): void;
}

const useSheet = create<{visit?: Visit}>(() => ({}));
const redirectUri = location.origin + SIGNED_IN_PATH;
const client = {client_id: SIGN_IN.clientId};
const issuerUrl = new URL(SIGN_IN.issuerPath, location.origin);
const ON_LOOPBACK = {[oauth.allowInsecureRequests]: true};

async function browse(url: string): Promise<URL | null> {
    const callback = await new Promise<URL | null>(finish => useSheet.setState({visit: {url, finish}}));
    useSheet.setState({visit: undefined});
    return callback;
}

/** The authorization code flow with PKCE, as react-native-app-auth runs it. */
export const signIn: SignIn = async provider => {
    const issuer = await oauth.processDiscoveryResponse(
        issuerUrl,
        await oauth.discoveryRequest(issuerUrl, ON_LOOPBACK),
    );
    const verifier = oauth.generateRandomCodeVerifier();
    const state = oauth.generateRandomState();
    const nonce = oauth.generateRandomNonce();
    const query = new URLSearchParams({
        ...client,
        response_type: 'code',
        redirect_uri: redirectUri,
        scope: SIGN_IN.scopes.join(' '),
        code_challenge: await oauth.calculatePKCECodeChallenge(verifier),
        code_challenge_method: 'S256',
        state,
        nonce,
        provider,
    });
    const callback = await browse(`${issuer.authorization_endpoint}?${query}`);
    if (!callback || callback.searchParams.get('error') === 'access_denied') {
        return null;
    }

    const grant = oauth.validateAuthResponse(issuer, client, callback, state);
    const reply = await oauth.authorizationCodeGrantRequest(
        issuer,
        client,
        oauth.None(),
        grant,
        redirectUri,
        verifier,
        ON_LOOPBACK,
    );
    const tokens = await oauth.processAuthorizationCodeResponse(issuer, client, reply, {expectedNonce: nonce});
    return tokens.id_token ?? null;
};

/** The system's browser sheet, which shows the server's sign-in pages until they return to the app. */
export function SignInSheet() {
    const {visit} = useSheet();
    if (!visit) {
        return null;
    }
    return (
        <dialog className="browser-sheet" aria-label="Browser" ref={showModally} onCancel={() => visit.finish(null)}>
            <div className="top-bar">
                <button onClick={() => visit.finish(null)}>Cancel</button>
                <span className="title">{location.host}</span>
            </div>
            <iframe
                title="Sign-in pages"
                src={visit.url}
                onLoad={({currentTarget: {contentDocument}}) => {
                    if (contentDocument?.URL.startsWith(redirectUri)) {
                        visit.finish(new URL(contentDocument.URL));
                    }
                }}
            />
        </dialog>
    );
}

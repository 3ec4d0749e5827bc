import {SIGN_IN, type SignInProvider} from '@sevenish/contract';
import {authorize} from 'react-native-app-auth';

// The library gives a closed sheet no code of its own. iOS translates its message, but keeps the domain and number.
const SHEET_CLOSED = /org\.openid\.appauth\.general\D*-3\b|^User cancelled flow|^Data intent is null/;

function wasCancelled(error: unknown): boolean {
    const {code, message = ''} = error as {code?: string; message?: string};
    // Cancelling on Apple's or Google's own page comes back as a denial.
    return code === 'access_denied' || SHEET_CLOSED.test(message);
}

export async function signIn(serverUrl: string, provider: SignInProvider): Promise<string | null> {
    try {
        const {idToken} = await authorize({
            issuer: serverUrl + SIGN_IN.issuerPath,
            clientId: SIGN_IN.clientId,
            redirectUrl: SIGN_IN.redirectUri,
            scopes: [...SIGN_IN.scopes],
            usePKCE: true,
            additionalParameters: {provider},
            // Sharing Safari's cookies costs a system prompt, and saves typing only at Google.
            iosPrefersEphemeralSession: provider !== 'google',
            // Android itself refuses plain HTTP in a release build, whatever this says.
            dangerouslyAllowInsecureHttpRequests: serverUrl.startsWith('http:'),
        });
        return idToken;
    } catch (error) {
        if (wasCancelled(error)) {
            return null;
        }
        throw error;
    }
}

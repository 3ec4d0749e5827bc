import {authorize} from 'react-native-app-auth';
import {signIn} from './signIn';

jest.mock('react-native-app-auth', () => ({authorize: jest.fn()}));

const SERVER = 'https://sevenish.example';
const failWith = (code, message) => authorize.mockRejectedValue(Object.assign(new Error(message), {code}));

test('asks our own issuer for an identity token, with PKCE', async () => {
    authorize.mockResolvedValue({idToken: 'identity', accessToken: 'unused'});
    expect(await signIn(SERVER, 'apple')).toBe('identity');
    expect(authorize.mock.lastCall[0]).toMatchObject({
        issuer: 'https://sevenish.example/oidc',
        clientId: 'sevenish-app',
        redirectUrl: 'app.sevenish.auth:/callback',
        scopes: ['openid', 'email'],
        usePKCE: true,
        additionalParameters: {provider: 'apple'},
        dangerouslyAllowInsecureHttpRequests: false,
    });
});

test.each([
    ['authentication_failed', 'The operation couldn’t be completed. (org.openid.appauth.general error -3.)'],
    ['authentication_failed', 'Der Vorgang konnte nicht abgeschlossen werden. (org.openid.appauth.general-Fehler -3.)'],
    ['authentication_error', 'User cancelled flow'],
    ['authentication_error', 'Data intent is null'],
    ['access_denied', 'Cancelled at the provider'],
])('cancelling is no error: %s, %s', async (code, message) => {
    failWith(code, message);
    expect(await signIn(SERVER, 'email')).toBeNull();
});

test.each([
    ['service_configuration_fetch_error', 'The request timed out.'],
    ['authentication_failed', 'The operation couldn’t be completed. (org.openid.appauth.general error -15.)'],
    ['invalid_grant', 'grant request is invalid'],
])('any other failure is passed on: %s, %s', async (code, message) => {
    failWith(code, message);
    await expect(signIn(SERVER, 'email')).rejects.toMatchObject({code});
});

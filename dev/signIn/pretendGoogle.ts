import {randomUUID} from 'node:crypto';
import type {GoogleSettings} from '../../server/src/adapters/identityProviders/google';
import type {Manner} from './pretendIssuer';

export function pretendGoogle(): Manner & {settings: GoogleSettings} {
    const settings = {GOOGLE_CLIENT_ID: 'sevenish.apps.googleusercontent.com', GOOGLE_CLIENT_SECRET: randomUUID()};
    return {
        settings,
        title: 'Pretend Google',
        option: 'This address is unverified',
        cancelError: 'access_denied',
        acceptsRequest: query => query.client_id === settings.GOOGLE_CLIENT_ID,
        acceptsClient: async ({client_id, client_secret}) =>
            client_id === settings.GOOGLE_CLIENT_ID && client_secret === settings.GOOGLE_CLIENT_SECRET,
        consent: ({subject, email, name, ticked}) => ({claims: {sub: subject, email, email_verified: !ticked, name}}),
        sendReply: (response, redirectUri, reply) => response.redirect(`${redirectUri}?${new URLSearchParams(reply)}`),
    };
}

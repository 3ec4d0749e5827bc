import {generateKeyPairSync, randomUUID} from 'node:crypto';
import {jwtVerify} from 'jose';
import type {AppleSettings} from '../../server/src/adapters/identityProviders/apple';
import {sendPage} from '../../server/src/platform/html/Page';
import {PretendPage, type Manner} from './pretendIssuer';

const SIX_MONTHS_SECONDS = 15_777_000;

export interface PretendApple extends Manner {
    settings: AppleSettings;
    /** Whether Sevenish is on that Apple account's list of apps. */
    hasConsentOf(email: string): boolean;
}

export function pretendApple(): PretendApple {
    const {privateKey, publicKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
    const settings = {
        APPLE_CLIENT_ID: 'app.sevenish.web',
        APPLE_TEAM_ID: 'TEAM123456',
        APPLE_KEY_ID: 'KEY1234567',
        APPLE_PRIVATE_KEY: privateKey.export({type: 'pkcs8', format: 'pem'}).toString(),
    };
    const sharedAddresses = new Map<string, string>();
    const tokenOwners = new Map<string, string>();

    return {
        settings,
        title: 'Pretend Apple',
        option: 'Hide my e-mail',
        cancelError: 'user_cancelled_authorize',
        hasConsentOf: email => sharedAddresses.has(email),
        acceptsRequest: query => query.client_id === settings.APPLE_CLIENT_ID && query.response_mode === 'form_post',

        async acceptsClient({client_id, client_secret = ''}, issuerUrl) {
            const secret = await jwtVerify<{exp: number; iat: number}>(client_secret, publicKey, {
                algorithms: ['ES256'],
                issuer: settings.APPLE_TEAM_ID,
                subject: settings.APPLE_CLIENT_ID,
                audience: issuerUrl,
            }).catch(() => undefined);
            return (
                client_id === settings.APPLE_CLIENT_ID &&
                secret?.protectedHeader.kid === settings.APPLE_KEY_ID &&
                secret.payload.exp - secret.payload.iat <= SIX_MONTHS_SECONDS
            );
        },

        consent({subject, email: ownAddress, name, ticked: hidden}) {
            const sharedBefore = sharedAddresses.get(ownAddress);
            const email = sharedBefore ?? (hidden ? `${subject.slice(0, 10)}@privaterelay.appleid.com` : ownAddress);
            const refreshToken = randomUUID();
            sharedAddresses.set(ownAddress, email);
            tokenOwners.set(refreshToken, ownAddress);
            const [firstName, ...lastNames] = name.split(' ');
            const user = JSON.stringify({name: {firstName, lastName: lastNames.join(' ')}, email});
            return {
                claims: {sub: subject, email, email_verified: 'true', is_private_email: String(email !== ownAddress)},
                extraReply: sharedBefore ? undefined : {user},
                refreshToken,
            };
        },

        sendReply(response, redirectUri, reply) {
            sendPage(
                response,
                <PretendPage title={this.title}>
                    <form method="post" action={redirectUri}>
                        {Object.entries(reply).map(([name, value]) => (
                            <input key={name} type="hidden" name={name} value={value} />
                        ))}
                        <button className="wide">Return to Sevenish</button>
                    </form>
                </PretendPage>,
            );
        },

        revoke: token => sharedAddresses.delete(tokenOwners.get(token) ?? ''),
    };
}

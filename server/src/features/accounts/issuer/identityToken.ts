import {createECDH} from 'node:crypto';
import {SIGN_IN} from '@sevenish/contract';
import {jwtVerify} from 'jose';
import {perServer, type Context} from '../../../platform/context';
import {deriveKey} from '../../../platform/crypto/secrets';
import {publicAddress} from '../../../platform/http/addresses';

export const IDENTITY_TOKEN_ALGORITHM = 'ES256';

export function issuerUrl(context: Context): string {
    return publicAddress(context, SIGN_IN.issuerPath);
}

/** Derived from SECRET_KEY, so every process and every restart has the same pair and none is stored. */
export const issuerKeys = perServer(context => {
    const secret = Buffer.from(deriveKey(context, 'identity token'));
    const curve = createECDH('prime256v1');
    curve.setPrivateKey(secret);
    // An uncompressed point: a marker byte, then x and y.
    const point = curve.getPublicKey();
    const publicKey = {
        kty: 'EC',
        crv: 'P-256',
        x: point.toString('base64url', 1, 33),
        y: point.toString('base64url', 33),
    };
    return {publicKey, privateKey: {...publicKey, d: secret.toString('base64url')}};
});

/** The sign-in that an identity token names, if this server issued it to the app. */
export async function signInIdOf(context: Context, idToken: string): Promise<string | undefined> {
    // oidc-provider stamps tokens by the system's clock. The sign-in's own expiry follows the server's.
    const verified = await jwtVerify(idToken, issuerKeys(context).publicKey, {
        algorithms: [IDENTITY_TOKEN_ALGORITHM],
        issuer: issuerUrl(context),
        audience: SIGN_IN.clientId,
    }).catch(() => undefined);
    return verified?.payload.sub;
}

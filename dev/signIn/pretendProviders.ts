import {createIdentityProviders, type IdentityProviders} from '../../server/src/adapters/identityProviders';
import {pretendApple, type PretendApple} from './pretendApple';
import {pretendGoogle} from './pretendGoogle';
import {startPretendIssuer, type Manner} from './pretendIssuer';

export interface PretendProviders {
    /** The server's real Apple and Google adapters, pointed at the pretend ones. */
    identityProviders: IdentityProviders;
    apple: PretendApple;
    google: Manner;
    close(): void;
}

/** `host` is the loopback name in their addresses: a frame keeps its cookies only if it matches the server's. */
export async function startPretendProviders(host = '127.0.0.1'): Promise<PretendProviders> {
    const [apple, google] = [pretendApple(), pretendGoogle()];
    const issuers = await Promise.all([startPretendIssuer(host, apple), startPretendIssuer(host, google)]);
    return {
        identityProviders: createIdentityProviders(
            {...apple.settings, ...google.settings},
            {apple: issuers[0].url, google: issuers[1].url},
        ),
        apple,
        google,
        close: () => issuers.forEach(issuer => issuer.close()),
    };
}

import {Mutex} from 'es-toolkit';
import type {Send} from '../api/send';
import {authorizeWith, isSignedOutError, type Credentials} from './credentials';
import type {Vault} from './vault';

/** Gives a function that tells the server of the sessions that ended here. What it can't deliver waits in the vault. */
export function createRevoker(vault: Vault, send: Send): () => Promise<void> {
    const turn = new Mutex();

    const replaceOldest = (...credentials: Credentials[]) =>
        vault.update({unrevoked: [...credentials, ...vault.read().unrevoked.slice(1)]});

    async function revokeAll(): Promise<void> {
        const [oldest] = vault.read().unrevoked;
        if (!oldest) {
            return;
        }
        const authorized = authorizeWith(oldest, send, replaceOldest);
        const request = authorized(accessToken => send('endSession', undefined, {accessToken}));
        if (await request.then(() => true, isSignedOutError)) {
            await replaceOldest();
            await revokeAll();
        }
    }

    return () =>
        turn
            .acquire()
            .then(revokeAll)
            .finally(() => turn.release());
}

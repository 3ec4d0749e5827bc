import {Refusal, type IdentityClaims, type Onboarding, type SignInProvider, type User} from '@sevenish/contract';
import {isEqual, noop} from 'es-toolkit';
import {jwtDecode} from 'jwt-decode';
import {DateTime} from 'luxon';
import {createStore} from 'zustand/vanilla';
import type {Platform} from '../../definitions/Platform';
import {newId} from '../../utils/newId';
import {isRefusal, isTemporary, messageOf} from '../api/errors';
import type {Connection} from '../connection/createConnection';
import {authorizeWith, isSignedOutError, toCredentials, type Authorized} from './credentials';
import {createMembers} from './members';
import {createRevoker} from './revocations';
import {createVault, type LaterStep, type SignedIn} from './vault';

const SIGNED_OUT = 'You’ve been signed out. Sign in again to carry on.';
const DELETED = 'Your account has been deleted.';

export interface SessionState {
    stage: 'restoring' | 'signedOut' | 'onboarding' | 'signedIn';
    /** Set from the moment that the account exists, which is before onboarding ends. */
    user: User | null;
    /** Held between signing in for the first time and making the account. */
    idToken?: string;
    /** How far onboarding has come, once the account exists. */
    step?: LaterStep;
    /** Why the person is back at Welcome, when they would not otherwise know. */
    farewell?: string;
}

export function createSession(platform: Pick<Platform, 'secrets' | 'signIn'>, connection: Connection) {
    const {send} = connection;
    const store = createStore<SessionState>(() => ({stage: 'restoring', user: null}));
    const vault = createVault(platform.secrets);
    const members = createMembers();
    const revokeEnded = createRevoker(vault, send);
    let current: Authorized | undefined;
    // Goes with each use of one identity token, so that the server knows a resend from a stranger's replay.
    let attemptId: string | undefined;
    let tries = 0;

    async function remember(change: Partial<SignedIn>) {
        const {signedIn} = vault.read();
        await vault.update({signedIn: signedIn && {...signedIn, ...change}});
    }

    async function enter({user, credentials, step}: SignedIn) {
        const session = authorizeWith(credentials, send, async changed => {
            if (current === session) {
                await remember({credentials: changed});
            }
        });
        current = session;
        store.setState({user});
        await members.start(user.id);
        if (current === session) {
            store.setState({stage: step ? 'onboarding' : 'signedIn', step, idToken: undefined, farewell: undefined});
        }
    }

    async function open(idToken: string, onboarding?: Onboarding) {
        const earlierTries = tries++;
        const answers = onboarding && {...onboarding, today: DateTime.now().toISODate()};
        const {user, ...tokens} = await send('startSession', {idToken, attemptId, earlierTries, ...answers});
        const step = vault.read().signingUp ? 'location' : undefined;
        const signedIn: SignedIn = {user, credentials: toCredentials(tokens), step};
        await vault.update({signedIn, signingUp: undefined});
        await enter(signedIn);
    }

    /** Forgets the person on this phone, without telling the server. */
    async function forget(farewell?: string, {keepUnsent = false} = {}) {
        current = undefined;
        store.setState({user: null, step: undefined});
        await vault.update({signedIn: null});
        await members.wipe({keepUnsent});
        store.setState({stage: 'signedOut', idToken: undefined, farewell});
    }

    /** For a deletion whose reply was lost, or that was made elsewhere. Without an answer, it is asked again later. */
    async function askIfDeleted() {
        const {endedToken} = vault.read();
        const answer = endedToken && (await send('checkDeletion', {accessToken: endedToken}).catch(noop));
        if (answer && endedToken === vault.read().endedToken) {
            void vault.update({endedToken: undefined});
            if (answer.deleted) {
                await forget(`${DELETED} You’ve been signed out everywhere.`);
            }
        }
    }

    /** The person didn't choose to sign out, so their unsent work is kept for their return. */
    async function onEndedByServer() {
        const unsent = members.unsent();
        void vault.update({endedToken: vault.read().signedIn?.credentials.accessToken});
        await forget(unsent ? `${SIGNED_OUT} You have ${unsent} still to send.` : SIGNED_OUT, {keepUnsent: true});
        await askIfDeleted();
    }

    const authorized: Authorized = async request => {
        const session = current;
        const output = await session?.(request).catch(error => {
            if (current === session && isSignedOutError(error)) {
                void onEndedByServer();
            }
            throw error;
        });
        // An answer that outlives its session must not reach the next person's screens.
        if (!session || current !== session) {
            throw new Refusal('UNAUTHENTICATED', SIGNED_OUT);
        }
        return output as Awaited<ReturnType<typeof request>>;
    };

    return {
        store,
        authorized,
        forget,
        join: members.join,
        unsent: members.unsent,

        /** Needs no network, so the app opens on what it has. */
        async restore() {
            await vault.open().catch(noop);
            connection.watch(online => online && revokeEnded());
            const {signedIn} = vault.read();
            if (signedIn) {
                await enter(signedIn);
            } else {
                store.setState({stage: 'signedOut'});
            }
            connection.watch(online => online && askIfDeleted());
        },

        async signIn(provider: SignInProvider) {
            store.setState({farewell: undefined});
            const idToken = await platform.signIn(provider);
            if (idToken === null) {
                return;
            }
            attemptId = newId();
            tries = 0;
            void vault.update({endedToken: undefined});
            try {
                await open(idToken);
            } catch (error) {
                if (!isRefusal(error, 'ONBOARDING_REQUIRED')) {
                    throw error;
                }
                store.setState({stage: 'onboarding', idToken});
            }
        },

        /** The name that Apple or Google gave for someone new. */
        suggestedName() {
            const {idToken} = store.getState();
            return (idToken && jwtDecode<IdentityClaims>(idToken).name) ?? '';
        },

        async signUp(onboarding: Onboarding) {
            const {signingUp} = vault.read();
            void vault.update({signingUp: true});
            try {
                await open(store.getState().idToken ?? '', onboarding);
            } catch (error) {
                if (!isTemporary(error)) {
                    await vault.update({signingUp});
                }
                if (isSignedOutError(error)) {
                    await forget(messageOf(error), {keepUnsent: true});
                }
                throw error;
            }
        },

        /** A restart returns to this step of onboarding. */
        reachStep(step: LaterStep) {
            if (current) {
                store.setState({step});
                void remember({step});
            }
        },

        finishOnboarding() {
            if (current) {
                store.setState({stage: 'signedIn'});
                void remember({step: undefined});
            }
        },

        /** Keeps the copy of the account that the app starts from when it is offline. */
        keepUser(user: User) {
            const known = store.getState().user;
            if (known?.id === user.id && !isEqual(known, user)) {
                store.setState({user});
                void remember({user});
            }
        },

        /** Works offline: the server is told as soon as it can be reached. */
        async signOut() {
            const {signedIn, unrevoked} = vault.read();
            if (signedIn) {
                void vault.update({signedIn: null, unrevoked: [...unrevoked, signedIn.credentials]});
            }
            // Cancelling a sign-up must not delete the previous user's unsent work.
            await forget(undefined, {keepUnsent: !signedIn});
            void revokeEnded();
        },

        /** Deleting the account ends the session, which the phone may learn before the reply, or instead of it. */
        async deleteAccount() {
            const session = current;
            let deleted = false;
            await authorized(async accessToken => {
                await send('deleteAccount', undefined, {accessToken});
                deleted = true;
            }).catch(error => isSignedOutError(error) || Promise.reject(error));
            if (deleted && (!current || current === session)) {
                void vault.update({endedToken: undefined});
                await forget(DELETED);
            }
        },
    };
}

export type Session = ReturnType<typeof createSession>;

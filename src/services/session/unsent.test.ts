import {randomUUID} from 'node:crypto';
import {Refusal} from '@sevenish/contract';
import {act, screen, waitFor} from '@testing-library/react-native';
import {noop} from 'es-toolkit';
import {startApp} from '../../../test/app/startApp';
import {storedText} from '../../../test/app/storedText';
import {ME} from '../../../test/fakeRoutes/accounts';
import {fakeChat} from '../../../test/fakeRoutes/chat';
import {fakeContributions} from '../../../test/fakeRoutes/contributions';
import {aPlace} from '../../../test/fakeRoutes/places';

const JPEG = Uint8Array.from([0xff, 0xd8, 0xff, 0xda, 0, 2, 7, 7, 0xff, 0xd9]);

/** A phone that is offline, with a message, a draft and a photo waiting. */
async function startWithUnsent() {
    const place = aPlace();
    const chat = fakeChat();
    const mara = chat.addFriend('Mara Okafor');
    const {routes, held} = fakeContributions({place});
    const app = await startApp({routes: {...chat.routes, ...routes}, platform: {openSocket: chat.sockets.openSocket}});
    await app.setOnline(false);
    app.platform.photos.compress.mockResolvedValue(JPEG);
    await act(() => app.services.photos.add('file:///picked.jpg', place));
    app.services.chat.sendText(mara.conversationId, 'A secret');
    app.services.chat.drafts.write(mara.conversationId, 'Half a secret');
    return {app, mara, held};
}

const signIn = app => act(() => app.services.session.signIn('email'));

async function endSessionOnServer(app) {
    app.account.accessTokens.clear();
    app.account.refreshTokens.clear();
    await app.setOnline(true);
    await screen.findByText(/You’ve been signed out/);
}

async function expectNothingLeft(app) {
    expect(await storedText()).not.toMatch(new RegExp(`secret|${ME.id}`));
    expect(app.platform.photos.files.stored.size).toBe(0);
}

describe('when the server ends the session', () => {
    test('what is unsent outlasts a restart and an abandoned sign-up, and goes out at the next sign-in', async () => {
        const {app: first, mara, held} = await startWithUnsent();
        await endSessionOnServer(first);
        expect(screen.getByText(/You have 1 photo and 1 message still to send/)).toBeVisible();

        const app = await first.restart();
        app.account.exists = false;
        await signIn(app);
        await act(app.services.session.signOut);
        app.account.exists = true;
        await signIn(app);
        await waitFor(() => expect(app.services.session.unsent()).toBe(''));
        expect([mara.bodies(), held.photos.length]).toEqual([['A secret'], 1]);
        expect(app.services.chat.drafts.read(mara.conversationId)).toBe('Half a secret');
    });

    test('the stored answers go at once', async () => {
        const {app} = await startWithUnsent();
        app.services.queries.setQueryData(['diary'], 'An answer');
        await waitFor(async () => expect(await storedText()).toContain('An answer'));
        await endSessionOnServer(app);
        expect(await storedText()).not.toContain('An answer');
    });

    test.each([false, true])('someone else gets none of it, and it is erased (restart: %s)', async restarts => {
        const {app: first, mara, held} = await startWithUnsent();
        await endSessionOnServer(first);
        const app = restarts ? await first.restart() : first;
        app.account.user = {...ME, id: randomUUID()};
        await signIn(app);
        expect([app.services.session.unsent(), app.services.chat.drafts.read(mara.conversationId)]).toEqual(['', '']);
        await expectNothingLeft(app);

        app.services.chat.sendText(mara.conversationId, 'Hello');
        await waitFor(() => expect(mara.bodies()).toEqual(['Hello']));
        expect(held.photos).toEqual([]);
    });

    test('a photo that is picked afterwards belongs to nobody, and is not kept', async () => {
        const {app} = await startWithUnsent();
        await endSessionOnServer(app);
        await act(() => app.services.photos.add('file:///late.jpg', null));
        expect(app.platform.photos.files.stored.size).toBe(1);
    });
});

test('signing out erases what is unsent', async () => {
    const {app} = await startWithUnsent();
    await act(app.services.session.signOut);
    await expectNothingLeft(app);
});

describe('deleting the account', () => {
    async function startWithServerInReach() {
        const {app} = await startWithUnsent();
        app.server.reachable = true;
        return app;
    }

    test('erases what is unsent', async () => {
        const app = await startWithServerInReach();
        await act(app.services.session.deleteAccount);
        await expectNothingLeft(app);
    });

    async function deleteUnheard(app) {
        const {deleteAccount} = app.server.routes;
        app.server.routes.deleteAccount = () => {
            deleteAccount();
            throw new Error('The reply was lost.');
        };
        await act(() => app.services.session.deleteAccount().catch(noop));
        expect(app.server.faults.splice(0)).toHaveLength(1);
    }

    test.each([false, true])('erases it and says so when the reply is lost (tried again: %s)', async triesAgain => {
        const app = await startWithServerInReach();
        await deleteUnheard(app);
        if (triesAgain) {
            await act(app.services.session.deleteAccount);
        }
        await app.setOnline(true);
        await screen.findByText(/Your account has been deleted/);
        await screen.findByRole('button', {name: 'Continue with e-mail'});
        await expectNothingLeft(app);
    });

    test('erases it and says so after a restart, when the server couldn’t be asked before', async () => {
        const first = await startWithServerInReach();
        const {checkDeletion} = first.server.routes;
        first.server.routes.checkDeletion = () => Promise.reject(new Refusal('UNAVAILABLE', 'Busy.'));
        await deleteUnheard(first);
        await endSessionOnServer(first);
        first.server.routes.checkDeletion = checkDeletion;
        const app = await first.restart();
        await screen.findByText(/Your account has been deleted/);
        await expectNothingLeft(app);
        expect(await app.platform.secrets.read()).toBeNull();
    });

    test('keeps it when the request never arrived, and the session ends for another reason', async () => {
        const {app} = await startWithUnsent();
        await act(() => app.services.session.deleteAccount().catch(noop));
        await endSessionOnServer(app);
        await waitFor(async () => expect(await app.platform.secrets.read()).toBeNull());
        expect(screen.queryByText(/deleted/)).toBeNull();
        expect(await storedText()).toContain('A secret');
    });

    test('erases it and says so when the session’s end is heard of before the reply', async () => {
        const app = await startWithServerInReach();
        let reply;
        app.server.routes.deleteAccount = () => new Promise(resolve => (reply = resolve));
        const deletion = app.services.session.deleteAccount();
        await waitFor(() => expect(reply).toBeDefined());
        await endSessionOnServer(app);
        await act(async () => {
            reply();
            await deletion;
        });
        await screen.findByText('Your account has been deleted.');
        await expectNothingLeft(app);
    });

    test('keeps it when the session was over, so that nothing was deleted', async () => {
        const app = await startWithServerInReach();
        app.account.accessTokens.clear();
        app.account.refreshTokens.clear();
        await act(() => app.services.session.deleteAccount().catch(noop));
        await app.setOnline(true);
        await screen.findByText(/still to send/);
        expect(await storedText()).toContain('A secret');
    });
});

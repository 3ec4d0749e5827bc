import {screen} from '@testing-library/react-native';
import {fakeChat} from '../fakeRoutes/chat';
import {fill, press, startApp} from './startApp';

export async function startWithFriend(prepare = _mara => {}) {
    const chat = fakeChat();
    const mara = chat.addFriend('Mara Okafor');
    prepare(mara);
    const app = await startApp({routes: chat.routes, platform: {openSocket: chat.sockets.openSocket}});
    app.services.offlineCopies.load();
    return {app, chat, mara};
}

export async function openThread(prepare) {
    const {app, chat, mara} = await startWithFriend(prepare);
    await app.push('People/Thread', {conversationId: mara.conversationId});
    await screen.findByLabelText('Message');
    return {app, chat, mara};
}

export async function say(text: string) {
    await fill('Message', text);
    await press('Send');
}

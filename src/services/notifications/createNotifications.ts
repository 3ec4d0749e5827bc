import {onReadersClock, type Notice} from '@sevenish/contract';
import {noop} from 'es-toolkit';
import type {PushGateway} from '../../definitions/PushGateway';
import type {Unsubscribe} from '../../definitions/System';
import type {Core} from '../createCore';
import {createUnseenNotices} from './unseenNotices';

/** Banners while the app is open, the notices that wait unseen, and the phone's side of pushes. */
export function createNotifications(core: Core) {
    const {platform, api, connection, session, socket, notices, links} = core;
    // A link is here twice while a plan and its chat both show it.
    const linksOnScreen: string[] = [];
    const unseen = createUnseenNotices(core, linksOnScreen);
    let needsRegistering = false;

    /** A banner that the notifications setting doesn't silence. */
    function warn({title, body, link}: Notice) {
        if (!linksOnScreen.includes(link)) {
            notices.banner({
                title: onReadersClock(title),
                body: onReadersClock(body),
                link,
                onPress: () => links.follow(link),
            });
        }
    }

    const show = (notice: Notice) => session.store.getState().user?.notificationsOn && warn(notice);

    async function sendToken(push: PushGateway) {
        await api.call('setPushToken', {token: await push.register(), platform: platform.settings.os});
        needsRegistering = false;
    }

    // Register even with notifications off, since this takes the push token away from the phone's previous user.
    function register() {
        if (platform.push && needsRegistering) {
            sendToken(platform.push).catch(noop);
        }
    }

    socket.on('notice', show);
    connection.watch(online => online && register());
    platform.foreground.watch(foreground => foreground && register());
    platform.push?.onMessage(({opened, link}) => opened && links.follow(link));

    return {
        warn,
        show,
        unseen,

        /** Hides the banners that lead to a link, including any on screen, and counts its notices as seen. */
        mute(link: string): Unsubscribe {
            linksOnScreen.push(link);
            unseen.markThoseOnScreen();
            if (link === notices.store.getState().banner?.link) {
                notices.dismissBanner();
            }
            return () => {
                linksOnScreen.splice(linksOnScreen.indexOf(link), 1);
            };
        },

        start() {
            needsRegistering = true;
            register();
            unseen.start();
        },

        wipe() {
            unseen.wipe();
            needsRegistering = false;
        },
    };
}

export type Notifications = ReturnType<typeof createNotifications>;

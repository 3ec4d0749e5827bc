import {randomUUID} from 'node:crypto';
import type {MailSettings, Notice, RecentNotice} from '@sevenish/contract';
import {onePage, type FakeRoutes} from './fakeServer';

export function fakeNotifications() {
    const notices: RecentNotice[] = [];
    const mail: MailSettings = {invitations: true, outcomes: true, unread: true, getsPushes: false};
    const routes: FakeRoutes = {
        listNotices: ({unseen}) => onePage(notices.filter(({seen}) => !unseen || !seen)),
        markNoticesSeen({ids}) {
            notices.filter(({id}) => ids.includes(id)).forEach(notice => (notice.seen = true));
        },
        getMailSettings: () => mail,
        updateMailSettings: choices => Object.assign(mail, choices),
    };

    function add(fields: Notice & Partial<RecentNotice>) {
        notices.unshift({
            id: randomUUID(),
            seen: false,
            shownAtLink: true,
            createdAt: new Date().toISOString(),
            ...fields,
        });
        return notices[0]!;
    }

    return {routes, mail, add};
}

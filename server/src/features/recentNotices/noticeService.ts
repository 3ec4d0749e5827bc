import {id, instant, LINK_SCHEME, type InputOf, type Page, type RecentNotice} from '@sevenish/contract';
import {pick} from 'es-toolkit';
import type {Actor, Context} from '../../platform/context';
import {readPage, type PageOrder} from '../../platform/database/paging';
import {defineLimit} from '../../platform/rateLimit';
import {markSeen, type NoticeRow} from '../notifications';
import {noticesShownTo} from './noticeQueries';

const NEWEST_FIRST: PageOrder = {direction: 'desc', columns: {createdAt: instant(), id: id()}};

const limitMarks = defineLimit({
    name: 'notices seen',
    times: 1200,
    perSeconds: 3600,
    message: 'That’s a lot of notifications. Try again in a while.',
});

function toRecentNotice(notice: NoticeRow): RecentNotice {
    const {subject, link} = notice;
    const isAboutAnotherScreen = subject.startsWith(LINK_SCHEME) && !subject.startsWith(link);
    return {...pick(notice, ['id', 'title', 'body', 'link', 'seen', 'createdAt']), shownAtLink: !isAboutAnotherScreen};
}

export async function listNotices(
    {db}: Context,
    actor: Actor,
    {unseen, ...paging}: InputOf<'listNotices'>,
): Promise<Page<RecentNotice>> {
    const notices = noticesShownTo(db, actor.id).where(unseen ? {seen: false} : {});
    const page = await readPage<NoticeRow>(notices, NEWEST_FIRST, paging);
    return {...page, items: page.items.map(toRecentNotice)};
}

export async function markNoticesSeen(
    context: Context,
    actor: Actor,
    {ids}: InputOf<'markNoticesSeen'>,
): Promise<void> {
    await limitMarks(context, actor.id);
    await markSeen(context.db, actor.id, ids);
}

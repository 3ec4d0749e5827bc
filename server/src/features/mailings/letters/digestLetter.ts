import {countOf, PEOPLE_LINK, threadLink} from '@sevenish/contract';
import {compact, sumBy} from 'es-toolkit';
import type {Context} from '../../../platform/context';
import type {UnreadThread} from '../../chat';
import type {NoticeRow} from '../../notifications';
import type {Letter, LetterRow} from './Letter';
import {openingInApp} from './noticeLetter';

const ROWS_SHOWN = 10;

function sectionOf(title: string, rows: LetterRow[]) {
    const rest = rows.length > ROWS_SHOWN && {title: `And ${rows.length - ROWS_SHOWN} more`};
    return rows.length > 0 && {title, rows: compact([...rows.slice(0, ROWS_SHOWN), rest])};
}

/** Who wrote and how much, and never what. Names stay out of the subject, since a stranger can send a request. */
export function digestLetter(context: Context, threads: UnreadThread[], requests: NoticeRow[]): Letter {
    const messageCount = sumBy(threads, ({count}) => count);
    const counts = compact([
        messageCount && countOf(messageCount, 'new message'),
        requests.length && countOf(requests.length, 'friend request'),
    ]).join(' and ');
    const threadRows = threads.map(({id, name, link, count}) => ({
        title: name,
        detail: countOf(count, 'new message'),
        url: openingInApp(context, link ?? threadLink(id)).url,
    }));
    const requestRows = requests.map(({title, body}) => ({title, detail: body}));
    return {
        link: PEOPLE_LINK,
        senderId: null,
        subject: `${counts} on Sevenish`,
        heading: 'While you were away',
        lead: `You have ${counts}.`,
        sections: compact([sectionOf('Messages', threadRows), sectionOf('Friend requests', requestRows)]),
        action: openingInApp(context, PEOPLE_LINK),
    };
}

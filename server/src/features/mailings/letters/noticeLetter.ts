import type {Context} from '../../../platform/context';
import {openPath, publicAddress} from '../../../platform/http/addresses';
import type {NoticeRow} from '../../notifications';
import type {Letter} from './Letter';

export function openingInApp(context: Context, link: string): Letter['action'] {
    return {label: 'Open in Sevenish', url: publicAddress(context, openPath(link))};
}

/** Says what the banner would have said. */
export function noticeLetter(context: Context, {title, body, link, senderIds}: NoticeRow): Letter {
    return {
        link,
        senderId: senderIds[0] ?? null,
        subject: `${title}: ${body.replace(/\.$/, '')}`,
        heading: title,
        lead: body,
        sections: [],
        action: openingInApp(context, link),
    };
}

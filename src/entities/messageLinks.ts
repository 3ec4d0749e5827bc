import {find} from 'linkifyjs';

// The link finder builds a table of every top-level domain on first use, which most threads never need.
const MAY_HOLD_A_LINK = /\S\.\S\S/;
const WEB_HOST = /^https?:\/\/(?:[^/\\?#]*@)?(?:www\.)?([^/\\?#]+)/i;

export interface MessageLink {
    start: number;
    end: number;
    address: string;
    /** Where the link really leads, ignoring anything before an @ sign. */
    host: string;
}

/** The web addresses in a message. No other scheme counts, so a stranger's text can't reach into another app. */
export function linksIn(text: string): MessageLink[] {
    const found = MAY_HOLD_A_LINK.test(text) ? find(text, 'url', {defaultProtocol: 'https'}) : [];
    return found.flatMap(({start, end, href}) => {
        const host = WEB_HOST.exec(href)?.[1];
        return host
            ? {start, end, address: href.replace(/^\w+/, scheme => scheme.toLowerCase()), host: host.toLowerCase()}
            : [];
    });
}

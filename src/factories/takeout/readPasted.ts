import {compact} from 'es-toolkit';
import {Unreadable, type Takeout} from '../../entities/takeout';
import {collect} from './collect';
import {readMapsLink} from './mapsLink';
import {isPrivate} from './privacy';
import type {RawEntry} from './rawEntry';

const BULLET = /^\s*(?:[-*•–☐✓]\s+|\d{1,4}[.)]\s+)?(?:\[[ x]?\]\s+)?/i;
const LINK = /https?:\/\/\S+/i;
const BEFORE_ADDRESS = /\t|,(?=[^,]*\d)/;

function entryOf(line: string): RawEntry {
    const link = LINK.exec(line)?.[0];
    const text = line.replace(LINK, '').trim();
    const cut = isPrivate(text) ? -1 : text.search(BEFORE_ADDRESS);
    return cut < 0 ? {name: text, link} : {name: text.slice(0, cut), address: text.slice(cut + 1), link};
}

/** One name on each line, perhaps after a bullet or before an address. */
export function readPasted(list: string, text: string): Takeout {
    const lines = compact(text.split(/[\r\n\u2028]+/).map(line => line.replace(BULLET, '').trim()));
    // Google Maps shares a place as its name, and a short link on the next line.
    const entries = lines.map(entryOf).filter(({name, link}) => name || readMapsLink(link).subject);
    if (entries.length === 0) {
        throw new Unreadable('There are no names in that. Sevenish doesn’t open links, so paste each place’s name.');
    }
    return {...collect([{list, entries}]), isListChosen: true};
}

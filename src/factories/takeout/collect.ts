import {
    countOf,
    MATCH_LIMITS,
    MAX_LIST_NAME_LENGTH,
    MAX_LIST_NOTE_LENGTH,
    plainText,
    SAVED_LIST_NAME,
    soughtBox,
    textLength,
} from '@sevenish/contract';
import {compact, sumBy, uniqBy} from 'es-toolkit';
import {isSameListName, TAKEOUT_LIMITS, Unreadable, type SavedEntry, type Takeout} from '../../entities/takeout';
import {readMapsLink} from './mapsLink';
import {isPrivate, mayBePrivate, mayNameItsAddress} from './privacy';
import type {RawEntry} from './rawEntry';

export interface RawList {
    list: string;
    entries: RawEntry[];
}

const HALF_A_CHARACTER = /[\ud800-\udfff]/gu;
const DIVIDING_LINE = /^[-—=_*~`]{3,}$/;

/** Cleans the text as the server would, so that one bad entry can't get its whole batch refused. */
function tidy(text: string, maxLength: number): string {
    const plain = plainText(text.slice(0, 4 * maxLength).replace(HALF_A_CHARACTER, ''));
    return plainText(Array.from(plain.normalize().trim()).slice(0, maxLength).join('')).trim();
}

const tidyLine = (text: string, maxLength: number) => tidy(text, maxLength).replace(/\s+/g, ' ');

/** Every entry passes through here, which decides what may be sent. */
function fitToSend(list: string, raw: RawEntry): SavedEntry | undefined {
    const link = readMapsLink(raw.link);
    const subject = tidyLine(link.subject, MATCH_LIMITS.name);
    const name = tidyLine(raw.name, MATCH_LIMITS.name) || subject;
    const address = tidyLine(raw.address ?? '', MATCH_LIMITS.address);
    const isAddress = isPrivate(name) || isPrivate(subject) || `${address},`.startsWith(`${name},`);
    // A place that Sevenish lists is public, even one that is named for its address.
    const isListed = raw.placeId !== undefined;
    if (!name || (isAddress && !isListed)) {
        return undefined;
    }
    const isDoubtful = raw.isBusiness ? mayNameItsAddress(name, address) : [name, subject, address].some(mayBePrivate);
    const position = raw.position ?? link.position;
    return {
        list,
        name,
        address: address || undefined,
        note: tidy(raw.note ?? '', MAX_LIST_NOTE_LENGTH).replaceAll('\u00a0', ' ') || undefined,
        bbox: position && soughtBox(position),
        placeId: raw.placeId,
        mayBePrivate: (isDoubtful && !isListed) || undefined,
    };
}

function requireAtMost(most: number, count: number, noun: string): void {
    if (count > most) {
        throw new Unreadable(
            `That is ${countOf(count, noun)}, and Sevenish holds ${countOf(most, noun)}. Choose fewer.`,
        );
    }
}

export function collect(sources: RawList[], otherFiles: string[] = []): Takeout {
    const lists = sources.map(({list, entries}) => ({
        list,
        entries: entries.filter(({name}) => !DIVIDING_LINE.test(name)),
    }));
    const raw = lists.flatMap(({entries}) => entries);
    requireAtMost(TAKEOUT_LIMITS.entries, raw.length, 'place');
    const names = lists.map(({list}) => tidyLine(list, MAX_LIST_NAME_LENGTH) || SAVED_LIST_NAME);
    const fit = lists.flatMap(({entries}, at) => {
        const list = names.find(name => isSameListName(name, names[at]!))!;
        return compact(entries.map(entry => fitToSend(list, entry)));
    });
    requireAtMost(TAKEOUT_LIMITS.lists, new Set(fit.map(({list}) => list)).size, 'list');
    if (fit.length === 0) {
        throw new Unreadable(
            raw.length > 0
                ? 'There are only addresses and dropped pins in that. They stay on this phone.'
                : 'There are no saved places in that. In Takeout, tick both Saved and Maps (your places).',
        );
    }
    return {
        entries: uniqBy(fit, entry => JSON.stringify(entry)),
        withheld: raw.length - fit.length,
        shortenedNotes: sumBy(raw, ({note = ''}) => Number(textLength(note) > MAX_LIST_NOTE_LENGTH)),
        otherFiles,
    };
}

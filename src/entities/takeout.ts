import {MAX_LISTED_PLACES, MAX_LISTS, type Box, type ListSummary, type PlaceMatch} from '@sevenish/contract';

export const MEGABYTE = 1_000_000;
export const TAKEOUT_LIMITS = {fileMegabytes: 50, textMegabytes: 20, entries: MAX_LISTED_PLACES, lists: MAX_LISTS};

/** A saved place, stripped of anything that must not leave the phone. */
export interface SavedEntry {
    list: string;
    name: string;
    address?: string;
    note?: string;
    bbox?: Box;
    /** Sevenish's own export says which place it is. */
    placeId?: string;
    /** "390 Social" and "12 Saddle Ridge" look alike, so it is sent only if the person says that it is a business. */
    mayBePrivate?: boolean;
}

/** What was read from some files, or from pasted text. */
export interface Takeout {
    entries: SavedEntry[];
    /** How many addresses, pins and the like were left out. */
    withheld: number;
    shortenedNotes: number;
    /** The files in a zip that were opened but held no list of places. */
    otherFiles: string[];
    /** The list's name came from the person instead of a file. */
    isListChosen?: boolean;
}

/** One list of an import. */
export interface IncomingList {
    name: string;
    /** How many of its entries may be sent. */
    size: number;
    ticked: boolean;
    /** The person's list that it would add to. */
    joins?: ListSummary;
}

export interface Finding extends PlaceMatch {
    entry: SavedEntry;
    /** The places to save. With none, the entry is kept as a name. */
    chosenIds: string[];
}

/** Drops characters that a file name or URL can't hold, so a list's name can't be mistaken for a path. */
const partsOf = (name: string) => name.toLowerCase().match(/[^\s\p{P}<>|^`]+/gu) ?? [];
const spelling = (name: string) => partsOf(name).join('');

export const csvNameOf = (listName: string) => `${partsOf(listName).join('-') || 'list'}.csv`;

/** File names lose some characters: "Want to go" is exported as want-to-go.csv. */
export const isSameListName = (one: string, other: string) => spelling(one) === spelling(other);

/** The list that an import of that name adds to, rather than making a new one. */
export function ownListNamed(lists: ListSummary[], name: string): ListSummary | undefined {
    return lists.find(list => list.mine && isSameListName(list.name, name));
}

/** An error whose message can be shown to the person. */
export class Unreadable extends Error {
    override readonly name = 'Unreadable';
}

export function tooLarge(what: string, megabytes: number): Unreadable {
    return new Unreadable(`${what} more than ${megabytes} MB. Export only Saved and Maps (your places) from Takeout.`);
}

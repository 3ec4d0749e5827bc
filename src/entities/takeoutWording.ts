import {countOf, MAX_LIST_NOTE_LENGTH, MAX_LISTED_PLACES, MAX_LISTS, type ListSummary} from '@sevenish/contract';
import {compact, sumBy, uniq} from 'es-toolkit';
import type {Finding, IncomingList, Takeout} from './takeout';

const FILES_NAMED = 5;

const sizeOf = (list: ListSummary) => list.placeCount + list.nameCount;
const countPlaces = (findings: Finding[]) => sumBy(findings, ({chosenIds}) => chosenIds.length);
const countNames = (findings: Finding[]) => findings.filter(({chosenIds}) => chosenIds.length === 0).length;

/** What was in the source, and won't be imported. */
export function describeLeftOut({withheld, shortenedNotes, otherFiles}: Takeout): string {
    const further = otherFiles.length > FILES_NAMED ? ` and ${otherFiles.length - FILES_NAMED} more` : '';
    return compact([
        withheld &&
            `${countOf(withheld, 'address or dropped pin stays', 'addresses and dropped pins stay')} on this phone.`,
        shortenedNotes &&
            `${countOf(shortenedNotes, 'note is', 'notes are')} cut to ${countOf(MAX_LIST_NOTE_LENGTH, 'character')}.`,
        otherFiles.length && `No list could be read from ${otherFiles.slice(0, FILES_NAMED).join(', ')}${further}.`,
    ]).join(' ');
}

export function describeIncoming({size, joins}: IncomingList): string {
    const others = (joins?.memberCount ?? 1) - 1;
    const joining =
        others > 0 ? `adds to the list that you share with ${countOf(others, 'friend')}` : 'adds to your list';
    return `${countOf(size, 'place')} · ${joins ? joining : 'a new, private list'}`;
}

/** Why the ticked lists exceed the limits, even if they repeat every place in the lists that they add to. */
export function describeLackOfRoom(incoming: IncomingList[], existing: ListSummary[]): string | undefined {
    const ticked = incoming.filter(list => list.ticked && list.size > 0);
    const own = existing.filter(({mine}) => mine);
    const lists = own.filter(({kind}) => kind === 'named').length + ticked.filter(({joins}) => !joins).length;
    // A shared list's entries may belong to its other members.
    const held = sumBy(own, list => (list.memberCount === 1 ? sizeOf(list) : 0));
    const places = held + sumBy(ticked, ({size, joins}) => Math.max(0, size - (joins ? sizeOf(joins) : 0)));
    return describeExcess(lists, MAX_LISTS, 'list') ?? describeExcess(places, MAX_LISTED_PLACES, 'place');
}

function describeExcess(count: number, most: number, noun: string): string | undefined {
    return count > most
        ? `You can keep ${countOf(most, noun)}, and this would be ${countOf(count - most, noun)} too many. Untick some lists.`
        : undefined;
}

/** "15 places (3 by name only)". */
export function describeChosen(findings: Finding[]): string {
    const [places, names] = [countPlaces(findings), countNames(findings)];
    const unmatched = places > 0 ? `(${names.toLocaleString('en-US')} by name only)` : 'by name only';
    return compact([countOf(places + names, 'place'), names && unmatched]).join(' ');
}

export function describeSaved(findings: Finding[], added: number): {title: string; message: string} {
    const lists = uniq(findings.map(({entry}) => entry.list));
    const where = lists.length === 1 ? `“${lists[0]}”` : 'your lists';
    if (added === 0) {
        return {title: 'Nothing new', message: `All of these were already in ${where}.`};
    }
    return added < countPlaces(findings) + countNames(findings)
        ? {title: `${countOf(added, 'new entry', 'new entries')} saved`, message: `The rest were already in ${where}.`}
        : {title: `Saved ${describeChosen(findings)}`, message: `Open ${where} from the You tab.`};
}

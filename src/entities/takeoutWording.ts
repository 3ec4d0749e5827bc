import {countOf, MAX_LIST_NOTE_LENGTH, type ListSummary} from '@sevenish/contract';
import {compact, sumBy, uniq} from 'es-toolkit';
import type {Finding, Takeout} from './takeout';

const FILES_NAMED = 5;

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

/** Notes that go into a shared list are read by others, which the person must know beforehand. */
export function describeIncoming(size: number, existing?: ListSummary): string {
    const others = (existing?.memberCount ?? 1) - 1;
    const joins = others > 0 ? `joins the list that you share with ${countOf(others, 'friend')}` : 'joins your list';
    return `${countOf(size, 'place')} · ${existing ? joins : 'a new, private list'}`;
}

/** "12 places and 3 names". */
export function describeChosen(findings: Finding[]): string {
    const [places, names] = [countPlaces(findings), countNames(findings)];
    return compact([places && countOf(places, 'place'), names && countOf(names, 'name')]).join(' and ');
}

export function describeSaved(findings: Finding[], added: number): {title: string; message: string} {
    const lists = uniq(findings.map(({entry}) => entry.list));
    const where = lists.length === 1 ? `“${lists[0]}”` : 'your lists';
    const next = countNames(findings) > 0 ? ' Open a list to look for its names in another area.' : '';
    return added > 0
        ? {title: `${describeChosen(findings)} saved`, message: `Look in ${where}, under You.${next}`}
        : {title: 'Nothing new', message: `All of these were already in ${where}.`};
}

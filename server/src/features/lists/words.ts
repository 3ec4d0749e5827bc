import {MAX_LIST_NOTE_LENGTH, Refusal, textLength} from '@sevenish/contract';
import {compact, uniq} from 'es-toolkit';
import {wordsOf} from '../../platform/text/words';
import {isOffensive, isOffensiveName} from '../moderation';
import type {EntryRow} from './tables';

type Words = Pick<EntryRow, 'name' | 'address' | 'note'>;

/** An entry's text and the columns derived from it. The filter refuses none of it, since most lists are private. */
export function wordColumns({name = null, address = null, note = ''}: Partial<Words>) {
    const label = compact([name, address]).join(' ');
    return {
        name,
        address,
        note,
        foldedWords: uniq(wordsOf(`${label} ${note}`)).join(' '),
        filtered: isOffensiveName(label) || isOffensive(note),
    };
}

type Noted = {note?: string | null};

const allNotes = (entries: Noted[]) => uniq(compact(entries.map(({note}) => note))).join('\n\n');

export const notesFit = (entries: Noted[]): boolean => textLength(allNotes(entries)) <= MAX_LIST_NOTE_LENGTH;

/** Cuts off what doesn't fit. For stored notes, check first that they fit. */
export function joinNotes(entries: Noted[]): string {
    return Array.from(allNotes(entries)).slice(0, MAX_LIST_NOTE_LENGTH).join('');
}

/** A private list may be called anything. */
export function requireShareableName(name: string): void {
    if (isOffensiveName(name)) {
        throw Refusal.ofField('name', 'Sorry, our word filter stops this name on a shared list. Try another.');
    }
}

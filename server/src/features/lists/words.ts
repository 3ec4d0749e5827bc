import {Refusal} from '@sevenish/contract';
import {compact, uniq} from 'es-toolkit';
import {wordsOf} from '../../platform/text/words';
import {isOffensive, isOffensiveName} from '../moderation';
import type {EntryRow} from './tables';

type Words = Pick<EntryRow, 'name' | 'address' | 'note'>;

/** An entry's words and what follows from them. The filter refuses none, since most are for their writer alone. */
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

export function joinNotes(notes: (string | null | undefined)[]): string {
    return uniq(compact(notes)).join('\n\n');
}

/** A private list may be called anything. */
export function requireShareableName(name: string): void {
    if (isOffensiveName(name)) {
        throw Refusal.ofField('name', 'Sorry, our word filter stops this name on a shared list. Try another.');
    }
}

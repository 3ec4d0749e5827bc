import {uniq} from 'es-toolkit';
import {foldName} from '../../../platform/text/foldName';

export interface SearchableName {
    /** Each name folded, both with and without its "and". Two spaces stand between them. */
    foldedNames: string;
    /** The same with each one's words run together. One space stands between them. */
    joinedNames: string;
}

export function searchableName(names: string[]): SearchableName {
    const written = names.flatMap(name => [name, name.replaceAll('&', ' and '), name.replace(/ and /gi, ' ')]);
    const spellings = uniq(uniq(written).map(foldName));
    return {
        foldedNames: spellings.join('  '),
        joinedNames: spellings.map(spelling => spelling.split(' ').join('')).join(' '),
    };
}

/** Its symbols, and its characters in scripts other than Latin. */
export const symbolsOf = (text: string): string[] => text.match(/[^\p{Script=Latin}\d\s]/gu) ?? [];

/** Each of those, and each run of three Latin letters or digits. */
export function piecesOf(text: string): string[] {
    const pieces = symbolsOf(text);
    for (const run of text.match(/[a-z\d]{3,}/g) ?? []) {
        for (let end = 3; end <= run.length; end++) {
            pieces.push(run.slice(end - 3, end));
        }
    }
    return uniq(pieces);
}

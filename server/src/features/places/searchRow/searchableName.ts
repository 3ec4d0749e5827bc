import {uniq} from 'es-toolkit';
import {foldName} from '../../../platform/text/foldName';

/**
 * A name as search reads it: folded, both with and without its "and", and two spaces between the spellings. The text
 * under the trigram index also has each spelling run together.
 */
export function searchableName(name: string): {foldedName: string; indexedName: string} {
    const spellings = uniq([name, name.replaceAll('&', ' and '), name.replace(/ and /gi, ' ')].map(foldName));
    const withJoined = uniq([...spellings, ...spellings.map(spelling => spelling.replaceAll(' ', ''))]);
    return {foldedName: spellings.join('  '), indexedName: ` ${withJoined.join('  ')} `};
}

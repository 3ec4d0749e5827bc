import {uniq} from 'es-toolkit';
import {foldName} from '../../../platform/text/foldName';

/**
 * A place's names as search reads them: folded, both with and without their "and", and two spaces between the
 * spellings. The text under the trigram index also has each spelling run together.
 */
export function searchableName(names: string[]): {foldedName: string; indexedName: string} {
    const written = names.flatMap(name => [name, name.replaceAll('&', ' and '), name.replace(/ and /gi, ' ')]);
    const spellings = uniq(uniq(written).map(foldName));
    const withJoined = uniq([...spellings, ...spellings.map(spelling => spelling.replaceAll(' ', ''))]);
    return {foldedName: spellings.join('  '), indexedName: ` ${withJoined.join('  ')} `};
}

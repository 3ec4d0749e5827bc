import {compact} from 'es-toolkit';
import {foldName} from '../../platform/text/foldName';
import {characterTags, cuisineTag} from '../places';
import {cuisinesNamed} from './cuisinesNamed';
import type {Filter} from './filters';

const TRIGRAM = /[a-z\d]{3}/;

// The name's spaces may be left out only from the start of a word: "innout" finds In N Out, "pho" not Chop House.
function spacingPattern(folded: string, key: string): string {
    return `(?:^| )${[...key].join(' ?')}|${folded.replaceAll(' ', ' ?')}`;
}

/** Places with the text in their name, or of the cuisine that it names. Folding leaves no wildcard to escape. */
export function nameFilter(text: string): Filter {
    const folded = foldName(text);
    const key = folded.replaceAll(' ', '');
    const characters = characterTags(folded || text);
    const namedCuisines = cuisinesNamed(text).map(cuisineTag);
    const lookups = compact([
        TRIGRAM.test(key) && 'indexed_name like :keyPattern',
        characters.length > 0 && 'tags @> :characters',
    ]);
    const exactTest = folded
        ? `strpos(indexed_name, :key) > 0 and (strpos(folded_name, :folded) > 0 or folded_name ~ :spacing)`
        : `strpos(card::json ->> 'name', :text) > 0`;
    const inName = [...lookups, exactTest].join(' and ');
    return {
        sql: namedCuisines.length > 0 ? `(tags && :namedCuisines or ${inName})` : inName,
        values: {
            text,
            folded,
            key,
            keyPattern: `%${key}%`,
            spacing: spacingPattern(folded, key),
            characters,
            namedCuisines,
        },
        indexed: lookups.length > 0 ? 'rare' : undefined,
    };
}

import {PLACE_KINDS, PLACE_LIMITS, textLength, type PlaceKind} from '@sevenish/contract';
import {uniqBy} from 'es-toolkit';
import {nameKey} from '../../../platform/text/foldName';
import type {Tags} from '../sourceRecord';
import {tidy} from './tidy';

const MOST_OTHER_NAMES = 20;
const NAME_TAGS = ['name:en', 'alt_name', 'short_name', 'official_name', 'int_name', 'loc_name', 'old_name', 'brand'];
// A language's code, unlike the rest of name:etymology or brand:wikidata.
const IN_A_LANGUAGE = /^((alt_|short_|official_|old_)?name|brand):[a-z]{2,3}([-_][A-Za-z]+)*$/;
const NOT_A_NAME = /^(yes|no|none|n\/a|-)?$/i;

const KIND_BY_KEY = new Map(PLACE_KINDS.flatMap(kind => [kind, nameKey(kind)].map(key => [key, kind])));

/** What else a place is or was called, in any language, and its brand. */
export function readOtherNames(tags: Tags, name: string): string[] {
    const given = [...NAME_TAGS, ...Object.keys(tags).filter(key => IN_A_LANGUAGE.test(key))]
        .flatMap(key => tags[key]?.split(';').map(tidy) ?? [])
        .filter(other => other !== name && !NOT_A_NAME.test(other) && textLength(other) <= PLACE_LIMITS.name);
    return given.length === 0 ? [] : uniqBy([name, ...given], nameKey).slice(1, MOST_OTHER_NAMES + 1);
}

export function readKind({amenity, kind = ''}: Tags): PlaceKind | null {
    const kinds = (amenity ?? kind).split(';').map(value => KIND_BY_KEY.get(value) ?? KIND_BY_KEY.get(nameKey(value)));
    return kinds.find(Boolean) ?? null;
}

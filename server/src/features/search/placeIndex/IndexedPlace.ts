import {ratingScore, type Point, type Schedule} from '@sevenish/contract';
import type {StoredCard} from '../../places';
import type {PlaceSource} from './indexQueries';
import {searchableName, type SearchableName} from './searchableName';
import {searchableWords, type SearchableWords} from './searchableWords';
import {tagsOf} from './tags';

/** All that a search tests and returns of one live place. */
export interface IndexedPlace extends Point, StoredCard, SearchableName, SearchableWords {
    id: string;
    name: string;
    featured: boolean;
    closedForGood: boolean;
    ratingAvg: number;
    score: number;
    tags: string[];
    /** Its schedule, once a search has needed it. */
    hours: Schedule | undefined;
}

export function toIndexedPlace(source: PlaceSource): IndexedPlace {
    const {id, name, lat, lng, featured, closedForGood, ratingAvg, card, schedule} = source;
    const {foldedNames, joinedNames} = searchableName([name, ...source.otherNames]);
    const {words, leads} = searchableWords(source);
    const [score, tags] = [ratingScore(source), tagsOf(source)];
    // One literal, because spreading would make each of these many objects larger and slower to read.
    return {
        lat,
        lng,
        id,
        name,
        featured,
        closedForGood,
        ratingAvg,
        score,
        tags,
        words,
        leads,
        foldedNames,
        joinedNames,
        card,
        schedule,
        hours: undefined,
    };
}

import {MATCH_LIMITS, type Box, type Point, type SoughtPlace} from '@sevenish/contract';
import {compact, keyBy, sortBy, sumBy, uniq} from 'es-toolkit';
import type {Context} from '../../platform/context';
import {runOnReplica} from '../../platform/database/replica';
import {wordsOf} from '../../platform/text/words';
import type {PlaceRow} from '../places';
import {passing, type Filter, type PlaceIndex} from '../search';

// A name that more places in one city share is a word such as "pizza".
const MOST_BRANCHES = 750;
const MOST_TESTED = 3_000;

const CANDIDATES = `
    select id, name, to_json(other_names) as other_names, address, lat, lng, exists (
        select from restaurants as other
        where other.folded_name = place.folded_name and other.id <> place.id and other.status = 'live'
    ) as has_namesake
    from restaurants as place where id = any(:ids)`;

export interface Candidate extends Pick<PlaceRow, 'id' | 'name' | 'otherNames' | 'address'>, Point {
    /** Another live place has its name, in any city. */
    hasNamesake: boolean;
}

export interface Inquiry extends SoughtPlace {
    box: Box;
    /** To be tried in turn. */
    filters: Filter[];
}

/** The order brings the branch at the right address, and then the shortest names, within the limit. */
async function likeliestIds(index: PlaceIndex, {name, address, box}: Inquiry, filter: Filter): Promise<string[]> {
    const written = new Set(wordsOf(`${name} ${address ?? ''}`));
    const candidates = index.lookUp(box, filter.among!).slice(0, MOST_TESTED);
    const places = await passing(candidates, filter, MOST_BRANCHES);
    const weighed = places.map(({id, words, foldedNames}) => ({
        id,
        unlike: -sumBy(words, word => Number(written.has(word))),
        length: foldedNames.length,
    }));
    return sortBy(weighed, ['unlike', 'length', 'id'])
        .slice(0, MATCH_LIMITS.places)
        .map(({id}) => id);
}

/** The live places that are worth comparing with each inquiry, by its filter for that attempt. */
export async function findCandidates(
    context: Context,
    index: PlaceIndex,
    inquiries: Inquiry[],
    attempt: number,
): Promise<Candidate[][]> {
    const found = [];
    for (const inquiry of inquiries) {
        found.push(await likeliestIds(index, inquiry, inquiry.filters[attempt]!));
    }
    const rows = await runOnReplica<Candidate>(context, CANDIDATES, {ids: uniq(found.flat())});
    const byId = keyBy(rows, row => row.id);
    return found.map(ids => compact(ids.map(id => byId[id])));
}

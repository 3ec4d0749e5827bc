import {MATCH_LIMITS, type Box, type Point, type SoughtPlace} from '@sevenish/contract';
import type {Context} from '../../platform/context';
import {runOnReplica} from '../../platform/database/replica';
import {anyOf} from '../../platform/database/tsquery';
import {nameKey} from '../../platform/text/foldName';
import {wordsOf} from '../../platform/text/words';
import {cellsCovering, wholeWord, type PlaceRow} from '../places';
import {KEYS} from '../search';
import type {NameKeys} from './nameKeys';

const MOST_RANKED_WORDS = 12;
// A name that more places in one city share is a word such as "pizza".
const MOST_BRANCHES = 750;

// The order brings the branch at the right address, and then the shortest names, within the limit.
const CANDIDATES = `
    select sought.at, place.* from json_to_recordset(:sought::json) as sought (
        at int, cover int[], box float8[], keys tsquery, "everyWord" tsquery, "leadsWithOne" tsquery,
        "leadsWithTwo" tsquery, spelling text, ranked tsquery
    ), lateral (
        select id from (
            select id, words, folded_name from search_rows
            where cells && cover and ${KEYS} @@ keys and lat between box[2] and box[4]
                and (lng >= box[1])::int + (lng <= box[3])::int + (box[1] > box[3])::int >= 2
                and (
                    strpos(indexed_name, spelling) > 0 or words @@ "leadsWithTwo"
                    or word_keys @@ "everyWord" and words @@ "leadsWithOne"
                )
            limit ${MOST_BRANCHES}
        ) as named
        order by ts_rank(words, ranked) desc, length(folded_name), id limit ${MATCH_LIMITS.places}
    ) as found, lateral (
        select id, name, other_names, address, lat, lng, exists (
            select from restaurants as other
            where other.folded_name = restaurants.folded_name and other.id <> found.id and other.status = 'live'
        ) as has_namesake
        from restaurants where id = found.id offset 0
    ) as place`;

export interface Candidate extends Pick<PlaceRow, 'id' | 'name' | 'otherNames' | 'address'>, Point {
    /** Another live place has its name, in any city. */
    hasNamesake: boolean;
}

export interface Inquiry extends SoughtPlace {
    box: Box;
    keys: NameKeys;
}

/** The live places that are worth comparing with each inquiry, in one statement. */
export async function findCandidates(
    context: Context,
    inquiries: Inquiry[],
    reach: 'narrow' | 'wide',
): Promise<Candidate[][]> {
    const sought = inquiries.map(({name, address, box, keys}, at) => ({
        ...keys,
        at,
        box,
        cover: cellsCovering(box),
        keys: keys[reach],
        spelling: ` ${nameKey(name)} `,
        ranked: anyOf(
            wordsOf(`${name} ${address ?? ''}`)
                .slice(0, MOST_RANKED_WORDS)
                .map(wholeWord),
        ),
    }));
    const rows = await runOnReplica<Candidate & {at: number}>(context, CANDIDATES, {sought: JSON.stringify(sought)});
    const found = inquiries.map((): Candidate[] => []);
    rows.forEach(row => found[row.at]!.push(row));
    return found;
}

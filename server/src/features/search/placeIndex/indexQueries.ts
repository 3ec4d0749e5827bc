import type {Context} from '../../../platform/context';
import {asFields, runPrepared} from '../../../platform/database/preparedReads';
import type {PlaceRow, StoredCard} from '../../places';

export type PlaceSource = StoredCard &
    Pick<PlaceRow, 'id' | 'name' | 'otherNames' | 'lat' | 'lng' | 'address' | 'neighbourhood' | 'kind' | 'cuisines'> &
    Pick<PlaceRow, 'amenities' | 'lacks' | 'priceLevel' | 'dinersPrice' | 'ratingAvg' | 'ratingCount'> &
    Pick<PlaceRow, 'featured' | 'closedForGood'>;

// A snapshot saw every transaction but those from its xmax on and those that were then running. A restored backup can
// hold numbers that this server has yet to give out, and the upper bound leaves those alone.
const CHANGES = `
    select pg_current_snapshot() as snapshot, json_agg(id order by changed_by) as ids from (
        select * from search_changes
        where changed_by >= pg_snapshot_xmax(:since) and changed_by < pg_snapshot_xmax(pg_current_snapshot())
        union all
        select * from search_changes where changed_by = any(array(select pg_snapshot_xip(:since)))
    ) as changed`;

// The driver reads JSON several times faster than arrays.
const SOURCES = `
    select ${asFields('place', ['id', 'name', 'lat', 'lng', 'address', 'neighbourhood', 'kind', 'featured'])},
        ${asFields('place', ['priceLevel', 'dinersPrice', 'ratingAvg', 'ratingCount', 'closedForGood'])},
        to_json(other_names) as "otherNames", to_json(cuisines) as cuisines, to_json(amenities) as amenities,
        to_json(lacks) as lacks, card, schedule
    from restaurants as place, lateral (select card, schedule from search_rows where id = place.id offset 0) as listed
    where id = any(:ids)`;

/** The places that changed since an earlier snapshot, the latest last, and the snapshot to ask with next time. */
export async function readChanges(context: Context, since?: string): Promise<{snapshot: string; ids: string[]}> {
    const [row] = await runPrepared<{snapshot: string; ids: string[] | null}>(context, CHANGES, {since});
    return {snapshot: row!.snapshot, ids: row!.ids ?? []};
}

export function liveIds({db}: Context): Promise<string[]> {
    return db('searchRows').pluck('id');
}

/** Those of these places that are live. */
export function readSources(context: Context, ids: string[]): Promise<PlaceSource[]> {
    return runPrepared(context, SOURCES, {ids});
}

import {MATCH_LIMITS, type PlaceMatch} from '@sevenish/contract';
import {pick} from 'es-toolkit';
import type {Finding, SavedEntry} from '../../entities/takeout';
import type {Api} from '../api/createApi';
import {inBatches, type Run} from './batches';

/** Only a sure match starts out chosen. */
function findingOf(entry: SavedEntry, found: PlaceMatch): Finding {
    const exported = found.places.find(({id}) => id === entry.placeId);
    const {match, places}: PlaceMatch = exported ? {match: 'sure', places: [exported]} : found;
    return {entry, match, places, chosenIds: match === 'sure' ? places.map(({id}) => id) : []};
}

export async function findMatches(api: Api, area: string, entries: SavedEntry[], run: Run): Promise<Finding[]> {
    const sought = entries.map(entry => [pick(entry, ['name', 'address', 'bbox'])]);
    const findings: Finding[] = [];
    for (const items of inBatches(sought, MATCH_LIMITS.items)) {
        const reply = await api.call('matchPlaces', {area, items}, {signal: run.signal});
        reply.items.forEach(found => findings.push(findingOf(entries[findings.length]!, found)));
        run.onProgress(findings.length / entries.length);
    }
    return findings;
}

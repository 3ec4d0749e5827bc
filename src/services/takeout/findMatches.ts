import {MATCH_LIMITS} from '@sevenish/contract';
import {pick} from 'es-toolkit';
import type {Finding, SavedEntry} from '../../entities/takeout';
import type {Api} from '../api/createApi';
import {inBatches, type Run} from './batches';

/** Only a sure match starts out chosen. */
export async function findMatches(api: Api, area: string, entries: SavedEntry[], run: Run): Promise<Finding[]> {
    const sought = entries.map(entry => pick(entry, ['name', 'address', 'bbox']));
    const findings: Finding[] = [];
    for (const items of inBatches(sought, MATCH_LIMITS.items)) {
        const reply = await api.call('matchPlaces', {area, items}, {signal: run.signal});
        for (const {match, places} of reply.items) {
            const chosenIds = match === 'sure' ? places.map(place => place.id) : [];
            findings.push({entry: entries[findings.length]!, match, places, chosenIds});
        }
        run.onProgress(findings.length / entries.length);
    }
    return findings;
}

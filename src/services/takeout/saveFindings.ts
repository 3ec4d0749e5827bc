import {MAX_ENTRIES_AT_ONCE, type ImportedEntry} from '@sevenish/contract';
import {groupBy, uniq} from 'es-toolkit';
import {ownListNamed, type Finding} from '../../entities/takeout';
import type {Api} from '../api/createApi';
import {inBatches, type Run} from './batches';

/** A place is sent with its name and address too, which the server uses to recognise an entry. */
function itemsOf({entry: {name, address, note}, chosenIds}: Finding): ImportedEntry[] {
    const item = {name, address, note};
    return chosenIds.length > 0 ? chosenIds.map(restaurantId => ({...item, restaurantId})) : [item];
}

/** Entries with the same name go in one request. Sent later, they would count as duplicates and lose their notes. */
function byName(items: ImportedEntry[]): ImportedEntry[][] {
    return Object.values(groupBy(items, ({name, address}) => JSON.stringify([name, address]).toLowerCase()));
}

/**
 * Saves each finding in the person's list of its name, or all of them in `listId`, and gives how many were new. It
 * can be run again after any failure.
 */
export async function saveFindings(api: Api, findings: Finding[], run: Run, listId?: string): Promise<number> {
    const options = {signal: run.signal};
    const lists = listId ? [] : (await api.call('listLists', {}, options)).items;
    let [done, added] = [0, 0];
    for (const name of uniq(findings.map(({entry}) => entry.list))) {
        const inList = findings.filter(({entry}) => entry.list === name);
        const id = listId ?? (ownListNamed(lists, name) ?? (await api.call('createList', {name}, options))).id;
        for (const items of inBatches(byName(inList.flatMap(itemsOf)), MAX_ENTRIES_AT_ONCE)) {
            const reply = await api.call('addListEntries', {id, items}, options);
            added += reply.added + reply.resolved;
            done += items.length;
            run.onProgress(Math.min(1, done / findings.length));
        }
    }
    return added;
}

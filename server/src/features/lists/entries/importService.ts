import {countOf, type InputOf, type OutputOf} from '@sevenish/contract';
import {compact, pick} from 'es-toolkit';
import type {Actor, Context} from '../../../platform/context';
import {insertRows, updateRows} from '../../../platform/database/bulkRows';
import {withCurrentIds} from '../../../platform/movedIds';
import {changeList} from '../changeList';
import {countImport} from '../limits';
import {recount} from '../listQueries';
import {wordColumns} from '../words';
import {finishAdding} from './entryService';
import {importKey, importSteps} from './importRules';

export async function addListEntries(
    context: Context,
    actor: Actor,
    {id: listId, items: sent}: InputOf<'addListEntries'>,
): Promise<OutputOf<'addListEntries'>> {
    await countImport(context, actor.id);
    const given = sent.map(item => withCurrentIds(context, item));
    return changeList(context, actor, {id: listId}, async change => {
        const {trx} = change;
        const givenIds = compact(given.map(item => item.restaurantId));
        const liveIds = await trx('searchRows').whereIn('id', givenIds).pluck('id');
        const items = given.map(item => ({...item, restaurantId: liveIds.find(id => id === item.restaurantId)}));
        const stored = await trx('listEntries')
            .where({listId})
            .whereRaw('(restaurant_id = any(?) or exists (select from unnest(import_keys) key where key = any(?)))', [
                liveIds,
                items.map(importKey),
            ]);

        const {added, changed, resolvedIds, replacements} = importSteps(items, stored, actor.id);
        const signature = {listId, addedBy: actor.id, addedAt: context.clock.now()};
        await trx('listEntries').whereIn('id', resolvedIds).delete();
        await updateRows(
            trx,
            'listEntries',
            changed.map(entry => ({...pick(entry, ['id', 'importKeys', 'hidden']), ...wordColumns(entry)})),
        );
        await insertRows(
            trx,
            'listEntries',
            added.map(entry => ({...entry, ...wordColumns(entry), ...signature})),
        );
        await (added.length > 0 ? finishAdding(change, countOf(added.length, 'place')) : recount(trx, [listId]));

        const counts = {added: added.length - replacements, resolved: resolvedIds.length};
        return {...counts, skipped: items.length - counts.added - counts.resolved};
    });
}

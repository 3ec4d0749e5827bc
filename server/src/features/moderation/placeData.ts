import type {Knex} from 'knex';
import type {PlaceData} from '../../platform/feature';

/** Someone who reported both listings keeps one report. */
async function joinGroups(trx: Knex.Transaction, keptId: string, goneId: string): Promise<void> {
    await trx('reports')
        .where({groupId: goneId})
        .whereNotExists(
            trx('reports as kept').where({groupId: keptId}).whereRaw('kept.reporter_id = reports.reporter_id'),
        )
        .update({groupId: keptId});
    await trx('reportGroups').where({id: goneId}).delete();
}

export const placeData: PlaceData = {
    tables: ['reports', 'moderation_log'],
    async merge(_context, trx, {keptId, goneId}) {
        const groupsOn = (targetId: string) => trx('reportGroups').where({targetType: 'place', targetId});
        for (const {id, kind} of await groupsOn(goneId).where({state: 'open'}).forUpdate()) {
            const twin = await groupsOn(keptId).where({state: 'open', kind}).forUpdate().first();
            if (twin) {
                await joinGroups(trx, twin.id, id);
            }
        }
        await groupsOn(goneId).update({targetId: keptId, targetHidden: false});
        await trx('reports').where({restaurantId: goneId}).update({restaurantId: keptId});
        await trx('moderationLog').where({restaurantId: goneId}).update({restaurantId: keptId});
    },
};

import {groupBy, union} from 'es-toolkit';
import type {Knex} from 'knex';
import type {PlaceData} from '../../platform/feature';
import {requireLivePlace} from '../places';
import {changeEntries} from './listQueries';
import type {EntryRow} from './tables';
import {joinNotes, notesFit, wordColumns} from './words';

/** Merges two entries of a list. A note that can't be joined is kept as an entry with the place's name. */
async function joinEntries(trx: Knex, [first, second]: EntryRow[], placeName: string): Promise<void> {
    const [stays, goes] = first!.note || !second!.note ? [first!, second!] : [second!, first!];
    const entry = ({id}: EntryRow) => trx('listEntries').where({id});
    if (goes.note && (goes.addedBy !== stays.addedBy || !notesFit([stays, goes]))) {
        await entry(goes).update({restaurantId: null, takenDown: false, ...wordColumns({...goes, name: placeName})});
        return;
    }
    await entry(goes).delete();
    await entry(stays).update({
        ...wordColumns({note: joinNotes([stays, goes])}),
        hidden: stays.hidden || (goes.hidden && Boolean(goes.note)),
        importKeys: union(stays.importKeys ?? [], goes.importKeys ?? []),
    });
}

export const placeData: PlaceData = {
    tables: ['list_entries'],
    async merge(_context, trx, {keptId, goneId}) {
        const moving = () => trx('listEntries').where({restaurantId: goneId});
        await changeEntries(trx, moving(), async () => {
            const {name} = await requireLivePlace(trx, keptId);
            const entries = await trx('listEntries')
                .whereIn('restaurantId', [keptId, goneId])
                .whereIn('listId', moving().select('listId'))
                .orderBy('addedAt');
            for (const inOneList of Object.values(groupBy(entries, entry => entry.listId))) {
                if (inOneList.length > 1) {
                    await joinEntries(trx, inOneList, name);
                }
            }
            await moving().update({restaurantId: keptId, takenDown: false});
        });
    },
};

import {id, type Page, type Paging} from '@sevenish/contract';
import {string} from 'yup';
import type {Context} from '../../../platform/context';
import {readPage} from '../../../platform/database/paging';
import type {ConsoleActor} from '../../moderation';
import {ownedBy, type Owner} from '../permissions';
import {requirePlaceWithHours, type PlaceWithHours} from '../placeQueries';
import type {PlaceRow} from '../tables';
import {updatePlace} from './editQueries';
import {beginEdit, checkOwnersChanges, withCheckDate, type PlaceEdit} from './editRules';

export function listOwnPlaces({db}: Context, {userId}: ConsoleActor, paging: Paging): Promise<Page<PlaceRow>> {
    // Not `where`, which would match every unclaimed place for a moderator who has no account.
    const places = db('restaurants').whereRaw('owner_user_id = ?', [userId]);
    return readPage<PlaceRow>(places, {direction: 'asc', columns: {name: string(), id: id()}}, paging);
}

export async function getOwnPlace({db}: Context, owner: Owner, placeId: string): Promise<PlaceWithHours> {
    return ownedBy(owner, await requirePlaceWithHours(db, placeId));
}

export function editOwnPlace(context: Context, owner: Owner, placeId: string, edit: PlaceEdit): Promise<void> {
    return context.db.transaction(async trx => {
        const before = ownedBy(owner, await beginEdit(trx, placeId, edit));
        checkOwnersChanges(before, edit.changes);
        await updatePlace(context, trx, placeId, withCheckDate(context, before, edit.changes));
    });
}

import type {MyRating, Page, Paging} from '@sevenish/contract';
import type {Actor, Context} from '../../platform/context';
import {readPage} from '../../platform/database/paging';
import {allSignedRatings, LATEST_FIRST, toRating, type SignedRow} from './signedRatingQueries';

const PLACE = `(select json_build_object('id', id, 'name', name, 'listed', status = 'live')
    from restaurants where id = r.restaurant_id) as place`;

export async function listMyRatings({db}: Context, actor: Actor, paging: Paging): Promise<Page<MyRating>> {
    const mine = allSignedRatings(db, actor.id).where({userId: actor.id}).select(db.raw(PLACE));
    const page = await readPage<SignedRow & Pick<MyRating, 'place'>>(mine, LATEST_FIRST, paging);
    return {...page, items: page.items.map(row => ({...toRating(row), place: row.place}))};
}

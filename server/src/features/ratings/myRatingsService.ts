import type {MyRating, Page, Paging} from '@sevenish/contract';
import type {Actor, Context} from '../../platform/context';
import {readPageBySql} from '../../platform/database/paging';
import {runPrepared} from '../../platform/database/preparedReads';
import {LATEST_FIRST, selectSignedRatings, toRating, type SignedRow} from './signedRatingQueries';

const PLACE = `(select json_build_object('id', id, 'name', name, 'listed', status = 'live')
    from restaurants where id = r.restaurant_id) as place`;

const OWN_RATINGS = selectSignedRatings('r.user_id = :viewerId', PLACE);

export async function listMyRatings(context: Context, actor: Actor, paging: Paging): Promise<Page<MyRating>> {
    const {items, nextCursor} = await readPageBySql<SignedRow & Pick<MyRating, 'place'>>(
        (page, values) => runPrepared(context, `${OWN_RATINGS} ${page}`, {viewerId: actor.id, ...values}),
        LATEST_FIRST,
        paging,
    );
    return {items: items.map(row => ({place: row.place, ...toRating(row)})), nextCursor};
}

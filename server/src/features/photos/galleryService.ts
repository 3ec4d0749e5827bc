import {choice, id, instant, PAGE_SIZE, tierAllows, type InputOf, type Page, type Photo} from '@sevenish/contract';
import type {Actor, Context} from '../../platform/context';
import {readPage} from '../../platform/database/paging';
import {blockExists} from '../friends';
import {requireLivePlace} from '../places';
import {namedPhotos, toPhoto, type NamedPhotoRow} from './photoQueries';

/** The viewer's own pending photos, then the place's, then the newest from diners. */
export async function listPlacePhotos(
    context: Context,
    actor: Actor,
    {id: restaurantId, ...paging}: InputOf<'listPlacePhotos'>,
): Promise<Page<Photo>> {
    const {db} = context;
    const {tier} = await requireLivePlace(db, restaurantId);
    const photos = (state: string) => namedPhotos(db).where({'p.restaurantId': restaurantId, 'p.state': state});
    const shown = photos('approved')
        .where(tierAllows(tier, 'headerPhotos') ? {} : {'p.source': 'community'})
        .whereRaw(`(p.source = 'owner' or not ${blockExists('?', 'p.uploader_id')})`, [actor.id]);
    const page = await readPage<NamedPhotoRow>(
        shown,
        {
            direction: 'desc',
            columns: {'p.source': choice(['owner', 'community']), 'p.approvedAt': instant(), 'p.id': id()},
        },
        paging,
    );
    // Read second, so that a photo approved between the two statements is not listed twice.
    const pending: NamedPhotoRow[] = paging.cursor
        ? []
        : await photos('pending').where('p.uploaderId', actor.id).orderBy('p.createdAt', 'desc').limit(PAGE_SIZE.usual);
    return {...page, items: [...pending, ...page.items].map(row => toPhoto(context, row))};
}

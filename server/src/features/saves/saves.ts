import {id, instant, MAX_SAVED_PLACES, Refusal, type InputOf, type Paging} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../context';
import {isoText} from '../../database/isoText';
import {readPage} from '../../database/paging';
import type {JsonText} from '../../http/endpoints';
import {defineLimit} from '../../runtime/rateLimit';
import {requireLiveRestaurant} from '../restaurants/restaurants';
import {cardJson, cardPage, type StoredCard} from '../search/cards';
import {searchPool} from '../search/searchPool';

const LAST_SAVED_FIRST = {direction: 'desc', columns: {'savedPlaces.savedAt': instant(), restaurantId: id()}} as const;

const countChange = defineLimit({
    name: 'saves',
    times: 1000,
    perSeconds: 3600,
    message: 'You’ve changed your saved places a lot. Please try again in an hour.',
});

/** Only live places have a search row, so one that is taken down drops off the list until it returns. */
export function savedBy(db: Knex, userId: string): Knex.QueryBuilder {
    return db('savedPlaces').join('searchRows', 'searchRows.id', 'restaurantId').where({userId});
}

export async function savePlace(context: Context, actor: Actor, {restaurantId}: InputOf<'savePlace'>): Promise<void> {
    await countChange(context, actor.id);
    await requireLiveRestaurant(context.db, restaurantId);
    await context.db.transaction(async trx => {
        // One person's saves take turns, or two at once could both take the last free spot.
        await trx('users').where({id: actor.id}).forNoKeyUpdate().select('id');
        await trx('savedPlaces')
            .insert({userId: actor.id, restaurantId, savedAt: context.clock.now()})
            .onConflict()
            .ignore();
        const [{count}] = await savedBy(trx, actor.id).count();
        if (count > MAX_SAVED_PLACES) {
            throw new Refusal('CONFLICT', `You can save up to ${MAX_SAVED_PLACES} places. Remove one to make room.`);
        }
    });
}

export async function unsavePlace(
    context: Context,
    actor: Actor,
    {restaurantId}: InputOf<'unsavePlace'>,
): Promise<void> {
    await countChange(context, actor.id);
    await context.db('savedPlaces').where({userId: actor.id, restaurantId}).delete();
}

export async function listSavedPlaces(context: Context, actor: Actor, paging: Paging): Promise<JsonText> {
    const db = searchPool(context);
    const saved = savedBy(db, actor.id)
        .select(db.raw(`card, schedule, restaurant_id as "restaurantId", ${isoText('saved_at')} as "savedAt"`))
        .options({name: paging.cursor ? 'more saved places' : 'first saved places'});
    const {items, nextCursor} = await readPage<StoredCard>(saved, LAST_SAVED_FIRST, paging);
    const now = context.clock.now();
    const cards = items.map(card => cardJson(card, now));
    return cardPage(cards, {nextCursor});
}

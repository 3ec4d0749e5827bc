import {id, instant, MAX_SAVED_PLACES, Refusal, type InputOf, type Paging} from '@sevenish/contract';
import type {Knex} from 'knex';
import {object} from 'yup';
import type {Actor, Context} from '../../platform/context';
import {isoText} from '../../platform/database/isoText';
import {readPageWith} from '../../platform/database/paging';
import {runPrepared} from '../../platform/database/preparedReads';
import type {JsonText} from '../../platform/http/endpoints';
import {defineLimit} from '../../platform/rateLimit';
import {lockUsers} from '../accounts';
import {cardPage, requireLivePlace, type StoredCard} from '../places';

const positionSchema = object({savedAt: instant().required(), id: id().required()});
const TOP = {savedAt: 'infinity', id: '00000000-0000-0000-0000-000000000000'};

// Only live places have a search row, so one that is taken down drops off the list until it returns.
const LIVE_SAVES = 'saved_places join search_rows on search_rows.id = restaurant_id';
const LAST_SAVED_FIRST = 'order by saved_at desc, restaurant_id desc';

// Only the page's last row gives its position: on every row, that would be a tenth of a full list's cost.
const SAVED_CARDS = `
    select card, schedule, case row_number() over (${LAST_SAVED_FIRST} rows current row)
        when :count - 1 then json_build_object('savedAt', ${isoText('saved_at')}, 'id', id) end as position
    from ${LIVE_SAVES}
    where user_id = :userId and (saved_at, restaurant_id) < (:savedAt, :id)
    ${LAST_SAVED_FIRST} limit :count`;

const countChange = defineLimit({
    name: 'saves',
    times: 1000,
    perSeconds: 3600,
    message: 'You’ve changed your saved places a lot. Please try again in an hour.',
});

export function savedBy(db: Knex, userId: string): Knex.QueryBuilder {
    return db.fromRaw(LIVE_SAVES).where({userId});
}

export async function savePlace(context: Context, actor: Actor, {restaurantId}: InputOf<'savePlace'>): Promise<void> {
    await countChange(context, actor.id);
    await requireLivePlace(context.db, restaurantId);
    await context.db.transaction(async trx => {
        // One person's saves take turns, or two at once could both take the last free spot.
        await lockUsers(trx, [actor.id]);
        await trx('savedPlaces')
            .insert({userId: actor.id, restaurantId, savedAt: context.clock.now()})
            .onConflict()
            .ignore();
        const saved = await savedBy(trx, actor.id).count().first<{count: number}>();
        if (saved.count > MAX_SAVED_PLACES) {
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
    const read = (after = TOP, count: number) =>
        runPrepared<StoredCard & {position: object}>(context, SAVED_CARDS, {...after, userId: actor.id, count});
    const page = await readPageWith(read, {schema: positionSchema, of: row => row.position}, paging);
    return cardPage(page, context.clock.now());
}

/** The last saved first, and with any that are not live. */
export function savedPlaceIds(db: Knex, userId: string): Promise<string[]> {
    return db('savedPlaces').where({userId}).orderBy('savedAt', 'desc').pluck('restaurant_id');
}

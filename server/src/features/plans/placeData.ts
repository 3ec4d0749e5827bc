import type {PlaceData} from '../../platform/feature';
import {reviewPlansLater} from './places/reviewService';

// Where a plan has both places, a person's vote for the kept one stands, as does its closed tally unless the other won.
const MOVES = [
    `insert into plan_places (plan_id, restaurant_id, position, suggested_by, trouble) overriding system value
    select plan_id, :keptId, position, suggested_by, trouble from plan_places where restaurant_id = :goneId
    on conflict do nothing`,

    `insert into plan_votes (voter_id, plan_id, restaurant_id, vote, reason)
    select voter_id, plan_id, :keptId, vote, reason from plan_votes join plan_places using (plan_id, restaurant_id)
    where restaurant_id = :goneId on conflict do nothing`,

    `update plans
    set final_count = jsonb_set(final_count, array['tallies', :keptId], final_count #> array['tallies', :goneId])
    where id = any(:planIds) and final_count #> array['tallies', :goneId] is not null
        and (winner_id = :goneId or final_count #> array['tallies', :keptId] is null)`,

    `update plans set final_count = final_count || jsonb_build_object('passedOverId', cast(:keptId as text))
    where id = any(:planIds) and final_count ->> 'passedOverId' = :goneId`,

    'update plans set winner_id = :keptId where winner_id = :goneId',

    'delete from plan_places where restaurant_id = :goneId',
];

export const placeData: PlaceData = {
    tables: ['plans', 'plan_places'],

    async merge(_context, trx, {keptId, goneId}) {
        const planIds = await trx('plans')
            .whereIn('id', trx('planPlaces').where({restaurantId: goneId}).select('planId'))
            .orderBy('id')
            .forUpdate()
            .pluck('id');
        if (planIds.length > 0) {
            for (const statement of MOVES) {
                await trx.raw(statement, {keptId, goneId, planIds});
            }
            await reviewPlansLater(trx, [keptId]);
        }
    },
};

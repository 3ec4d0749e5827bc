import type {InputOf, RatingSummary} from '@sevenish/contract';
import {pick} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../platform/context';
import {defineLimit} from '../../platform/rateLimit';
import {checkReplacement} from '../../platform/replacing';
import {holdForReview, isOffensive, withdrawHold} from '../moderation';
import {requireLivePlace} from '../places';
import {changeRatings} from './ratingQueries';
import {getRatingSummary} from './readingService';
import {copyOfRating} from './reportTarget';
import type {RatingRow} from './tables';

const countChange = defineLimit({
    name: 'ratings',
    times: 120,
    perSeconds: 3600,
    message: 'You’ve rated a lot of places. Please try again in an hour.',
});

/** Neither an edit nor removing it and rating afresh may undo a moderator's decision on a rating. */
async function wasTakenDown(
    trx: Knex.Transaction,
    restaurantId: string,
    userId: string,
    present?: RatingRow,
): Promise<boolean> {
    if (present && !present.held) {
        return present.hidden;
    }
    const decision = await trx('reports')
        .join('reportGroups as g', 'g.id', 'groupId')
        .where({authorId: userId, restaurantId, targetType: 'rating', targetHidden: true})
        .first<{id: string} | undefined>('g.id');
    return decision !== undefined;
}

export async function ratePlace(
    context: Context,
    actor: Actor,
    input: InputOf<'rateRestaurant'>,
): Promise<RatingSummary> {
    const {id: restaurantId, stars, priceLevel, replaces} = input;
    const text = input.text ?? '';
    await countChange(context, actor.id);
    await requireLivePlace(context.db, restaurantId);
    await context.db.transaction(trx =>
        changeRatings(trx, [restaurantId], async () => {
            const present = await trx('ratings').where({restaurantId, userId: actor.id}).first();
            checkReplacement({stored: present && pick(present, ['stars', 'text']), replaces, sent: {stars, text}});
            const lineIsPublished = present?.text === text && !present.hidden;
            const held =
                !lineIsPublished && (isOffensive(text) || (await wasTakenDown(trx, restaurantId, actor.id, present)));
            const now = context.clock.now();
            const changes = {stars, text, priceLevel, held, hidden: held, updatedAt: now};
            const [rating] = await trx('ratings')
                .insert({...changes, restaurantId, userId: actor.id, createdAt: now}, '*')
                .onConflict(['userId', 'restaurantId'])
                .merge(changes);
            const target = {targetType: 'rating', targetId: rating!.id} as const;
            await (held ? holdForReview(context, trx, target, copyOfRating(rating!)) : withdrawHold(trx, target));
        }),
    );
    return getRatingSummary(context, actor, input);
}

export async function removeRating(
    context: Context,
    actor: Actor,
    {id: restaurantId}: InputOf<'removeRating'>,
): Promise<void> {
    await countChange(context, actor.id);
    await context.db.transaction(trx =>
        changeRatings(trx, [restaurantId], async () => {
            const [removed] = await trx('ratings')
                .where({restaurantId, userId: actor.id})
                .delete()
                .returning<{id: string}[]>('id');
            if (removed) {
                await withdrawHold(trx, {targetType: 'rating', targetId: removed.id});
            }
        }),
    );
}

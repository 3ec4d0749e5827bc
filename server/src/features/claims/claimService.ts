import {Refusal, type ClaimStanding, type InputOf, type OutputOf} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../platform/context';
import {defineLimit} from '../../platform/rateLimit';
import {lockPlaces, requireLivePlace} from '../places';

const countClaim = defineLimit({
    name: 'claims',
    times: 20,
    perSeconds: 24 * 3600,
    message: 'You’ve sent a lot of claims today. Please send the rest tomorrow.',
});

const OBSTACLES = {
    yourClaimPending: 'You’ve already claimed this place. We’ll e-mail you once it has been checked.',
    otherClaimPending: 'Someone else’s claim on this place is being checked. Please try again in a few days.',
    yours: 'You already manage this place.',
    claimed: 'This place has already been claimed.',
} as const;

async function standingOf(db: Knex, actor: Actor, restaurantId: string): Promise<ClaimStanding> {
    const {ownerUserId} = await requireLivePlace(db, restaurantId);
    if (ownerUserId) {
        return ownerUserId === actor.id ? 'yours' : 'claimed';
    }
    const pending = await db('claims').where({restaurantId, state: 'pending'}).first('userId');
    if (pending) {
        return pending.userId === actor.id ? 'yourClaimPending' : 'otherClaimPending';
    }
    return 'unclaimed';
}

export async function getClaimStanding(
    {db}: Context,
    actor: Actor,
    {id}: {id: string},
): Promise<OutputOf<'getClaimStanding'>> {
    return {standing: await standingOf(db, actor, id)};
}

export async function claimPlace(
    context: Context,
    actor: Actor,
    {id: restaurantId, ...claimant}: InputOf<'claimRestaurant'>,
): Promise<OutputOf<'claimRestaurant'>> {
    await countClaim(context, actor.id);
    return context.db.transaction(async trx => {
        await lockPlaces(trx, [restaurantId]);
        const standing = await standingOf(trx, actor, restaurantId);
        if (standing !== 'unclaimed') {
            throw new Refusal('CONFLICT', OBSTACLES[standing]);
        }
        const row = {...claimant, restaurantId, userId: actor.id, createdAt: context.clock.now()};
        const [claim] = await trx('claims').insert(row, ['id', 'state']);
        return claim!;
    });
}

import {id, instant, Refusal, type Page, type Paging, type PlaceStatus, type Tier} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Mail} from '../../adapters/mailer';
import type {Context} from '../../platform/context';
import {readPage} from '../../platform/database/paging';
import type {Query} from '../../platform/database/types';
import {CONSOLE_PATH, publicAddress} from '../../platform/http/addresses';
import {enqueue} from '../../platform/jobs/queue';
import {sendMail} from '../../platform/mail/sendMail';
import {alreadyDecided, moderate, requireModerator, type ConsoleActor, type Logged} from '../moderation';
import {lockPlaces, updatePlace} from '../places';
import type {ClaimRow} from './tables';

export interface PendingClaim extends ClaimRow {
    accountEmail: string;
    isSuspended: boolean;
    placeName: string;
    placeStatus: PlaceStatus;
    placeAddress: string | null;
    placePhone: string | null;
    placeWebsite: string | null;
    tier: Tier;
    ownerUserId: string | null;
}

function pendingClaims(db: Knex): Query<PendingClaim> {
    return db('claims')
        .join('restaurants as place', 'place.id', 'restaurantId')
        .join('users', 'users.id', 'userId')
        .where({state: 'pending'})
        .select('claims.*', 'email as accountEmail', 'place.name as placeName', 'address as placeAddress')
        .select('contactPhone as placePhone', 'website as placeWebsite')
        .select('tier', 'ownerUserId', 'place.status as placeStatus')
        .select(db.raw(`users.status = 'suspended' as is_suspended`));
}

/** What waits for a moderator, oldest first. */
export async function listPendingClaims(
    {db}: Context,
    actor: ConsoleActor,
    paging: Paging,
): Promise<Page<PendingClaim>> {
    requireModerator(actor);
    return readPage(
        pendingClaims(db),
        {direction: 'asc', columns: {'claims.createdAt': instant(), 'claims.id': id()}},
        paging,
    );
}

/** It goes to the account's address: the business address is unverified, so it could be a stranger's. */
function decisionMail(context: Context, {accountEmail, placeName}: PendingClaim, approved: boolean): Mail {
    return approved
        ? {
              to: accountEmail,
              subject: `Your claim on ${placeName} is approved`,
              text:
                  `You now manage ${placeName} on Sevenish.\n\n` +
                  `To add header photos and keep its details right, sign in with this address at\n` +
                  publicAddress(context, CONSOLE_PATH),
          }
        : {
              to: accountEmail,
              subject: `We couldn’t confirm your claim on ${placeName}`,
              text:
                  `We couldn’t confirm that you speak for ${placeName}.\n\n` +
                  'You can claim it again in the app. An address at the restaurant’s own domain is easiest to check.',
          };
}

export function decideClaim(
    context: Context,
    actor: ConsoleActor,
    claimId: string,
    state: 'approved' | 'rejected',
): Promise<Logged<{placeName: string}>> {
    return moderate(context, actor, async trx => {
        await lockPlaces(trx, trx('claims').where({id: claimId}).select('restaurantId'));
        const claim = await pendingClaims(trx).where('claims.id', claimId).forUpdate('claims').first();
        if (!claim) {
            throw alreadyDecided();
        }
        if (state === 'approved') {
            if (claim.ownerUserId) {
                throw new Refusal('CONFLICT', 'This place has been given an owner since the claim was made.');
            }
            if (claim.isSuspended) {
                throw new Refusal('CONFLICT', 'The claimant is suspended, so they couldn’t sign in to manage it.');
            }
            const tier = claim.tier === 'none' ? 'free' : claim.tier;
            await updatePlace(context, trx, claim.restaurantId, {ownerUserId: claim.userId, tier});
        }
        await trx('claims').where({id: claimId}).update({state, decidedAt: context.clock.now()});
        await enqueue(context, trx, sendMail, decisionMail(context, claim, state === 'approved'));
        const action = state === 'approved' ? 'Approved a claim' : 'Rejected a claim';
        return {placeName: claim.placeName, log: {action, restaurantId: claim.restaurantId, personId: claim.userId}};
    });
}

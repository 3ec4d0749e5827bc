import {PERK_TIERS, Refusal, TIER_LABELS, tierAllows, type Perk, type Tier} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Actor} from '../../platform/context';
import {requirePlace} from './placeQueries';
import type {PlaceRow} from './tables';

export type Owner = Pick<Actor, 'id'>;

export function ownedBy<P extends PlaceRow>(owner: Owner, place: P): P {
    if (place.ownerUserId !== owner.id) {
        throw new Refusal('FORBIDDEN', 'Only this place’s owner can do that.');
    }
    return place;
}

/** The place, live or not, if this person owns it. */
export async function requireOwner(db: Knex, owner: Owner, id: string): Promise<PlaceRow> {
    return ownedBy(owner, await requirePlace(db, {id}));
}

export function requireTier({tier}: {tier: Tier}, perk: Perk): void {
    if (!tierAllows(tier, perk)) {
        throw new Refusal('TIER_REQUIRED', `This needs a place with a ${TIER_LABELS[PERK_TIERS[perk]]} listing.`);
    }
}

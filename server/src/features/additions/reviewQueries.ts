import {placeLink, Refusal, type AdditionRejection} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import {alreadyDecided} from '../moderation';
import {notify} from '../notifications';
import {
    lockPlaces,
    placesWithHours,
    updatePlace,
    type PlaceChanges,
    type PlaceRow,
    type PlaceWithHours,
} from '../places';

export const FLAGGED_PLACE = `status = 'live' and possible_duplicate_of is not null`;

export interface PlaceToReview extends PlaceWithHours {
    /** The place that it may duplicate. */
    twin?: PlaceWithHours;
}

export async function withTwins(db: Knex, places: PlaceWithHours[]): Promise<PlaceToReview[]> {
    const twinIds = compact(places.map(place => place.possibleDuplicateOf));
    const twins: PlaceWithHours[] = await placesWithHours(db).whereIn('id', twinIds);
    return places.map(place => ({...place, twin: twins.find(twin => twin.id === place.possibleDuplicateOf)}));
}

/** A decision keeps a place's row, but a correction replaces it. */
export async function readAddition(db: Knex, placeId: string): Promise<PlaceWithHours> {
    const place = await placesWithHours(db).where({id: placeId}).first();
    if (!place) {
        throw new Refusal(
            'NOT_FOUND',
            'This place is no longer waiting. If its author corrected it, the new details are at the end of the queue.',
        );
    }
    return place;
}

async function lockPending(trx: Knex.Transaction, placeId: string): Promise<PlaceRow> {
    await lockPlaces(trx, [placeId]);
    const place = await readAddition(trx, placeId);
    if (place.status !== 'pending') {
        throw alreadyDecided();
    }
    return place;
}

/** Gives the place as it was before the rejection. */
export async function turnDownAddition(
    context: Context,
    trx: Knex.Transaction,
    placeId: string,
    reason: AdditionRejection,
): Promise<PlaceRow> {
    const place = await lockPending(trx, placeId);
    await updatePlace(context, trx, placeId, {status: 'hidden'});
    await trx('additionRejections').insert({restaurantId: placeId, reason});
    return place;
}

/** Lists an added place with any corrections, and gives it as it was. */
export async function publishAddition(
    context: Context,
    trx: Knex.Transaction,
    placeId: string,
    corrections: PlaceChanges = {},
): Promise<PlaceRow> {
    const place = await lockPending(trx, placeId);
    // A live place that kept its flag would come back among the duplicates.
    await updatePlace(context, trx, placeId, {...corrections, status: 'live', possibleDuplicateOf: null});
    if (place.createdBy) {
        await notify(context, trx, [place.createdBy], {
            title: `${corrections.name ?? place.name} is on the map`,
            body: 'Thanks for adding it.',
            link: placeLink(placeId),
            from: [],
        });
    }
    return place;
}

import {placeLink, Refusal} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import {alreadyDecided} from '../moderation';
import {notify} from '../notifications';
import {
    lockPlaces,
    placesByIds,
    placesWithHours,
    updatePlace,
    type PlaceChanges,
    type PlaceRow,
    type PlaceWithHours,
} from '../places';

export const FLAGGED_PLACE = `status = 'live' and possible_duplicate_of is not null`;

export interface PlaceToReview extends PlaceWithHours {
    /** The place that it may duplicate. */
    twin?: PlaceRow;
}

export async function withTwins(db: Knex, places: PlaceWithHours[]): Promise<PlaceToReview[]> {
    const twins = await placesByIds(db, compact(places.map(place => place.possibleDuplicateOf)));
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

/** Lists an added place, with any corrections, or turns it down. */
export async function concludeAddition(
    context: Context,
    trx: Knex.Transaction,
    placeId: string,
    decision: 'approved' | 'rejected',
    corrections: PlaceChanges = {},
): Promise<void> {
    await lockPlaces(trx, [placeId]);
    const [place] = await placesByIds(trx, [placeId]);
    if (place?.status !== 'pending') {
        throw alreadyDecided();
    }
    if (decision === 'rejected') {
        return updatePlace(trx, placeId, {status: 'hidden'});
    }
    // A live place that kept its flag would come back among the duplicates.
    await updatePlace(trx, placeId, {...corrections, status: 'live', possibleDuplicateOf: null});
    if (place.createdBy) {
        await notify(context, trx, [place.createdBy], {
            title: `${corrections.name ?? place.name} is on the map`,
            body: 'Thanks for adding it.',
            link: placeLink(placeId),
            from: [],
        });
    }
}

import {isPause, Refusal, TIERS} from '@sevenish/contract';
import {maxBy, omit, orderBy, uniqBy} from 'es-toolkit';
import type {Context} from '../../../platform/context';
import type {PlaceData, PlaceMerge} from '../../../platform/feature';
import {nameKey} from '../../../platform/text/foldName';
import {alreadyDecided, moderate, requireModerator, type ConsoleActor, type Logged} from '../../moderation';
import {rewritePlaces, updatePlace, type Stored} from '../editing/editQueries';
import {withBestOf} from '../editing/fieldSources';
import {UNCLAIMED} from '../editing/ownership';
import {lockPlaces} from '../lockQueries';
import {requirePlaceWithHours} from '../placeQueries';
import {recountRatings} from '../refreshQueries';
import {likenessOf} from '../samePlace/comparePlaces';
import {Lookalikes, placesRound, type Neighbour} from '../samePlace/lookalikes';
import type {PlaceRow} from '../tables';
import {announceMerge} from './oldIds';

const LOOKALIKES_SHOWN = 10;

/** The fields that a merge doesn't simply take from the listing with the better source. */
// prettier-ignore
const NOT_DETAILS = [
    'id', 'name', 'foldedName', 'otherNames', 'lat', 'lng', 'timeZone', 'areaId', 'status', 'source', 'fieldSources',
    'createdBy', 'createdAt', 'possibleDuplicateOf', 'mergedInto', 'ownerUserId', 'tier', 'featured',
    'starCounts', 'ratingAvg', 'ratingCount', 'dinersPrice', 'closedForGood',
] as const;

function combined(kept: Stored, gone: Stored & PlaceRow): Stored {
    const isUnchecked = gone.status !== 'live' && !gone.source;
    const names = [kept.name, ...kept.otherNames, ...(isUnchecked ? [] : [gone.name, ...gone.otherNames])];
    // Someone may have called it closed only because it was the duplicate.
    const closure = gone.hoursRules.some(isPause) ? (['hours', 'hoursRules'] as const) : [];
    return {
        ...withBestOf(kept, gone, omit(gone, [...NOT_DETAILS, ...closure]), {onlyBlanks: isUnchecked}),
        otherNames: uniqBy(names, nameKey).slice(1),
        ownerUserId: kept.ownerUserId ?? gone.ownerUserId,
        tier: maxBy([kept.tier, gone.tier], tier => TIERS.indexOf(tier)),
        featured: kept.featured || gone.featured,
        possibleDuplicateOf: kept.possibleDuplicateOf === gone.id ? null : kept.possibleDuplicateOf,
    };
}

function checkMerge(kept: PlaceRow, gone: PlaceRow): void {
    if (kept.mergedInto || gone.mergedInto) {
        throw alreadyDecided();
    }
    if (kept.id === gone.id) {
        throw new Refusal('INVALID_INPUT', 'Choose two different places.');
    }
    if (kept.status !== 'live') {
        throw new Refusal('CONFLICT', `${kept.name} isn’t live, so it can’t be the one that stays.`);
    }
    if (kept.ownerUserId && gone.ownerUserId && kept.ownerUserId !== gone.ownerUserId) {
        throw new Refusal('CONFLICT', 'These places have different owners. Remove one of them first.');
    }
}

/** The merged-away place keeps its own hours and lock, and loses its search row when it is hidden. */
export const placeData: PlaceData = {
    tables: ['restaurants', 'opening_hours', 'place_locks', 'search_rows'],
    async merge(context, trx, {keptId, goneId}) {
        await trx('restaurants').where({possibleDuplicateOf: goneId}).update({possibleDuplicateOf: keptId});
        const earlier = await trx('restaurants').where({mergedInto: goneId}).update({mergedInto: keptId}, ['id']);
        await announceMerge(context, trx, {keptId, oldIds: [goneId, ...earlier.map(place => place.id)]});
    },
};

/** Makes one place of two, with all that refers to either. It can't be undone. */
export function mergePlaces(
    context: Context,
    actor: ConsoleActor,
    places: PlaceMerge,
): Promise<Logged<{name: string}>> {
    const {keptId, goneId} = places;
    return moderate(context, actor, async trx => {
        await lockPlaces(trx, [keptId, goneId]);
        const [kept, gone] = [await requirePlaceWithHours(trx, keptId), await requirePlaceWithHours(trx, goneId)];
        checkMerge(kept, gone);
        await rewritePlaces(context, trx, [keptId], 'staff', place => combined(place, gone));
        for (const feature of context.features) {
            await feature.placeData?.merge(context, trx, places);
        }
        // Hidden last, or the plans that hold it would get a notice that it has closed.
        await updatePlace(context, trx, goneId, {
            ...UNCLAIMED,
            contactPhone: null,
            website: null,
            featured: false,
            status: 'hidden',
            possibleDuplicateOf: null,
            mergedInto: keptId,
        });
        await recountRatings(trx, [keptId, goneId]);
        // The log holds nothing that a diner wrote.
        const detail = gone.source ? `With ${gone.name}` : 'With a place that a diner added';
        return {name: kept.name, log: {action: 'Merged two places', detail, restaurantId: keptId}};
    });
}

/** The neighbours that a moderator may want to merge with a place, the likeliest first. */
export async function listLookalikes({db}: Context, actor: ConsoleActor, place: PlaceRow): Promise<Neighbour[]> {
    requireModerator(actor);
    const others = (await placesRound(db, [place])).filter(({id}) => id !== place.id);
    const lookalikes = new Lookalikes(others, other => other).of(place);
    return orderBy(lookalikes, [other => likenessOf(place, other)], ['desc']).slice(0, LOOKALIKES_SHOWN);
}

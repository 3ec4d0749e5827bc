import {ADDITION_REJECTIONS, id, instant, type AdditionRejection, type Page, type Paging} from '@sevenish/contract';
import type {Context} from '../../platform/context';
import {readPage, type PageOrder} from '../../platform/database/paging';
import {alreadyDecided, moderate, requireModerator, type ConsoleActor, type Logged} from '../moderation';
import {beginEdit, lockPlaces, placesWithHours, updatePlace, type PlaceEdit, type PlaceWithHours} from '../places';
import {
    FLAGGED_PLACE,
    publishAddition,
    readAddition,
    turnDownAddition,
    withTwins,
    type PlaceToReview,
} from './reviewQueries';

const OLDEST_FIRST: PageOrder = {direction: 'asc', columns: {createdAt: instant(), id: id()}};

async function readQueue(
    {db}: Context,
    actor: ConsoleActor,
    condition: string,
    paging: Paging,
): Promise<Page<PlaceToReview>> {
    requireModerator(actor);
    const page = await readPage<PlaceWithHours>(placesWithHours(db).whereRaw(condition), OLDEST_FIRST, paging);
    return {...page, items: await withTwins(db, page.items)};
}

export function listPendingPlaces(context: Context, actor: ConsoleActor, paging: Paging): Promise<Page<PlaceToReview>> {
    return readQueue(context, actor, `status = 'pending'`, paging);
}

/** Live places that an import flagged. */
export function listDuplicates(context: Context, actor: ConsoleActor, paging: Paging): Promise<Page<PlaceToReview>> {
    return readQueue(context, actor, FLAGGED_PLACE, paging);
}

export async function getPendingPlace({db}: Context, actor: ConsoleActor, placeId: string): Promise<PlaceToReview> {
    requireModerator(actor);
    const [place] = await withTwins(db, [await readAddition(db, placeId)]);
    if (place?.status !== 'pending') {
        throw alreadyDecided();
    }
    return place;
}

export function approveAddition(
    context: Context,
    actor: ConsoleActor,
    placeId: string,
    corrections?: PlaceEdit,
): Promise<Logged<{name: string}>> {
    return moderate(context, actor, async trx => {
        if (corrections) {
            await beginEdit(trx, placeId, corrections);
        }
        const place = await publishAddition(context, trx, placeId, corrections?.changes);
        return {
            name: corrections?.changes.name ?? place.name,
            log: {action: 'Approved a place', restaurantId: placeId, personId: place.createdBy},
        };
    });
}

/** Its author sees the reason. */
export function rejectAddition(
    context: Context,
    actor: ConsoleActor,
    placeId: string,
    reason: AdditionRejection = 'unconfirmed',
): Promise<Logged<{name: string}>> {
    return moderate(context, actor, async trx => {
        const {name, createdBy} = await turnDownAddition(context, trx, placeId, reason);
        const detail = ADDITION_REJECTIONS[reason];
        return {name, log: {action: 'Rejected a place', detail, restaurantId: placeId, personId: createdBy}};
    });
}

export function settleDuplicate(
    context: Context,
    actor: ConsoleActor,
    placeId: string,
    kept: boolean,
): Promise<Logged<{name: string}>> {
    return moderate(context, actor, async trx => {
        await lockPlaces(trx, [placeId]);
        const place = await placesWithHours(trx).where({id: placeId}).whereRaw(FLAGGED_PLACE).first();
        if (!place) {
            throw alreadyDecided();
        }
        await updatePlace(context, trx, placeId, kept ? {possibleDuplicateOf: null} : {status: 'hidden'});
        const action = kept ? 'Kept a possible duplicate' : 'Hid a duplicate';
        return {name: place.name, log: {action, restaurantId: placeId}};
    });
}

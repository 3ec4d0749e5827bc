import {createHash, randomUUID} from 'node:crypto';
import {
    ADDITION_REJECTIONS,
    describeOverlap,
    findOverlaps,
    id,
    instant,
    LAST_REVISION,
    Refusal,
    type Addition,
    type InputOf,
    type OutputOf,
    type Page,
    type Paging,
    type PlaceCard,
} from '@sevenish/contract';
import {compact, sortBy, uniqBy} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../platform/context';
import {advisoryLock} from '../../platform/database/advisoryLock';
import {readPage} from '../../platform/database/paging';
import {defineLimit} from '../../platform/rateLimit';
import {
    cardsByIds,
    createPlace,
    deletePendingPlaces,
    findNamesakes,
    getPlace,
    placesAddedBy,
    stripsRound,
    type PlaceRow,
} from '../places';
import type {RejectionRow} from './tables';

const countAddition = defineLimit({
    name: 'added places',
    times: 50,
    perSeconds: 24 * 3600,
    message: 'You’ve added a lot of places today. Please add the rest tomorrow.',
});

type Added = Pick<PlaceRow, 'id' | 'lat' | 'lng' | 'status' | 'possibleDuplicateOf'>;

/** Hashed, so that a resend gets the same id and no sender can choose one. The last four digits are the revision. */
function placeIdOf(actor: Actor, clientId: string, revision: number): string {
    const digits = createHash('sha256').update(`${actor.id} ${clientId}`).digest('hex');
    return digits.replace(/^(.{8})(.{4})(.{4})(.{4})(.{8}).*/, '$1-$2-$3-$4-$5') + String(revision).padStart(4, '0');
}

/** A correction gets another id, so that a moderator who has read the old details can't approve the new ones unseen. */
async function keepLatest(
    {clock}: Context,
    trx: Knex.Transaction,
    actor: Actor,
    {clientId = randomUUID(), revision = 0, ...place}: InputOf<'addRestaurant'>,
): Promise<Added> {
    const idOf = (number: number) => placeIdOf(actor, clientId, number);
    const ofThisForm = () => trx('restaurants').whereBetween('id', [idOf(0), idOf(LAST_REVISION)]);
    await advisoryLock(trx, `add place ${idOf(0)}`);
    // Nearby additions take turns, so that of two simultaneous ones with the same name, the second is flagged.
    const strips = compact([place, await ofThisForm().first()]).flatMap(stripsRound);
    for (const {band} of sortBy(
        uniqBy(strips, strip => strip.band),
        ['band'],
    )) {
        await advisoryLock(trx, `add place ${band}`);
    }
    await deletePendingPlaces(trx, ofThisForm().where('id', '<', idOf(revision)).select('id'));
    const standing = await ofThisForm().first();
    if (standing) {
        return standing;
    }
    const namesakes = await findNamesakes(trx, place);
    const twin = namesakes.find(namesake => namesake.status === 'live') ?? namesakes[0];
    const added = {...place, id: idOf(revision), status: 'pending', possibleDuplicateOf: twin?.id ?? null} as const;
    await createPlace(trx, {...added, createdBy: actor.id}, clock.now());
    return added;
}

export async function submitPlace(
    context: Context,
    actor: Actor,
    input: InputOf<'addRestaurant'>,
): Promise<OutputOf<'addRestaurant'>> {
    const [overlap] = findOverlaps(input.hours ?? []);
    if (overlap) {
        throw Refusal.ofField('hours', describeOverlap(overlap));
    }
    await countAddition(context, actor.id);
    const added = await context.db.transaction(trx => keepLatest(context, trx, actor, input));
    if (added.status === 'hidden') {
        throw new Refusal('CONFLICT', 'This form reached us earlier, and a moderator has turned the place down.');
    }
    return {...(await getPlace(context, actor, added)), possibleDuplicate: added.possibleDuplicateOf !== null};
}

export async function listNamesakes(
    context: Context,
    _actor: Actor,
    place: InputOf<'listNamesakes'>,
): Promise<Page<PlaceCard>> {
    const ids = (await findNamesakes(context.db, place)).map(namesake => namesake.id);
    return {items: [...(await cardsByIds(context, ids)).values()], nextCursor: null};
}

export async function listMyAdditions({db}: Context, actor: Actor, paging: Paging): Promise<Page<Addition>> {
    const page = await readPage<Omit<Addition, 'rejectionReason'> & {reason: RejectionRow['reason'] | null}>(
        placesAddedBy(db, actor.id)
            .leftJoin('additionRejections', 'restaurantId', 'id')
            .select('id', 'name', 'address', 'status', 'reason', 'createdAt'),
        {direction: 'desc', columns: {createdAt: instant(), id: id()}},
        paging,
    );
    const items = page.items.map(({reason, ...place}) => ({
        ...place,
        rejectionReason: reason && ADDITION_REJECTIONS[reason],
    }));
    return {...page, items};
}

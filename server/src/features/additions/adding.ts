import {createHash, randomUUID} from 'node:crypto';
import {
    id,
    instant,
    type Addition,
    type InputOf,
    type OutputOf,
    type Page,
    type Paging,
    type PlaceCard,
} from '@sevenish/contract';
import type {Actor, Context} from '../../context';
import {readPage} from '../../database/paging';
import {takeTurns} from '../../database/takeTurns';
import {defineLimit} from '../../runtime/rateLimit';
import {createRestaurant} from '../restaurants/editRestaurants';
import {getRestaurant} from '../restaurants/getRestaurant';
import {findNamesakes, stripsRound} from '../restaurants/namesakes';
import {cardsByIds} from '../search/cards';

const countAddition = defineLimit({
    name: 'added places',
    times: 50,
    perSeconds: 24 * 3600,
    message: 'You’ve added a lot of places today. Please add the rest tomorrow.',
});

/** The same for a resend, and nothing that a sender could choose. */
function placeIdOf(actor: Actor, clientId: string): string {
    const digits = createHash('sha256').update(`${actor.id} ${clientId}`).digest('hex');
    return digits.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

export async function addRestaurant(
    context: Context,
    actor: Actor,
    {clientId = randomUUID(), ...place}: InputOf<'addRestaurant'>,
): Promise<OutputOf<'addRestaurant'>> {
    await countAddition(context, actor.id);
    const placeId = placeIdOf(actor, clientId);
    const added = await context.db.transaction(async trx => {
        // Neighbours take turns, so the second of two namesakes that arrive together is still flagged.
        for (const {band} of stripsRound(place)) {
            await takeTurns(trx, `add place ${band}`);
        }
        const earlier = await trx('restaurants').where({id: placeId}).first('possibleDuplicateOf');
        if (earlier) {
            return {id: placeId, possibleDuplicate: earlier.possibleDuplicateOf !== null};
        }
        const namesakes = await findNamesakes(trx, place);
        const twin = namesakes.find(namesake => namesake.status === 'live') ?? namesakes[0];
        const pending = {...place, status: 'pending', createdBy: actor.id, possibleDuplicateOf: twin?.id} as const;
        await createRestaurant(trx, {...pending, id: placeId}, context.clock.now());
        return {id: placeId, possibleDuplicate: twin !== undefined};
    });
    return {...(await getRestaurant(context, actor, added)), ...added};
}

export async function listNamesakes(
    context: Context,
    _actor: Actor,
    place: InputOf<'listNamesakes'>,
): Promise<Page<PlaceCard>> {
    const ids = (await findNamesakes(context.db, place)).map(namesake => namesake.id);
    return {items: [...(await cardsByIds(context, ids)).values()], nextCursor: null};
}

export function listMyAdditions({db}: Context, actor: Actor, paging: Paging): Promise<Page<Addition>> {
    return readPage(
        db('restaurants').where({createdBy: actor.id}).select('id', 'name', 'address', 'status', 'createdAt'),
        {direction: 'desc', columns: {createdAt: instant(), id: id()}},
        paging,
    );
}

import type {Photo} from '@sevenish/contract';
import {range} from 'es-toolkit';
import {reviewPhotos, type PhotoDecision} from '../../../server/src/features/photos/reviewService';
import {uploadPhoto} from '../../../server/src/features/photos/sharingService';
import type {Context} from '../../../server/src/platform/context';
import type {DemoPerson} from '../cast';
import type {Demo} from '../Demo';
import {DEMO_MODERATOR} from '../logins';
import {drawPicture, TABLECLOTH_COLORS} from '../pictures';
import type {DemoPlace} from '../places';

/** A pending photo. Each `take` shows another of the place's dishes, on another tablecloth. */
export async function sharePhoto(
    context: Context,
    person: DemoPerson,
    {id, kitchen}: DemoPlace,
    take: number,
): Promise<Photo> {
    const dish = kitchen.dishes[take % kitchen.dishes.length]!;
    const cloth = TABLECLOTH_COLORS[take % TABLECLOTH_COLORS.length]!;
    return uploadPhoto(context, person, {restaurantId: id}, await drawPicture(dish, cloth, kitchen.drink));
}

export async function seedSharedPhotos({context, cast, known}: Demo): Promise<void> {
    const decisions: PhotoDecision[] = [];
    for (const [place, count] of [
        [known.nightOwl, 6],
        [known.casaColibri, 3],
        [known.fornoNove, 2],
    ] as const) {
        for (const take of range(1, count + 1)) {
            decisions.push(await sharePhoto(context, cast.neighbours[decisions.length]!, place, take));
        }
    }

    // Alex has one in each state.
    const socks = await uploadPhoto(
        context,
        cast.alex,
        {restaurantId: known.greenhouse.id},
        await drawPicture('socks', 'navy'),
    );
    decisions.push({id: socks.id, rejection: 'unrelated'}, await sharePhoto(context, cast.alex, known.fornoNove, 3));
    await sharePhoto(context, cast.alex, known.sushiKaze, 5);
    await reviewPhotos(context, DEMO_MODERATOR, decisions);
}

import type {Context} from '../../platform/context';
import {enqueue} from '../../platform/jobs/queue';
import {sendMail} from '../../platform/mail/sendMail';
import {operatorOf} from '../../platform/operator';
import {requireUser} from '../accounts';
import {alreadyDecided, moderate, type ConsoleActor, type Logged} from '../moderation';
import {lockPlaces, placesByIds, releasePlaces} from '../places';

/** Leaves the place free to be claimed, and notifies its former owner. */
export function removeOwner(
    context: Context,
    actor: ConsoleActor,
    restaurantId: string,
    ownerUserId: string,
): Promise<Logged> {
    return moderate(context, actor, async trx => {
        await lockPlaces(trx, [restaurantId]);
        const [place] = await placesByIds(trx, [restaurantId]);
        if (place?.ownerUserId !== ownerUserId) {
            throw alreadyDecided();
        }
        await releasePlaces(context, trx, [restaurantId]);
        await enqueue(context, trx, sendMail, {
            to: (await requireUser(trx, ownerUserId)).email,
            subject: `You no longer manage ${place.name}`,
            text:
                `A moderator has ended your access to ${place.name} on Sevenish. Your account is unchanged.\n\n` +
                `If this is a mistake, write to ${operatorOf(context).email}.`,
        });
        return {log: {action: 'Removed an owner', restaurantId, personId: ownerUserId}};
    });
}

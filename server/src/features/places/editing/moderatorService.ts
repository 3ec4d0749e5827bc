import {describeWeek, factsOf, Refusal, TIER_LABELS, type PlaceStatus} from '@sevenish/contract';
import {compact, isEqual, pick} from 'es-toolkit';
import type {Context} from '../../../platform/context';
import {moderate, recordRestored, requireModerator, type ConsoleActor, type Decision} from '../../moderation';
import {requirePlaceWithHours, type PlaceWithHours} from '../placeQueries';
import type {PlaceRow} from '../tables';
import {updatePlace} from './editQueries';
import {beginEdit, withCheckDate, type PlaceEdit} from './editRules';

export const STATUS_LABELS: Record<PlaceStatus, string> = {pending: 'Pending', live: 'Live', hidden: 'Hidden'};

/** A place's details, by the names that the log gives them. */
function namedDetails(place: PlaceWithHours): Record<string, unknown> {
    return {
        ...pick(place, ['name', 'address', 'cuisines', 'website']),
        facts: factsOf(place),
        'price level': place.priceLevel,
        position: [place.lat, place.lng],
        area: place.areaId,
        ...Object.fromEntries(describeWeek(place.hours).map(({name, spans}) => [name, spans])),
        'special hours': place.hoursRules,
        'happy hour': place.happyHours,
        'closed for good': place.closedForGood,
        'contact phone': place.contactPhone,
        socials: place.socials,
        'menu link': place.menuUrl,
        'camera link': place.cameraStreamUrl,
    };
}

function describeStanding({status, tier, featured}: PlaceRow): string {
    return `${STATUS_LABELS[status]}, tier ${TIER_LABELS[tier]}, ${featured ? 'featured' : 'not featured'}`;
}

function describeEdit(before: PlaceWithHours, after: PlaceWithHours): Decision | null {
    const [was, now] = [namedDetails(before), namedDetails(after)];
    const changed = Object.keys(now).filter(name => !isEqual(was[name], now[name]));
    const standing = describeStanding(after);
    const detail = compact([
        changed.length > 0 && `Changed ${changed.join(', ')}`,
        standing !== describeStanding(before) && standing,
    ]).join('. ');
    const action = changed.length > 0 ? 'Edited a place' : 'Changed a listing';
    return detail ? {action, detail, restaurantId: after.id} : null;
}

/** Whatever its status. */
export async function getAnyPlace({db}: Context, actor: ConsoleActor, id: string): Promise<PlaceWithHours> {
    requireModerator(actor);
    return requirePlaceWithHours(db, id);
}

export async function editAnyPlace(context: Context, actor: ConsoleActor, id: string, edit: PlaceEdit): Promise<void> {
    await moderate(context, actor, async trx => {
        const before = await beginEdit(trx, id, edit);
        if (before.status === 'pending' && edit.changes.status) {
            throw Refusal.ofField('status', 'Approve or reject this place under Added places.');
        }
        await updatePlace(context, trx, id, withCheckDate(context, before, edit.changes));
        if (edit.changes.status === 'live') {
            await recordRestored(trx, {targetType: 'place', targetId: id});
        }
        return {log: describeEdit(before, await requirePlaceWithHours(trx, id))};
    });
}

import {
    boxCenter,
    closedForMealMessage,
    instant,
    isClosedThroughout,
    mealHoursOf,
    Refusal,
    type InputOf,
    type MealTime,
    type OutputOf,
    type PlanCandidate,
    type Schedule,
} from '@sevenish/contract';
import {memoize, union} from 'es-toolkit';
import type {Knex} from 'knex';
import {DateTime} from 'luxon';
import type {Actor, Context} from '../../../platform/context';
import {listedPlaceIdsNear, savedPlaceIds} from '../../lists';
import {cardsByIds, requireLivePlace, schedulesByIds} from '../../places';

export function momentOf({date, time}: MealTime, zone: string): string {
    const moment = DateTime.fromISO(`${date}T${time}`, {zone}).toJSDate().toISOString();
    // A time zone's offset can push the first or last valid date out of the range that the API accepts.
    if (!instant().isValidSync(moment)) {
        throw Refusal.ofField('date', 'Choose a day within the next year.');
    }
    return moment;
}

export async function getPlanCandidates(
    context: Context,
    actor: Actor,
    {date, time, restaurantIds = [], withSaved, bbox}: InputOf<'getPlanCandidates'>,
): Promise<OutputOf<'getPlanCandidates'>> {
    const {db} = context;
    const readSavedIds = () =>
        bbox ? listedPlaceIdsNear(context, actor.id, boxCenter(bbox), restaurantIds[0]) : savedPlaceIds(db, actor.id);
    const savedIds = withSaved ? await readSavedIds() : [];
    const ids = union(restaurantIds, savedIds);
    const [cards, schedules] = await Promise.all([cardsByIds(context, ids), schedulesByIds(db, ids)]);
    const startIn = memoize((zone: string) => momentOf({date, time}, zone));
    const places = ids.flatMap((id): PlanCandidate[] => {
        const [card, schedule] = [cards.get(id), schedules.get(id)];
        if (!card || !schedule) {
            return [];
        }
        const startsAt = startIn(schedule.timeZone);
        return [{...card, startsAt, timeZone: schedule.timeZone, mealHours: mealHoursOf(schedule, startsAt)}];
    });
    return {places};
}

/** The places' schedules, in order. Refuses, under `field`, one that isn't listed or is closed at every time. */
export async function requireFitForMeal(db: Knex, ids: string[], times: string[], field: string): Promise<Schedule[]> {
    const schedules = await schedulesByIds(db, ids);
    const fit: Schedule[] = [];
    for (const id of ids) {
        const schedule = schedules.get(id);
        if (!schedule) {
            throw Refusal.ofField(field, 'A place that you chose is no longer listed.');
        }
        if (isClosedThroughout(times.map(time => mealHoursOf(schedule, time)))) {
            throw Refusal.ofField(field, closedForMealMessage(await requireLivePlace(db, id)));
        }
        fit.push(schedule);
    }
    return fit;
}

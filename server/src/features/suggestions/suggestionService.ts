import {
    boxCenter,
    localStartOf,
    poolNeeds,
    type Box,
    type InputOf,
    type Page,
    type Suggestion,
} from '@sevenish/contract';
import {difference, intersection} from 'es-toolkit';
import type {Actor, Context} from '../../platform/context';
import {timeZoneAt} from '../../platform/time/timeZoneAt';
import {requireCrew} from '../crews';
import {friendsAmong} from '../friends';
import {timedFields} from '../places';
import {
    isAbsent,
    loadPlan,
    momentOf,
    pooledCrewNeeds,
    pooledNeedsOf,
    possibleTimes,
    requireMember,
    requireStillOn,
    userIdsOf,
} from '../plans';
import {currentIndex} from '../search';
import {findCandidates} from './candidates';
import {mealServedAt} from './food';
import {suggestPlaces, type Occasion} from './suggestPlaces';
import {readTastes, type Group} from './tasteQueries';

type Meal = Omit<Occasion, 'center' | 'tastes'>;

async function suggestFor(context: Context, group: Group, meal: Meal, box: Box): Promise<Page<Suggestion>> {
    const startsAt = meal.times[0]!;
    const [tastes, index] = await Promise.all([readTastes(context, group, startsAt), currentIndex(context)]);
    const occasion = {...meal, center: boxCenter(box), tastes};
    const picks = suggestPlaces(await findCandidates(index, box, occasion), occasion);
    const now = context.clock.now();
    const items = picks.map(({schedule, ...place}) => ({
        ...place,
        ...timedFields(schedule, now),
        startsAt,
        timeZone: schedule.timeZone,
    }));
    return {items, nextCursor: null};
}

export async function getPlanSuggestions(
    context: Context,
    actor: Actor,
    {id, bbox}: InputOf<'getPlanSuggestions'>,
): Promise<Page<Suggestion>> {
    const {plan} = requireMember(await loadPlan(context.db, id, actor.id), actor.id);
    // The reasons name needs, and a crew's outlast its plans.
    requireStillOn(context, plan);
    const coming = plan.voters.filter(voter => !isAbsent(voter));
    const starts = possibleTimes(plan);
    const meal: Meal = {
        meal: mealServedAt(localStartOf(plan).hour),
        times: starts.map(({startsAt}) => startsAt),
        needs: pooledNeedsOf(plan),
        ballotIds: plan.places.map(place => place.id),
    };
    return suggestFor(context, {askerId: actor.id, memberIds: userIdsOf(coming), crewId: plan.crew?.id}, meal, bbox);
}

/** Anyone named who is neither a friend nor in the crew is passed over, so the reply tells nothing of them. */
export async function getGroupSuggestions(
    context: Context,
    actor: Actor,
    {date, time, bbox, crewId, friendIds, needs}: InputOf<'getGroupSuggestions'>,
): Promise<Page<Suggestion>> {
    const {db} = context;
    const inCrew = crewId ? (await requireCrew(db, crewId, actor.id)).members.map(({id}) => id) : [];
    const named = friendIds ?? inCrew;
    const outsiders = difference(named, inCrew);
    const friends = outsiders.length > 0 ? await friendsAmong(db, actor.id, outsiders) : [];
    const meal: Meal = {
        meal: mealServedAt(parseInt(time, 10)),
        times: [momentOf({date, time}, timeZoneAt(boxCenter(bbox)))],
        needs: poolNeeds([needs, crewId ? await pooledCrewNeeds(db, crewId) : null]),
        ballotIds: [],
    };
    const memberIds = [...intersection(named, inCrew), ...friends];
    return suggestFor(context, {askerId: actor.id, memberIds, crewId}, meal, bbox);
}

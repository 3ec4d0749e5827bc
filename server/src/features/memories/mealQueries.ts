import {firstNameOf, type PastMeal} from '@sevenish/contract';
import {isoText} from '../../platform/database/isoText';
import {crewNamedFor} from '../crews';
import {blockExists} from '../friends';
import {wentToMeal} from '../plans';

export interface MealRow extends Pick<PastMeal, 'planId' | 'startsAt' | 'utcOffset'> {
    crew: {name: string} | null;
    displayNames: string[];
}

/** Selects MealRows, latest first, for the decided plans up to `:until` that `:viewerId` went to. */
export function selectMeals(condition: string, count: number): string {
    return `
        select plan.id as "planId", winner_id, ${isoText('plan.starts_at')} as "startsAt", utc_offset as "utcOffset",
            ${crewNamedFor('plan.crew_id', ':viewerId')} as crew,
            array(
                select display_name from plan_voters as other join users on users.id = other.user_id
                where other.plan_id = plan.id and users.id <> :viewerId and ${wentToMeal('other')}
                    and not ${blockExists(':viewerId', 'users.id')}
                order by other.position) as "displayNames"
        from plan_voters as me join plans as plan on plan.id = me.plan_id
        where me.user_id = :viewerId and me.starts_at <= :until and ${wentToMeal('me')}
            and plan.state = 'closed' and not plan.hidden and ${condition}
        order by me.starts_at desc limit ${count}`;
}

export function toPastMeal({planId, startsAt, utcOffset, crew, displayNames}: MealRow): PastMeal {
    const companions = displayNames.map(displayName => firstNameOf({displayName}));
    return {planId, startsAt, utcOffset, crewName: crew?.name ?? null, companions};
}

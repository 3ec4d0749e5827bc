import {hasNeeds, poolNeeds, type Needs} from '@sevenish/contract';
import {omit} from 'es-toolkit';
import type {Knex} from 'knex';
import type {PlanRow, Voter} from '../planQueries';

// A pool never depends on who is named, invited or removed: whoever could choose that could ask about one person.

export const ownerIdOf = ({id, userId}: Voter): string => userId ?? id;

export const isAbsent = ({rsvp}: Voter): boolean => rsvp?.answer === 'no';

/** The needs that the person gave for this plan, or else for its crew. */
export function needsOf({planNeeds, crewNeeds}: PlanRow, ownerId: string): Needs | null {
    const given = planNeeds[ownerId] ?? crewNeeds[ownerId];
    return given && hasNeeds(given) ? given : null;
}

/** All needs given for the plan or its crew, except those of people who can't come. */
export function pooledNeedsOf({voters, planNeeds, crewNeeds}: PlanRow): Needs {
    const counted = omit({...crewNeeds, ...planNeeds}, voters.filter(isAbsent).map(ownerIdOf));
    return poolNeeds(Object.values(counted));
}

export async function pooledCrewNeeds(db: Knex, crewId: string): Promise<Needs> {
    return poolNeeds(await db('appliedNeeds').where({crewId}).pluck('needs'));
}

import {hasNeeds, poolNeeds, type Needs} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {PlanRow, Voter} from '../planQueries';

/** Those that the person gave for this plan, or else for its crew. */
export function needsOf({needs, crewNeeds}: Voter): Needs | null {
    const given = needs ?? crewNeeds;
    return hasNeeds(given) ? given : null;
}

/** For a web page, whose link a member may have forwarded. */
export function withoutMembersNeeds(voter: Voter | undefined): Voter | undefined {
    return voter?.userId ? {...voter, needs: null, crewNeeds: null, reasons: {}} : voter;
}

/** Of everyone who hasn't said that they can't come. */
export function pooledNeedsOf({voters}: Pick<PlanRow, 'voters'>): Needs {
    return poolNeeds(voters.filter(({rsvp}) => rsvp?.answer !== 'no').map(needsOf));
}

/** Always of the whole crew: whoever could name some of its members could ask about one. */
export async function pooledCrewNeeds(db: Knex, crewId: string): Promise<Needs> {
    return poolNeeds(await db('crewNeeds').where({crewId}).pluck('needs'));
}

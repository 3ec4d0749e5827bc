import {NO_NEEDS, type PlanSummary} from '@sevenish/contract';
import type {Knex} from 'knex';
import {crewNamedFor} from '../../crews';
import type {NeedsCopy} from '../tables';

interface OwnCopy extends Pick<NeedsCopy, 'needs' | 'crewId'>, Pick<PlanSummary, 'crew'> {
    planStartsAt: string | null;
}

/** Leaves out empty needs, which are stored only to keep crew needs out of a plan. */
export function copiesOf(db: Knex, ownerId: string) {
    return db('appliedNeeds')
        .where({ownerId})
        .whereRaw('needs <> cast(? as jsonb)', [JSON.stringify(NO_NEEDS)]);
}

export function readCopiesOf(db: Knex, ownerId: string): Promise<OwnCopy[]> {
    const crew = db.raw(`${crewNamedFor('applied_needs.crew_id', 'owner_id')} as crew`);
    return copiesOf(db, ownerId)
        .leftJoin('plans', 'plans.id', 'planId')
        .orderBy(['startsAt', 'appliedNeeds.crewId'])
        .select('needs', 'appliedNeeds.crewId', crew, 'startsAt as planStartsAt');
}

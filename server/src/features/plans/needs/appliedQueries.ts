import {NO_NEEDS, type AppliedNeeds} from '@sevenish/contract';
import type {Knex} from 'knex';

/** The person's rows in the plans to which they applied needs one by one. */
export function appliedInPlans(db: Knex, userId: string) {
    return db('planVoters')
        .where({userId})
        .whereRaw('needs <> cast(? as jsonb)', [JSON.stringify(NO_NEEDS)]);
}

export function appliedInCrews(db: Knex, userId: string): Promise<AppliedNeeds['crews']> {
    return db('crewNeeds')
        .join('crews', 'crews.id', 'crewId')
        .where({userId})
        .orderBy('name')
        .select('id', 'name', 'needs');
}

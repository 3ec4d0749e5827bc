import {formatMealTime, PEOPLE_LINK, planLink} from '@sevenish/contract';
import type {Knex} from 'knex';
import {eachBatch} from '../../platform/database/batches';
import type {RawResult} from '../../platform/database/types';
import type {PersonalData} from '../../platform/feature';
import {notify} from '../notifications';
import {changeComingPlans, removeMember} from './leavingService';
import type {LockedPlan} from './notices';
import {memberOf, placeIn, selectPlans, userIdsOf, type PlanRow} from './planQueries';

// An organiser who has left a cancelled plan still wrote its title.
const OWN_PLAN_IDS = `
    select plan_id from plan_voters where user_id = :viewerId
    union select id from plans where organiser_id = :viewerId`;

/** The person's own part. Who else came, and how they voted, is the others' data. */
function toExported(plan: PlanRow, userId: string) {
    const {title, startsAt, closesAt, state} = plan;
    const me = memberOf(plan, userId);
    return {
        title,
        startsAt,
        closesAt,
        state,
        role: plan.organiserId === userId ? 'organiser' : 'member',
        winner: placeIn(plan, plan.winnerId)?.name ?? null,
        places: plan.places.map(({id, name, suggestedBy}) => ({
            name,
            vote: me?.votes[id] ?? null,
            suggestedByYou: suggestedBy === me?.id,
        })),
    };
}

async function* eachPlan(db: Knex, viewerId: string): AsyncGenerator<object> {
    const theirs = db('plans')
        .whereRaw(`id in (${OWN_PLAN_IDS}) and (organiser_id = :viewerId or not hidden)`, {viewerId})
        .select('id');
    for await (const batch of eachBatch<{id: string}>(theirs, ['startsAt', 'id'])) {
        const values = {ids: batch.map(({id}) => id), viewerId};
        const {rows} = await db.raw<RawResult<PlanRow>>(
            `${selectPlans('plan.id = any(:ids)')} order by starts_at`,
            values,
        );
        yield* rows.map(plan => toExported(plan, viewerId));
    }
}

/** The notice leaves out the title, which goes with its author. */
async function callOff({context, trx, plan}: LockedPlan): Promise<void> {
    await trx('plans').where({id: plan.id}).delete();
    if (!plan.hidden && plan.state !== 'cancelled') {
        await notify(context, trx, userIdsOf(plan.voters), {
            title: 'A plan was cancelled',
            body: formatMealTime(plan, context.clock.now()),
            link: PEOPLE_LINK,
            from: [plan.organiserId],
            subject: planLink(plan.id),
            kind: 'cancellation',
        });
    }
}

const withdraw: PersonalData['hide'] = async (context, trx, userId) => {
    const own = trx('plans').whereRaw(`id in (${OWN_PLAN_IDS})`, {viewerId: userId});
    await changeComingPlans(context, trx, own, locked =>
        locked.plan.organiserId === userId ? callOff(locked) : removeMember(locked, userId),
    );
    // Nobody needs to hear about the plans that are over.
    await trx('plans').where({organiserId: userId}).delete();
    await trx('planVoters').where({userId}).delete();
};

export const plansData: PersonalData = {
    tables: ['plans', 'plan_voters'],

    export: async ({db}, userId) => ({sections: {plans: eachPlan(db, userId)}}),

    hide: withdraw,
    // Again, for an invitation that was on its way as the account was deleted.
    purge: withdraw,
};

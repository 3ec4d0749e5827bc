import type {Knex} from 'knex';
import {eachBatch} from '../../platform/database/batches';
import type {RawResult} from '../../platform/database/types';
import type {PersonalData} from '../../platform/feature';
import {changeComingPlans} from './changeService';
import {readCopiesOf} from './needs/appliedQueries';
import {addLine, tellOthers} from './notices';
import {removeMember} from './people/membership';
import {handOver, handOverTheRest} from './people/succession';
import {selectPlans, type LockedPlan, type PlanRow} from './planQueries';
import {isStillOn, memberOf, placeIn} from './rules';

// An organiser who has left a plan still wrote its title.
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
        note: plan.organiserId === userId ? plan.note : null,
        timesThatSuit: me?.availability ?? {},
        rsvp: me?.rsvp ?? null,
        winner: placeIn(plan, plan.winnerId)?.name ?? null,
        places: plan.places.map(({id, name, suggestedBy}) => ({
            name,
            vote: me?.votes[id] ?? null,
            reason: me?.reasons[id] ?? null,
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

async function takeOut(locked: LockedPlan, userId: string): Promise<void> {
    const {context, plan} = locked;
    await removeMember(locked, userId);
    if (plan.organiserId === userId) {
        await handOver(locked);
    } else if (isStillOn(context, plan)) {
        const body = 'Someone left Sevenish, and is no longer in the plan';
        await addLine(locked, body);
        await tellOthers({...locked, me: {userId}}, {kind: 'departure', body, by: {userId}, aboutId: userId});
    }
}

const withdraw: PersonalData['hide'] = async (context, trx, userId) => {
    const own = trx('plans').whereRaw(`id in (${OWN_PLAN_IDS})`, {viewerId: userId});
    await trx('planRequests').where({userId}).delete();
    await changeComingPlans(context, trx, own, locked => takeOut(locked, userId));
    await handOverTheRest(trx, userId);
    await trx('planVoters').where({userId}).delete();
    await trx('appliedNeeds').where({ownerId: userId}).delete();
};

async function exportedNeeds(db: Knex, userId: string) {
    const copies = await readCopiesOf(db, userId);
    return copies.map(({needs, crew, planStartsAt}) => ({...needs, crew: crew?.name ?? null, planStartsAt}));
}

function requestsOf(db: Knex, userId: string) {
    return db('planRequests').join('plans', 'id', 'planId').where({userId}).select('startsAt', 'declined');
}

export const plansData: PersonalData = {
    tables: ['plans', 'plan_voters', 'plan_requests', 'applied_needs'],

    export: async ({db}, userId) => ({
        sections: {
            plans: eachPlan(db, userId),
            planRequests: await requestsOf(db, userId),
            needs: await exportedNeeds(db, userId),
        },
    }),

    hide: withdraw,
    // Runs again at the purge, in case an invitation was being stored as the account was deleted.
    purge: withdraw,
};

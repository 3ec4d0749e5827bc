import {hasNeeds, NEEDS_OUTLAST_REMOVAL_DAYS, poolNeeds, type InputOf} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../../platform/context';
import type {Hooks} from '../../../platform/hooks';
import {enqueue, type Job} from '../../../platform/jobs/queue';
import {fromNow} from '../../../platform/time/fromNow';
import {requireCrew} from '../../crews';
import {limitPlanChanges} from '../limits';
import {refreshBallots} from './appliedService';
import {changeWithWarnings} from './warning';

interface Membership {
    crewId: string;
    userId: string;
}

const copyOf = (db: Knex, {crewId, userId}: Membership) => db('appliedNeeds').where({crewId, ownerId: userId});

async function withdraw(context: Context, trx: Knex, member: Membership): Promise<void> {
    await refreshBallots(context, trx, await copyOf(trx, member).delete(['crewId']));
}

export async function setCrewNeeds(context: Context, actor: Actor, input: InputOf<'setCrewNeeds'>): Promise<void> {
    const [member, needs] = [{crewId: input.id, userId: actor.id}, poolNeeds([input])];
    await limitPlanChanges(context, actor.id);
    await requireCrew(context.db, input.id, actor.id);
    await changeWithWarnings(context, member, async trx => {
        if (!hasNeeds(needs)) {
            return withdraw(context, trx, member);
        }
        // Selected from the membership row, so that nothing is stored for someone who has just left.
        await trx.raw(
            `insert into applied_needs (owner_id, crew_id, needs)
            select user_id, crew_id, :needs from crew_members where crew_id = :crewId and user_id = :userId for key share
            on conflict (crew_id, owner_id) do update set needs = excluded.needs`,
            {...member, needs: JSON.stringify(needs)},
        );
        await refreshBallots(context, trx, [member]);
    });
}

/** Someone who has been added again since keeps theirs. */
export const forgetRemovedNeeds: Job<Membership> = {
    name: 'forget_removed_needs',
    // Months of retries, since the queue forgets a job that gives up.
    maxAttempts: 1_000,
    run: (context, member) =>
        context.db.transaction(async trx => {
            if (!(await trx('crewMembers').where(member).first())) {
                await withdraw(context, trx, member);
            }
        }),
};

/** If a removed member's needs went at once, a leader could remove someone, see what changed, and add them again. */
export const releaseCrewNeeds: Hooks['crewMemberGone'] = async (context, trx, {byLeader, ...member}) => {
    if (!byLeader) {
        await withdraw(context, trx, member);
    } else if (await copyOf(trx, member).first()) {
        const runAt = fromNow(context, {days: NEEDS_OUTLAST_REMOVAL_DAYS});
        await enqueue(context, trx, forgetRemovedNeeds, member, {
            runAt,
            key: `needs ${member.crewId} ${member.userId}`,
        });
    }
};

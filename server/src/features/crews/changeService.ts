import {Refusal} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../platform/context';
import {announceChange} from '../notifications';
import {lockCrews, type LockedCrew, type Member} from './crewQueries';
import {limitCrewChanges} from './limits';
import {memberIdsOf, requireMember} from './rules';

type Change = (locked: LockedCrew, me: Member) => Promise<void>;

/** Locks the crews that a query selects, changes each, and makes their members' apps refresh. */
export async function changeCrews(
    context: Context,
    trx: Knex.Transaction,
    crews: Knex.QueryBuilder,
    change: (locked: LockedCrew) => Promise<void>,
): Promise<void> {
    for (const crew of await lockCrews(trx, crews)) {
        await change({context, trx, crew});
        await announceChange(trx, memberIdsOf(crew), 'crews');
    }
}

export async function changeAsMember(context: Context, actor: Actor, id: string, change: Change): Promise<void> {
    await limitCrewChanges(context, actor.id);
    await context.db.transaction(async trx => {
        const [found] = await lockCrews(trx, trx('crews').where({id}));
        const {crew, me} = requireMember(found, actor.id);
        await change({context, trx, crew}, me);
        await announceChange(trx, memberIdsOf(crew), 'crews');
    });
}

export function changeAsLeader(context: Context, actor: Actor, id: string, change: Change): Promise<void> {
    return changeAsMember(context, actor, id, (locked, me) => {
        if (locked.crew.leaderId !== me.id) {
            throw new Refusal('FORBIDDEN', 'Only the person who runs the crew can do that.');
        }
        return change(locked, me);
    });
}

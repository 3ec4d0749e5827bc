import {id, instant, type Crew, type InputOf, type Page, type Paging} from '@sevenish/contract';
import type {Actor, Context} from '../../platform/context';
import {readPage, type PageOrder} from '../../platform/database/paging';
import {runPrepared} from '../../platform/database/preparedReads';
import {toPerson} from '../accounts';
import {CREWS, type CrewRow} from './crewQueries';
import {memberOf, requireMember} from './rules';

const LATEST_FIRST: PageOrder = {direction: 'desc', columns: {joinedAt: instant(), crewId: id()}};

function toCrew(crew: CrewRow, viewerId: string): Crew {
    const {name, listId, leaderId, members} = crew;
    const isLeader = leaderId === viewerId;
    return {
        id: crew.id,
        name,
        conversationId: crew.id,
        listId,
        leaderId,
        isLeader,
        members: members
            .filter(({blocked}) => !blocked || isLeader)
            .map(member => ({...toPerson(member), blocked: member.blocked})),
        memberCount: members.length,
    };
}

export async function getCrew(context: Context, actor: Actor, input: InputOf<'getCrew'>): Promise<Crew> {
    const [found] = await runPrepared<CrewRow>(context, CREWS, {ids: [input.id], viewerId: actor.id});
    return toCrew(requireMember(found, actor.id).crew, actor.id);
}

export async function listCrews(context: Context, actor: Actor, paging: Paging): Promise<Page<Crew>> {
    const memberships = context.db('crewMembers').where({userId: actor.id}).select('joinedAt', 'crewId');
    const page = await readPage<{crewId: string}>(memberships, LATEST_FIRST, paging);
    const ids = page.items.map(({crewId}) => crewId);
    const crews = ids.length > 0 ? await runPrepared<CrewRow>(context, CREWS, {ids, viewerId: actor.id}) : [];
    return {...page, items: crews.filter(crew => memberOf(crew, actor.id)).map(crew => toCrew(crew, actor.id))};
}

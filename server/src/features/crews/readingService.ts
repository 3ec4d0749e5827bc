import {id, instant, type Crew, type InputOf, type Page, type Paging} from '@sevenish/contract';
import type {Actor, Context} from '../../platform/context';
import {readPageBySql, type PageOrder} from '../../platform/database/paging';
import {runPrepared} from '../../platform/database/preparedReads';
import {toPerson} from '../accounts';
import {CREW_COLUMNS, type CrewRow} from './crewQueries';
import {requireMember} from './rules';

const LATEST_FIRST: PageOrder = {direction: 'desc', columns: {joinedAt: instant(), crewId: id()}};

const ONE_CREW = `select ${CREW_COLUMNS} from crews as crew where id = :id`;
const OWN_CREWS = `
    select joined_at, crew_id, ${CREW_COLUMNS}
    from crew_members join crews as crew on crew.id = crew_id where user_id = :viewerId`;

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
            .map(member => ({blocked: member.blocked, ...toPerson(member)})),
        memberCount: members.length,
    };
}

export async function getCrew(context: Context, actor: Actor, input: InputOf<'getCrew'>): Promise<Crew> {
    const [found] = await runPrepared<CrewRow>(context, ONE_CREW, {id: input.id, viewerId: actor.id});
    return toCrew(requireMember(found, actor.id).crew, actor.id);
}

export async function listCrews(context: Context, actor: Actor, paging: Paging): Promise<Page<Crew>> {
    const {items, nextCursor} = await readPageBySql(
        (page, values) => runPrepared<CrewRow>(context, `${OWN_CREWS} ${page}`, {viewerId: actor.id, ...values}),
        LATEST_FIRST,
        paging,
    );
    return {items: items.map(crew => toCrew(crew, actor.id)), nextCursor};
}

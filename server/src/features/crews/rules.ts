import {Refusal} from '@sevenish/contract';
import type {Knex} from 'knex';
import {isOffensiveName} from '../moderation';
import {loadCrews, type CrewRow, type Member} from './crewQueries';

export const memberIdsOf = ({members}: CrewRow): string[] => members.map(({id}) => id);

export function memberOf({members}: CrewRow, userId: string): Member | undefined {
    return members.find(({id}) => id === userId);
}

/** To a stranger, a crew looks the same as one that doesn't exist. */
export function requireMember(crew: CrewRow | undefined, userId: string): {crew: CrewRow; me: Member} {
    const me = crew && memberOf(crew, userId);
    if (!crew || !me) {
        throw new Refusal('UNKNOWN_CREW', 'This crew is no longer here, or you aren’t in it.');
    }
    return {crew, me};
}

/** The crew as one of its members sees it, in one statement. */
export async function requireCrew(db: Knex, crewId: string, userId: string): Promise<CrewRow> {
    const [crew] = await loadCrews(db, [crewId], userId);
    return requireMember(crew, userId).crew;
}

export function requireShowableName(name: string): void {
    if (isOffensiveName(name)) {
        throw Refusal.ofField('name', 'Sorry, our word filter stops this name. Try another.');
    }
}

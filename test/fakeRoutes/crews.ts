import {randomUUID} from 'node:crypto';
import {Refusal, type Crew, type Person} from '@sevenish/contract';
import {remove} from 'es-toolkit';
import {ME} from './accounts';
import {aPerson} from './chat';
import {onePage, type FakeRoutes} from './fakeServer';
import {needsRoutes} from './needs';

/** The crew routes, over crews that a test can read and change. */
export function fakeCrews(friends: Person[]) {
    const crews: Crew[] = [];
    const asMember = ({id, displayName}: Person) => ({id, displayName, photoUrl: null, blocked: false});
    const friendsWith = (ids: string[]) => friends.filter(({id}) => ids.includes(id));

    function crewWith(id: string) {
        const crew = crews.find(each => each.id === id);
        if (!crew) {
            throw new Refusal('UNKNOWN_CREW', 'This crew is no longer here, or you aren’t in it.');
        }
        return Object.assign(crew, {memberCount: crew.members.length});
    }

    function add(name: string, others: Person[], leaderId = ME.id) {
        const id = randomUUID();
        const members = [{...aPerson(ME.displayName), id: ME.id}, ...others].map(asMember);
        crews.push({
            id,
            name,
            conversationId: id,
            listId: randomUUID(),
            leaderId,
            isLeader: leaderId === ME.id,
            members,
        });
        return crewWith(id);
    }

    const routes: FakeRoutes = {
        createCrew: ({name, friendIds}) => add(name, friendsWith(friendIds)),
        listCrews: () => onePage(crews.map(({id}) => crewWith(id))),
        getCrew: ({id}) => crewWith(id),
        renameCrew: ({id, name}) => (crewWith(id).name = name),
        addCrewMembers: ({id, friendIds}) => crewWith(id).members.push(...friendsWith(friendIds).map(asMember)),
        removeCrewMember: ({id, userId}) => remove(crewWith(id).members, member => member.id === userId),
        leaveCrew: ({id}) => crews.splice(crews.indexOf(crewWith(id)), 1),
        ...needsRoutes(),
    };
    return {routes, crews, add};
}

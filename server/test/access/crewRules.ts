import type {Fixture} from '../fixture';
import {SIGNED_IN} from '../fixture/cast';
import type {Rule} from './endpointRules';

// prettier-ignore
export function crewRules({cast, plan, crews: {anas, left, blockeds}}: Fixture): Record<string, Rule[]> {
    const {ana, friend, blocked, stranger, cousin} = cast;
    const [leader, members] = [['ana'], ['ana', 'friend']];
    const name = 'Telltale crew';
    const adding = person => ({...anas, friendIds: [person.id]});
    return {
        createCrew:       [[leader, {name, friendIds: [friend.id], planId: plan.id}], [SIGNED_IN, {name}], [members, {name, planId: plan.id}], [[], {name, friendIds: [blocked.id]}]],
        listCrews:        [[SIGNED_IN]],
        getCrew:          [[members, anas], [leader, left], [['blocked'], blockeds]],
        renameCrew:       [[leader, {...anas, name}]],
        addCrewMembers:   [[leader, adding(cousin)], [[], adding(blocked)], [[], adding(stranger)]],
        removeCrewMember: [[leader, {...anas, userId: friend.id}], [[], {...anas, userId: ana.id}]],
        leaveCrew:        [[members, anas], [leader, left]],
    };
}

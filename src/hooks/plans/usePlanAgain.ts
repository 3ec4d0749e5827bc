import type {Crew, MealStart, Plan} from '@sevenish/contract';
import {DateTime} from 'luxon';
import {crewmatesOf} from '../../entities/crews';
import {nextLike, toLocalText} from '../../entities/planTimes';
import {useNavigation} from '../navigation/useNavigation';
import {useAccount} from '../session/useAccount';

/** Ways to go on with the same people. */
export function usePlanAgain() {
    const navigation = useNavigation();
    const myId = useAccount().id;
    const idsOfOthers = (people: {id: string}[]) => people.map(({id}) => id).filter(id => id !== myId);

    function open(crewId: string | undefined, people: {id: string}[], last: MealStart | undefined) {
        const openAtLocal = last && toLocalText(nextLike(last, DateTime.now()));
        return navigation.openModal('Plans/New', {crewId, friendIds: idsOfOthers(people), openAtLocal});
    }

    return {
        planWith: (crew: Crew, last: MealStart | undefined) => open(crew.id, crewmatesOf(crew, myId), last),
        repeat: (plan: Plan) => open(plan.crew?.id, plan.members, plan),
        makeCrew: (plan: Plan) =>
            navigation.openModal('Crews/New', {planId: plan.id, friendIds: idsOfOthers(plan.members)}),
    };
}

import type {MealStart, OutputOf, Plan} from '@sevenish/contract';
import {DateTime} from 'luxon';
import type {PlansRoutes} from '../../definitions/routes/Plans';
import {nextLike, toLocalText} from '../../entities/planTimes';
import {apiQuery, COMING_PLANS} from '../../services/api/queries';
import {useNavigation} from '../navigation/useNavigation';
import {useAccount} from '../session/useAccount';
import {useServices} from '../useServices';

type Company = Pick<PlansRoutes['Plans/New'], 'crewId' | 'friendIds' | 'withGuestLink'>;

/** Ways to go on with the same people. */
export function usePlanAgain() {
    const {api, queries} = useServices();
    const navigation = useNavigation();
    const myId = useAccount().id;
    const othersIn = ({members}: Plan) => members.map(({id}) => id).filter(id => id !== myId);

    function planWith(company: Company, last: MealStart | undefined) {
        const {queryKey} = apiQuery(api, 'listPlans', COMING_PLANS);
        const coming = queries.getQueryData<OutputOf<'listPlans'>>(queryKey)?.items;
        const planned = coming?.filter(({crew, state}) => crew && crew.id === company.crewId && state !== 'cancelled');
        const openAtLocal = last && toLocalText(nextLike(last, DateTime.now(), planned));
        return navigation.openModal('Plans/New', {...company, openAtLocal});
    }

    /** A crew's current members are invited, even if they differ from the old plan's. */
    function companyOf(plan: Plan): Company {
        const hadGuests = plan.guests.length > 0;
        const friendIds = othersIn(plan);
        // Guests are erased after a day, so a plan with no other members must have had guests.
        return plan.crew
            ? {crewId: plan.crew.id, withGuestLink: hadGuests}
            : {friendIds, withGuestLink: hadGuests || friendIds.length === 0};
    }

    return {
        planWith,
        repeat: (plan: Plan) => planWith(companyOf(plan), plan),
        makeCrew: (plan: Plan) => navigation.openModal('Crews/New', {planId: plan.id, friendIds: othersIn(plan)}),
    };
}

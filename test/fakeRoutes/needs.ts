import {describeFit, hasNeeds, poolNeeds, type NeedsForm, type Plan} from '@sevenish/contract';
import type {FakeRoutes} from './fakeServer';

/** For someone who is alone in having needs, and has applied them to no crew. */
export function needsRoutes(plan?: Plan): FakeRoutes {
    function apply(form: NeedsForm) {
        const needs = poolNeeds([form]);
        plan!.myNeeds = hasNeeds(needs) ? needs : null;
        plan!.places = plan!.places.map(place => ({...place, ...describeFit(place, needs)}));
    }

    return {
        getAppliedNeeds: () => ({needs: poolNeeds([plan?.myNeeds]), planCount: plan?.myNeeds ? 1 : 0, crews: []}),
        setPlanNeeds: apply,
        replaceAppliedNeeds: form => (plan?.myNeeds ? apply(form) : undefined),
    };
}

import type {Fixture} from '../fixture';
import {SIGNED_IN} from '../fixture/cast';
import type {Rule} from './endpointRules';

// prettier-ignore
export function needsRules({plan, formerPlans, crews}: Fixture): Record<string, Rule[]> {
    const needs = {amenities: ['vegan'], maxPrice: 2};
    const inGroups = (present, left, blockeds): Rule[] =>
        [[['ana', 'friend'], {...present, ...needs}], [['ana'], {...left, ...needs}], [['blocked'], {...blockeds, ...needs}]];
    return {
        setPlanNeeds:        inGroups(plan, formerPlans.left, formerPlans.blockeds),
        setCrewNeeds:        inGroups(crews.anas, crews.left, crews.blockeds),
        getAppliedNeeds:     [[SIGNED_IN]],
        replaceAppliedNeeds: [[SIGNED_IN, needs]],
    };
}

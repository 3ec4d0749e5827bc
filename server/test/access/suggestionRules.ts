import type {Fixture} from '../fixture';
import {SIGNED_IN} from '../fixture/cast';
import {TOWN} from '../places';
import type {Rule} from './endpointRules';

const IN_PLAN = ['ana', 'friend'];

/** For suggestions and memories. */
export function suggestionRules({cast: {ana, friend}, addition, plan, formerPlans}: Fixture): Record<string, Rule[]> {
    const {bbox} = TOWN;
    const aboutPlan = (input = {}): Rule[] => [
        [IN_PLAN, {...plan, ...input}],
        [['ana'], {...formerPlans.removed, ...input}],
    ];
    const dinner = {date: '2027-01-15', time: '19:00', bbox};
    return {
        getPlanSuggestions: aboutPlan({bbox}),
        getGroupSuggestions: [
            [SIGNED_IN, {...dinner, friendIds: [ana.id, friend.id], needs: {amenities: ['vegan'], maxPrice: 2}}],
            [[], {...dinner, crewId: plan.id}],
        ],
        getPlaceMemories: [
            [SIGNED_IN, {id: ana.premiumPlace.id}],
            [[], {id: addition.id}],
        ],
        getFriendStars: [[SIGNED_IN]],
        getRatingPrompt: [[SIGNED_IN]],
        dismissRatingPrompt: aboutPlan(),
    };
}

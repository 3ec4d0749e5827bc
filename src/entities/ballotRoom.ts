import {PLAN_LIMITS, takesSuggestions, type Plan} from '@sevenish/contract';

export const hasRoomOnBallot = (plan: Plan): boolean =>
    takesSuggestions(plan) && plan.places.length < PLAN_LIMITS.places;

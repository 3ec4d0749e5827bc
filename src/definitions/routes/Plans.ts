import type {MealTime} from '@sevenish/contract';

export interface PlansRoutes {
    /** `openAtLocal` is the time that the places were searched for, as 2027-01-15T19:00 on their clock. */
    'Plans/New': {placeIds?: string[]; openAtLocal?: string};
    'Plans/FindPlace': MealTime & {chosenIds: string[]};
    'Plans/Show': {planId: string; chat?: boolean};
    'Plans/Suggest': {planId: string};
    'Plans/Voters': {planId: string};
    'Plans/Invite': {planId: string};
}

import type {MealTime} from '@sevenish/contract';

export interface PlansRoutes {
    'Plans/New': {placeIds?: string[]};
    'Plans/FindPlace': MealTime & {chosenIds: string[]};
    'Plans/Show': {planId: string};
    'Plans/Suggest': {planId: string};
    'Plans/Voters': {planId: string};
    'Plans/Invite': {planId: string};
}

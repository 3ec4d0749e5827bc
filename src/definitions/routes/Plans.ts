import type {Box, MealTime} from '@sevenish/contract';

export interface PlansRoutes {
    /** What the form starts with. `openAtLocal` is the time, as 2027-01-15T19:00 on the places' clock. */
    'Plans/New': {
        placeIds?: string[];
        openAtLocal?: string;
        crewId?: string;
        friendIds?: string[];
        withGuestLink?: boolean;
    };
    'Plans/FindPlace': {times: MealTime[]; chosenIds: string[]; near?: Box};
    'Plans/Show': {planId: string; chat?: boolean};
    'Plans/Edit': {planId: string};
    'Plans/Places': {planId: string};
    'Plans/Suggest': {planId: string};
    'Plans/Suggestions': {planId: string};
    /** All of the person's past plans, or only one crew's. */
    'Plans/Past': {crewId?: string};
    'Plans/Voters': {planId: string};
    'Plans/Invite': {planId: string};
    /** `askerId` identifies the row that will apply the needs once they are saved. */
    'Plans/Needs': {askerId?: string};
    /** The token of a guest link. */
    'Plans/Join': {token: string};
}

export interface CrewsRoutes {
    /** From a plan, which becomes the crew's first, with its people ticked. */
    'Crews/New': {planId?: string; friendIds?: string[]};
    'Crews/Show': {crewId: string; chat?: boolean};
    'Crews/Members': {crewId: string};
    'Crews/Add': {crewId: string};
    'Crews/Rename': {crewId: string};
}

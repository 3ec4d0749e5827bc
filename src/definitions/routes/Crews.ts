export interface CrewsRoutes {
    /** Given a plan, the form ticks its members, and the plan becomes the crew's first. */
    'Crews/New': {planId?: string; friendIds?: string[]};
    'Crews/Show': {crewId: string; chat?: boolean};
    'Crews/Members': {crewId: string};
    'Crews/Add': {crewId: string};
    'Crews/Rename': {crewId: string};
}

export interface PlansRoutes {
    'Plans/New': {placeIds?: string[]};
    'Plans/Show': {planId: string};
}

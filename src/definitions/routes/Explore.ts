export interface ExploreRoutes {
    'Explore/Browse': undefined;
}

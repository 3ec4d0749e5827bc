export interface YouRoutes {
    'You/Profile': undefined;
}

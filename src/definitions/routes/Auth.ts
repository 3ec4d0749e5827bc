export interface AuthRoutes {
    'Auth/Restore': undefined;
    'Auth/Welcome': undefined;
    'Auth/Onboarding': undefined;
}

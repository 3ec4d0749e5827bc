export interface HappeningRoutes {
    'Happening/Feed': undefined;
}

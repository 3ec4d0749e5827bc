export interface SettingsRoutes {
    'Settings/List': undefined;
}

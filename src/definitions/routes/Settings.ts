export interface SettingsRoutes {
    'Settings/List': undefined;
    'Settings/HomeArea': undefined;
    'Settings/Blocked': undefined;
    'Settings/DeleteAccount': undefined;
    'Settings/About': undefined;
}

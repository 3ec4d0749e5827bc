export interface SettingsRoutes {
    'Settings/List': undefined;
    'Settings/HomeArea': undefined;
    'Settings/Mail': undefined;
    'Settings/Blocked': undefined;
    'Settings/DeleteAccount': undefined;
    'Settings/About': undefined;
    'Settings/Licences': undefined;
    'Settings/Licence': {name: string};
}

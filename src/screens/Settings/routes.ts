import type {SettingsRoutes} from '../../definitions/routes/Settings';
import type {ScreenTable} from '../ScreenTable';

export const settingsScreens: ScreenTable<SettingsRoutes> = {
    'Settings/List': () => require('./List') as typeof import('./List'),
    'Settings/HomeArea': () => require('./HomeArea') as typeof import('./HomeArea'),
    'Settings/Mail': () => require('./Mail') as typeof import('./Mail'),
    'Settings/Blocked': () => require('./Blocked') as typeof import('./Blocked'),
    'Settings/DeleteAccount': () => require('./DeleteAccount') as typeof import('./DeleteAccount'),
    'Settings/About': () => require('./About') as typeof import('./About'),
    'Settings/Licences': () => require('./Licences') as typeof import('./Licences'),
    'Settings/Licence': () => require('./Licence') as typeof import('./Licence'),
};

import type {SettingsRoutes} from '../../definitions/routes/Settings';
import type {ScreenTable} from '../ScreenTable';

export const settingsScreens: Partial<ScreenTable<SettingsRoutes>> = {};

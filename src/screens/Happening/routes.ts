import type {HappeningRoutes} from '../../definitions/routes/Happening';
import type {ScreenTable} from '../ScreenTable';

export const happeningScreens: ScreenTable<HappeningRoutes> = {
    'Happening/Feed': () => require('./Feed') as typeof import('./Feed'),
};

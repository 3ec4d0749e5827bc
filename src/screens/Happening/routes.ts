import type {HappeningRoutes} from '../../definitions/routes/Happening';
import type {ScreenTable} from '../ScreenTable';

export const happeningScreens: Partial<ScreenTable<HappeningRoutes>> = {};

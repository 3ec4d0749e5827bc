import type {YouRoutes} from '../../definitions/routes/You';
import type {ScreenTable} from '../ScreenTable';

export const youScreens: Partial<ScreenTable<YouRoutes>> = {};

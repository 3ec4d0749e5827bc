import type {ContributeRoutes} from '../../definitions/routes/Contribute';
import type {ScreenTable} from '../ScreenTable';

export const contributeScreens: Partial<ScreenTable<ContributeRoutes>> = {};

import type {PlansRoutes} from '../../definitions/routes/Plans';
import type {ScreenTable} from '../ScreenTable';

export const plansScreens: Partial<ScreenTable<PlansRoutes>> = {};

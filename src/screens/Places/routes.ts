import type {PlacesRoutes} from '../../definitions/routes/Places';
import type {ScreenTable} from '../ScreenTable';

export const placesScreens: Partial<ScreenTable<PlacesRoutes>> = {};

import type {PlacesRoutes} from '../../definitions/routes/Places';
import type {ScreenTable} from '../ScreenTable';

export const placesScreens: ScreenTable<PlacesRoutes> = {
    'Places/Camera': () => require('./Camera') as typeof import('./Camera'),
    'Places/Show': () => require('./Show') as typeof import('./Show'),
};

import type {ExploreRoutes} from '../../definitions/routes/Explore';
import type {ScreenTable} from '../ScreenTable';

export const exploreScreens: ScreenTable<ExploreRoutes> = {
    'Explore/Browse': () => require('./Browse') as typeof import('./Browse'),
};

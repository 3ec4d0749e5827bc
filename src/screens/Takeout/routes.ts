import type {TakeoutRoutes} from '../../definitions/routes/Takeout';
import type {ScreenTable} from '../ScreenTable';

export const takeoutScreens: ScreenTable<TakeoutRoutes> = {
    'Takeout/Import': () => require('./Import') as typeof import('./Import'),
    'Takeout/Retry': () => require('./Retry') as typeof import('./Retry'),
};

import type {YouRoutes} from '../../definitions/routes/You';
import type {ScreenTable} from '../ScreenTable';

export const youScreens: ScreenTable<YouRoutes> = {
    'You/AddedPlaces': () => require('./AddedPlaces') as typeof import('./AddedPlaces'),
    'You/EditName': () => require('./EditName') as typeof import('./EditName'),
    'You/Edits': () => require('./Edits') as typeof import('./Edits'),
    'You/Ratings': () => require('./Ratings') as typeof import('./Ratings'),
    'You/Photos': () => require('./Photos') as typeof import('./Photos'),
    'You/Profile': () => require('./Profile') as typeof import('./Profile'),
    'You/Saved': () => require('./Saved') as typeof import('./Saved'),
};

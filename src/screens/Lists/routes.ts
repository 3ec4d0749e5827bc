import type {ListsRoutes} from '../../definitions/routes/Lists';
import type {ScreenTable} from '../ScreenTable';

export const listsScreens: ScreenTable<ListsRoutes> = {
    'Lists/AddPlaces': () => require('./AddPlaces') as typeof import('./AddPlaces'),
    'Lists/All': () => require('./All') as typeof import('./All'),
    'Lists/Members': () => require('./Members') as typeof import('./Members'),
    'Lists/NameNote': () => require('./NameNote') as typeof import('./NameNote'),
    'Lists/New': () => require('./New') as typeof import('./New'),
    'Lists/Note': () => require('./Note') as typeof import('./Note'),
    'Lists/NotFound': () => require('./NotFound') as typeof import('./NotFound'),
    'Lists/Rename': () => require('./Rename') as typeof import('./Rename'),
    'Lists/Save': () => require('./Save') as typeof import('./Save'),
    'Lists/Show': () => require('./Show') as typeof import('./Show'),
};

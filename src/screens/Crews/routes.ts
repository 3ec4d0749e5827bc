import type {CrewsRoutes} from '../../definitions/routes/Crews';
import type {ScreenTable} from '../ScreenTable';

export const crewsScreens: ScreenTable<CrewsRoutes> = {
    'Crews/New': () => require('./New') as typeof import('./New'),
    'Crews/Show': () => require('./Show') as typeof import('./Show'),
    'Crews/Members': () => require('./Members') as typeof import('./Members'),
    'Crews/Add': () => require('./Add') as typeof import('./Add'),
    'Crews/Rename': () => require('./Rename') as typeof import('./Rename'),
};

import type {PlansRoutes} from '../../definitions/routes/Plans';
import type {ScreenTable} from '../ScreenTable';

export const plansScreens: ScreenTable<PlansRoutes> = {
    'Plans/New': () => require('./New') as typeof import('./New'),
    'Plans/FindPlace': () => require('./FindPlace') as typeof import('./FindPlace'),
    'Plans/Show': () => require('./Show') as typeof import('./Show'),
    'Plans/Suggest': () => require('./Suggest') as typeof import('./Suggest'),
    'Plans/Voters': () => require('./Voters') as typeof import('./Voters'),
    'Plans/Invite': () => require('./Invite') as typeof import('./Invite'),
};

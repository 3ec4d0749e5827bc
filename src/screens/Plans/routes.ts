import type {PlansRoutes} from '../../definitions/routes/Plans';
import type {ScreenTable} from '../ScreenTable';

export const plansScreens: ScreenTable<PlansRoutes> = {
    'Plans/New': () => require('./New') as typeof import('./New'),
    'Plans/FindPlace': () => require('./FindPlace') as typeof import('./FindPlace'),
    'Plans/Show': () => require('./Show') as typeof import('./Show'),
    'Plans/Suggest': () => require('./Suggest') as typeof import('./Suggest'),
    'Plans/Suggestions': () => require('./Suggestions') as typeof import('./Suggestions'),
    'Plans/Past': () => require('./Past') as typeof import('./Past'),
    'Plans/Voters': () => require('./Voters') as typeof import('./Voters'),
    'Plans/Invite': () => require('./Invite') as typeof import('./Invite'),
    'Plans/Needs': () => require('./Needs') as typeof import('./Needs'),
    'Plans/Edit': () => require('./Edit') as typeof import('./Edit'),
    'Plans/Places': () => require('./Places') as typeof import('./Places'),
    'Plans/Join': () => require('./Join') as typeof import('./Join'),
};

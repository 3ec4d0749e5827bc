import type {ContributeRoutes} from '../../definitions/routes/Contribute';
import type {ScreenTable} from '../ScreenTable';

export const contributeScreens: ScreenTable<ContributeRoutes> = {
    'Contribute/AddPlace': () => require('./AddPlace') as typeof import('./AddPlace'),
    'Contribute/Claim': () => require('./Claim') as typeof import('./Claim'),
    'Contribute/Edit': () => require('./Edit') as typeof import('./Edit'),
    'Contribute/Photo': () => require('./Photo') as typeof import('./Photo'),
    'Contribute/Photos': () => require('./Photos') as typeof import('./Photos'),
    'Contribute/Rate': () => require('./Rate') as typeof import('./Rate'),
    'Contribute/Ratings': () => require('./Ratings') as typeof import('./Ratings'),
    'Contribute/Report': () => require('./Report') as typeof import('./Report'),
    'Contribute/Survey': () => require('./Survey') as typeof import('./Survey'),
};

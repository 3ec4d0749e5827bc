import type {AuthRoutes} from '../../definitions/routes/Auth';
import type {ScreenTable} from '../ScreenTable';

export const authScreens: ScreenTable<AuthRoutes> = {
    'Auth/Restore': () => require('./Restore') as typeof import('./Restore'),
    'Auth/Welcome': () => require('./Welcome') as typeof import('./Welcome'),
    'Auth/Onboarding': () => require('./Onboarding') as typeof import('./Onboarding'),
};

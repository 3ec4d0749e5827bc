import type {PeopleRoutes} from '../../definitions/routes/People';
import type {ScreenTable} from '../ScreenTable';

export const peopleScreens: Partial<ScreenTable<PeopleRoutes>> = {};

import type {PeopleRoutes} from '../../definitions/routes/People';
import type {ScreenTable} from '../ScreenTable';

export const peopleScreens: ScreenTable<PeopleRoutes> = {
    'People/List': () => require('./List') as typeof import('./List'),
    'People/Notifications': () => require('./Notifications') as typeof import('./Notifications'),
    'People/AddFriend': () => require('./AddFriend') as typeof import('./AddFriend'),
    'People/Invite': () => require('./Invite') as typeof import('./Invite'),
    'People/Thread': () => require('./Thread') as typeof import('./Thread'),
    'People/PickPlace': () => require('./PickPlace') as typeof import('./PickPlace'),
    'People/SendPlace': () => require('./SendPlace') as typeof import('./SendPlace'),
};

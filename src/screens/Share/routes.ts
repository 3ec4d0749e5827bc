import type {ShareRoutes} from '../../definitions/routes/Share';
import type {ScreenTable} from '../ScreenTable';

export const shareScreens: ScreenTable<ShareRoutes> = {
    'Share/GuestCode': () => require('./GuestCode') as typeof import('./GuestCode'),
    'Share/InviteCode': () => require('./InviteCode') as typeof import('./InviteCode'),
};

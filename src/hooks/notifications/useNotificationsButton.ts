import type {BarButton} from '../../definitions/Navigator';
import {useNavigation} from '../navigation/useNavigation';
import {useUnseenNotices} from './useUnseenNotices';

/** The bell for a top bar. */
export function useNotificationsButton(): BarButton & {onPress(): void} {
    const {push} = useNavigation();
    const count = useUnseenNotices().length;
    return {
        id: 'notifications',
        label: count > 0 ? `Notifications, ${count} new` : 'Notifications',
        icon: count > 0 ? 'bell-badge' : 'bell-outline',
        onPress: () => push('People/Notifications'),
    };
}

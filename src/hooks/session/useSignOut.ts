import {useDialogs} from '../navigation/useDialogs';
import {useServices} from '../useServices';

/** Asks first, and says what would be lost. */
export function useSignOut(): () => Promise<void> {
    const {session} = useServices();
    const {confirm} = useDialogs();
    return async () => {
        const unsent = session.unsent();
        const confirmed = await confirm({
            title: 'Sign out?',
            message: unsent
                ? `You have ${unsent} still to send, which signing out would delete.`
                : 'Your account stays as it is, and nothing of yours is left on this phone.',
            confirmTitle: unsent ? 'Sign out anyway' : 'Sign out',
            destructive: true,
        });
        if (confirmed) {
            await session.signOut();
        }
    };
}

import {Refusal, SIGN_IN_PROVIDERS, type SignInProvider} from '@sevenish/contract';
import {useMutation} from '@tanstack/react-query';
import {useStore} from 'zustand';
import {messageOf} from '../../services/api/errors';
import {useApiQuery} from '../api/useApiQuery';
import {useOffline} from '../connection/useOffline';
import {useServices} from '../useServices';

const UNFINISHED = 'Signing in didn’t finish. Check your connection and try again.';

export function useSignIn() {
    const {session} = useServices();
    const offline = useOffline();
    const farewell = useStore(session.store, state => state.farewell);
    const service = useApiQuery('describeService');
    const attempt = useMutation({mutationFn: session.signIn});

    function describeTrouble() {
        const action = service.data ? undefined : {title: 'Try again', onPress: service.refetch};
        if (offline) {
            return {title: 'Offline', message: 'Connect to sign in.', action};
        }
        if (attempt.error) {
            return {message: attempt.error instanceof Refusal ? attempt.error.message : UNFINISHED};
        }
        if (service.error && action) {
            return {message: messageOf(service.error), action};
        }
        return farewell ? {message: farewell} : undefined;
    }

    return {
        providers: SIGN_IN_PROVIDERS.filter(provider => service.data?.providers.includes(provider)),
        loading: service.isLoading,
        pending: attempt.isPending ? attempt.variables : undefined,
        trouble: describeTrouble(),

        signIn(provider: SignInProvider) {
            if (!attempt.isPending) {
                attempt.mutate(provider);
            }
        },
    };
}

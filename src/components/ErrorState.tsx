import {useNoteFailure} from '../hooks/connection/useFailures';
import {useOffline} from '../hooks/connection/useOffline';
import {isWithdrawn, messageOf, Unreachable} from '../services/api/errors';
import EmptyState from './EmptyState';
import ScrollPage from './ScrollPage';

interface Props {
    error: unknown;
    onRetry(): void;
}

export default function ErrorState({error, onRetry}: Props) {
    const unreachable = useOffline() && error instanceof Unreachable;
    useNoteFailure('unreachable', unreachable);
    if (isWithdrawn(error)) {
        return (
            <ScrollPage>
                <EmptyState icon="eye-off-outline" title="Not available" message={messageOf(error)} />
            </ScrollPage>
        );
    }
    return (
        <ScrollPage>
            <EmptyState
                icon={unreachable ? 'cloud-off-outline' : 'alert-circle-outline'}
                title={unreachable ? 'No connection' : 'This didn’t load'}
                message={messageOf(error)}
                action={{title: 'Try again', onPress: onRetry}}
            />
        </ScrollPage>
    );
}

import {useShowsFailure} from '../hooks/connection/useFailures';
import {useOffline} from '../hooks/connection/useOffline';
import Notice from './Notice';

interface Props {
    /** What being offline means on this screen. */
    message?: string;
}

/** Shows only while the app is offline or a reload has failed. */
export default function OfflineBanner({message}: Props) {
    const offline = useOffline();
    const outdated = useShowsFailure('outdated');
    const pageSaysOffline = useShowsFailure('unreachable');
    if (pageSaysOffline && !message) {
        return null;
    }
    if (offline) {
        return (
            <Notice icon="cloud-off-outline" title="Offline" message={message ?? 'This updates when you reconnect.'} />
        );
    }
    return outdated ? (
        <Notice icon="alert-circle-outline" title="Couldn’t update" message="We’ll keep trying." />
    ) : null;
}

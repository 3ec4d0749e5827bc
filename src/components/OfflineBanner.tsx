import {useOffline} from '../hooks/connection/useOffline';
import {useOutdated} from '../hooks/connection/useOutdated';
import Notice from './Notice';

interface Props {
    /** What being offline means on this screen. */
    message?: string;
}

/** Shows only while the app is offline or a reload has failed. */
export default function OfflineBanner({message = 'This updates when you reconnect.'}: Props) {
    const offline = useOffline();
    const outdated = useOutdated();
    if (offline) {
        return <Notice icon="cloud-off-outline" title="Offline" message={message} />;
    }
    return outdated ? (
        <Notice icon="alert-circle-outline" title="Couldn’t update" message="We’ll keep trying." />
    ) : null;
}

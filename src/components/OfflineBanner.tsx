import {useOffline} from '../hooks/connection/useOffline';
import Notice from './Notice';

interface Props {
    message?: string;
}

/** Draws nothing while the server can be reached. */
export default function OfflineBanner({message = 'This updates when you reconnect.'}: Props) {
    return useOffline() ? <Notice icon="cloud-off-outline" title="Offline" message={message} /> : null;
}

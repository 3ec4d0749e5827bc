import QrPage from '../../components/share/QrPage';
import type {ScreenOptions} from '../../definitions/Navigator';
import {useApiQuery} from '../../hooks/api/useApiQuery';
import {useInviteLink} from '../../hooks/friends/useInviteLink';
import {useAccount} from '../../hooks/session/useAccount';

export const options: ScreenOptions = {topBar: {title: 'My QR code'}};

export default function InviteCode() {
    const invite = useApiQuery('getMyInvite');
    const {displayName} = useAccount();
    const {share} = useInviteLink();
    return (
        <QrPage
            link={invite}
            title={displayName}
            advice="Friends point their camera at this to add you on Sevenish."
            onShare={share}
        />
    );
}

import AreaPicker from '../../components/areas/AreaPicker';
import OfflineBanner from '../../components/OfflineBanner';
import type {ScreenOptions} from '../../definitions/Navigator';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useAccountSettings} from '../../hooks/session/useAccountSettings';

export const options: ScreenOptions = {topBar: {title: 'Home area'}};

export default function HomeArea() {
    const {close} = useNavigation();
    const {account, change} = useAccountSettings();
    return (
        <>
            <OfflineBanner message="Reconnect to change your home area." />
            <AreaPicker
                selectedName={account.homeAreaName}
                onPick={({name}) => change({homeAreaName: name}, {onSuccess: close})}
            />
        </>
    );
}

import {useStore} from 'zustand';
import {usePreference} from '../../hooks/settings/usePreference';
import {useServices} from '../../hooks/useServices';
import Notice from '../Notice';
import SwitchRow from '../SwitchRow';

export default function LocationRows() {
    const {location, preferences} = useServices();
    const denied = useStore(location.store, ({status}) => status === 'denied');
    return (
        <>
            <SwitchRow
                icon="map-marker-outline"
                title="Use my location"
                subtitle="Shows places near you. Never stored."
                value={usePreference('usesLocation')}
                onChange={usesLocation => preferences.setState({usesLocation})}
            />
            {denied && (
                <Notice
                    message="Your phone isn’t letting Sevenish see its location."
                    action={{title: 'Phone settings', onPress: location.openPhoneSettings}}
                />
            )}
        </>
    );
}

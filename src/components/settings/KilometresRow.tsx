import {usePreference} from '../../hooks/settings/usePreference';
import {useServices} from '../../hooks/useServices';
import SwitchRow from '../SwitchRow';

export default function KilometresRow() {
    const {preferences} = useServices();
    return (
        <SwitchRow
            icon="map-marker-distance"
            title="Use kilometres"
            subtitle="Instead of miles and feet."
            value={usePreference('usesKilometres')}
            onChange={usesKilometres => preferences.setState({usesKilometres})}
        />
    );
}

import {useLocationState} from '../../hooks/location/useLocationState';
import Notice from '../Notice';

interface Props {
    onLocate(): void;
}

const TROUBLES = {
    denied: {message: 'Location is off, so distances are hidden.', remedy: 'Turn on'},
    unavailable: {message: 'Your position couldn’t be found.', remedy: 'Try again'},
};

export default function LocationTrouble({onLocate}: Props) {
    const {status} = useLocationState();
    return status === 'denied' || status === 'unavailable' ? (
        <Notice
            tone="neutral"
            icon="map-marker-off-outline"
            message={TROUBLES[status].message}
            action={{title: TROUBLES[status].remedy, onPress: onLocate}}
        />
    ) : null;
}

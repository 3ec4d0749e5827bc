import {StyleSheet, View} from 'react-native';
import type {CurrentArea} from '../../hooks/areas/useCurrentArea';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useServices} from '../../hooks/useServices';
import Button from '../Button';
import EmptyState from '../EmptyState';
import ErrorState from '../ErrorState';
import ScrollPage from '../ScrollPage';
import DayStripSkeleton from './DayStripSkeleton';
import FeedSkeleton from './FeedSkeleton';

interface Props {
    around: CurrentArea;
    onChooseArea(): void;
}

const styles = StyleSheet.create({
    state: {marginVertical: 'auto', paddingBottom: 24},
    alternative: {alignSelf: 'center', marginTop: -24},
});

/** Why there is nothing to show around the person, with a way to fix it or to choose an area. */
export default function NoAreaAround({around, onChooseArea}: Props) {
    const {location} = useServices();
    const navigation = useNavigation();
    const chooseArea = {title: 'Choose an area', onPress: onChooseArea};
    const states = {
        off: {
            icon: 'crosshairs-off',
            title: 'Location is off',
            message: 'Turn it on in Settings to see what’s on around you.',
            action: {title: 'Open Settings', onPress: () => navigation.push('Settings/List')},
        },
        denied: {
            icon: 'crosshairs-off',
            title: 'Location isn’t allowed',
            message: 'Allow it to see what’s on around you. Your exact position never leaves this phone.',
            action: {title: 'Open phone settings', onPress: location.openPhoneSettings},
        },
        unavailable: {
            icon: 'crosshairs-question',
            title: 'Can’t find you',
            message: 'Check that your phone’s location services are on.',
            action: {title: 'Try again', onPress: location.locate},
        },
        outside: {
            icon: 'map-marker-off-outline',
            title: 'Not here yet',
            message: 'Sevenish doesn’t cover where you are, but you can see what’s on somewhere else.',
            action: chooseArea,
        },
    } as const;

    if (around.status === 'looking' || around.status === 'found') {
        return (
            <>
                <DayStripSkeleton />
                <FeedSkeleton />
            </>
        );
    }
    if (around.status === 'failed') {
        return <ErrorState error={around.error} onRetry={around.retry} />;
    }
    return (
        <ScrollPage>
            <View style={styles.state}>
                <EmptyState {...states[around.status]} />
                {around.status !== 'outside' && <Button kind="plain" {...chooseArea} style={styles.alternative} />}
            </View>
        </ScrollPage>
    );
}

import type {PlaceCard} from '@sevenish/contract';
import {StyleSheet, View} from 'react-native';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useDirections} from '../../hooks/places/useDirections';
import {GUTTER} from '../../styles/tokens';
import SendAction from '../chat/SendAction';
import SaveAction from '../contribute/SaveAction';
import RateAction from '../ratings/RateAction';
import PlaceAction from './PlaceAction';

interface Props {
    place: PlaceCard;
    /** A place that is pending review offers only Directions. */
    pending: boolean;
}

const styles = StyleSheet.create({
    actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingHorizontal: GUTTER, paddingBottom: 14},
});

export default function PlaceActions({place, pending}: Props) {
    const navigation = useNavigation();
    const openDirections = useDirections();
    return (
        <View style={styles.actions}>
            <PlaceAction primary icon="directions" label="Directions" onPress={() => openDirections(place)} />
            {!pending && (
                <>
                    <PlaceAction
                        icon="vote-outline"
                        label="Plan"
                        aria-label="Start a plan"
                        onPress={() => navigation.openModal('Plans/New', {placeIds: [place.id]})}
                    />
                    <SaveAction place={place} />
                    <RateAction place={place} />
                    <SendAction place={place} />
                </>
            )}
        </View>
    );
}

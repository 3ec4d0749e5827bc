import type {PlaceCard} from '@sevenish/contract';
import {StyleSheet, View} from 'react-native';
import {useDirections} from '../../hooks/places/useDirections';
import {GUTTER} from '../../styles/tokens';
import SendAction from '../chat/SendAction';
import SaveAction from '../contribute/SaveAction';
import AddPhotoAction from '../photos/AddPhotoAction';
import RateAction from '../ratings/RateAction';
import PlaceAction from './PlaceAction';

interface Props {
    place: PlaceCard;
    /** A place that waits for review can only be visited. */
    pending: boolean;
}

const styles = StyleSheet.create({
    actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingHorizontal: GUTTER, paddingBottom: 14},
});

export default function PlaceActions({place, pending}: Props) {
    const openDirections = useDirections();
    return (
        <View style={styles.actions}>
            <PlaceAction primary icon="directions" label="Directions" onPress={() => openDirections(place)} />
            {!pending && (
                <>
                    <SaveAction place={place} />
                    <RateAction place={place} />
                    <AddPhotoAction place={place} />
                    <SendAction place={place} />
                </>
            )}
        </View>
    );
}

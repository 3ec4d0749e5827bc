import {StyleSheet} from 'react-native';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {GUTTER} from '../../styles/tokens';
import Button from '../Button';

interface Props {
    /** The plan's first place. */
    placeId: string;
}

const styles = StyleSheet.create({
    // It follows the row of actions at the same distance as they keep from each other.
    button: {marginHorizontal: GUTTER, marginTop: -6, marginBottom: 14},
});

export default function StartPlanButton({placeId}: Props) {
    const navigation = useNavigation();
    return (
        <Button
            kind="tinted"
            icon="vote-outline"
            title="Start a plan"
            onPress={() => navigation.openModal('Plans/New', {placeIds: [placeId]})}
            style={styles.button}
        />
    );
}

import type {PlaceCard} from '@sevenish/contract';
import {View} from 'react-native';
import {useSendPlace} from '../../hooks/chat/useSendPlace';
import {useMenu} from '../../hooks/navigation/useMenu';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useOpenPlace} from '../../hooks/places/usePlace';
import {useSaveToggle} from '../../hooks/saves/useSaved';
import {themedStyles} from '../../hooks/theme/themedStyles';
import IconButton from '../IconButton';
import PlaceRow from '../places/PlaceRow';

interface Props {
    place: PlaceCard;
}

const useStyles = themedStyles(colors => ({
    row: {flexDirection: 'row'},
    // The button lies over the row's own gutter.
    place: {flex: 1, marginRight: -14},
    more: {borderBottomWidth: 1, borderColor: colors.line},
}));

export default function SavedRow({place}: Props) {
    const styles = useStyles();
    const navigation = useNavigation();
    const openPlace = useOpenPlace();
    const sendPlace = useSendPlace();
    const showMenu = useMenu();
    const {setSaved} = useSaveToggle(place);

    const showActions = () =>
        showMenu(place.name, [
            {title: 'Send to a friend', icon: 'send-outline', value: () => sendPlace(place)},
            {
                title: 'Start a plan with it',
                icon: 'vote-outline',
                value: () => navigation.openModal('Plans/New', {placeIds: [place.id]}),
            },
            {title: 'Remove from saved', icon: 'bookmark-remove-outline', value: () => setSaved(false)},
        ]);

    return (
        <View style={styles.row}>
            <View style={styles.place}>
                <PlaceRow place={place} onPress={openPlace} />
            </View>
            <IconButton
                icon="dots-horizontal"
                label={`Options for ${place.name}`}
                color="muted"
                size={22}
                onPress={showActions}
                style={styles.more}
            />
        </View>
    );
}

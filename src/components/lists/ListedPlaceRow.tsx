import type {ListedPlace, ListSummary} from '@sevenish/contract';
import {useMemo} from 'react';
import {View} from 'react-native';
import {bylineOf} from '../../entities/listWording';
import {useSendPlace} from '../../hooks/chat/useSendPlace';
import type {Shortlist} from '../../hooks/explore/useShortlist';
import {useEntryActions} from '../../hooks/lists/useEntryActions';
import {useMenu} from '../../hooks/navigation/useMenu';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useOpenPlace} from '../../hooks/places/usePlace';
import {useReport} from '../../hooks/reports/useReport';
import {themedStyles} from '../../hooks/theme/themedStyles';
import TickRow from '../explore/TickRow';
import IconButton from '../IconButton';
import PlaceRow from '../places/PlaceRow';

interface Props {
    listId: string;
    list: ListSummary | undefined;
    place: ListedPlace;
    shortlist: Shortlist;
}

const useStyles = themedStyles(colors => ({
    row: {flexDirection: 'row'},
    // The button lies over the row's own gutter.
    place: {flex: 1, marginRight: -14},
    more: {justifyContent: 'flex-start', paddingTop: 10, borderBottomWidth: 1, borderColor: colors.line},
}));

export default function ListedPlaceRow({listId, list, place, shortlist: {ids: tickedIds, toggle}}: Props) {
    const styles = useStyles();
    const navigation = useNavigation();
    const openPlace = useOpenPlace();
    const sendPlace = useSendPlace();
    const showMenu = useMenu();
    const report = useReport();
    const {myId, isMine, mayRemove, remove, editNote, chooseLists} = useEntryActions();
    const byline = bylineOf(place, list, myId);
    const entry = useMemo(() => ({note: place.note, byline}), [place.note, byline]);

    if (tickedIds) {
        return (
            <TickRow label={place.name} ticked={tickedIds.includes(place.id)} onPress={() => toggle(place)}>
                <PlaceRow place={place} entry={entry} onPress={toggle} />
            </TickRow>
        );
    }

    const showActions = () =>
        showMenu(place.name, [
            isMine(place) && {
                title: place.note ? 'Edit note' : 'Add a note',
                icon: 'note-edit-outline',
                value: () => editNote(listId, place),
            },
            {title: 'Add to a list', icon: 'playlist-plus', value: () => chooseLists(place)},
            {title: 'Send to a friend', icon: 'send-outline', value: () => sendPlace(place)},
            {
                title: 'Start a plan here',
                icon: 'vote-outline',
                value: () => navigation.openModal('Plans/New', {placeIds: [place.id]}),
            },
            !isMine(place) &&
                place.note !== '' && {
                    title: 'Report note',
                    icon: 'flag-outline',
                    value: () => report('note', place.entryId),
                },
            mayRemove(list, place) && {
                title: 'Remove from this list',
                icon: 'bookmark-remove-outline',
                destructive: true,
                value: () => remove(listId, place, place),
            },
        ]);

    return (
        <View style={styles.row}>
            <View style={styles.place}>
                <PlaceRow place={place} entry={entry} onPress={openPlace} />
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

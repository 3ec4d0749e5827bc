import type {PlaceCard} from '@sevenish/contract';
import {View} from 'react-native';
import {bylineOf, describeList, iconOfList} from '../../entities/listWording';
import {useEntryActions} from '../../hooks/lists/useEntryActions';
import type {Listing} from '../../hooks/lists/usePlaceLists';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {useServices} from '../../hooks/useServices';
import ChoiceRow from '../ChoiceRow';
import MenuRow from '../MenuRow';
import IconAvatar from '../people/IconAvatar';

interface Props {
    place: PlaceCard;
    listing: Listing;
}

const useStyles = themedStyles(colors => ({
    note: {backgroundColor: colors.raised},
}));

/** A list with a checkbox for one place, and under it the person's note there. */
export default function ListingRow({place, listing: {list, holds, entry}}: Props) {
    const styles = useStyles();
    const {lists} = useServices();
    const {myId, isMine, mayRemove, remove, editNote} = useEntryActions();
    const othersEntry = entry && !isMine(entry) && bylineOf(entry, list, myId);
    return (
        <>
            <ChoiceRow
                role="checkbox"
                leading={<IconAvatar icon={iconOfList(list)} />}
                title={list.name}
                subtitle={othersEntry || describeList(list)}
                selected={holds}
                disabled={!mayRemove(list, entry)}
                onPress={() => (holds ? remove(list.id, place, entry) : lists.change(list.id, place, {kind: 'add'}))}
            />
            {entry?.note && isMine(entry) ? (
                <View style={styles.note}>
                    <MenuRow
                        title="Your note"
                        subtitle={entry.note}
                        accessory="pencil-outline"
                        onPress={() => editNote(list.id, place)}
                    />
                </View>
            ) : null}
        </>
    );
}

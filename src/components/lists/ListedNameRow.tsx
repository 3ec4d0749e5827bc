import type {ListedName, ListSummary} from '@sevenish/contract';
import {View} from 'react-native';
import {bylineOf} from '../../entities/listWording';
import {doneIfGone, useApiMutation} from '../../hooks/api/useApiMutation';
import {useEntryActions} from '../../hooks/lists/useEntryActions';
import {useMenu} from '../../hooks/navigation/useMenu';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useReport} from '../../hooks/reports/useReport';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER} from '../../styles/tokens';
import IconButton from '../IconButton';
import Text from '../Text';
import EntryWords from './EntryWords';

interface Props {
    listId: string;
    list: ListSummary | undefined;
    entry: ListedName;
    /** The search that found it. */
    q: string | undefined;
}

const useStyles = themedStyles(colors => ({
    row: {flexDirection: 'row', alignItems: 'flex-start', borderBottomWidth: 1, borderColor: colors.line},
    words: {flex: 1, paddingLeft: GUTTER, paddingVertical: 11},
}));

/** An entry that is only a name, because an import found no place for it. */
export default function ListedNameRow({listId, list, entry, q}: Props) {
    const styles = useStyles();
    const navigation = useNavigation();
    const showMenu = useMenu();
    const report = useReport();
    const {myId, isMine, mayRemove, confirmRemoval} = useEntryActions();
    const removal = useApiMutation('removeListName', {
        invalidates: ['listListNames', 'getList', 'listLists'],
        whenResendRefused: doneIfGone,
    });
    const {entryId, name, address, note} = entry;

    const showActions = () =>
        showMenu(name, [
            isMine(entry)
                ? {
                      title: note ? 'Edit note' : 'Add a note',
                      icon: 'note-edit-outline',
                      value: () => navigation.openModal('Lists/NameNote', {listId, entryId, q}),
                  }
                : {title: 'Report', icon: 'flag-outline', value: () => report('note', entryId)},
            mayRemove(list, entry) && {
                title: 'Remove from this list',
                icon: 'bookmark-remove-outline',
                destructive: true,
                value: async () => (await confirmRemoval(name, entry)) && removal.mutate({id: listId, entryId}),
            },
        ]);

    return (
        <View style={styles.row}>
            <View style={styles.words}>
                <Text variant="rowTitle">{name}</Text>
                {address ? <Text variant="secondary">{address}</Text> : null}
                <EntryWords note={note} byline={bylineOf(entry, list, myId)} />
            </View>
            <IconButton
                icon="dots-horizontal"
                label={`Options for ${name}`}
                color="muted"
                size={22}
                onPress={showActions}
            />
        </View>
    );
}

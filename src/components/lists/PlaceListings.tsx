import {countOf, SAVED_LIST_NAME, type PlaceCard} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {View} from 'react-native';
import {bylineOf, isShared} from '../../entities/listWording';
import {useApiQuery} from '../../hooks/api/useApiQuery';
import {useEntryActions} from '../../hooks/lists/useEntryActions';
import {useListIdsOf} from '../../hooks/lists/useListChanges';
import {usePlaceLists} from '../../hooks/lists/usePlaceLists';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER, RADIUS} from '../../styles/tokens';
import Button from '../Button';
import Text from '../Text';
import EntryWords from './EntryWords';

interface Props {
    place: PlaceCard;
}

const MOST_NAMED = 2;

const useStyles = themedStyles(colors => ({
    card: {marginHorizontal: GUTTER, marginBottom: 14, borderRadius: RADIUS, backgroundColor: colors.raised},
    words: {gap: 2, paddingHorizontal: 14, paddingTop: 12},
    actions: {flexDirection: 'row', flexWrap: 'wrap'},
}));

function headline(names: string[]): string {
    const named = names.length > MOST_NAMED ? [names[0], countOf(names.length - 1, 'other list')] : names;
    return `In ${named.join(' and ')}`;
}

function Listings({place, listIds}: Props & {listIds: string[]}) {
    const styles = useStyles();
    const {myId, isMine, editNote, chooseLists} = useEntryActions();
    const listings = usePlaceLists(place.id).data?.filter(({holds}) => holds) ?? [];
    const own = listings.filter(({entry}) => isMine(entry));
    const noted = own.find(({entry}) => entry?.note);
    const names = listings.map(({list}) => list.name);
    const untilLoaded = listIds.includes(myId) ? SAVED_LIST_NAME : 'your lists';
    const noteListId = (noted ?? own[0])?.list.id ?? listIds[0];
    if (listings.length === 0 && listIds.length === 0) {
        return null;
    }

    return (
        <View style={styles.card}>
            <View style={styles.words}>
                <Text variant="secondaryBold" color="text">
                    {headline(names.length > 0 ? names : [untilLoaded])}
                </Text>
                {listings.map(({list, entry}) =>
                    entry?.note ? (
                        <EntryWords
                            key={list.id}
                            note={entry.note}
                            byline={compact([names.length > 1 && list.name, bylineOf(entry, list, myId)]).join(' · ')}
                        />
                    ) : null,
                )}
            </View>
            <View style={styles.actions}>
                {noteListId && (
                    <Button
                        compact
                        kind="plain"
                        icon="note-edit-outline"
                        title={noted ? 'Edit note' : 'Add a note'}
                        onPress={() => editNote(noteListId, place)}
                    />
                )}
                <Button
                    compact
                    kind="plain"
                    icon="playlist-plus"
                    title="Add to a list"
                    onPress={() => chooseLists(place)}
                />
            </View>
        </View>
    );
}

/** The lists that hold a place, with their notes. It makes no request when no list can hold the place. */
export default function PlaceListings({place}: Props) {
    const listIds = useListIdsOf(place.id);
    const sharesLists = useApiQuery('listLists', {}, {enabled: false}).data?.items.some(isShared);
    return listIds.length > 0 || sharesLists ? <Listings place={place} listIds={listIds} /> : null;
}

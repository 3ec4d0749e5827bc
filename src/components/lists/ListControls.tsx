import {MAX_LIST_SEARCH_LENGTH} from '@sevenish/contract';
import {Keyboard, ScrollView, View} from 'react-native';
import type {ListView} from '../../hooks/lists/useListView';
import {useMenu} from '../../hooks/navigation/useMenu';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER} from '../../styles/tokens';
import Chip from '../Chip';
import SearchField from '../SearchField';

interface Props {
    view: ListView;
    hasMap: boolean;
}

const useStyles = themedStyles(colors => ({
    controls: {paddingTop: 8, paddingBottom: 4, gap: 4, borderBottomWidth: 1, borderColor: colors.line},
    search: {marginHorizontal: GUTTER},
    chips: {gap: 8, paddingHorizontal: GUTTER},
}));

export default function ListControls({view, hasMap}: Props) {
    const styles = useStyles();
    const showMenu = useMenu();
    const {near, onMap, filters} = view;
    const order = near ? 'Nearest' : 'Newest';

    function askOrder() {
        Keyboard.dismiss();
        showMenu('Sort by', [
            {title: 'Newest', icon: near ? 'radiobox-blank' : 'radiobox-marked', value: view.sortByDate},
            {title: 'Nearest', icon: near ? 'radiobox-marked' : 'radiobox-blank', value: view.sortByDistance},
        ]);
    }

    return (
        <View style={styles.controls}>
            <SearchField
                label="Search this list"
                value={view.words}
                onChangeText={view.setWords}
                maxLength={MAX_LIST_SEARCH_LENGTH}
                style={styles.search}
            />
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.chips}>
                <Chip
                    title="Open now"
                    selected={Boolean(filters.openNow)}
                    onPress={() => view.setHours(filters.openNow ? {} : {openNow: true})}
                />
                {hasMap && (
                    <Chip title="Map" icon="map-outline" selected={onMap} onPress={() => view.setOnMap(!onMap)} />
                )}
                {!onMap && <Chip title={order} label={`Sort by: ${order}`} icon="swap-vertical" onPress={askOrder} />}
            </ScrollView>
        </View>
    );
}

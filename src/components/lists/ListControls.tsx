import {Keyboard, ScrollView, View} from 'react-native';
import type {ListView} from '../../hooks/lists/useListView';
import {useMenu} from '../../hooks/navigation/useMenu';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER} from '../../styles/tokens';
import Chip from '../Chip';
import ListSearchField from './ListSearchField';

interface Props {
    view: ListView;
    hasMap: boolean;
}

const useStyles = themedStyles(colors => ({
    controls: {paddingBottom: 4, borderBottomWidth: 1, borderColor: colors.line},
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
            <ListSearchField words={view.words} onChange={view.setWords} />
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

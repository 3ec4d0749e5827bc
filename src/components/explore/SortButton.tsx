import {SORT_LABELS, SORTS} from '@sevenish/contract';
import {Keyboard, StyleSheet} from 'react-native';
import {sortInForce, withSort} from '../../entities/searchTerms';
import type {Search} from '../../hooks/explore/useSearch';
import {useMenu} from '../../hooks/navigation/useMenu';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

interface Props {
    search: Search;
}

const styles = StyleSheet.create({
    button: {flexDirection: 'row', alignItems: 'center', gap: 2, marginRight: -4},
});

export default function SortButton({search}: Props) {
    const showMenu = useMenu();
    const current = sortInForce(search);

    function ask() {
        Keyboard.dismiss();
        showMenu(
            'Sort by',
            SORTS.map(sort => ({
                title: SORT_LABELS[sort],
                icon: sort === current ? 'radiobox-marked' : 'radiobox-blank',
                value: () => search.refine(withSort(search, sort)),
            })),
        );
    }

    return (
        <Touchable aria-label={`Sort by: ${SORT_LABELS[current]}`} onPress={ask} style={styles.button}>
            <Text variant="secondaryBold" color="brand">
                {SORT_LABELS[current]}
            </Text>
            <Icon name="chevron-down" size={18} />
        </Touchable>
    );
}

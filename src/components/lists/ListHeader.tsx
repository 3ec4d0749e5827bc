import {countOf} from '@sevenish/contract';
import {View} from 'react-native';
import {isShared, whoShares} from '../../entities/listWording';
import type {KnownList} from '../../hooks/lists/useLists';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {useColors} from '../../hooks/theme/useColors';
import {GUTTER} from '../../styles/tokens';
import Button from '../Button';
import Faces from '../Faces';
import MenuRow from '../MenuRow';
import Text from '../Text';
import Touchable from '../Touchable';
import WithAside from '../WithAside';

interface Props {
    list: KnownList;
}

const MOST_FACES = 3;

const useStyles = themedStyles(colors => ({
    header: {paddingHorizontal: GUTTER, paddingVertical: 8, borderBottomWidth: 1, borderColor: colors.line},
    about: {flexDirection: 'row', alignItems: 'center', gap: 16},
    words: {flex: 1},
}));

/** A list's size, who shares it, and the ways to add to it. */
export default function ListHeader({list}: Props) {
    const styles = useStyles();
    const colors = useColors();
    const {push} = useNavigation();
    const listId = list.id;
    const size = countOf(list.placeCount, 'place');
    const words = (
        <View style={styles.words}>
            <Text variant="rowTitle">{size}</Text>
            <Text variant="secondary">{whoShares(list)}</Text>
        </View>
    );
    const add = () => push('Lists/AddPlaces', {listId});

    return (
        <>
            <WithAside
                room={isShared(list) ? 180 : undefined}
                style={styles.header}
                aside={<Button compact kind="tinted" icon="plus" title="Add" label="Add places" onPress={add} />}>
                {isShared(list) ? (
                    <Touchable
                        aria-label={`${size}, ${whoShares(list)}. Show people`}
                        onPress={() => push('Lists/Members', {listId})}
                        style={styles.about}>
                        {list.members && (
                            <Faces people={list.members.slice(0, MOST_FACES)} size={32} ring={colors.background} />
                        )}
                        {words}
                    </Touchable>
                ) : (
                    <View style={styles.about}>{words}</View>
                )}
            </WithAside>
            {list.nameCount > 0 && (
                <MenuRow
                    icon="map-marker-question-outline"
                    title={`${countOf(list.nameCount, 'name')} not found`}
                    onPress={() => push('Lists/NotFound', {listId})}
                />
            )}
        </>
    );
}

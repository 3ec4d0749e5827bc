import {View} from 'react-native';
import {useStore} from 'zustand';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {useServices} from '../../hooks/useServices';
import {GUTTER} from '../../styles/tokens';
import Button from '../Button';
import Chip from '../Chip';
import Text from '../Text';
import WithAside from '../WithAside';

interface Props {
    onSearch(words: string): void;
}

const useStyles = themedStyles(colors => ({
    recent: {paddingLeft: GUTTER, paddingRight: 2, paddingBottom: 8, borderBottomWidth: 1, borderColor: colors.line},
    chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, paddingRight: GUTTER},
}));

export default function RecentSearches({onSearch}: Props) {
    const styles = useStyles();
    const {searches} = useServices();
    const recent = useStore(searches.store, state => state.recent);
    const clear = <Button kind="plain" compact title="Clear" label="Clear recent searches" onPress={searches.clear} />;
    return recent.length === 0 ? null : (
        <View style={styles.recent}>
            <WithAside aside={clear}>
                <Text role="heading" variant="secondaryBold" color="muted">
                    Recent searches
                </Text>
            </WithAside>
            <View style={styles.chips}>
                {recent.map(words => (
                    <Chip key={words} icon="history" title={words} onPress={() => onSearch(words)} />
                ))}
            </View>
        </View>
    );
}

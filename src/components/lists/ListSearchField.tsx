import {MAX_LIST_SEARCH_LENGTH} from '@sevenish/contract';
import {StyleSheet} from 'react-native';
import {GUTTER} from '../../styles/tokens';
import SearchField from '../SearchField';

interface Props {
    label?: string;
    words: string;
    onChange(words: string): void;
}

const styles = StyleSheet.create({
    field: {marginHorizontal: GUTTER, marginTop: 8, marginBottom: 4},
});

export default function ListSearchField({label = 'Search this list', words, onChange}: Props) {
    return (
        <SearchField
            label={label}
            value={words}
            onChangeText={onChange}
            maxLength={MAX_LIST_SEARCH_LENGTH}
            style={styles.field}
        />
    );
}

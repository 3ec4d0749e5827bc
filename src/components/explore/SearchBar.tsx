import {debounce} from 'es-toolkit';
import {useEffect, useMemo, useRef, useState} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {TYPING_PAUSE_MS} from '../../hooks/time/useDebounced';
import {SHADOW} from '../../styles/tokens';
import IconButton from '../IconButton';
import SearchField from '../SearchField';
import Text from '../Text';

interface Props {
    words: string;
    floating?: boolean;
    /** Must be stable between renders. Called when typing pauses, so a keystroke renders only this bar. */
    onSearch(change: {words: string}): void;
    onFocus(): void;
    onSubmit(words: string): void;
    filterCount: number;
    onRefine(): void;
}

const useStyles = themedStyles(colors => ({
    bar: {
        flex: 1,
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        paddingRight: 4,
        borderRadius: 24,
        backgroundColor: colors.raised,
    },
    floating: {backgroundColor: colors.floating, boxShadow: SHADOW},
    field: {flex: 1, backgroundColor: 'transparent'},
    badge: {
        position: 'absolute',
        top: 4,
        right: 6,
        minWidth: 16,
        borderRadius: 8,
        alignItems: 'center',
        backgroundColor: colors.brand,
        pointerEvents: 'none',
    },
}));

export default function SearchBar({words, floating, onSearch, onFocus, onSubmit, filterCount, onRefine}: Props) {
    const styles = useStyles();
    const [typed, setTyped] = useState(words);
    const searched = useRef(words);
    const searchSoon = useMemo(
        () =>
            debounce((text: string) => {
                searched.current = text.trim();
                onSearch({words: searched.current});
            }, TYPING_PAUSE_MS),
        [onSearch],
    );
    useEffect(() => searchSoon.cancel, [searchSoon]);
    // Words also change without typing, as when a chip is removed or a recent search is chosen.
    useEffect(() => {
        if (words !== searched.current) {
            searched.current = words;
            searchSoon.cancel();
            setTyped(words);
        }
    }, [words, searchSoon]);

    function type(text: string) {
        setTyped(text);
        searchSoon(text);
        if (text === '') {
            searchSoon.flush();
        }
    }

    return (
        <View style={[styles.bar, floating && styles.floating]}>
            <SearchField
                label="Search restaurants"
                value={typed}
                onChangeText={type}
                onFocus={() => onFocus()}
                onSubmitEditing={() => {
                    searchSoon.flush();
                    onSubmit(typed.trim());
                }}
                style={styles.field}
            />
            <IconButton
                icon="tune-variant"
                label={filterCount > 0 ? `Refine, ${filterCount} set` : 'Refine'}
                onPress={() => onRefine()}
            />
            {filterCount > 0 && (
                <View aria-hidden style={styles.badge}>
                    <Text variant="captionBold" color="onBrand" allowFontScaling={false}>
                        {filterCount}
                    </Text>
                </View>
            )}
        </View>
    );
}

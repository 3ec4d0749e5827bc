import {TextInput, View, type StyleProp, type TextInputProps, type ViewStyle} from 'react-native';
import {useCramped} from '../hooks/layout/useCramped';
import {themedStyles} from '../hooks/theme/themedStyles';
import {useColors} from '../hooks/theme/useColors';
import {FONTS, TOUCH_TARGET} from '../styles/tokens';
import {LARGEST_FONT_SCALE} from '../styles/typography';
import Icon from './Icon';
import IconButton from './IconButton';

interface Props extends Omit<TextInputProps, 'style'> {
    /** Also the placeholder, unless large text would cut it short. */
    label: string;
    value: string;
    onChangeText(text: string): void;
    style?: StyleProp<ViewStyle>;
}

const useStyles = themedStyles(colors => ({
    field: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: 14,
        borderRadius: 24,
        backgroundColor: colors.raised,
    },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: TOUCH_TARGET,
        paddingHorizontal: 8,
        fontFamily: FONTS.regular,
        fontSize: 16,
        color: colors.text,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
}));

export default function SearchField({label, style, ...input}: Props) {
    const styles = useStyles();
    const colors = useColors();
    const isCramped = useCramped();
    return (
        <View style={[styles.field, style]}>
            <Icon name="magnify" color="muted" />
            <TextInput
                role="searchbox"
                aria-label={label}
                placeholder={isCramped ? 'Search' : label}
                placeholderTextColor={colors.muted}
                maxFontSizeMultiplier={LARGEST_FONT_SCALE}
                autoCorrect={false}
                enterKeyHint="search"
                style={styles.input}
                {...input}
            />
            {input.value !== '' && (
                <IconButton
                    icon="close-circle"
                    label="Clear search"
                    size={20}
                    color="muted"
                    onPress={() => input.onChangeText('')}
                />
            )}
        </View>
    );
}

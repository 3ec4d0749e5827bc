import {isBlank, MAX_MESSAGE_LENGTH, textLength, type Conversation} from '@sevenish/contract';
import {useState, type ReactNode} from 'react';
import {TextInput, View} from 'react-native';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {useColors} from '../../hooks/theme/useColors';
import {useServices} from '../../hooks/useServices';
import {FONTS, GUTTER, TOUCH_TARGET} from '../../styles/tokens';
import {LARGEST_FONT_SCALE} from '../../styles/typography';
import IconButton from '../IconButton';
import Text from '../Text';

interface Props {
    conversation: Pick<Conversation, 'id' | 'kind'>;
    /** Shown above the field. */
    children?: ReactNode;
}

const COUNT_FROM_LEFT = 200;

const useStyles = themedStyles(colors => ({
    composer: {paddingVertical: 8, gap: 6, borderTopWidth: 1, borderColor: colors.line},
    controls: {flexDirection: 'row', alignItems: 'flex-end', paddingLeft: 6, paddingRight: GUTTER},
    count: {textAlign: 'right', paddingHorizontal: GUTTER},
    input: {
        flex: 1,
        minHeight: TOUCH_TARGET,
        maxHeight: 132,
        marginRight: 8,
        paddingHorizontal: 16,
        paddingTop: 12,
        paddingBottom: 12,
        borderRadius: TOUCH_TARGET / 2,
        backgroundColor: colors.raised,
        fontFamily: FONTS.regular,
        fontSize: 16,
        color: colors.text,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
    send: {borderRadius: TOUCH_TARGET / 2, backgroundColor: colors.brand},
}));

/** Holds its own text, so typing renders nothing else. Text over the limit can't be sent, but is never cut. */
export default function Composer({conversation: {id: conversationId, kind}, children}: Props) {
    const styles = useStyles();
    const colors = useColors();
    const navigation = useNavigation();
    const {drafts, sendText} = useServices().chat;
    const [text, setText] = useState(() => drafts.read(conversationId));
    const body = text.trim();
    const left = MAX_MESSAGE_LENGTH - textLength(body);

    function change(value: string) {
        setText(value);
        drafts.write(conversationId, value);
    }

    function send() {
        sendText(conversationId, body);
        change('');
    }

    return (
        <View style={styles.composer}>
            {children}
            {left <= COUNT_FROM_LEFT && (
                <Text variant="caption" color={left < 0 ? 'danger' : 'muted'} style={styles.count}>
                    {left < 0 ? `${-left} over the limit` : `${left} left`}
                </Text>
            )}
            <View style={styles.controls}>
                <IconButton
                    icon="map-marker-plus-outline"
                    size={26}
                    label="Send a place"
                    onPress={() => navigation.openModal('People/PickPlace', {conversationId})}
                />
                <TextInput
                    multiline
                    aria-label="Message"
                    placeholder={kind === 'group' ? 'Message the group' : 'Message'}
                    placeholderTextColor={colors.muted}
                    maxFontSizeMultiplier={LARGEST_FONT_SCALE}
                    value={text}
                    onChangeText={change}
                    style={styles.input}
                />
                <IconButton
                    icon="arrow-up"
                    color="onBrand"
                    label="Send"
                    disabled={isBlank(body) || left < 0}
                    onPress={send}
                    style={styles.send}
                />
            </View>
        </View>
    );
}

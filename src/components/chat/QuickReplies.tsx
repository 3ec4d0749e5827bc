import {QUICK_REPLIES} from '@sevenish/contract';
import {ScrollView, StyleSheet} from 'react-native';
import {useServices} from '../../hooks/useServices';
import {GUTTER} from '../../styles/tokens';
import Chip from '../Chip';

interface Props {
    conversationId: string;
    onSent?(): void;
}

const styles = StyleSheet.create({
    row: {flexGrow: 0},
    chips: {gap: 8, paddingHorizontal: GUTTER},
});

export default function QuickReplies({conversationId, onSent}: Props) {
    const {sendText} = useServices().chat;

    function send(reply: string) {
        sendText(conversationId, reply);
        onSent?.();
    }

    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.row}
            contentContainerStyle={styles.chips}>
            {QUICK_REPLIES.map(reply => (
                <Chip key={reply} title={reply} onPress={() => send(reply)} />
            ))}
        </ScrollView>
    );
}

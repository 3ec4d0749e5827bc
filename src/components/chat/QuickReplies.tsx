import {QUICK_REPLIES} from '@sevenish/contract';
import {ScrollView, StyleSheet} from 'react-native';
import {useServices} from '../../hooks/useServices';
import {GUTTER} from '../../styles/tokens';
import Chip from '../Chip';

interface Props {
    conversationId: string;
}

const styles = StyleSheet.create({
    chips: {gap: 8, paddingHorizontal: GUTTER},
});

export default function QuickReplies({conversationId}: Props) {
    const {sendText} = useServices().chat;
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.chips}>
            {QUICK_REPLIES.map(reply => (
                <Chip key={reply} title={reply} onPress={() => sendText(conversationId, reply)} />
            ))}
        </ScrollView>
    );
}

import {StyleSheet} from 'react-native';
import {useUnreadCount} from '../../hooks/chat/useUnreadCount';
import {GUTTER} from '../../styles/tokens';
import SegmentedControl from '../SegmentedControl';
import UnreadCount from './UnreadCount';

interface Props {
    /** The segment beside Chat. */
    title: string;
    conversationId: string;
    onChat: boolean;
    onChange(onChat: boolean): void;
}

const styles = StyleSheet.create({
    segments: {marginHorizontal: GUTTER, marginTop: 8, marginBottom: 4},
});

/** Switches between whatever a group belongs to and its thread. */
export default function ChatSegments({title, conversationId, onChat, onChange}: Props) {
    const unread = useUnreadCount(conversationId);
    const news = unread > 0 && !onChat && {label: `Chat, ${unread} unread`, mark: <UnreadCount count={unread} />};
    const segments = [
        {value: false, title},
        {value: true, title: 'Chat', ...news},
    ];
    return (
        <SegmentedControl label="Show" options={segments} value={onChat} onChange={onChange} style={styles.segments} />
    );
}

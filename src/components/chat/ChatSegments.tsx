import {View} from 'react-native';
import {useUnreadCount} from '../../hooks/chat/useUnreadCount';
import {themedStyles} from '../../hooks/theme/themedStyles';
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

const useStyles = themedStyles(colors => ({
    bar: {paddingHorizontal: GUTTER, paddingVertical: 6, borderBottomWidth: 1, borderColor: colors.line},
}));

/** Switches between a plan or crew and its chat. */
export default function ChatSegments({title, conversationId, onChat, onChange}: Props) {
    const styles = useStyles();
    const unread = useUnreadCount(conversationId);
    const news = unread > 0 && !onChat && {label: `Chat, ${unread} unread`, mark: <UnreadCount count={unread} />};
    const segments = [
        {value: false, title},
        {value: true, title: 'Chat', ...news},
    ];
    return (
        <View style={styles.bar}>
            <SegmentedControl label="Show" options={segments} value={onChat} onChange={onChange} />
        </View>
    );
}

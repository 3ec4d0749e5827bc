import type {PlaceCard, Plan} from '@sevenish/contract';
import {useCallback, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useUnreadCount} from '../../hooks/chat/useUnreadCount';
import {GUTTER} from '../../styles/tokens';
import GroupThread from '../chat/GroupThread';
import ScrollPage from '../ScrollPage';
import SegmentedControl from '../SegmentedControl';
import UnreadCount from '../chat/UnreadCount';
import ChatHeader from './ChatHeader';
import Decision from './Decision';
import PlaceCardAction from './PlaceCardAction';
import PlanBody from './PlanBody';

interface Props {
    plan: Plan;
    overdue: boolean;
    opensOnChat: boolean;
    onRefresh(): Promise<unknown>;
}

const styles = StyleSheet.create({
    segments: {marginHorizontal: GUTTER, marginTop: 8, marginBottom: 4},
});

/** Side by side while there is a vote. Once it is decided, the result sits above the chat. */
export default function PlanAndChat({plan, overdue, opensOnChat, onRefresh}: Props) {
    const [onChat, setOnChat] = useState(opensOnChat);
    const unread = useUnreadCount(plan.conversationId);
    const winner = plan.state === 'decided' ? plan.places.find(({id}) => id === plan.winnerId) : undefined;
    const placeAction = useCallback((place: PlaceCard) => <PlaceCardAction plan={plan} place={place} />, [plan]);
    const news = unread > 0 && !onChat && {label: `Chat, ${unread} unread`, mark: <UnreadCount count={unread} />};
    const segments = [
        {value: false, title: 'Plan'},
        {value: true, title: 'Chat', ...news},
    ];
    return (
        <>
            {!winner && (
                <SegmentedControl
                    label="Show"
                    options={segments}
                    value={onChat}
                    onChange={setOnChat}
                    style={styles.segments}
                />
            )}
            {winner || onChat ? (
                <GroupThread
                    conversationId={plan.conversationId}
                    header={
                        <>
                            {winner && <Decision plan={plan} winner={winner} />}
                            <ChatHeader plan={plan} />
                        </>
                    }
                    quickReplies={winner && !plan.over}
                    placeAction={placeAction}
                />
            ) : (
                // A new stage starts at its top, wherever the ballot was scrolled to.
                <ScrollPage key={plan.state} onRefresh={onRefresh}>
                    <PlanBody plan={plan} overdue={overdue} onRefresh={onRefresh} />
                </ScrollPage>
            )}
        </>
    );
}

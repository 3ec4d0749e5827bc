import type {PlaceCard, Plan} from '@sevenish/contract';
import {useCallback, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {startsSoon} from '../../entities/planWording';
import {useClosingNo} from '../../hooks/plans/useClosingNo';
import {useMinute} from '../../hooks/time/useMinute';
import ChatSegments from '../chat/ChatSegments';
import GroupThread from '../chat/GroupThread';
import QuickReplies from '../chat/QuickReplies';
import ScrollPage from '../ScrollPage';
import ChatHeader from './ChatHeader';
import Decision from './Decision';
import PlaceCardAction from './PlaceCardAction';
import PlanBody from './PlanBody';
import ReasonChips from './ReasonChips';

interface Props {
    plan: Plan;
    overdue: boolean;
    opensOnChat: boolean;
    onRefresh(): Promise<unknown>;
}

const HEIGHT_FOR_BOTH = 760;

/** Plan and Chat are two segments during the vote. Afterwards the result sits above the chat, if both fit. */
export default function PlanAndChat({plan, overdue, opensOnChat, onRefresh}: Props) {
    const [onChat, setOnChat] = useState(opensOnChat);
    const {height, fontScale} = useWindowDimensions();
    const closingNo = useClosingNo(plan);
    const reasons = closingNo && <ReasonChips alone plan={plan} place={closingNo} />;
    const hasRoom = height / fontScale >= HEIGHT_FOR_BOTH;
    const winner = plan.state === 'decided' ? plan.places.find(({id}) => id === plan.winnerId) : undefined;
    const result = winner && <Decision plan={plan} winner={winner} />;
    const now = useMinute();
    const isOn = winner && !plan.over && startsSoon(plan, now);
    const stacked = result !== undefined && hasRoom;
    const placeAction = useCallback((place: PlaceCard) => <PlaceCardAction plan={plan} place={place} />, [plan]);
    return (
        <>
            {!stacked && (
                <ChatSegments title="Plan" conversationId={plan.conversationId} onChat={onChat} onChange={setOnChat} />
            )}
            {stacked || onChat ? (
                <GroupThread
                    conversationId={plan.conversationId}
                    header={
                        stacked && (
                            <>
                                {reasons}
                                {result}
                            </>
                        )
                    }
                    strip={<ChatHeader plan={plan} always={stacked} />}
                    quickReplies={isOn}
                    placeAction={placeAction}
                />
            ) : (
                // A new stage starts at its top, wherever the ballot was scrolled to.
                <ScrollPage key={plan.state} onRefresh={onRefresh}>
                    {reasons}
                    {result ?? <PlanBody plan={plan} overdue={overdue} onRefresh={onRefresh} />}
                    {isOn && <QuickReplies conversationId={plan.conversationId} onSent={() => setOnChat(true)} />}
                </ScrollPage>
            )}
        </>
    );
}

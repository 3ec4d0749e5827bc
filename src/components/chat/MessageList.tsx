import {lineOf, senderLabel, type Conversation} from '@sevenish/contract';
import {FlashList, type FlashListRef, type ListRenderItemInfo} from '@shopify/flash-list';
import {takeRightWhile} from 'es-toolkit';
import {useCallback, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {dayAndTime, needsSeparator} from '../../entities/chatWording';
import {deliveryOf, isFromOthers, isUnsent, type ThreadItem} from '../../entities/thread';
import type {PagedQuery} from '../../hooks/api/usePagedQuery';
import {useListedItems} from '../../hooks/chat/useListedItems';
import {useMarkRead} from '../../hooks/chat/useMarkRead';
import {useMessageActions} from '../../hooks/chat/useMessageActions';
import {useSeenSeq} from '../../hooks/chat/useSeenSeq';
import {useOffline} from '../../hooks/connection/useOffline';
import {useMinute} from '../../hooks/time/useMinute';
import {useServices} from '../../hooks/useServices';
import EarlierMessages from './EarlierMessages';
import MessageRow, {type PlaceAction} from './MessageRow';
import NewMessagesButton from './NewMessagesButton';

interface Props {
    conversation: Conversation;
    items: ThreadItem[];
    history: Pick<PagedQuery<ThreadItem>, 'hasMore' | 'moreFailed' | 'loadMore'> & {completeSeq: number};
    placeAction?: PlaceAction;
}

const STAY_PUT = {startRenderingFromBottom: true};
const FOLLOW_BOTTOM = {...STAY_PUT, autoscrollToBottomThreshold: 0.25, animateAutoScrollToBottom: false};

const styles = StyleSheet.create({
    fill: {flex: 1},
    content: {paddingBottom: 8},
});

const typeOf = ({place}: ThreadItem) => (place ? 'place' : 'text');

export default function MessageList({conversation, items, history, placeAction}: Props) {
    const {kind, party, partyReadSeq, unreadCount} = conversation;
    const list = useRef<FlashListRef<ThreadItem>>(null);
    const me = useStore(useServices().session.store, state => state.user);
    const actions = useMessageActions(kind === 'group');
    const offline = useOffline();
    const now = useMinute();
    const {listed, start, reachesEnd, moveUp, moveDown, moveToEnd} = useListedItems(items);

    const {seenSeq, watchers} = useSeenSeq(list, listed);
    const below = takeRightWhile(items, item => isUnsent(item) || item.seq > seenSeq);
    const unseen = below.filter(item => !isUnsent(item) && isFromOthers(item, me?.id));
    const newCount = seenSeq > 0 ? Math.min(unseen.length, unreadCount) : 0;
    useMarkRead(conversation, Math.min(seenSeq, history.completeSeq), unseen.length);

    const [jumping, setJumping] = useState(false);
    const last = items.at(-1);
    const justWritten = last && isUnsent(last) ? last.clientId : undefined;
    useEffect(() => {
        if (justWritten) {
            setJumping(true);
        }
    }, [justWritten]);
    useEffect(() => {
        if (jumping && reachesEnd) {
            list.current?.scrollToEnd({animated: false});
            setJumping(false);
        } else if (jumping) {
            moveToEnd();
        }
    }, [jumping, reachesEnd, moveToEnd]);

    function showEarlier() {
        moveUp();
        if (start === 0) {
            history.loadMore();
        }
    }

    const senderOf = useCallback((item: ThreadItem) => (isUnsent(item) ? me?.id : item.senderId), [me]);

    // Memoised, so that counting a message, seeing it and marking it as read don't each render every cell again.
    const renderItem = useCallback(
        ({item, index}: ListRenderItemInfo<ThreadItem>) => {
            // The ack of one's own message has no sender name.
            const lineIn = (each: ThreadItem) =>
                kind === 'group' && !isUnsent(each) ? lineOf({senderName: me?.displayName, ...each}) : undefined;
            const above = items[start + index - 1];
            const separator = needsSeparator(item.sentAt, above?.sentAt) ? dayAndTime(item.sentAt, now) : undefined;
            const row = {item, separator, line: lineIn(item), actions, placeAction};
            if (isUnsent(item) || item.senderId === me?.id) {
                const isLast = item === items.at(-1);
                return <MessageRow {...row} delivery={deliveryOf(item, {isLast, partyReadSeq, offline})} />;
            }
            if (kind !== 'group') {
                return <MessageRow {...row} senderName={party.name} />;
            }
            const goesOn = above && !separator && senderOf(above) === item.senderId && !lineIn(above);
            return <MessageRow {...row} senderName={senderLabel(item)} showsName={!goesOn} />;
        },
        [items, start, kind, party.name, partyReadSeq, me, senderOf, now, offline, actions, placeAction],
    );

    const hasEarlier = start > 0 || history.hasMore;
    const earlierFailed = start === 0 && history.moreFailed;
    const nearTop = hasEarlier && !earlierFailed ? showEarlier : undefined;
    return (
        <View style={styles.fill}>
            <FlashList
                ref={list}
                data={listed}
                keyExtractor={item => `${senderOf(item)} ${item.clientId}`}
                getItemType={typeOf}
                renderItem={renderItem}
                maintainVisibleContentPosition={reachesEnd ? FOLLOW_BOTTOM : STAY_PUT}
                onStartReached={nearTop}
                onStartReachedThreshold={1.5}
                // After a fling, the list can reach the new top without reporting that it left the old top.
                onViewableItemsChanged={({viewableItems}) => viewableItems[0]?.index === 0 && nearTop?.()}
                onEndReached={moveDown}
                onEndReachedThreshold={1.5}
                ListHeaderComponent={
                    <EarlierMessages hasMore={hasEarlier} moreFailed={earlierFailed} loadMore={showEarlier} />
                }
                viewabilityConfigCallbackPairs={watchers}
                keyboardDismissMode="interactive"
                contentContainerStyle={styles.content}
            />
            {newCount > 0 && <NewMessagesButton count={newCount} onPress={() => setJumping(true)} />}
        </View>
    );
}

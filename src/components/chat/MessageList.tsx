import type {Conversation} from '@sevenish/contract';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {dayAndTime, needsSeparator} from '../../entities/chatWording';
import {deliveryOf, isUnsent, type ThreadItem} from '../../entities/thread';
import type {PagedQuery} from '../../hooks/api/usePagedQuery';
import {useMarkRead} from '../../hooks/chat/useMarkRead';
import {useMessageActions} from '../../hooks/chat/useMessageActions';
import {useSeenSeq} from '../../hooks/chat/useSeenSeq';
import {useOffline} from '../../hooks/connection/useOffline';
import {useMinute} from '../../hooks/time/useMinute';
import EarlierMessages from './EarlierMessages';
import MessageRow from './MessageRow';
import NewMessagesButton from './NewMessagesButton';

interface Props {
    conversation: Conversation;
    items: ThreadItem[];
    history: Pick<PagedQuery<ThreadItem>, 'hasMore' | 'moreFailed' | 'loadMore'> & {completeSeq: number};
}

const FOLLOW_BOTTOM = {
    startRenderingFromBottom: true,
    autoscrollToBottomThreshold: 0.25,
    animateAutoScrollToBottom: false,
};

const styles = StyleSheet.create({
    fill: {flex: 1},
    content: {paddingBottom: 8},
});

const typeOf = ({place}: ThreadItem) => (place ? 'place' : 'text');

export default function MessageList({conversation, items, history}: Props) {
    const {party, partyReadSeq, unreadCount} = conversation;
    const list = useRef<FlashListRef<ThreadItem>>(null);
    const actions = useMessageActions();
    const offline = useOffline();
    const now = useMinute();
    const isMine = (item: ThreadItem) => isUnsent(item) || item.senderId !== party.id;

    const {seenSeq, watchers} = useSeenSeq(list, items);
    const unseen = items.filter(item => !isUnsent(item) && !isMine(item) && item.seq > seenSeq);
    const newCount = seenSeq > 0 ? Math.min(unseen.length, unreadCount) : 0;
    useMarkRead(conversation, Math.min(seenSeq, history.completeSeq), unseen.length);

    const last = items.at(-1);
    const justWritten = last && isUnsent(last) ? last.clientId : undefined;
    useEffect(() => {
        if (justWritten) {
            list.current?.scrollToEnd({animated: false});
        }
    }, [justWritten]);

    return (
        <View style={styles.fill}>
            <FlashList
                ref={list}
                data={items}
                keyExtractor={item => `${isMine(item)} ${item.clientId}`}
                getItemType={typeOf}
                renderItem={({item, index}) => (
                    <MessageRow
                        item={item}
                        senderName={isMine(item) ? undefined : party.name}
                        separator={
                            needsSeparator(item.sentAt, items[index - 1]?.sentAt)
                                ? dayAndTime(item.sentAt, now)
                                : undefined
                        }
                        delivery={
                            isMine(item) ? deliveryOf(item, {isLast: item === last, partyReadSeq, offline}) : undefined
                        }
                        actions={actions}
                    />
                )}
                maintainVisibleContentPosition={FOLLOW_BOTTOM}
                onStartReached={history.hasMore && !history.moreFailed ? history.loadMore : undefined}
                onStartReachedThreshold={1.5}
                ListHeaderComponent={<EarlierMessages {...history} />}
                viewabilityConfigCallbackPairs={watchers}
                keyboardDismissMode="interactive"
                contentContainerStyle={styles.content}
            />
            {newCount > 0 && (
                <NewMessagesButton count={newCount} onPress={() => list.current?.scrollToEnd({animated: false})} />
            )}
        </View>
    );
}

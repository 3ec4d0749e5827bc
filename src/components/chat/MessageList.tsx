import type {Conversation} from '@sevenish/contract';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {dayAndTime, needsSeparator} from '../../entities/chatWording';
import {deliveryOf, isUnsent, type ThreadItem} from '../../entities/thread';
import type {PagedQuery} from '../../hooks/api/usePagedQuery';
import {useMessageActions} from '../../hooks/chat/useMessageActions';
import {useOffline} from '../../hooks/connection/useOffline';
import {useMinute} from '../../hooks/time/useMinute';
import EarlierMessages from './EarlierMessages';
import MessageRow from './MessageRow';

interface Props {
    conversation: Conversation;
    items: ThreadItem[];
    history: Pick<PagedQuery<ThreadItem>, 'hasMore' | 'moreFailed' | 'loadMore'>;
}

const FOLLOW_BOTTOM = {
    startRenderingFromBottom: true,
    autoscrollToBottomThreshold: 0.25,
    animateAutoScrollToBottom: false,
};

const styles = StyleSheet.create({
    content: {paddingBottom: 8},
});

const typeOf = ({place}: ThreadItem) => (place ? 'place' : 'text');

export default function MessageList({conversation: {party, partyReadSeq}, items, history}: Props) {
    const list = useRef<FlashListRef<ThreadItem>>(null);
    const actions = useMessageActions();
    const offline = useOffline();
    const now = useMinute();
    const isMine = (item: ThreadItem) => isUnsent(item) || item.senderId !== party.id;

    const last = items.at(-1);
    const justWritten = last && isUnsent(last) ? last.clientId : undefined;
    useEffect(() => {
        if (justWritten) {
            list.current?.scrollToEnd({animated: false});
        }
    }, [justWritten]);

    return (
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
                        needsSeparator(item.sentAt, items[index - 1]?.sentAt) ? dayAndTime(item.sentAt, now) : undefined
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
            keyboardDismissMode="interactive"
            contentContainerStyle={styles.content}
        />
    );
}

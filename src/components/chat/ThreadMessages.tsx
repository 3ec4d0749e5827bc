import type {Conversation} from '@sevenish/contract';
import {StyleSheet, View} from 'react-native';
import {linkOf} from '../../entities/thread';
import {useThreadItems} from '../../hooks/chat/useThreadItems';
import {useMuteBanners} from '../../hooks/notifications/useMuteBanners';
import {GUTTER} from '../../styles/tokens';
import EmptyState from '../EmptyState';
import QueryState from '../QueryState';
import ScrollPage from '../ScrollPage';
import Text from '../Text';
import MessageList from './MessageList';
import type {PlaceAction} from './MessageRow';
import ThreadSkeleton from './ThreadSkeleton';

interface Props {
    conversation: Conversation;
    placeAction?: PlaceAction;
}

const OPENERS = {
    friend: {
        icon: 'hand-wave-outline',
        title: 'Say hello',
        message: 'Write a message, or send a place that you’d like to try.',
    },
    venue: {
        icon: 'storefront-outline',
        title: 'Ask the staff',
        message: 'A table for eight? Anything gluten-free? They see only your display name.',
    },
} as const;

const styles = StyleSheet.create({
    fill: {flex: 1, overflow: 'hidden'},
    middle: {flex: 1, justifyContent: 'center', paddingHorizontal: 2 * GUTTER},
    hint: {textAlign: 'center'},
});

function Opener({kind}: Pick<Conversation, 'kind'>) {
    // A group's thread may have only a strip of its screen.
    return kind === 'group' ? (
        <View style={styles.middle}>
            <Text variant="secondary" style={styles.hint}>
                No messages yet. Write to everyone at once, or send a place.
            </Text>
        </View>
    ) : (
        <ScrollPage>
            <EmptyState {...OPENERS[kind]} />
        </ScrollPage>
    );
}

export default function ThreadMessages({conversation, placeAction}: Props) {
    const thread = useThreadItems(conversation.id);
    useMuteBanners(linkOf(conversation));
    return (
        <View style={styles.fill}>
            <QueryState query={thread} skeleton={<ThreadSkeleton />}>
                {items =>
                    items.length > 0 ? (
                        <MessageList
                            conversation={conversation}
                            items={items}
                            history={thread}
                            placeAction={placeAction}
                        />
                    ) : (
                        <Opener kind={conversation.kind} />
                    )
                }
            </QueryState>
        </View>
    );
}

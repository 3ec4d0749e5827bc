import type {Conversation} from '@sevenish/contract';
import {useThreadItems} from '../../hooks/chat/useThreadItems';
import EmptyState from '../EmptyState';
import QueryState from '../QueryState';
import ScrollPage from '../ScrollPage';
import MessageList from './MessageList';
import ThreadSkeleton from './ThreadSkeleton';

interface Props {
    conversation: Conversation;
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

export default function ThreadMessages({conversation}: Props) {
    const thread = useThreadItems(conversation.id);
    return (
        <QueryState query={thread} skeleton={<ThreadSkeleton />}>
            {items =>
                items.length > 0 ? (
                    <MessageList conversation={conversation} items={items} history={thread} />
                ) : (
                    <ScrollPage>
                        <EmptyState {...OPENERS[conversation.kind]} />
                    </ScrollPage>
                )
            }
        </QueryState>
    );
}

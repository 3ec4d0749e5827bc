import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useConversation} from '../../hooks/chat/useConversation';
import {useKeyboardShown} from '../../hooks/layout/useKeyboardShown';
import QueryState from '../QueryState';
import AboveKeyboard from './AboveKeyboard';
import Composer from './Composer';
import type {PlaceAction} from './MessageRow';
import QuickReplies from './QuickReplies';
import ThreadMessages from './ThreadMessages';

interface Props {
    conversationId: string;
    /** Shown above the messages, except while the keyboard is open. */
    header?: ReactNode;
    /** Shown under the header, and stays in view however tall the header is. */
    strip?: ReactNode;
    quickReplies?: boolean;
    placeAction?: PlaceAction;
}

const styles = StyleSheet.create({
    header: {flexGrow: 0, flexShrink: 0, maxHeight: '55%'},
    strip: {zIndex: 1},
    folded: {display: 'none'},
});

/** The chat of a plan or a crew. It fills its parent. */
export default function GroupThread({conversationId, header, strip, quickReplies, placeAction}: Props) {
    const query = useConversation(conversationId, {isGroup: true});
    const typing = useKeyboardShown();
    return (
        <AboveKeyboard>
            {header && <ScrollView style={[styles.header, typing && styles.folded]}>{header}</ScrollView>}
            <View style={[styles.strip, typing && styles.folded]}>{strip}</View>
            <QueryState query={query}>
                {conversation => (
                    <>
                        <ThreadMessages conversation={conversation} placeAction={placeAction} />
                        <Composer conversation={conversation}>
                            {quickReplies && <QuickReplies conversationId={conversationId} />}
                        </Composer>
                    </>
                )}
            </QueryState>
        </AboveKeyboard>
    );
}

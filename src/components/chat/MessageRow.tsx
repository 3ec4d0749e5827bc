import type {PlaceCard} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {REMOVED_MESSAGE} from '../../entities/chatWording';
import {isUnsent, type Delivery, type ThreadItem} from '../../entities/thread';
import type {MessageActions} from '../../hooks/chat/useMessageActions';
import {GUTTER} from '../../styles/tokens';
import PlacePreview from '../places/PlacePreview';
import Text from '../Text';
import Touchable from '../Touchable';
import Bubble from './Bubble';
import DeliveryNote, {DELIVERY_NOTES} from './DeliveryNote';
import MessageLine from './MessageLine';

/** Renders what goes under a place's card. */
export type PlaceAction = (place: PlaceCard) => ReactNode;

interface Props {
    item: ThreadItem;
    /** Undefined for one's own message. */
    senderName?: string;
    showsName?: boolean;
    /** Shown in place of the bubble. */
    line: string | undefined;
    separator: string | undefined;
    delivery?: Delivery;
    actions: MessageActions;
    placeAction?: PlaceAction;
}

const styles = StyleSheet.create({
    row: {paddingHorizontal: GUTTER},
    separator: {textAlign: 'center', paddingTop: 14, paddingBottom: 6},
    name: {paddingLeft: 12, paddingTop: 6},
    part: {maxWidth: '78%', paddingVertical: 3, gap: 4},
    card: {marginVertical: 3},
    mine: {alignSelf: 'flex-end'},
    theirs: {alignSelf: 'flex-start'},
    bubble: {maxWidth: '100%'},
});

function MessageRow({item, senderName, showsName, line, separator, delivery, actions, placeAction}: Props) {
    const side = senderName === undefined ? 'mine' : 'theirs';
    const unsent = isUnsent(item) ? item : undefined;
    const removed = !isUnsent(item) && item.removed;
    const text = removed ? REMOVED_MESSAGE : item.body;
    const showsText = text !== item.place?.name;
    const showOptions = () => actions.showOptions(item, side);
    // A refused message blocks later ones and may never be sent, so tapping it offers Delete too.
    const retry = unsent?.state === 'failed' ? () => actions.retry(unsent) : undefined;

    const part = {
        'aria-label': compact([
            showsText && `${senderName ?? 'You'}: ${text}`,
            delivery && DELIVERY_NOTES[delivery].words,
            unsent?.reason,
        ]).join(', '),
        style: [styles.part, styles[side]],
        children: (
            <>
                {showsText && (
                    <View style={[styles.bubble, styles[side]]}>
                        <Bubble kind={removed ? 'removed' : side} text={text} />
                    </View>
                )}
                {delivery && <DeliveryNote delivery={delivery} reason={unsent?.reason} />}
            </>
        ),
    };
    const words =
        unsent || (showsText && !removed) ? (
            <Touchable {...part} onPress={retry ?? showOptions} onLongPress={showOptions} />
        ) : (
            <View accessible role="group" {...part} />
        );

    const said = (
        <>
            {showsName && (
                <Text variant="caption" numberOfLines={1} style={styles.name}>
                    {senderName}
                </Text>
            )}
            {item.place && (
                <PlacePreview
                    place={item.place}
                    onPress={actions.openPlace}
                    onLongPress={showOptions}
                    style={[styles.card, styles[side]]}
                />
            )}
            {item.place && placeAction && <View style={styles[side]}>{placeAction(item.place)}</View>}
            {(showsText || delivery) && words}
        </>
    );
    const isFromSystem = !isUnsent(item) && item.senderRole === 'system';

    return (
        <View style={styles.row}>
            {separator ? (
                <Text variant="caption" style={styles.separator}>
                    {separator}
                </Text>
            ) : null}
            {line && !item.place ? <MessageLine line={line} onPress={isFromSystem ? undefined : showOptions} /> : said}
        </View>
    );
}

export default memo(MessageRow);

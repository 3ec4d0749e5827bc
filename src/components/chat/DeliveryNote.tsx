import {StyleSheet, View} from 'react-native';
import type {Delivery} from '../../entities/thread';
import Icon from '../Icon';
import Text from '../Text';

interface Props {
    delivery: Delivery;
    reason?: string;
}

export const DELIVERY_NOTES = {
    waiting: {icon: 'clock-outline', words: 'Waiting to send', color: 'muted'},
    held: {icon: 'clock-alert-outline', words: 'Waiting for an earlier message', color: 'danger'},
    sending: {icon: 'clock-outline', words: 'Sending', color: 'muted'},
    refused: {icon: 'alert-circle-outline', words: 'Not sent — tap for options', color: 'danger'},
    failed: {icon: 'alert-circle-outline', words: 'Not sent — tap to retry', color: 'danger'},
    sent: {icon: 'check', words: 'Sent', color: 'muted'},
    read: {icon: 'check-all', words: 'Read', color: 'muted'},
} as const;

const styles = StyleSheet.create({
    note: {alignItems: 'flex-end', paddingBottom: 2},
    line: {flexDirection: 'row', alignItems: 'center', gap: 3},
    reason: {textAlign: 'right'},
});

export default function DeliveryNote({delivery, reason}: Props) {
    const {icon, words, color} = DELIVERY_NOTES[delivery];
    return (
        <View style={styles.note}>
            <View style={styles.line}>
                <Icon name={icon} size={14} color={color} />
                <Text variant="caption" color={color}>
                    {words}
                </Text>
            </View>
            {reason ? (
                <Text variant="caption" style={styles.reason}>
                    {reason}
                </Text>
            ) : null}
        </View>
    );
}

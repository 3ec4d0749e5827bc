import {compact} from 'es-toolkit';
import {View} from 'react-native';
import type {UnsentMessage} from '../../entities/thread';
import type {Recipient} from '../../hooks/chat/useRecipients';
import {useOffline} from '../../hooks/connection/useOffline';
import {useServices} from '../../hooks/useServices';
import Avatar from '../Avatar';
import Button from '../Button';
import CrewAvatar from '../crews/CrewAvatar';
import Row from '../Row';
import StatusLabel from '../StatusLabel';
import {DELIVERY_NOTES} from './DeliveryNote';

interface Props {
    recipient: Recipient;
    onSend(): void;
}

function obstacleOf({state, reason}: UnsentMessage): string | undefined {
    if (state !== 'waiting') {
        return state === 'held' ? DELIVERY_NOTES.held.words : compact(['Not sent', reason]).join('. ');
    }
}

function Progress({recipient: {displayName, progress}, onSend}: Props) {
    const {outbox} = useServices().chat;
    const offline = useOffline();
    if (progress === 'sent') {
        return <StatusLabel tone="open" title={DELIVERY_NOTES.sent.words} />;
    }
    if (typeof progress !== 'object') {
        const label = `Send to ${displayName}`;
        return (
            <Button compact kind="tinted" title="Send" label={label} busy={progress === 'starting'} onPress={onSend} />
        );
    }
    if (progress.state !== 'waiting') {
        const label = `Try again to send to ${displayName}`;
        return <Button compact kind="tinted" title="Try again" label={label} onPress={() => outbox.retry(progress)} />;
    }
    return offline ? (
        <StatusLabel tone="notice" title={DELIVERY_NOTES.waiting.words} />
    ) : (
        <StatusLabel title={DELIVERY_NOTES.sending.words} />
    );
}

export default function RecipientRow({recipient, onSend}: Props) {
    const {displayName, crew, progress} = recipient;
    return (
        <Row
            leading={crew ? <CrewAvatar crew={crew} /> : <Avatar person={recipient} />}
            title={displayName}
            subtitle={typeof progress === 'object' ? obstacleOf(progress) : undefined}
            trailing={
                <View aria-live="polite">
                    <Progress recipient={recipient} onSend={onSend} />
                </View>
            }
        />
    );
}

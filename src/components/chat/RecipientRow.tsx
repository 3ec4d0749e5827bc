import {View} from 'react-native';
import type {Recipient} from '../../hooks/chat/useRecipients';
import {useOffline} from '../../hooks/connection/useOffline';
import Avatar from '../Avatar';
import Button from '../Button';
import Row from '../Row';
import StatusLabel from '../StatusLabel';

interface Props {
    recipient: Recipient;
    onSend(): void;
}

export default function RecipientRow({recipient, onSend}: Props) {
    const {displayName, progress} = recipient;
    const outcome = useOffline() ? (
        <StatusLabel tone="notice" title="Waiting to send" />
    ) : (
        <StatusLabel tone="open" title="Sent" />
    );
    return (
        <Row
            leading={<Avatar person={recipient} />}
            title={displayName}
            trailing={
                <View aria-live="polite">
                    {progress === 'sent' ? (
                        outcome
                    ) : (
                        <Button
                            compact
                            kind="tinted"
                            title="Send"
                            label={`Send to ${displayName}`}
                            busy={progress === 'sending'}
                            onPress={onSend}
                        />
                    )}
                </View>
            }
        />
    );
}

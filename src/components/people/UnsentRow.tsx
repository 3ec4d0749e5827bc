import type {UnsentMessage} from '../../entities/thread';
import {useMessageActions} from '../../hooks/chat/useMessageActions';
import IconAvatar from './IconAvatar';
import PersonRow from './PersonRow';

interface Props {
    message: UnsentMessage;
    /** Unknown once the thread is gone. */
    recipient: string | undefined;
}

export default function UnsentRow({message, recipient}: Props) {
    const {showOptions} = useMessageActions();
    return (
        <PersonRow
            avatar={<IconAvatar icon={message.state === 'waiting' ? 'clock-outline' : 'message-alert-outline'} />}
            title={message.body}
            subtitle={recipient ? `To ${recipient}` : message.reason}
            onPress={() => showOptions(message, 'mine')}
        />
    );
}

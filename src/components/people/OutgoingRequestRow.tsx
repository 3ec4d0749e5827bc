import type {FriendRequest} from '@sevenish/contract';
import {useRequestAction} from '../../hooks/friends/useRequestAction';
import Avatar from '../Avatar';
import Button from '../Button';
import Row from '../Row';
import IconAvatar from './IconAvatar';

interface Props {
    request: FriendRequest;
}

export default function OutgoingRequestRow({request: {id, person, email}}: Props) {
    const cancel = useRequestAction('cancelFriendRequest', id);
    const name = person?.displayName ?? String(email);
    return (
        <Row
            leading={person ? <Avatar person={person} /> : <IconAvatar icon="email-outline" />}
            title={name}
            subtitle="Request sent"
            aside={
                <Button
                    compact
                    kind="tinted"
                    title="Cancel"
                    label={`Cancel the request to ${name}`}
                    busy={cancel.busy}
                    onPress={cancel.run}
                />
            }
        />
    );
}

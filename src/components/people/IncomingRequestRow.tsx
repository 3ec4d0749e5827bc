import type {Person} from '@sevenish/contract';
import {partyOf} from '../../entities/chatWording';
import {usePartyMenu} from '../../hooks/friends/usePartyMenu';
import {useRequestAction} from '../../hooks/friends/useRequestAction';
import Avatar from '../Avatar';
import Button from '../Button';
import IconButton from '../IconButton';
import PersonRow from './PersonRow';

interface Props {
    requestId: string;
    person: Person;
}

export default function IncomingRequestRow({requestId, person}: Props) {
    const showMenu = usePartyMenu();
    const accept = useRequestAction('acceptFriendRequest', requestId);
    const decline = useRequestAction('declineFriendRequest', requestId);
    const name = person.displayName;
    return (
        <PersonRow
            avatar={<Avatar person={person} />}
            title={name}
            subtitle="Wants to be friends"
            onPress={() => showMenu(partyOf(person))}>
            <Button
                compact
                title="Accept"
                label={`Accept ${name}`}
                busy={accept.busy}
                disabled={decline.busy}
                onPress={accept.run}
            />
            <IconButton
                icon="close"
                color="muted"
                label={`Decline ${name}`}
                disabled={accept.busy || decline.busy}
                onPress={decline.run}
            />
        </PersonRow>
    );
}

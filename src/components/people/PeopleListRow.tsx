import type {PeopleRow} from '../../factories/peopleRows';
import CrewRow from '../crews/CrewRow';
import CrewsHeader from '../crews/CrewsHeader';
import SectionHeader from '../SectionHeader';
import ConversationRow from './ConversationRow';
import FriendRow from './FriendRow';
import IncomingRequestRow from './IncomingRequestRow';
import OutgoingRequestRow from './OutgoingRequestRow';
import UnsentRow from './UnsentRow';

interface Props {
    row: PeopleRow;
}

export default function PeopleListRow({row}: Props) {
    switch (row.kind) {
        case 'header':
            return <SectionHeader title={row.key} />;
        case 'unsent':
            return <UnsentRow message={row.message} recipient={row.recipient} />;
        case 'incoming':
            return <IncomingRequestRow requestId={row.key} person={row.person} />;
        case 'crewsHeader':
            return <CrewsHeader title={row.key} isEmpty={row.isEmpty} />;
        case 'crew':
            return <CrewRow crew={row.crew} conversation={row.conversation} />;
        case 'conversation':
            return <ConversationRow conversation={row.conversation} />;
        case 'friend':
            return <FriendRow friend={row.friend} />;
        case 'outgoing':
            return <OutgoingRequestRow request={row.request} />;
    }
}

import type {Party} from '@sevenish/contract';
import {useBlocking} from '../../hooks/friends/useBlocking';
import {usePartyMenu} from '../../hooks/friends/usePartyMenu';
import {useDialogs} from '../../hooks/navigation/useDialogs';
import Button from '../Button';
import IconButton from '../IconButton';
import PartyAvatar from '../people/PartyAvatar';
import PersonRow from '../people/PersonRow';

const CONSEQUENCES = {
    person: 'They’ll be able to write to you again. You won’t be friends until one of you asks.',
    venue: 'Its staff will be able to write to you again.',
};

interface Props {
    party: Party;
}

export default function BlockedRow({party}: Props) {
    const {confirm} = useDialogs();
    const {unblock} = useBlocking();
    const showMenu = usePartyMenu();
    const showOptions = () => showMenu({...party, blocked: true});
    const label = `Unblock ${party.name}`;

    async function askThenUnblock() {
        if (await confirm({title: `${label}?`, message: CONSEQUENCES[party.kind], confirmTitle: 'Yes, unblock'})) {
            await unblock(party);
        }
    }

    return (
        <PersonRow avatar={<PartyAvatar party={party} />} title={party.name} onPress={showOptions}>
            <Button compact kind="tinted" title="Unblock" label={label} onPress={askThenUnblock} />
            <IconButton
                icon="dots-horizontal"
                color="muted"
                label={`Options for ${party.name}`}
                onPress={showOptions}
            />
        </PersonRow>
    );
}

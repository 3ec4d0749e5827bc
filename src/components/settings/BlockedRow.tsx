import type {Party} from '@sevenish/contract';
import {useBlocking} from '../../hooks/friends/useBlocking';
import {useDialogs} from '../../hooks/navigation/useDialogs';
import Button from '../Button';
import PartyAvatar from '../people/PartyAvatar';
import Row from '../Row';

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
    const label = `Unblock ${party.name}`;

    async function askThenUnblock() {
        if (await confirm({title: `${label}?`, message: CONSEQUENCES[party.kind], confirmTitle: 'Yes, unblock'})) {
            await unblock(party);
        }
    }

    return (
        <Row
            title={party.name}
            leading={<PartyAvatar party={party} />}
            aside={<Button compact kind="tinted" title="Unblock" label={label} onPress={askThenUnblock} />}
        />
    );
}

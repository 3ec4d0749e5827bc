import type {Party} from '@sevenish/contract';
import {useApiMutation} from '../../services/api/useApiMutation';
import {useDialogs} from '../../services/navigation/useDialogs';
import {useServices} from '../../services/useServices';
import Avatar from '../Avatar';
import Button from '../Button';
import Row from '../Row';

const CONSEQUENCES = {
    person: 'They’ll be able to write to you again. You won’t be friends until one of you asks.',
    venue: 'Its staff will be able to write to you again.',
};

interface Props {
    party: Party;
}

export default function BlockedRow({party: {kind, id, name, photoUrl}}: Props) {
    const {queries, notices} = useServices();
    const {confirm} = useDialogs();

    function onSuccess() {
        notices.toast(`${name} is unblocked`);
        // A block hides someone everywhere: in threads, ratings, photos and plans.
        void queries.invalidateQueries();
    }

    const person = useApiMutation('unblockPerson', {onSuccess});
    const venue = useApiMutation('unblockVenue', {onSuccess});

    async function unblock() {
        if (await confirm({title: `Unblock ${name}?`, message: CONSEQUENCES[kind], confirmTitle: 'Yes, unblock'})) {
            return kind === 'person' ? person.mutate({userId: id}) : venue.mutate({restaurantId: id});
        }
    }

    return (
        <Row
            title={name}
            subtitle={kind === 'venue' ? 'Venue' : undefined}
            leading={<Avatar person={{displayName: name, photoUrl}} size={40} />}
            trailing={<Button compact kind="tinted" title="Unblock" label={`Unblock ${name}`} onPress={unblock} />}
        />
    );
}

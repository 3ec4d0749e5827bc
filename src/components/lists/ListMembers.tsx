import type {ListDetails, Person} from '@sevenish/contract';
import {isOwnNamed} from '../../entities/listWording';
import {useApiMutation} from '../../hooks/api/useApiMutation';
import {useDialogs} from '../../hooks/navigation/useDialogs';
import MemberRow from '../people/MemberRow';
import SectionHeader from '../SectionHeader';
import StatusLabel from '../StatusLabel';

interface Props {
    list: ListDetails;
}

export default function ListMembers({list}: Props) {
    const {confirm} = useDialogs();
    const removal = useApiMutation('removeListMember', {invalidates: ['getList', 'listLists']});

    async function remove({id: userId, displayName}: Person) {
        const message = `They won’t see ${list.name} any more. What they added stays in it.`;
        if (await confirm({title: `Remove ${displayName}?`, message, confirmTitle: 'Remove', destructive: true})) {
            removal.mutate({id: list.id, userId});
        }
    }

    return (
        <>
            <SectionHeader title="In this list" />
            {list.members.map(member => (
                <MemberRow
                    key={member.id}
                    person={member}
                    aside={member.id === list.owner?.id && <StatusLabel title="Owner" tone="brand" />}
                    removable={isOwnNamed(list)}
                    onRemove={() => remove(member)}
                />
            ))}
        </>
    );
}

import {CREW_LIMITS, countOf, NEEDS_OUTLAST_REMOVAL_DAYS, type Crew, type CrewMember} from '@sevenish/contract';
import {useApiMutation} from '../../hooks/api/useApiMutation';
import {RELOADS_CREWS} from '../../hooks/crews/useCrew';
import {useDialogs} from '../../hooks/navigation/useDialogs';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import MenuRow from '../MenuRow';
import IconAvatar from '../people/IconAvatar';
import MemberRow from '../people/MemberRow';
import Row from '../Row';
import StatusLabel from '../StatusLabel';

interface Props {
    crew: Crew;
}

export default function CrewMembers({crew: {id, members, memberCount, leaderId, isLeader}}: Props) {
    const navigation = useNavigation();
    const {confirm} = useDialogs();
    const removal = useApiMutation('removeCrewMember', RELOADS_CREWS);
    const unnamed = memberCount - members.length;

    async function remove(member: CrewMember) {
        const agreed = await confirm({
            title: `Remove ${member.displayName}?`,
            message: `They’ll be told, and will lose the crew’s chat and list. They stay in their current plans, and any needs that they gave count for ${NEEDS_OUTLAST_REMOVAL_DAYS} more days.`,
            confirmTitle: 'Remove',
            destructive: true,
        });
        if (agreed) {
            removal.mutate({id, userId: member.id});
        }
    }

    return (
        <>
            {members.map(member => (
                <MemberRow
                    key={member.id}
                    person={member}
                    subtitle={member.blocked ? 'Blocked' : undefined}
                    aside={member.id === leaderId && <StatusLabel title="Leader" tone="brand" />}
                    removable={isLeader}
                    onRemove={() => remove(member)}
                />
            ))}
            {unnamed > 0 && <Row leading={<IconAvatar icon="account-outline" />} title={countOf(unnamed, 'other')} />}
            {isLeader && memberCount < CREW_LIMITS.members && (
                <MenuRow
                    leading={<IconAvatar icon="account-plus-outline" />}
                    title="Add friends"
                    onPress={() => navigation.openModal('Crews/Add', {crewId: id})}
                />
            )}
        </>
    );
}

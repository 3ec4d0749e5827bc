import {countOf, formatHeadcount, type Plan} from '@sevenish/contract';
import {mayChange, toBeNudged, unnamedMembers} from '../../entities/planWording';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useMembers} from '../../hooks/plans/useMembers';
import {usePlanActions} from '../../hooks/plans/usePlanActions';
import Avatar from '../Avatar';
import Button from '../Button';
import IconButton from '../IconButton';
import MenuRow from '../MenuRow';
import Notice from '../Notice';
import IconAvatar from '../people/IconAvatar';
import Row from '../Row';
import SectionHeader from '../SectionHeader';
import StatusLabel from '../StatusLabel';
import VoterRow from './VoterRow';

interface Props {
    plan: Plan;
}

export default function MemberList({plan}: Props) {
    const navigation = useNavigation();
    const {nudge} = usePlanActions(plan.id);
    const {acceptRequest, declineRequest, removeMember} = useMembers(plan);
    const requests = mayChange(plan) ? plan.joinRequests : [];
    const unnamed = unnamedMembers(plan);
    return (
        <>
            {plan.state === 'decided' && (
                <Notice tone="brand" icon="account-group-outline" message={formatHeadcount(plan)} />
            )}
            {requests.length > 0 && <SectionHeader title="Asking to join" />}
            {requests.map(request => (
                <Row
                    key={request.id}
                    leading={<Avatar person={request} />}
                    title={request.displayName}
                    subtitle="Has the guest link"
                    aside={
                        <Button
                            compact
                            title="Accept"
                            label={`Accept ${request.displayName}`}
                            onPress={() => acceptRequest(request)}
                        />
                    }
                    trailing={
                        <IconButton
                            icon="close"
                            color="muted"
                            label={`Decline ${request.displayName}`}
                            onPress={() => declineRequest(request)}
                        />
                    }
                />
            ))}
            <SectionHeader title="Members" />
            {plan.members.map(member => (
                <VoterRow
                    key={member.id}
                    plan={plan}
                    voter={member}
                    aside={member.id === plan.organiserId && <StatusLabel title="Organiser" tone="brand" />}
                    onRemove={() => removeMember(member)}
                />
            ))}
            {unnamed > 0 && <Row leading={<IconAvatar icon="account-outline" />} title={countOf(unnamed, 'other')} />}
            {plan.canNudge && (
                <MenuRow
                    leading={<IconAvatar icon="bell-ring-outline" />}
                    title={`Nudge ${toBeNudged(plan)}`}
                    subtitle="Sends one reminder"
                    accessory={null}
                    onPress={() => nudge(plan)}
                />
            )}
            {mayChange(plan) && (
                <MenuRow
                    leading={<IconAvatar icon="account-plus-outline" />}
                    title="Invite more friends"
                    onPress={() => navigation.openModal('Plans/Invite', {planId: plan.id})}
                />
            )}
        </>
    );
}

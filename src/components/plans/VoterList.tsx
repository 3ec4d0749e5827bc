import {countOf, mealEndsAt, type Plan, type PlanVoter} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useGuests} from '../../hooks/plans/useGuests';
import {useAccount} from '../../hooks/session/useAccount';
import {useMinute} from '../../hooks/time/useMinute';
import Avatar from '../Avatar';
import Button from '../Button';
import MenuRow from '../MenuRow';
import IconAvatar from '../people/IconAvatar';
import Row from '../Row';
import SectionHeader from '../SectionHeader';
import StatusLabel from '../StatusLabel';

interface Props {
    plan: Plan;
}

export default function VoterList({plan}: Props) {
    const me = useAccount();
    const navigation = useNavigation();
    const now = useMinute();
    const {shareLink, revokeLink, removeGuest} = useGuests(plan.id);
    const {members, guests, isOrganiser} = plan;
    const unnamed = plan.voterCount - members.length - guests.length;
    const notVoted = plan.state === 'open' ? 'Yet to vote' : undefined;
    const mayInvite = isOrganiser && plan.state !== 'cancelled' && mealEndsAt(plan) > now;
    const rowOf = (voter: PlanVoter) => ({
        leading: <Avatar person={voter} />,
        title: compact([voter.displayName, voter.id === me.id && '(you)']).join(' '),
        subtitle: voter.hasVoted ? 'Voted' : notVoted,
    });
    return (
        <>
            <SectionHeader title="Members" />
            {members.map(member => (
                <Row
                    key={member.id}
                    {...rowOf(member)}
                    aside={member.id === plan.organiserId && <StatusLabel title="Organiser" tone="brand" />}
                />
            ))}
            {unnamed > 0 && <Row leading={<IconAvatar icon="account-outline" />} title={countOf(unnamed, 'other')} />}
            {mayInvite && (
                <MenuRow
                    leading={<IconAvatar icon="account-plus-outline" />}
                    title="Invite more friends"
                    onPress={() => navigation.openModal('Plans/Invite', {planId: plan.id})}
                />
            )}
            {(isOrganiser || guests.length > 0) && <SectionHeader title="Guests" />}
            {guests.map(guest => (
                <Row
                    key={guest.id}
                    {...rowOf(guest)}
                    aside={
                        isOrganiser && (
                            <Button
                                compact
                                kind="tinted"
                                title="Remove"
                                label={`Remove ${guest.displayName}`}
                                onPress={() => removeGuest(guest)}
                            />
                        )
                    }
                />
            ))}
            {isOrganiser && (
                <MenuRow
                    leading={<IconAvatar icon="link-variant" />}
                    title="Share the guest link"
                    subtitle="For friends without the app"
                    accessory="export-variant"
                    onPress={() => shareLink(plan)}
                />
            )}
            {isOrganiser && plan.hasGuestLink && (
                <MenuRow
                    destructive
                    title="Turn off the guest link"
                    accessory={null}
                    onPress={() => revokeLink(plan)}
                />
            )}
        </>
    );
}

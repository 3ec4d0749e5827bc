import type {Plan} from '@sevenish/contract';
import {mayChange} from '../../entities/planWording';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useGuests} from '../../hooks/plans/useGuests';
import Button from '../Button';
import MenuRow from '../MenuRow';
import IconAvatar from '../people/IconAvatar';
import SectionHeader from '../SectionHeader';
import StatusLabel from '../StatusLabel';
import VoterRow from './VoterRow';

interface Props {
    plan: Plan;
}

export default function GuestList({plan}: Props) {
    const {shareLink, revokeLink, admitGuest, removeGuest} = useGuests(plan.id);
    const navigation = useNavigation();
    return (
        <>
            {(mayChange(plan) || plan.guests.length > 0) && <SectionHeader title="Guests" />}
            {plan.guests.map(guest => (
                <VoterRow
                    key={guest.id}
                    plan={plan}
                    voter={guest}
                    onRemove={() => removeGuest(guest)}
                    aside={
                        mayChange(plan) && !guest.inThread ? (
                            <Button
                                compact
                                kind="tinted"
                                title="Let into chat"
                                label={`Let into chat: ${guest.displayName}`}
                                onPress={() => admitGuest(guest)}
                            />
                        ) : (
                            <StatusLabel title={guest.inThread ? 'In the chat' : 'Not in the chat'} />
                        )
                    }
                />
            ))}
            {mayChange(plan) && (
                <MenuRow
                    leading={<IconAvatar icon="link-variant" />}
                    title="Share the guest link"
                    subtitle="For friends without the app"
                    accessory="export-variant"
                    onPress={() => shareLink(plan)}
                />
            )}
            {mayChange(plan) && (
                <MenuRow
                    leading={<IconAvatar icon="qrcode" />}
                    title="Show the guest QR code"
                    subtitle="For friends at the same table"
                    onPress={() => navigation.openViewer('Share/GuestCode', {planId: plan.id})}
                />
            )}
            {plan.isOrganiser && plan.hasGuestLink && (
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

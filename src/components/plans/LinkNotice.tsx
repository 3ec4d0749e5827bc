import type {Plan} from '@sevenish/contract';
import {mayChange, nameFew} from '../../entities/planWording';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useGuests} from '../../hooks/plans/useGuests';
import Notice from '../Notice';

interface Props {
    plan: Plan;
}

/** Reminds the organiser to share the guest link, or to answer the guests who used it. */
export default function LinkNotice({plan}: Props) {
    const navigation = useNavigation();
    const {shareLink} = useGuests(plan.id);
    const {joinRequests} = plan;
    if (mayChange(plan) && joinRequests.length > 0) {
        return (
            <Notice
                icon="account-plus-outline"
                message={`${nameFew(joinRequests)} asked to join.`}
                action={{title: 'Answer', onPress: () => navigation.push('Plans/Voters', {planId: plan.id})}}
            />
        );
    }
    return mayChange(plan) && plan.hasGuestLink && plan.guests.length === 0 ? (
        <Notice
            tone="brand"
            icon="link-variant"
            message="Send the link to invite guests."
            action={{title: 'Share', onPress: () => shareLink(plan)}}
        />
    ) : null;
}

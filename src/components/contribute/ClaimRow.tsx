import type {Place} from '@sevenish/contract';
import {skipToken} from '@tanstack/react-query';
import {useApiQuery} from '../../services/api/useApiQuery';
import {useNavigation} from '../../services/navigation/useNavigation';
import MenuRow from '../MenuRow';
import Row from '../Row';

interface Props {
    place: Place;
}

/** Nothing shows for a place that has an owner. */
export default function ClaimRow({place: {id, claimed}}: Props) {
    const navigation = useNavigation();
    const {data} = useApiQuery('getClaimStanding', claimed ? skipToken : {id});
    switch (claimed ? 'claimed' : (data?.standing ?? 'unclaimed')) {
        case 'unclaimed':
            return (
                <MenuRow
                    icon="storefront-outline"
                    title="Own this place? Claim it"
                    onPress={() => navigation.openModal('Contribute/Claim', {placeId: id})}
                />
            );
        case 'yourClaimPending':
            return (
                <Row
                    icon="clock-outline"
                    title="Your claim is pending"
                    subtitle="We’ll e-mail you a link to the web portal once it’s approved."
                />
            );
        case 'otherClaimPending':
            return <Row icon="clock-outline" title="A claim on this place is being checked" />;
        default:
            return null;
    }
}

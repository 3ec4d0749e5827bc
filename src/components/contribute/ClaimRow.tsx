import type {Place} from '@sevenish/contract';
import {skipToken} from '@tanstack/react-query';
import {useApiQuery} from '../../hooks/api/useApiQuery';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import MenuRow from '../MenuRow';
import Row from '../Row';

interface Props {
    place: Place;
}

const PENDING = {
    yourClaimPending: {
        title: 'Your claim is pending',
        subtitle: 'We’ll e-mail you a link to the web portal once it’s approved.',
    },
    otherClaimPending: {title: 'A claim on this place is being checked'},
};

/** Nothing shows for a place that has an owner. */
export default function ClaimRow({place: {id, claimed}}: Props) {
    const navigation = useNavigation();
    const {data} = useApiQuery('getClaimStanding', claimed ? skipToken : {id});
    const standing = claimed ? 'claimed' : (data?.standing ?? 'unclaimed');
    if (standing === 'claimed' || standing === 'yours') {
        return null;
    }
    return standing === 'unclaimed' ? (
        <MenuRow
            icon="storefront-outline"
            title="Own this place? Claim it"
            onPress={() => navigation.openModal('Contribute/Claim', {placeId: id})}
        />
    ) : (
        <Row icon="clock-outline" {...PENDING[standing]} />
    );
}

import type {Place} from '@sevenish/contract';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import MessagePlaceRow from '../chat/MessagePlaceRow';
import SurveyRow from '../contribute/SurveyRow';
import LinkRow from '../LinkRow';
import MenuRow from '../MenuRow';
import SectionHeader from '../SectionHeader';

interface Props {
    place: Place;
}

/** What a Premium place offers. The server leaves out whatever its tier does not allow. */
export default function PremiumSection({place}: Props) {
    const navigation = useNavigation();
    const {id: placeId, menuUrl, cameraStreamUrl} = place;
    return (
        place.tier === 'premium' && (
            <>
                <SectionHeader title="From the restaurant" />
                {menuUrl ? <LinkRow icon="book-open-outline" title="Menu" address={menuUrl} /> : null}
                {cameraStreamUrl ? (
                    <MenuRow
                        icon="cctv"
                        title="Live camera"
                        onPress={() => navigation.push('Places/Camera', {placeId})}
                    />
                ) : null}
                <SurveyRow place={place} />
                <MessagePlaceRow place={place} />
            </>
        )
    );
}

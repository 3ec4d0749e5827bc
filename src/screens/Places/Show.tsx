import SendAction from '../../components/chat/SendAction';
import Notice from '../../components/Notice';
import OfflineBanner from '../../components/OfflineBanner';
import AmenitiesSection from '../../components/places/AmenitiesSection';
import ContactSection from '../../components/places/ContactSection';
import HoursSection from '../../components/places/HoursSection';
import MapDataCredit from '../../components/places/MapDataCredit';
import PlaceAction from '../../components/places/PlaceAction';
import PlaceHeader from '../../components/places/PlaceHeader';
import PlaceSkeleton from '../../components/places/PlaceSkeleton';
import VenueSection from '../../components/places/VenueSection';
import QueryState from '../../components/QueryState';
import ScrollPage from '../../components/ScrollPage';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {RouteParameters} from '../../definitions/routes';
import {useTopBar} from '../../services/navigation/useTopBar';
import {useDirections} from '../../services/places/useDirections';
import {usePlace} from '../../services/places/usePlace';

export const options: ScreenOptions = {topBar: {title: ''}};

export default function Show({placeId}: RouteParameters['Places/Show']) {
    const {card, place, error, refetch} = usePlace(placeId);
    const openDirections = useDirections();
    useTopBar({title: card?.name});

    return (
        <>
            <OfflineBanner />
            <QueryState query={{data: card, error, refetch}} skeleton={<PlaceSkeleton />}>
                {known => (
                    <ScrollPage onRefresh={refetch}>
                        {place?.status === 'pending' && (
                            <Notice
                                icon="clock-outline"
                                title="Pending review"
                                message="Only you can see this place for now."
                            />
                        )}
                        <PlaceHeader place={known}>
                            <PlaceAction
                                primary
                                icon="directions"
                                label="Directions"
                                onPress={() => openDirections(known)}
                            />
                            <SendAction place={known} />
                        </PlaceHeader>
                        <QueryState query={{data: place, error, refetch}}>
                            {whole => (
                                <>
                                    <VenueSection place={whole} />
                                    <HoursSection place={whole} />
                                    <ContactSection place={whole} />
                                    <AmenitiesSection amenities={whole.amenities} />
                                </>
                            )}
                        </QueryState>
                        {known.fromOsm && <MapDataCredit />}
                    </ScrollPage>
                )}
            </QueryState>
        </>
    );
}

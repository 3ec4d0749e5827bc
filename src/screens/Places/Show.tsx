import {View} from 'react-native';
import ClaimRow from '../../components/contribute/ClaimRow';
import ContributeSection from '../../components/contribute/ContributeSection';
import ComingPosts from '../../components/happening/ComingPosts';
import PlaceListings from '../../components/lists/PlaceListings';
import YourPeople from '../../components/memories/YourPeople';
import Notice from '../../components/Notice';
import OfflineBanner from '../../components/OfflineBanner';
import PhotosSection from '../../components/photos/PhotosSection';
import ContactSection from '../../components/places/ContactSection';
import FactsSection from '../../components/places/FactsSection';
import HoursNotice from '../../components/places/HoursNotice';
import HoursSection from '../../components/places/HoursSection';
import MapDataCredit from '../../components/places/MapDataCredit';
import PlaceActions from '../../components/places/PlaceActions';
import PlaceHeader from '../../components/places/PlaceHeader';
import PlaceSkeleton from '../../components/places/PlaceSkeleton';
import PremiumSection from '../../components/places/PremiumSection';
import QueryState from '../../components/QueryState';
import RatingsSection from '../../components/ratings/RatingsSection';
import ScrollPage from '../../components/ScrollPage';
import SectionState from '../../components/SectionState';
import SkeletonRows from '../../components/SkeletonRows';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {PlacesRoutes} from '../../definitions/routes/Places';
import {useSuggestEdit} from '../../hooks/contribute/useSuggestEdit';
import {useScrolledPast} from '../../hooks/layout/useScrolledPast';
import {useSharePlace} from '../../hooks/links/useSharePlace';
import {useMenu} from '../../hooks/navigation/useMenu';
import {useTopBar} from '../../hooks/navigation/useTopBar';
import {usePlace} from '../../hooks/places/usePlace';
import {useReport} from '../../hooks/reports/useReport';

type Props = PlacesRoutes['Places/Show'];

/** The height of the header's lines under the name. */
const UNDER_NAME = 60;

export const options: ScreenOptions = {topBar: {title: ''}};

export default function Show({placeId}: Props) {
    const {card, place, error, refetch} = usePlace(placeId);
    const pending = place?.status === 'pending';
    const showMenu = useMenu();
    const report = useReport();
    const share = useSharePlace();
    const suggestEdit = useSuggestEdit(placeId);
    const header = useScrolledPast(UNDER_NAME);

    function showOptions(name: string) {
        showMenu(name, [
            {
                title: 'Suggest an edit',
                subtitle: 'Wrong details, or closed',
                icon: 'pencil-outline',
                value: suggestEdit,
            },
            {title: 'Report this place', icon: 'flag-outline', value: () => report('place', placeId)},
        ]);
    }

    useTopBar({
        title: card && header.isPast ? card.name : '',
        right:
            card && !pending
                ? [
                      {id: 'more', label: 'More', icon: 'dots-horizontal', onPress: () => showOptions(card.name)},
                      {id: 'share', label: 'Share', icon: 'export-variant', onPress: () => share(card)},
                  ]
                : [],
    });

    return (
        <>
            <OfflineBanner />
            <QueryState query={{data: card, error, refetch}} skeleton={<PlaceSkeleton />}>
                {known => (
                    <ScrollPage onRefresh={refetch} onScroll={header.onScroll}>
                        {pending && (
                            <Notice
                                icon="clock-outline"
                                title="Pending review"
                                message="Only you can see this place for now."
                            />
                        )}
                        <View onLayout={header.onLayout}>
                            <PlaceHeader place={known} />
                        </View>
                        <PlaceActions place={known} pending={pending} />
                        <PlaceListings place={known} />
                        <SectionState query={{data: place, error, refetch}} skeleton={<SkeletonRows />}>
                            {whole => (
                                <>
                                    <HoursNotice place={whole} />
                                    <PremiumSection place={whole} />
                                    <ComingPosts place={whole} />
                                    <FactsSection place={whole} />
                                    <HoursSection place={whole} editable={!pending} />
                                    {!pending && <YourPeople placeId={whole.id} />}
                                    <ContactSection place={whole} />
                                </>
                            )}
                        </SectionState>
                        {(place ? !pending : !error) && (
                            <>
                                <RatingsSection place={known} />
                                <PhotosSection place={known} />
                                <ContributeSection place={known} />
                                {place && <ClaimRow place={place} />}
                            </>
                        )}
                        <MapDataCredit places={[known]} />
                    </ScrollPage>
                )}
            </QueryState>
        </>
    );
}

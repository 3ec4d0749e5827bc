import {cuisineLook, priceAndCuisines, type PlaceCard} from '@sevenish/contract';
import type {ComponentProps} from 'react';
import {useMapFraming, type FramedSearch} from '../../hooks/explore/useMapFraming';
import {useIsSaved} from '../../hooks/lists/useIsSaved';
import {useOpenPlace} from '../../hooks/places/usePlace';
import PlacesMap from './PlacesMap';

type MapProps = ComponentProps<typeof PlacesMap<PlaceCard>>;

interface Props extends Pick<MapProps, 'Map' | 'places' | 'ranked' | 'initialBox' | 'padding'> {
    search: FramedSearch;
}

function describe(place: PlaceCard) {
    return {title: place.name, subtitle: priceAndCuisines(place).join(' · '), icon: cuisineLook(place.cuisines).icon};
}

/** The map of a search's results. It moves when the search does. */
export default function ResultsMap({search, ...map}: Props) {
    const framing = useMapFraming(search, map.initialBox);
    return <PlacesMap {...map} {...framing} isSaved={useIsSaved()} describe={describe} onOpen={useOpenPlace()} />;
}

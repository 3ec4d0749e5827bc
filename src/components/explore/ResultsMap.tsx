import {useTheme} from '@rneui/themed';
import {metersBetween, type Box, type PlaceCard} from '@sevenish/contract';
import {useMemo, type ComponentType} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import type {MapMarker, MapProps} from '../../definitions/Views';
import {cuisineLook} from '../../entities/cuisineLook';
import {frameHolding} from '../../entities/mapFrames';
import {priceAndCuisines} from '../../entities/placeWording';
import {groupPins, type PinGroup} from '../../factories/pinGroups';
import {useMapFraming, type FramedSearch} from '../../hooks/explore/useMapFraming';
import {usePosition} from '../../hooks/location/useDistance';
import {useDialogs} from '../../hooks/navigation/useDialogs';
import {useOpenPlace} from '../../hooks/places/usePlace';
import Pin from './Pin';
import PositionDot from './PositionDot';

interface Props extends Pick<MapProps, 'padding'> {
    Map: ComponentType<MapProps>;
    search: FramedSearch;
    places: readonly PlaceCard[];
    initialBox: Box;
}

/** No zoom draws these apart, as in a food hall. */
const SAME_SPOT_METERS = 15;
const CLOSEST_VIEW_DEGREES = 0.0006;

function choiceOf(place: PlaceCard) {
    const subtitle = priceAndCuisines(place).join(' · ');
    return {value: place, title: place.name, subtitle, icon: cuisineLook(place.cuisines).icon};
}

export default function ResultsMap({Map, search, places, initialBox, padding}: Props) {
    const {map, view, onSettle} = useMapFraming(search, initialBox);
    const {width} = useWindowDimensions();
    const {mode} = useTheme().theme;
    const {choose} = useDialogs();
    const openPlace = useOpenPlace();
    const position = usePosition();
    const pinsIn = useMemo(() => groupPins(places), [places]);

    const markers = useMemo(() => {
        async function press(pin: PinGroup<PlaceCard>) {
            const here = pin.places;
            if (here.some(place => metersBetween(pin, place) > SAME_SPOT_METERS)) {
                return map.current?.show(frameHolding(here, CLOSEST_VIEW_DEGREES));
            }
            const place = here.length === 1 ? here[0] : await choose(`${here.length} places here`, here.map(choiceOf));
            return place && openPlace(place);
        }

        const you: MapMarker[] = position ? [{...position, key: 'you', label: 'You', element: <PositionDot />}] : [];
        return you.concat(
            pinsIn(view, width).map(pin => {
                const [{id, name, featured}] = pin.places as [PlaceCard];
                return {
                    key: [id, pin.places.length, featured, mode].join(),
                    lat: pin.lat,
                    lng: pin.lng,
                    label: `Pin: ${pin.places.length === 1 ? name : `${pin.places.length} places`}`,
                    element: <Pin places={pin.places} />,
                    onPress: () => press(pin),
                };
            }),
        );
    }, [pinsIn, view, width, position, mode, map, choose, openPlace]);

    return (
        <Map
            ref={map}
            initialBox={initialBox}
            markers={markers}
            padding={padding}
            onSettle={onSettle}
            style={StyleSheet.absoluteFill}
        />
    );
}

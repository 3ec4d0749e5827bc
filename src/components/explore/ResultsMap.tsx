import {useTheme} from '@rneui/themed';
import {cuisineLook, metersBetween, priceAndCuisines, type Box, type PlaceCard} from '@sevenish/contract';
import {skipToken} from '@tanstack/react-query';
import {sortBy} from 'es-toolkit';
import {useMemo, type ComponentType} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import type {MapMarker, MapProps} from '../../definitions/Views';
import {frameHolding} from '../../entities/mapFrames';
import {groupPins, type PinGroup} from '../../factories/pinGroups';
import {namePins} from '../../factories/pinNames';
import {useApiQuery} from '../../hooks/api/useApiQuery';
import {useMapFraming, type FramedSearch} from '../../hooks/explore/useMapFraming';
import {usePosition} from '../../hooks/location/useDistance';
import {useDialogs} from '../../hooks/navigation/useDialogs';
import {useOpenPlace} from '../../hooks/places/usePlace';
import {ALL_SAVED_PLACES} from '../../services/api/queries';
import Dot from './Dot';
import Pin, {pinAnchor, pinText} from './Pin';
import PositionDot from './PositionDot';

interface Props extends Pick<MapProps, 'padding'> {
    Map: ComponentType<MapProps>;
    search: FramedSearch;
    /** In the server's order, pins group alike for everyone, and so a tap on one gives nothing away. */
    places: readonly PlaceCard[];
    /** The same in the list's order, which decides who gets a name. */
    ranked: readonly PlaceCard[];
    initialBox: Box;
}

/** No zoom draws these apart, as in a food hall. */
const SAME_SPOT_METERS = 15;
const CLOSEST_VIEW_DEGREES = 0.0006;

function choiceOf(place: PlaceCard) {
    const subtitle = priceAndCuisines(place).join(' · ');
    return {value: place, title: place.name, subtitle, icon: cuisineLook(place.cuisines).icon};
}

export default function ResultsMap({Map, search, places, ranked, initialBox, padding}: Props) {
    const {map, view, onSettle} = useMapFraming(search, initialBox);
    const {width} = useWindowDimensions();
    const {mode} = useTheme().theme;
    const {choose} = useDialogs();
    const openPlace = useOpenPlace();
    const position = usePosition();
    const {data: savedPlaces} = useApiQuery('listSavedPlaces', places.length > 0 ? ALL_SAVED_PLACES : skipToken);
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
        const ranks = Object.fromEntries(ranked.map(({id}, rank) => [id, rank]));
        const rankOf = ({id}: PlaceCard) => ranks[id];
        const pins = pinsIn(view, width).map(pin => ({...pin, places: sortBy(pin.places, [rankOf])}));
        const bestFirst = sortBy(pins, [pin => rankOf(pin.places[0]!)]);
        return you.concat(
            namePins(bestFirst, {view, width, position, textOf: pinText}).map(({pin, name}) => {
                const [place] = pin.places as [PlaceCard];
                const count = pin.places.length;
                const saved = Boolean(savedPlaces?.items.some(({id}) => id === place.id));
                return {
                    key: [place.id, count, place.featured, saved, name?.side, mode].join(),
                    lat: pin.lat,
                    lng: pin.lng,
                    label: `Pin: ${count === 1 ? place.name : `${count} places`}`,
                    element: name ? <Pin places={pin.places} name={name} saved={saved} /> : <Dot several={count > 1} />,
                    anchor: name && pinAnchor(name),
                    onPress: () => press(pin),
                };
            }),
        );
    }, [pinsIn, ranked, savedPlaces, view, width, position, mode, map, choose, openPlace]);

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

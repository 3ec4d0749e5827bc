import {useTheme} from '@rneui/themed';
import {metersBetween, type Box} from '@sevenish/contract';
import {sortBy} from 'es-toolkit';
import {useMemo, type ComponentType, type RefObject} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import type {MapHandle, MapMarker, MapProps} from '../../definitions/Views';
import {frameHolding} from '../../entities/mapFrames';
import {groupPins, type PinGroup} from '../../factories/pinGroups';
import {namePins} from '../../factories/pinNames';
import {usePosition} from '../../hooks/location/useDistance';
import {useDialogs} from '../../hooks/navigation/useDialogs';
import type {SheetAction} from '../../services/navigation/dialogs';
import Dot from './Dot';
import Pin, {pinAnchor, pinText, type PinnedPlace} from './Pin';
import PositionDot from './PositionDot';

interface Props<T> extends Pick<MapProps, 'initialBox' | 'padding' | 'onSettle'> {
    Map: ComponentType<MapProps>;
    map: RefObject<MapHandle | null>;
    /** Where the map last came to rest. */
    view: Box;
    /** In the server's order, so that the grouping of pins doesn't reveal the person's position. */
    places: readonly T[];
    /** The same places in the list's order, which decides which pins are labelled. */
    ranked: readonly T[];
    /** Saved places show a bookmark, and get labels ahead of all but the first result. */
    isSaved(place: T): boolean;
    /** A place's row in the sheet that chooses between places at one spot. */
    describe(place: T): SheetAction;
    onOpen(place: T): void;
}

/** Too close together to separate by zooming, as in a food hall. */
const SAME_SPOT_METERS = 15;
const CLOSEST_VIEW_DEGREES = 0.0006;

/** A map that fills its parent, with a named pin for each place that has room, and a dot for the others. */
export default function PlacesMap<T extends PinnedPlace>(props: Props<T>) {
    const {Map, map, view, places, ranked, isSaved, describe, onOpen, ...mapProps} = props;
    const {width} = useWindowDimensions();
    const {mode} = useTheme().theme;
    const {choose} = useDialogs();
    const position = usePosition();
    const pinsIn = useMemo(() => groupPins(places), [places]);
    const ranks = useMemo(
        () => Object.fromEntries(ranked.map((place, rank) => [place.id, isSaved(place) ? rank / ranked.length : rank])),
        [ranked, isSaved],
    );

    const markers = useMemo(() => {
        async function press(pin: PinGroup<T>) {
            const here = pin.places;
            if (here.some(place => metersBetween(pin, place) > SAME_SPOT_METERS)) {
                return map.current?.show(frameHolding(here, CLOSEST_VIEW_DEGREES));
            }
            const choices = here.map(value => ({...describe(value), value}));
            const place = here.length === 1 ? here[0] : await choose(`${here.length} places here`, choices);
            return place && onOpen(place);
        }

        const you: MapMarker[] = position ? [{...position, key: 'you', label: 'You', element: <PositionDot />}] : [];
        const rankOf = ({id}: T) => ranks[id];
        const pins = pinsIn(view, width).map(pin => ({...pin, places: sortBy(pin.places, [rankOf])}));
        const bestFirst = sortBy(pins, [pin => rankOf(pin.places[0]!)]);
        return you.concat(
            namePins(bestFirst, {view, width, position, textOf: pinText}).map(({pin, name}) => {
                const place = pin.places[0]!;
                const count = pin.places.length;
                const saved = isSaved(place);
                return {
                    key: [place.id, count, place.featured, saved, name?.side, mode].join(),
                    lat: pin.lat,
                    lng: pin.lng,
                    label: `Pin: ${count === 1 ? place.name : `${count} places`}`,
                    element: name ? (
                        <Pin places={pin.places} name={name} saved={saved} />
                    ) : (
                        <Dot several={count > 1} saved={saved} />
                    ),
                    anchor: name && pinAnchor(name),
                    onPress: () => press(pin),
                };
            }),
        );
    }, [pinsIn, ranks, isSaved, describe, view, width, position, mode, map, choose, onOpen]);

    return <Map ref={map} markers={markers} style={StyleSheet.absoluteFill} {...mapProps} />;
}

import {useCallback, useEffect, useImperativeHandle, useRef, useState} from 'react';
import {Platform, View} from 'react-native';
import MapView, {Marker, type MapStyleElement, type Region} from 'react-native-maps';
import type {MapProps} from '../../definitions/Views';
import {useKeyboardShown} from '../../hooks/layout/useKeyboardShown';
import {useDebounced} from '../../hooks/time/useDebounced';
import {toBox, toRegion} from './regions';

const MOVE_MS = 350;
// Time for the map to regain its size and padding after the keyboard has gone. New padding cuts a move short.
const RESIZE_MS = 200;

// The map's own place pins would look like results that cannot be opened.
const WITHOUT_BUSINESSES: MapStyleElement[] = [{featureType: 'poi.business', stylers: [{visibility: 'off'}]}];

export default function NativeMap({ref, initialBox, markers, padding, onSettle, style}: MapProps) {
    const map = useRef<MapView>(null);
    const [initialRegion] = useState(() => toRegion(initialBox));
    const [isReady, setReady] = useState(false);
    const keyboardShown = useKeyboardShown();
    const keyboardWasShown = useDebounced(keyboardShown, RESIZE_MS);
    // Android drops a move until the map is ready. Its keyboard shrinks the map, so a move would zoom far out.
    const canMove = isReady && !(Platform.OS === 'android' && (keyboardShown || keyboardWasShown));
    const awaitedRegion = useRef<Region>(undefined);

    const catchUp = useCallback(() => {
        if (canMove && awaitedRegion.current) {
            map.current?.animateToRegion(awaitedRegion.current, MOVE_MS);
            awaitedRegion.current = undefined;
        }
    }, [canMove]);
    useEffect(catchUp, [catchUp]);
    useImperativeHandle(ref, () => ({
        show(box) {
            awaitedRegion.current = toRegion(box);
            catchUp();
        },
    }));

    return (
        <MapView
            ref={map}
            style={style}
            initialRegion={initialRegion}
            mapPadding={padding && {...padding, left: 0, right: 0}}
            customMapStyle={WITHOUT_BUSINESSES}
            showsPointsOfInterests={false}
            rotateEnabled={false}
            pitchEnabled={false}
            toolbarEnabled={false}
            moveOnMarkerPress={false}
            onMapReady={() => setReady(true)}
            // While a move is waiting, reporting the old region would look like a pan by the person.
            onRegionChangeComplete={region => !awaitedRegion.current && onSettle?.(toBox(region))}>
            {markers?.map(({key, lat, lng, label, element, anchor, onPress}) => (
                <Marker
                    key={key}
                    coordinate={{latitude: lat, longitude: lng}}
                    // Google's map reads the first, and Apple's the second.
                    anchor={{x: anchor ? anchor.x / anchor.width : 0.5, y: 0.5}}
                    centerOffset={{x: anchor ? anchor.width / 2 - anchor.x : 0, y: 0}}
                    accessibilityLabel={label}
                    zIndex={anchor ? 2 : onPress ? 1 : 0}
                    onPress={() => onPress?.()}>
                    {/* Android sizes the marker by its first native child, so that must not be flattened away. */}
                    <View collapsable={false}>{element}</View>
                </Marker>
            ))}
        </MapView>
    );
}

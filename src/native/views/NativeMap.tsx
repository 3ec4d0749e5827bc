import {useImperativeHandle, useRef, useState} from 'react';
import {View} from 'react-native';
import MapView, {Marker, type MapStyleElement} from 'react-native-maps';
import type {MapProps} from '../../definitions/Views';
import {toBox, toRegion} from './regions';

const MOVE_MS = 350;

// The map's own place pins would look like results that cannot be opened.
const WITHOUT_BUSINESSES: MapStyleElement[] = [{featureType: 'poi.business', stylers: [{visibility: 'off'}]}];

export default function NativeMap({ref, initialBox, markers, padding, onSettle, style}: MapProps) {
    const map = useRef<MapView>(null);
    const [initialRegion] = useState(() => toRegion(initialBox));
    // Android drops a move that is asked for before the map is ready.
    const isReady = useRef(false);
    const awaitedRegion = useRef(initialRegion);

    useImperativeHandle(
        ref,
        () => ({
            show(box) {
                awaitedRegion.current = toRegion(box);
                if (isReady.current) {
                    map.current?.animateToRegion(awaitedRegion.current, MOVE_MS);
                }
            },
        }),
        [],
    );

    function catchUp() {
        if (!isReady.current && awaitedRegion.current !== initialRegion) {
            map.current?.animateToRegion(awaitedRegion.current, MOVE_MS);
        }
        isReady.current = true;
    }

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
            onMapReady={catchUp}
            onRegionChangeComplete={region => onSettle?.(toBox(region))}>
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

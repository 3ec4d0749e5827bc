import {boxWidth, wrapLongitude, type Box} from '@sevenish/contract';
import L from 'leaflet';
import {useEffect, useEffectEvent, useImperativeHandle, useRef, useState} from 'react';
import {useColorScheme, View} from 'react-native';
import type {MapProps} from '../../../src/definitions/Views';
import {drawBasemap, MAP_COLORS} from './basemap';
import MapPin from './MapPin';

type Padding = NonNullable<MapProps['padding']>;

const NO_PADDING: Padding = {top: 0, bottom: 0};

function fit(map: L.Map, box: Box, {top, bottom}: Padding): void {
    const [west, south, , north] = box;
    const bounds = L.latLngBounds([south, west], [north, west + boxWidth(box)]);
    map.fitBounds(bounds, {paddingTopLeft: [0, top], paddingBottomRight: [0, bottom], animate: false});
}

function uncoveredBox(map: L.Map, {top, bottom}: Padding): Box {
    const {x: width, y: height} = map.getSize();
    const northWest = map.containerPointToLatLng([0, top]);
    const southEast = map.containerPointToLatLng([width, height - bottom]);
    return [wrapLongitude(northWest.lng), southEast.lat, wrapLongitude(southEast.lng), northWest.lat];
}

function createMap(): L.Map {
    const element = document.createElement('div');
    const renderer = L.canvas({padding: 0.5});
    const map = L.map(element, {zoomControl: false, zoomSnap: 0, minZoom: 3, maxZoom: 19, renderer});

    // A drag that starts on a pin ends on it too, which a browser takes for a click and a phone doesn't.
    let dragged = false;
    map.on('dragstart', () => (dragged = true));
    element.onpointerdown = element.onkeydown = () => {
        dragged = false;
    };
    element.addEventListener('click', click => dragged && click.stopPropagation(), {capture: true});
    return map;
}

export default function LeafletMap({ref, initialBox, markers, padding = NO_PADDING, onSettle, style}: MapProps) {
    const colors = MAP_COLORS[useColorScheme() === 'dark' ? 'dark' : 'light'];
    const [map] = useState(createMap);
    const {top, bottom} = padding;
    const holder = useRef<HTMLDivElement>(null);
    const showInitialBox = useEffectEvent(() => fit(map, initialBox, padding));
    const settle = useEffectEvent(() => onSettle?.(uncoveredBox(map, padding)));

    useEffect(() => {
        holder.current?.append(map.getContainer());
        map.attributionControl.setPrefix(false).setPosition('bottomleft');
        map.on('moveend', () => settle());
        showInitialBox();
        const resizes = new ResizeObserver(() => map.invalidateSize());
        resizes.observe(map.getContainer());
        return () => {
            resizes.disconnect();
            map.remove();
        };
    }, [map]);

    // As on a phone, the same point stays in the middle of whatever is left uncovered.
    const shownPadding = useRef(padding);
    useEffect(() => {
        const before = shownPadding.current;
        shownPadding.current = {top, bottom};
        map.attributionControl.getContainer()?.style.setProperty('margin-bottom', `${bottom}px`);
        if (before.top !== top || before.bottom !== bottom) {
            map.panBy([0, (before.top - before.bottom - (top - bottom)) / 2], {animate: false});
        }
    }, [map, top, bottom]);

    useEffect(() => drawBasemap(map, colors), [map, colors]);
    useImperativeHandle(ref, () => ({show: box => fit(map, box, padding)}), [map, padding]);

    return (
        <View style={[{backgroundColor: colors.land}, style]}>
            <div className="map" role="region" aria-label="Map" ref={holder} />
            {markers?.map(marker => (
                <MapPin key={marker.key} map={map} marker={marker} />
            ))}
        </View>
    );
}

import L from 'leaflet';
import {useEffect, useState} from 'react';
import {createPortal} from 'react-dom';
import type {MapMarker} from '../../../src/definitions/Views';

export default function MapPin({map, marker}: {map: L.Map; marker: MapMarker}) {
    const {lat, lng, label, element, anchor, onPress} = marker;
    const zIndexOffset = anchor ? 1000 : 0;
    const [holder] = useState(() => document.createElement('div'));
    useEffect(() => {
        const icon = L.divIcon({html: holder, className: '', iconSize: [0, 0]});
        const pin = L.marker([lat, lng], {icon, interactive: false, keyboard: false, zIndexOffset}).addTo(map);
        return () => {
            pin.remove();
        };
    }, [map, holder, lat, lng, zIndexOffset]);

    const Tag = onPress ? 'button' : 'div';
    return createPortal(
        <Tag
            className="map-pin"
            style={anchor && {translate: `${-anchor.x}px -50%`}}
            role={onPress ? undefined : 'img'}
            aria-label={label}
            onClick={() => onPress?.()}>
            {element}
        </Tag>,
        holder,
    );
}

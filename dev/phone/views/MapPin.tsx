import L from 'leaflet';
import {useEffect, useState} from 'react';
import {createPortal} from 'react-dom';
import type {MapMarker} from '../../../src/definitions/Views';

export default function MapPin({map, marker: {lat, lng, label, element, onPress}}: {map: L.Map; marker: MapMarker}) {
    const [holder] = useState(() => document.createElement('div'));
    useEffect(() => {
        const icon = L.divIcon({html: holder, className: '', iconSize: [0, 0]});
        const pin = L.marker([lat, lng], {icon, interactive: false, keyboard: false}).addTo(map);
        return () => {
            pin.remove();
        };
    }, [map, holder, lat, lng]);

    const Tag = onPress ? 'button' : 'div';
    return createPortal(
        <Tag className="map-pin" role={onPress ? undefined : 'img'} aria-label={label} onClick={() => onPress?.()}>
            {element}
        </Tag>,
        holder,
    );
}

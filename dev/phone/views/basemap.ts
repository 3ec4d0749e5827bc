import {escape, once} from 'es-toolkit';
import L from 'leaflet';
import {readFeed} from '../../preview/api';

export const MAP_COLORS = {
    light: {land: '#EEEBE4', street: '#FFFFFF', water: '#B3D6ED', park: '#C6E4B4'},
    dark: {land: '#353349', street: '#4A4763', water: '#27436B', park: '#2C5243'},
};

type MapColors = typeof MAP_COLORS.light;

/** In points, at zoom 16. */
const STREET_WIDTHS: Record<string, number> = {motorway: 12, trunk: 12, primary: 12, secondary: 9, service: 2};
const LANE_WIDTH = 6;

const loadBasemap = once(() => readFeed('basemap'));

function styleOf({layer, kind}: Record<string, string>, colors: MapColors, zoom: number): L.PathOptions {
    if (layer === 'street') {
        return {color: colors.street, weight: (STREET_WIDTHS[kind ?? ''] ?? LANE_WIDTH) * 1.7 ** (zoom - 16)};
    }
    const fillColor = layer === 'water' || layer === 'park' ? colors[layer] : colors.land;
    return {stroke: false, fillOpacity: 1, fillColor};
}

/** Draws streets, water and parks on the map, and gives the function that takes them off again. */
export function drawBasemap(map: L.Map, colors: MapColors): () => void {
    const layer = L.geoJSON(null, {
        interactive: false,
        style: feature => styleOf(feature?.properties, colors, map.getZoom()),
    }).addTo(map);
    const restyle = () => layer.resetStyle();
    map.on('zoomend', restyle);
    void loadBasemap().then(basemap => {
        if (map.hasLayer(layer)) {
            layer.addData(basemap);
            map.attributionControl.setPrefix('copyright' in basemap && escape(String(basemap.copyright)));
        }
    });
    return () => {
        map.off('zoomend', restyle);
        layer.remove();
    };
}

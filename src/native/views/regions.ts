import {boxAround, boxCenter, boxWidth, type Box} from '@sevenish/contract';
import type {Region} from 'react-native-maps';

export function toRegion(box: Box): Region {
    const {lat, lng} = boxCenter(box);
    const [, south, , north] = box;
    return {latitude: lat, longitude: lng, latitudeDelta: north - south, longitudeDelta: boxWidth(box)};
}

export function toBox({latitude, longitude, latitudeDelta, longitudeDelta}: Region): Box {
    // Android subtracts west from east, which is negative across the date line.
    const width = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
    return boxAround({lat: latitude, lng: longitude}, latitudeDelta, width);
}

import type {Point} from '@sevenish/contract';

export function mapLink({lat, lng}: Point): string {
    return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=17/${lat}/${lng}`;
}

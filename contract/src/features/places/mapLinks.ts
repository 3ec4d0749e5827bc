import type {Point} from '../../geometry';

type NamedPoint = Point & {name: string};

const pointOf = ({lat, lng}: Point) => `${lat.toFixed(6)},${lng.toFixed(6)}`;
// In a geo: link brackets mark a label, and encodeURIComponent leaves them.
const inLink = (name: string) => encodeURIComponent(name.replace(/[()]/g, ''));

/** A directions link for each kind of maps app. None includes a starting point. */
export function directionsTo(place: NamedPoint) {
    const point = pointOf(place);
    return {
        apple: `https://maps.apple.com/?daddr=${point}`,
        google: `google.navigation:q=${point}`,
        geo: `geo:${point}?q=${point}(${inLink(place.name)})`,
        web: `https://www.openstreetmap.org/directions?to=${point}`,
    };
}

/** Links that search for a place's name near its position. */
export function mapSearchFor(place: NamedPoint) {
    const [point, name] = [pointOf(place), inLink(place.name)];
    return {apple: `https://maps.apple.com/?q=${name}&sll=${point}`, geo: `geo:${point}?q=${name}`};
}

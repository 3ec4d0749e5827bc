import {boxCenter, metersBetween, streetOf, withoutChips, type Locality, type PlaceCard} from '@sevenish/contract';
import {sortBy, uniqWith} from 'es-toolkit';
import type {Context} from '../../platform/context';
import {FITS, nameFitter} from '../../platform/text/nameFit';
import {boxRound, findLocalities, TOWN_METERS, type FittingLocality} from '../areas';
import {findNearest} from './nearest';
import type {IndexedPlace} from './placeIndex/IndexedPlace';
import type {Question} from './question';
import {exactPiece} from './text/namePieces';

const MOST_OFFERS = 3;
const STREET_MARGIN_DEGREES = 0.002;

/** The area or neighbourhood of "ramen in park slope", unless the text is a name in the box: Made in Brooklyn. */
export async function findWhereToSearch(
    context: Context,
    {index, search, where}: Question,
): Promise<Locality | undefined> {
    const [best] = where ? await findLocalities(context, where.name, boxCenter(search.bbox)) : [];
    if (!best || best.fit === 'begun') {
        return undefined;
    }
    const {hits} = await findNearest(index, {box: search.bbox, filter: exactPiece(index, search.q!), count: 1});
    return hits.length === 0 ? best.locality : undefined;
}

/** A street is known only by its places, so its box is the one round those that were found. */
function streetsAmong(found: IndexedPlace[], text: string): FittingLocality[] {
    const fitOf = nameFitter(text);
    const onStreets = found.flatMap(({card}) => {
        const {lat, lng, address} = JSON.parse(card) as PlaceCard;
        const name = streetOf(address ?? '');
        const fit = fitOf(name);
        return fit ? {lat, lng, name, fit} : [];
    });
    const isSameStreet = (one: {name: string}, other: {name: string}) =>
        one.name === other.name || nameFitter(one.name)(other.name) === 'same';
    return uniqWith(onStreets, isSameStreet).map(first => {
        const places = onStreets.filter(
            place => isSameStreet(first, place) && metersBetween(first, place) < TOWN_METERS,
        );
        return {
            fit: first.fit,
            locality: {kind: 'street', name: first.name, bbox: boxRound(places, STREET_MARGIN_DEGREES)},
        };
    });
}

/** Where the text may be asking to go. `found` are its results. */
export async function findWhereToGo(context: Context, {search}: Question, found: IndexedPlace[]): Promise<Locality[]> {
    const text = withoutChips(search.q ?? '');
    const fitting = text
        ? [...(await findLocalities(context, text, boxCenter(search.bbox))), ...streetsAmong(found, text)]
        : [];
    return sortBy(fitting, [({fit}) => FITS.indexOf(fit)])
        .slice(0, MOST_OFFERS)
        .map(({locality}) => locality);
}

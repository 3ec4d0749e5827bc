import type {Point} from '@sevenish/contract';
import {attempt} from 'es-toolkit';
import {positionOf} from './rawEntry';

const MAPS_LINK = /^https?:\/\/((www\.)?google\.[a-z.]+\/maps|maps\.google\.|maps\.app\.goo\.gl|goo\.gl\/maps)/i;
const SUBJECT = /(?:\/maps\/(?:place|search)\/(?!data=)|[?&]q(?:uery)?=(?!place_id))([^/?&]+)/;
// The pair after an @ is only where the map was centred.
const POSITION = /!3d(-?[\d.]+)!4d(-?[\d.]+)/;

export const isMapsLink = (text: string) => MAPS_LINK.test(text);

/** A link says what was saved, whatever the person has called it: a name, an address or a pin's coordinates. */
export function readMapsLink(link = ''): {subject: string; position?: Point} {
    const encoded = SUBJECT.exec(link)?.[1]?.replaceAll('+', ' ') ?? '';
    const [, subject] = attempt(() => decodeURIComponent(encoded));
    const [, lat, lng] = POSITION.exec(link) ?? [];
    return {subject: subject ?? encoded, position: positionOf(lat, lng)};
}

import type {Page, PlaceCard, SearchResults} from '@sevenish/contract';
import {sumBy} from 'es-toolkit';
import {JsonText} from '../../../platform/http/endpoints';
import type {StoredCard} from '../tables';
import {fieldsNow, stateThen} from './openStates';

/** Escaped to ASCII: one wider character would double a whole reply in memory, and slow its encoding. */
function asciiJson(value: object): string {
    const escape = (unit: string) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;
    return JSON.stringify(value).replace(/[^ -~]/g, escape);
}

export const writeCard: (card: Omit<PlaceCard, 'openState'>) => string = asciiJson;

/** The whole card as JSON, made without parsing the stored part. */
function cardJson({card, schedule}: StoredCard, now: Date, then?: Date): string {
    const later = then ? `,"openStateThen":${stateThen(schedule, then).json}` : '';
    return `${card.slice(0, -1)},${fieldsNow(schedule, now).json.slice(1, -1)}${later}}`;
}

/** Writes the texts one by one. Joining them first would make a string so large that V8 maps new memory for it. */
function asciiBytes(texts: string[]): Buffer {
    const bytes = Buffer.allocUnsafe(sumBy(texts, text => text.length));
    let written = 0;
    for (const text of texts) {
        written += bytes.write(text, written, 'ascii');
    }
    return bytes;
}

/** A page of whole cards. It is all ASCII, which is copied out with no encoding. */
export function cardPage(
    {items, ...fields}: Page<StoredCard> & Partial<Omit<SearchResults, 'items'>>,
    now: Date,
    then?: Date,
): JsonText {
    const cards = items.map((item, index) => (index === 0 ? '' : ',') + cardJson(item, now, then));
    return new JsonText(asciiBytes(['{"items":[', ...cards, `],${asciiJson(fields).slice(1)}`]));
}

export interface ItemAtPlace {
    fields: object;
    place: StoredCard;
}

const withJsonField = (fields: object, name: string, json: string) =>
    `${JSON.stringify(fields).slice(0, -1)},"${name}":${json}}`;

/** A reply of some fields and a list, each of whose items has its place's whole card as `place`. */
export function listWithPlaces(fields: object, listName: string, items: ItemAtPlace[], now: Date): JsonText {
    const texts = items.map(item => withJsonField(item.fields, 'place', cardJson(item.place, now)));
    return new JsonText(withJsonField(fields, listName, `[${texts}]`));
}

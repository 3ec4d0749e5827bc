import {cardJson, type StoredCard} from '../places/cards/splicedCards';

/** The fields as JSON, with the place's ready-made card as `place`. */
export function withPlace(fields: object, place: StoredCard, now: Date): string {
    return `${JSON.stringify(fields).slice(0, -1)},"place":${cardJson(place, now)}}`;
}

import {array, object, string, type InferType} from 'yup';
import {choice} from '../../fields';
import {answerTo, FACT_LABELS, impliedBy, verdictOf, type PlaceCard} from '../places';
import {hasNeeds, NEED_LABELS, type Needs, type NeedTopic} from './needs';

/** Best first. */
export const FITS = ['yes', 'unknown', 'no'] as const;
export type Fit = (typeof FITS)[number];

export const fitNoteSchema = object({fit: choice(FITS).required(), label: string().required()});
export type FitNote = InferType<typeof fitNoteSchema>;

export const fitFields = {
    fit: choice(FITS).required(),
    /** Empty when nobody has needs. */
    fitNotes: array(fitNoteSchema).required(),
};

export type KnownOfPlace = Pick<PlaceCard, 'facts' | 'priceLevel'>;

function checkTopic({facts = []}: KnownOfPlace, topic: NeedTopic): FitNote {
    const answer = answerTo(topic, [...facts, ...impliedBy(facts)]);
    if (!answer) {
        return {fit: 'unknown', label: `${NEED_LABELS[topic]} unknown`};
    }
    const verdict = verdictOf(answer);
    // Partial access counts as unknown, because one step stops some wheelchairs but not others.
    return {fit: verdict === 'partly' ? 'unknown' : verdict, label: FACT_LABELS[answer]};
}

function checkPrice({priceLevel}: KnownOfPlace, maxPrice: number): FitNote {
    if (priceLevel === null) {
        return {fit: 'unknown', label: 'Price unknown'};
    }
    return priceLevel <= maxPrice ? {fit: 'yes', label: 'Within budget'} : {fit: 'no', label: 'Over budget'};
}

/** What is known of the place, for each of the needs. */
export function checkNeeds(place: KnownOfPlace, {amenities, maxPrice}: Needs): FitNote[] {
    return [...amenities.map(topic => checkTopic(place, topic)), ...(maxPrice ? [checkPrice(place, maxPrice)] : [])];
}

/** No if it is known to fail a need, yes if it is known to meet them all, and otherwise unknown. */
export function fitOf(place: KnownOfPlace, needs: Needs): Fit {
    const fits = checkNeeds(place, needs).map(({fit}) => fit);
    if (fits.includes('no')) {
        return 'no';
    }
    return fits.includes('unknown') ? 'unknown' : 'yes';
}

/** "Suits everyone"; or what it meets and what is unknown; or what it lacks. */
export function describeFit(place: KnownOfPlace, needs: Needs): {fit: Fit; fitNotes: FitNote[]} {
    const fit = fitOf(place, needs);
    if (fit === 'yes') {
        return {fit, fitNotes: hasNeeds(needs) ? [{fit, label: 'Suits everyone'}] : []};
    }
    return {fit, fitNotes: checkNeeds(place, needs).filter(note => fit === 'unknown' || note.fit === 'no')};
}

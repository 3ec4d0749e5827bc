import {countOf, type AppliedNeeds, type Fit, type FitNote} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import type {Tone} from '../styles/tones';
import type {PlaceChip} from './placeChips';

export const KINDS_OF_NEED = 'Diet, step-free access or a price limit';

export const NEEDS_STAY = 'Any needs that they gave still count.';

const FIT_TONES: Record<Fit, Tone> = {yes: 'open', unknown: 'notice', no: 'danger'};

export function fitChips(fitNotes: readonly FitNote[] = []): PlaceChip[] {
    return fitNotes.map(({fit, label}) => ({title: label, tone: FIT_TONES[fit], needed: true}));
}

/** "Friday crew and 2 plans". Empty if the needs aren't applied anywhere. */
export function whereApplied({crews, planCount}: AppliedNeeds): string {
    const names = crews.map(({name}) => name ?? 'a former crew');
    const inCrews = names.length > 1 ? countOf(names.length, 'crew') : names[0];
    return compact([inCrews, planCount > 0 && countOf(planCount, 'plan')]).join(' and ');
}

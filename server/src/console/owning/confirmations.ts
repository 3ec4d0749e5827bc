import type {PlaceRow} from '../../features/places';

/** Replaces a confirmation that promises diners will see a change, if the place is hidden. */
export function unlessHidden({status}: PlaceRow, confirmation: string): string {
    return status === 'live' ? confirmation : 'Saved, but diners won’t see it while this place is hidden.';
}

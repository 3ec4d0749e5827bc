import type {PlaceRow} from '../../features/places';

/** For a confirmation which says that diners can see something. */
export function unlessHidden({status}: PlaceRow, confirmation: string): string {
    return status === 'live' ? confirmation : 'Saved, but diners won’t see it while this place is hidden.';
}

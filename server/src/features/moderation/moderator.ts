import {Refusal} from '@sevenish/contract';

/** What the second of two moderators on one item is told. */
export function alreadyDecided(): Refusal {
    return new Refusal('CONFLICT', 'This was decided or withdrawn in the meantime, so nothing was changed.');
}

import {firstNameOf} from '@sevenish/contract';
import type {PlanRow, Voter} from '../planQueries';
import {guestsOf} from '../rules';

const spelling = new Intl.Collator('en', {sensitivity: 'base', ignorePunctuation: true});

/** By their whole name or their first, whatever its case, accents or punctuation. */
export function guestNamed(plan: PlanRow, name: string): Voter | undefined {
    return guestsOf(plan).find(guest =>
        [guest.displayName, firstNameOf(guest)].some(theirs => spelling.compare(theirs, name) === 0),
    );
}

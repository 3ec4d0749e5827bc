import {readSearchText, withoutChips, type Locality} from '@sevenish/contract';
import {uniqBy, without} from 'es-toolkit';
import {HOURS_SWITCHES, withFilters, type Filters} from './filters';
import {UNKNOWN_WORDING} from './searchCures';
import {reconcile, type SearchTerms} from './searchTerms';

interface RemovableChip {
    title: string;
    /** The search that is left when the chip is removed. */
    rest: SearchTerms;
}

/** Chips for typed filters, and for chosen filters that no topic's chip shows. */
export function removableChips({words, filters, sort}: SearchTerms, within: Locality | undefined) {
    const {chips, where} = readSearchText(words);
    const cutting = (title: string, rest: string): RemovableChip => ({
        title,
        rest: reconcile({words: rest, filters, sort}),
    });
    const changing = (title: string, change: Filters): RemovableChip => ({
        title,
        rest: reconcile({words, filters: withFilters(filters, change), sort}),
    });
    return {
        typed: [
            ...(within && where ? [cutting(within.name, where.rest)] : []),
            ...uniqBy(chips, ({label}) => label).map(({label}) => cutting(label, withoutChips(words, [label]))),
        ],
        chosen: [
            ...HOURS_SWITCHES.filter(({value}) => filters[value]).map(({value, title}) =>
                changing(title, {[value]: false}),
            ),
            ...(filters.unknown ?? []).map((detail, _, all) =>
                changing(`Or ${UNKNOWN_WORDING[detail].lack}`, {unknown: without(all, detail)}),
            ),
        ],
    };
}

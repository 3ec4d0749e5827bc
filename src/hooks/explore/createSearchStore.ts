import type {Box} from '@sevenish/contract';
import {createStore} from 'zustand';
import type {Filters} from '../../entities/filters';
import type {SearchScope} from '../../entities/searchScope';
import type {SearchTerms} from '../../entities/searchTerms';

export interface SearchState extends SearchTerms {
    /** Until one is chosen, the search follows the person. */
    chosenScope?: SearchScope;
    /** Counts requests to go somewhere, so that the map returns even when the scope stays the same. */
    trips: number;
    /** What the map shows, once the person has moved it away from the search. */
    pannedTo?: Box;
    /** True from a tap on the field until the search is sent. Blur fires too early, before the tap that causes it. */
    editing: boolean;
    /** Searches wherever the map now is. */
    refine(change: Partial<SearchTerms>): void;
    /** Without a scope, back to the person's surroundings. */
    goTo(scope: SearchScope | undefined, change?: Partial<SearchTerms>): void;
    notePan(view: Box | undefined): void;
    noteEditing(editing: boolean): void;
}

export function createSearchStore(filters: Filters) {
    return createStore<SearchState>()(set => ({
        words: '',
        filters,
        trips: 0,
        editing: false,
        refine: change =>
            set(({pannedTo, chosenScope}) => ({
                ...change,
                chosenScope: pannedTo ? {kind: 'view', box: pannedTo} : chosenScope,
                pannedTo: undefined,
            })),
        goTo: (chosenScope, change) =>
            set(({trips}) => ({...change, chosenScope, pannedTo: undefined, editing: false, trips: trips + 1})),
        notePan: pannedTo => set({pannedTo}),
        noteEditing: editing => set({editing}),
    }));
}

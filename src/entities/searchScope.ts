import type {Box} from '@sevenish/contract';

/** Where a search looks: round the person, in a named area, or in what the map shows. */
export type SearchScope = {kind: 'nearby' | 'view'; box: Box} | {kind: 'area'; box: Box; name: string};

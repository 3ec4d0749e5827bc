/** A row's tags and the keys of its words, as the matching index holds them. */
export const KEYS = '(array_to_tsvector(tags) || word_keys)';

/** How the matching index finds every place that may pass a filter: by its keys, or else by a piece of its name. */
export interface Lookup {
    /** A `tsquery` on KEYS. */
    keys: string;
    /** `like` patterns for `indexed_name`. */
    pieces: string[];
    /** How many places to expect. Most `guesses` then fail, which is affordable only within a city. */
    gives: 'few' | 'some' | 'many' | 'guesses';
}

/** A condition on `search_rows`, with the values of its `:name` parameters. */
export interface Filter {
    sql: string;
    values: Record<string, unknown>;
    lookup?: Lookup;
}

/** Something asked of a place, as two `tsquery`s: the test that decides, and keys that all who pass it have, if any. */
export interface Demand {
    test: string;
    keys: string;
}

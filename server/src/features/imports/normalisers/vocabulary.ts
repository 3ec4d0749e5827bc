import anyAscii from 'any-ascii';
import {LRUCache} from 'lru-cache';

const PREMISES = / (bar|house|joint|place|shop)s?\s*$/i;

/** "Hot Dogs", "hot_dog" and "hotdog" are one term. */
function term(text: string): string {
    return anyAscii(text)
        .toLowerCase()
        .replace(/ (food|cuisine|restaurants?)\s*$|[ _]and[ _]|[^a-z]/g, '')
        .replace(/s$/, '');
}

/**
 * Gives a reader of free lists such as "Pizza; Tex-Mex". Each value is known by its key, its label and its synonyms,
 * and a word that is none of these is dropped.
 */
export function listReader<T extends string>(labels: Record<T, string>, synonyms: Partial<Record<T, string>>) {
    const values = Object.keys(labels) as T[];
    const meanings = new Map<string, T[]>();
    const learn = (word: string, value: T) => meanings.set(term(word), [...(meanings.get(term(word)) ?? []), value]);
    // Own names first, so that "sushi" reads as Sushi and then Japanese.
    values.forEach(value => [value, labels[value]].forEach(word => learn(word, value)));
    values.forEach(value => synonyms[value]?.split(' ').forEach(word => learn(word, value)));

    const lookUp = (word: string) => meanings.get(term(word)) ?? meanings.get(term(word.replace(PREMISES, '')));
    const lists = new LRUCache<string, T[]>({
        max: 10_000,
        memoMethod: list =>
            list
                .split(/[;,|/()+\n]/)
                .flatMap(item => lookUp(item) ?? item.split(/&| and /).flatMap(word => lookUp(word) ?? [])),
    });
    return (list = ''): readonly T[] => lists.memo(list);
}

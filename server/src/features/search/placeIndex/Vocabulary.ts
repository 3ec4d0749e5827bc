import {uniq} from 'es-toolkit';
import {isOneSlipFrom, keysOf, slipKeys, soundKey, startKeys} from '../../../platform/text/spelling';
import {RUN_TOGETHER} from './searchableWords';

/** Many words share their first three letters, so longer starts have keys too. */
const LONGER_STARTS = [4, 5];
const SHORT_RUN = 6;

const longerStartKeys = (word: string) =>
    LONGER_STARTS.filter(length => length <= word.length).map(length => `${length}${word.slice(0, length)}`);

const unmarked = (word: string) => (word.startsWith(RUN_TOGETHER) ? word.slice(RUN_TOGETHER.length) : word);

function keysFor(word: string): string[] {
    const letters = unmarked(word);
    if (letters === word) {
        return [...keysOf(word), ...longerStartKeys(word)];
    }
    // Almost every place has run-together words of its own, and longer ones are found as pieces of its name.
    return letters.length <= SHORT_RUN ? keysOf(letters) : [soundKey(letters)];
}

/** Some words, and which of them a typed word may stand for. */
export class Vocabulary {
    private readonly wordsByKey = new Map<string, string[]>();

    constructor(words: string[] = []) {
        words.forEach(word => this.add(word));
    }

    add(word: string): void {
        for (const key of keysFor(word)) {
            if (!this.wordsByKey.get(key)?.push(word)) {
                this.wordsByKey.set(key, [word]);
            }
        }
    }

    /** Undefined for one or two Latin letters, which begin too many. */
    begunBy(typed: string): string[] | undefined {
        const longest = [...startKeys(typed), ...longerStartKeys(typed)].slice(-1);
        return longest.length > 0 ? this.under(longest).filter(word => word.startsWith(typed)) : undefined;
    }

    soundingLike(typed: string[]): string[] {
        return this.under(uniq(typed.map(soundKey)));
    }

    oneSlipFrom(typed: string): string[] {
        return uniq(this.under(slipKeys(typed)).filter(word => isOneSlipFrom(typed, unmarked(word))));
    }

    private under(keys: string[]): string[] {
        return keys.reduce<string[]>((words, key) => words.concat(this.wordsByKey.get(key) ?? []), []);
    }
}

import {uniq} from 'es-toolkit';
import {isOneSlipFrom, keysOf, slipKeys, soundKey, startKeys} from '../../../platform/text/spelling';
import {RUN_TOGETHER} from './searchableWords';

/** Many words share their first three letters, so longer starts have keys too. */
const LONGER_STARTS = [4, 5];

const longerStartKeys = (word: string) =>
    LONGER_STARTS.filter(length => length <= word.length).map(length => `${length}${word.slice(0, length)}`);

/** Every word that any place has, and which of them a typed word may stand for. */
export class Vocabulary {
    private readonly wordsByKey = new Map<string, string[]>();

    add(word: string): void {
        const keys = word.startsWith(RUN_TOGETHER)
            ? [soundKey(word.slice(RUN_TOGETHER.length))]
            : [...keysOf(word), ...longerStartKeys(word)];
        for (const key of keys) {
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
        return uniq(this.under(slipKeys(typed)).filter(word => isOneSlipFrom(typed, word)));
    }

    private under(keys: string[]): string[] {
        return keys.reduce<string[]>((words, key) => words.concat(this.wordsByKey.get(key) ?? []), []);
    }
}

import {uniq} from 'es-toolkit';
import {isOneSlipFrom, keysOf, slipKeys, soundKey, startKeys} from '../../../platform/text/spelling';

/** Every word that any place has, and which of them a typed word may stand for. */
export class Vocabulary {
    private readonly wordsByKey = new Map<string, string[]>();

    add(word: string): void {
        for (const key of keysOf(word)) {
            if (!this.wordsByKey.get(key)?.push(word)) {
                this.wordsByKey.set(key, [word]);
            }
        }
    }

    /** Undefined for one or two Latin letters, which begin too many. */
    begunBy(typed: string): string[] | undefined {
        const keys = startKeys(typed);
        return keys.length > 0 ? this.find(keys, word => word.startsWith(typed)) : undefined;
    }

    soundingLike(typed: string[]): string[] {
        return this.find(uniq(typed.map(soundKey)), () => true);
    }

    oneSlipFrom(typed: string): string[] {
        return uniq(this.find(slipKeys(typed), word => isOneSlipFrom(typed, word)));
    }

    private find(keys: string[], isWanted: (word: string) => boolean): string[] {
        return keys.flatMap(key => this.wordsByKey.get(key)?.filter(isWanted) ?? []);
    }
}

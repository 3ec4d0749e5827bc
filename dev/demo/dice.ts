import {sortBy} from 'es-toolkit';
import {unsafeUniformIntDistribution, xoroshiro128plus} from 'pure-rand';

export interface Dice {
    /** A whole number, with both ends included. */
    between(min: number, max: number): number;
    chance(percent: number): boolean;
    pick<T>(choices: readonly T[]): T;
    shuffle<T>(items: readonly T[]): T[];
}

/** The same seed gives the same throws, so that the town is the same on every machine. */
export function createDice(seed: number): Dice {
    const generator = xoroshiro128plus(seed);
    const between = (min: number, max: number) => unsafeUniformIntDistribution(min, max, generator);
    return {
        between,
        chance: percent => between(1, 100) <= percent,
        pick: choices => choices[between(0, choices.length - 1)]!,
        shuffle: items =>
            sortBy(
                items.map(item => ({item, turn: between(0, 1e9)})),
                ['turn'],
            ).map(({item}) => item),
    };
}

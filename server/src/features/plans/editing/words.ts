import {Refusal, type PlanChanges} from '@sevenish/contract';
import {isOffensiveName} from '../../moderation';

/** Like a name, a title or a note can't wait for a moderator, and it often holds one. */
export function requireShowableWords({title, note}: Pick<PlanChanges, 'title' | 'note'>): void {
    for (const [field, words] of Object.entries({title, note})) {
        if (words && isOffensiveName(words)) {
            throw Refusal.ofField(field, `Sorry, our word filter stops this ${field}. Try another.`);
        }
    }
}

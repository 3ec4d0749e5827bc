import {Refusal} from '@sevenish/contract';
import {isOffensiveName} from '../../moderation';

export const DELETED_NAME = 'Deleted account';

/** A name can't wait for a moderator as other text does, so plain abuse is refused. */
export function requireShowableName(displayName: string | undefined): void {
    if (displayName && isOffensiveName(displayName)) {
        throw Refusal.ofField('displayName', 'Sorry, our word filter stops this name. Try a nickname or an initial.');
    }
}

import type {Page} from '@sevenish/contract';
import type {Context} from '../../platform/context';
import {alreadyDecided, moderate, requireModerator, type ConsoleActor, type Logged} from '../moderation';
import {contentOf, searchContent, type Authored, type ContentSearch, type ContentType} from './contentQueries';
import {hideTarget, restoreTarget} from './unreported';

/** A place's ratings, photos or posts. */
export async function findContent<Row>(
    {db}: Context,
    actor: ConsoleActor,
    search: ContentSearch,
): Promise<Page<Row & Authored>> {
    requireModerator(actor);
    return searchContent<Row>(db, search);
}

export function setContentHidden(
    context: Context,
    actor: ConsoleActor,
    {type, restaurantId, id, hidden}: {type: ContentType; restaurantId: string; id: string; hidden: boolean},
): Promise<Logged> {
    return moderate(context, actor, async trx => {
        const item = await contentOf(trx, type, restaurantId).where('item.id', id).first();
        if (!item) {
            throw alreadyDecided();
        }
        await (hidden ? hideTarget : restoreTarget)(context, trx, {targetType: type, targetId: id});
        return {log: {action: `${hidden ? 'Hid' : 'Restored'} a ${type}`, personId: item.authorId, restaurantId}};
    });
}

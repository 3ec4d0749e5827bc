import type {Page} from '@sevenish/contract';
import {keyBy} from 'es-toolkit';
import type {Context} from '../../platform/context';
import {
    alreadyDecided,
    moderate,
    presentTargets,
    requireModerator,
    restoreTarget,
    type ConsoleActor,
    type Logged,
    type WordingCheck,
} from '../moderation';
import {contentOf, searchContent, type Authored, type ContentSearch, type ContentType} from './contentQueries';
import {hideTarget} from './unreported';

interface ContentDecision {
    type: ContentType;
    /** Null for a profile photo. */
    restaurantId: string | null;
    id: string;
    hidden: boolean;
}

/** A place's ratings, photos or posts, each with the wording that restoring it would publish. */
export async function findContent<Row>(
    context: Context,
    actor: ConsoleActor,
    search: ContentSearch,
): Promise<Page<Row & Authored & {wording?: string}>> {
    requireModerator(actor);
    const page = await searchContent<Row>(context.db, search);
    const targets = {targetType: search.type, targetIds: page.items.map(item => item.id)};
    const present = keyBy(await presentTargets(context, context.db, targets), target => target.id);
    return {...page, items: page.items.map(item => ({...item, wording: present[item.id]?.text}))};
}

export function setContentHidden(
    context: Context,
    actor: ConsoleActor,
    {type, restaurantId, id, hidden}: ContentDecision,
    wasRead: WordingCheck = () => false,
): Promise<Logged> {
    return moderate(context, actor, async trx => {
        const target = {targetType: type, targetId: id};
        await (hidden ? hideTarget(context, trx, target) : restoreTarget(context, trx, target, wasRead));
        // The item is read last, when nobody can delete it any more.
        const item = await contentOf(trx, type, restaurantId).where('item.id', id).first();
        if (!item) {
            throw alreadyDecided();
        }
        const action = `${hidden ? 'Hid' : 'Restored'} a ${restaurantId ? type : 'profile photo'}`;
        return {log: {action, personId: item.authorId, restaurantId}};
    });
}

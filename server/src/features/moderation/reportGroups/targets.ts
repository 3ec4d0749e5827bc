import {Refusal, type ReportTargetType} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import type {PresentTarget, ReportTarget} from '../../../platform/reportTarget';

export interface Targets {
    targetType: ReportTargetType;
    targetIds: string[];
}

export function targetGone(): Refusal {
    return new Refusal('NOT_FOUND', 'This is no longer here, so there is nothing to report.');
}

/** How the feature that owns this type of thing copies and hides it. */
export function reportTarget({features}: Context, type: ReportTargetType): ReportTarget {
    const target = features.find(feature => feature.reportTargets?.[type])?.reportTargets?.[type];
    if (!target) {
        throw targetGone();
    }
    return target;
}

async function presentMessages(db: Knex, ids: string[]): Promise<PresentTarget[]> {
    const messages = await db('messages').whereIn('id', ids).whereNot({body: ''}).select('id', 'removed');
    return messages.map(({id, removed}) => ({id, state: removed ? 'hidden' : 'shown'}));
}

/** Leaves out those that are deleted. */
export function presentTargets(context: Context, db: Knex, {targetType, targetIds}: Targets): Promise<PresentTarget[]> {
    const {present = presentMessages} = reportTarget(context, targetType);
    return present(db, targetIds);
}

export const nounFor = (type: ReportTargetType): string => (type === 'user' ? 'account' : type);

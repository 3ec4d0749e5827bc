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

/** Leaves out those that are deleted. */
export function presentTargets(context: Context, db: Knex, {targetType, targetIds}: Targets): Promise<PresentTarget[]> {
    return reportTarget(context, targetType).present(db, targetIds);
}

export const nounFor = (type: ReportTargetType): string => (type === 'user' ? 'account' : type);

import {Refusal, type ReportTargetType} from '@sevenish/contract';
import type {Context} from '../../../platform/context';
import type {ReportTarget} from '../../../platform/feature';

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

export const nounFor = (type: ReportTargetType): string => (type === 'user' ? 'account' : type);

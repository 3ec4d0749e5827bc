import type {ReportReason, ReportTargetType} from '@sevenish/contract';
import type {Table} from '../../platform/database/types';

/** Never holds what a diner wrote. */
export interface Decision {
    /** A sentence without its subject, such as "Approved a claim". */
    action: string;
    detail?: string;
    personId?: string | null;
    restaurantId?: string | null;
    reviewId?: string;
}

export interface LogRow extends Decision {
    id: number;
    moderatorEmail: string | null;
    moderatorId: string | null;
    createdAt: string;
}

export interface Target {
    targetType: ReportTargetType;
    targetId: string;
}

/** `reported` by people, `held` by the text filter, or `noticed` by a moderator, who hid it at once. */
export type GroupKind = 'reported' | 'held' | 'noticed';

export interface ReportGroupRow extends Target {
    id: string;
    kind: GroupKind;
    state: 'open' | 'actioned' | 'dismissed';
    targetHidden: boolean;
    createdAt: string;
    decidedAt: string | null;
}

export interface ReportRow {
    id: string;
    groupId: string;
    reporterId: string | null;
    reason: ReportReason;
    note: string | null;
    copyText: string;
    copyPhotoKey: string | null;
    authorId: string | null;
    restaurantId: string | null;
    createdAt: string;
}

declare module 'knex/types/tables' {
    interface Tables {
        moderators: Table<{email: string}>;
        moderationLog: Table<LogRow>;
        reportGroups: Table<ReportGroupRow>;
        reports: Table<ReportRow>;
    }
}

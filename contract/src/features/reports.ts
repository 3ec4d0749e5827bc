import {object} from 'yup';
import type {Endpoint} from '../endpoint';
import {choice, id, text} from '../fields';

export const MAX_REPORT_NOTE_LENGTH = 500;

export const REPORT_TARGET_TYPES = [
    'photo',
    'rating',
    'message',
    'post',
    'user',
    'ad',
    'place',
    'plan',
    'crew',
    'reply',
    'list',
    'note',
] as const;
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

export const REPORT_REASONS = ['spam', 'offensive', 'wrong', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const reportFormSchema = object({
    reason: choice(REPORT_REASONS).required('Choose a reason.'),
    note: text('The note', MAX_REPORT_NOTE_LENGTH).nullable(),
});

export const reportsEndpoints = {
    sendReport: {
        method: 'POST',
        path: '/reports',
        summary: 'Reports something to the moderators. Reporting it again replaces your open report',
        access: 'signedIn',
        input: reportFormSchema.shape({
            targetType: choice(REPORT_TARGET_TYPES).required(),
            targetId: id().required(),
        }),
        output: object({id: id().required()}),
        status: 201,
    },
} as const satisfies Record<string, Endpoint>;

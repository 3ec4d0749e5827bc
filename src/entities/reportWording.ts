import type {ReportReason, ReportTargetType} from '@sevenish/contract';

export const REPORTED_THINGS: Record<ReportTargetType, string> = {
    photo: 'photo',
    rating: 'rating',
    message: 'message',
    post: 'post',
    user: 'person',
    ad: 'ad',
    place: 'place',
    plan: 'plan',
    crew: 'crew’s name',
    reply: 'reply',
    list: 'list’s name',
    note: 'note',
};

const WAYS_TO_BE_WRONG: Partial<Record<ReportTargetType, string>> = {
    photo: 'It shows somewhere else, or is out of date',
    place: 'Its details are wrong, or it has closed for good',
    user: 'They pretend to be someone else',
};

export function describeReason(reason: ReportReason, type: ReportTargetType): {title: string; subtitle: string} {
    return {
        spam: {title: 'Spam', subtitle: 'Unwanted advertising or a scam'},
        offensive: {title: 'Offensive', subtitle: 'Hateful, sexual, violent or harassing'},
        wrong: {title: 'Wrong', subtitle: WAYS_TO_BE_WRONG[type] ?? 'False or misleading'},
        other: {title: 'Other', subtitle: 'Tell us in the note'},
    }[reason];
}

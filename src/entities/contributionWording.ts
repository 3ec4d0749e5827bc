import {
    differencesFrom,
    PIN_LABEL,
    type Edit,
    type Photo,
    type PlaceStatus,
    type ReviewState,
} from '@sevenish/contract';
import {DateTime} from 'luxon';
import type {Tone} from '../styles/tones';

interface Mark {
    title: string;
    tone: Tone;
}

export const REVIEW_MARKS: Record<ReviewState, Mark> = {
    pending: {title: 'Pending review', tone: 'notice'},
    approved: {title: 'Approved', tone: 'open'},
    rejected: {title: 'Not approved', tone: 'danger'},
};

export const ADDITION_MARKS: Record<PlaceStatus, Mark> = {
    pending: REVIEW_MARKS.pending,
    live: {title: 'On the map', tone: 'open'},
    hidden: {title: 'Not listed', tone: 'neutral'},
};

/** A line for each detail that was suggested. */
export function describeEdit({previous, changes}: Edit): string[] {
    return differencesFrom(previous, changes).map(({label, after}) => {
        if (label === PIN_LABEL) {
            return 'Moved the pin';
        }
        return after.includes(': ') ? after : `${label}: ${after}`;
    });
}

/** "Jan 7", with the year unless it is this year. */
export function formatDayShared(instant: string): string {
    const day = DateTime.fromISO(instant);
    return day.toFormat(day.hasSame(DateTime.now(), 'year') ? 'MMM d' : 'MMM d, yyyy');
}

export function photoCredit({uploader}: Photo): string {
    return uploader ? `Photo by ${uploader.displayName}` : 'Photo from the restaurant';
}

export function spokenPhoto(photo: Photo): string {
    return photoCredit(photo) + (photo.state === 'approved' ? '' : `, ${REVIEW_MARKS[photo.state].title}`);
}

import {formatPostTimes, POST_KIND_LABELS, type FeedItem, type Post} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import type {Tone} from '../styles/tones';
import {formatDate} from './happeningDays';

export const KIND_MARKS: Record<FeedItem['kind'], {title: string; tone: Tone}> = {
    special: {title: POST_KIND_LABELS.special, tone: 'notice'},
    event: {title: POST_KIND_LABELS.event, tone: 'brand'},
    news: {title: POST_KIND_LABELS.news, tone: 'open'},
    photos: {title: 'Photos', tone: 'open'},
    sponsored: {title: 'Sponsored', tone: 'neutral'},
};

/** "Friday · 7 PM", or "Tuesdays · 5 – 9 PM" for a weekly post. */
export function postSchedule(post: Post): string {
    return compact([formatDate(post.date, 'cccc') + (post.weekly ? 's' : ''), formatPostTimes(post)]).join(' · ');
}

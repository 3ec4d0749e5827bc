import {array, boolean, number, object, string, type InferType} from 'yup';
import type {Endpoint} from '../../endpoint';
import {calendarDate, choice, id, instant, pageOf, paging} from '../../fields';
import {areaNameField} from '../areas';
import {photoSummarySchema, placeCardSchema} from '../places';
import {POST_KINDS, postSchema} from './posts';

export const FEED_LIMITS = {days: 62, photosShown: 3, specialsTonight: 12} as const;

/** A post, a place's photos of one day, or a sponsored card. Only a post has a body or times. */
export const feedItemSchema = postSchema.shape({
    kind: choice([...POST_KINDS, 'photos', 'sponsored']).required(),
    areaName: string().required(),
    place: placeCardSchema.required(),
    /** Set on sponsored cards only, where it equals the title. */
    headline: string(),
    /** The newest few of `photoCount` photos. The item's id is the first photo's id. */
    photos: array(photoSummarySchema),
    photoCount: number(),
});
export type FeedItem = InferType<typeof feedItemSchema>;

export const tonightSpecialSchema = object({
    id: id().required(),
    title: string().required(),
    /** The end of the day if the special has no end time. */
    endsAt: instant().required(),
    place: placeCardSchema.required(),
});
export type TonightSpecial = InferType<typeof tonightSpecialSchema>;

export const happeningOverviewSchema = object({
    /** On the area's clock. */
    today: object({date: calendarDate().required(), endsAt: instant().required()}).required(),
    /** The days, from today on, that have something in the feed. */
    markedDays: array(calendarDate().required()).required(),
    tonight: array(tonightSpecialSchema).required(),
});
export type HappeningOverview = InferType<typeof happeningOverviewSchema>;

const MOST_WEEKLY_DATES = 53;

/** The details of an event that go into a calendar entry. */
const scheduledEventSchema = postSchema.pick(['title', 'body']).shape({
    place: placeCardSchema.pick(['name', 'address']).required(),
    dates: array(object({startsAt: instant().required(), endsAt: instant().nullable().defined()})).required(),
    /** When its day or start was last changed. */
    movedAt: instant().nullable().defined(),
});

const area = areaNameField().required('Name an area.');

export const happeningEndpoints = {
    listHappening: {
        method: 'GET',
        path: '/happening',
        summary:
            'Lists an area’s posts, new photos and sponsored cards by day: from a date, or else all that is not over',
        access: 'signedIn',
        input: object({area, from: calendarDate(), to: calendarDate(), ...paging}),
        output: pageOf(feedItemSchema),
    },
    getHappeningOverview: {
        method: 'GET',
        path: '/happening/overview',
        summary: 'Gives an area’s date, the coming days that have something, and tonight’s specials',
        access: 'signedIn',
        input: object({area}),
        output: happeningOverviewSchema,
    },
    listComingPosts: {
        method: 'GET',
        path: '/restaurants/:id/posts',
        summary: 'Lists a place’s coming posts, each on its next date',
        access: 'signedIn',
        input: object({id: id().required(), ...paging}),
        output: pageOf(postSchema),
    },
    getPostSchedule: {
        method: 'GET',
        path: '/posts/:id/schedule',
        summary: 'Gives every start of a post, past ones too, but for skipped dates. A cancelled post has none',
        access: 'signedIn',
        input: object({id: id().required()}),
        output: object({
            /** Null when the post is held, hidden or unknown. That doesn't mean it was cancelled. */
            schedule: object({weekly: boolean().required(), starts: array(instant().required()).required()})
                .nullable()
                .defined(),
            /** Null unless the post is an event that is still going ahead. */
            event: scheduledEventSchema.nullable().defined(),
        }),
    },
    followPost: {
        method: 'PUT',
        path: '/posts/:id/followed-dates',
        summary: 'Names the starts of a post that are in your calendar, so that you are told when one changes',
        access: 'signedIn',
        input: object({
            id: id().required(),
            starts: array(instant().required()).max(MOST_WEEKLY_DATES, 'Name at most ${max} starts.').required(),
        }),
    },
} as const satisfies Record<string, Endpoint>;

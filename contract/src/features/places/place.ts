import {array, boolean, number, object, string, type InferType} from 'yup';
import {calendarDate, choice, id, instant} from '../../fields';
import {latitude, longitude} from '../../geometry';
import {AMENITIES, TOPICS} from './amenities';
import {CUISINES} from './cuisines';
import {priceLevel} from './details';
import {FACTS} from './facts';
import {happyHourSchema} from './happyHour';
import {weeklyHours} from './hours';
import {comingDaySchema} from './hoursAhead';
import {PLACE_KINDS} from './kinds';
import {CLOSURES, openStateSchema} from './openState';
import {photoSummarySchema, placePhotoSchema} from './photoSummary';
import {TIERS} from './tiers';

export const PHOTOS_PER_CARD = 3;

export const PLACE_STATUSES = ['pending', 'live', 'hidden'] as const;
export type PlaceStatus = (typeof PLACE_STATUSES)[number];

/** A place wherever it is listed. It is the same for every viewer. */
export const placeCardSchema = object({
    id: id().required(),
    name: string().required(),
    lat: latitude().required(),
    lng: longitude().required(),
    address: string().nullable().defined(),
    priceLevel: priceLevel().nullable().defined(),
    cuisines: array(choice(CUISINES).required()).required(),
    /** Left out when it is unknown. A card has it only in place of a cuisine. */
    kind: choice(PLACE_KINDS),
    /** One answer for each topic that has one. Left out when there are none. */
    facts: array(choice(FACTS).required()),
    /** 0 until the first rating. */
    ratingAvg: number().required(),
    ratingCount: number().required(),
    featured: boolean().required(),
    /** Whether OpenStreetMap must be credited where the place is shown. */
    fromOsm: boolean().required(),
    /** Whether Overture must be credited. Left out when false. */
    fromOverture: boolean(),
    /** The owner's first, then the newest from diners. */
    photos: array(photoSummarySchema).required(),
    /** As of the reply. Null when the hours are unknown, or no opening is in sight. */
    openState: openStateSchema.nullable().defined(),
    /** Set when the place is closed with no known time of reopening. */
    closure: choice(CLOSURES),
    /** The current happy hour, or else the next. */
    happyHour: happyHourSchema.optional().default(undefined),
    /** As of the time that was asked about, if any. */
    openStateThen: openStateSchema.nullable().optional().default(undefined),
});
export type PlaceCard = InferType<typeof placeCardSchema>;

/** Fields that the place's tier does not allow are left out. */
export const placeSchema = placeCardSchema.shape({
    status: choice(PLACE_STATUSES).required(),
    areaName: string().nullable().defined(),
    neighbourhood: string().nullable().defined(),
    otherNames: array(string().required()).required(),
    amenities: array(choice(AMENITIES).required()).required(),
    /** Amenities known to be absent. One that is in neither list is unknown. */
    lacks: array(choice(TOPICS).required()).required(),
    /** The day on which somebody last confirmed its hours or facts. */
    checkedOn: calendarDate().nullable().defined(),
    timeZone: string().required(),
    /** The ordinary week, without its open ends. */
    hours: weeklyHours().required(),
    /** From yesterday to two weeks ahead. Left out when `hours` says everything. */
    comingDays: array(comingDaySchema),
    /** Left out when there are none. */
    happyHours: weeklyHours(),
    today: object({weekday: number().required(), endsAt: instant().required()}).required(),
    photos: array(placePhotoSchema).required(),
    headerPhotos: array(placePhotoSchema).required(),
    /** How many ratings gave one star, two stars, and so on. */
    starCounts: array(number().required()).length(5).required(),
    claimed: boolean().required(),
    tier: choice(TIERS).required(),
    takesMessages: boolean().required(),
    contactPhone: string(),
    website: string(),
    socials: array(string().required()),
    menuUrl: string(),
    cameraStreamUrl: string(),
});
export type Place = InferType<typeof placeSchema>;

import {number, object, type InferType} from 'yup';
import {choice} from '../../fields';

export const RSVP_ANSWERS = ['going', 'maybe', 'no'] as const;
export type RsvpAnswer = (typeof RSVP_ANSWERS)[number];

export const rsvpSchema = object({
    answer: choice(RSVP_ANSWERS).required(),
    /** How many more people they bring. */
    extra: number().required(),
});
export type Rsvp = InferType<typeof rsvpSchema>;

/** How many gave that answer, with the people whom they bring. */
export function headcountOf(people: readonly {rsvp: Rsvp | null}[], answer: RsvpAnswer = 'going'): number {
    return people.reduce((count, {rsvp}) => (rsvp?.answer === answer ? count + 1 + rsvp.extra : count), 0);
}

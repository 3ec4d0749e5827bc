import {boolean, object, string, type InferType} from 'yup';
import {calendarDate, instant, line} from '../../fields';
import {boundingBox} from '../../geometry';
import {personSchema} from '../../person';

export const MAX_DISPLAY_NAME_LENGTH = 40;
/** A deleted account's rows and files are gone within this many days. */
export const DELETION_DAYS = 30;

/** A person's own account, which nobody else sees. */
export const userSchema = personSchema.shape({
    email: string().required(),
    birthDate: calendarDate().required(),
    homeAreaConsent: boolean().required(),
    homeAreaName: string().nullable().defined(),
    homeAreaBBox: boundingBox().nullable().defined(),
    notificationsOn: boolean().required(),
    createdAt: instant().required(),
});
export type User = InferType<typeof userSchema>;

const NAME_MISSING = 'Enter the name that your friends know you by.';
const TERMS_NOT_ACCEPTED = 'Accept the terms to continue.';

export const displayNameField = () =>
    line('Your name', MAX_DISPLAY_NAME_LENGTH).test('visible', NAME_MISSING, value => value !== '');

export const displayNameSchema = object({displayName: displayNameField().required(NAME_MISSING)});

/** The server checks the age, because it has to discard the sign-in of someone who is too young. */
export const onboardingSchema = displayNameSchema.shape({
    birthDate: calendarDate().label('Your date of birth').required('Choose your date of birth.'),
    acceptsTerms: boolean().oneOf([true], TERMS_NOT_ACCEPTED).required(TERMS_NOT_ACCEPTED),
});
export type Onboarding = InferType<typeof onboardingSchema>;

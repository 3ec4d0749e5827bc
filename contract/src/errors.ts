import {mixed, object, string, type InferType} from 'yup';

/** Every error code, with its HTTP status. */
export const ERROR_STATUS = {
    INVALID_INPUT: 400,
    UNAUTHENTICATED: 401,
    FORBIDDEN: 403,
    UNDER_13: 403,
    SUSPENDED: 403,
    TIER_REQUIRED: 403,
    NOT_FRIENDS: 403,
    NOT_FOUND: 404,
    UNKNOWN_EMAIL: 404,
    UNKNOWN_AREA: 404,
    UNKNOWN_CREW: 404,
    UNKNOWN_PLAN: 404,
    CONFLICT: 409,
    ONBOARDING_REQUIRED: 409,
    VOTING_CLOSED: 409,
    PLAN_OVER: 409,
    TOO_LARGE: 413,
    UNSUPPORTED_FILE: 415,
    RATE_LIMITED: 429,
    INTERNAL: 500,
    UNAVAILABLE: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** A message for each field that was refused, by the field's path. */
export type FieldErrors = Record<string, string>;

export const errorBodySchema = object({
    code: string()
        .oneOf(Object.keys(ERROR_STATUS) as ErrorCode[])
        .required(),
    message: string().required(),
    fields: mixed<FieldErrors>(),
    requestId: string().required(),
});
export type ErrorBody = InferType<typeof errorBodySchema>;

/** An expected failure, whose message is fit to show. The server throws it and the app's client throws it again. */
export class Refusal extends Error {
    override readonly name = 'Refusal';
    readonly code: ErrorCode;
    readonly fields: FieldErrors | undefined;

    constructor(code: ErrorCode, message: string, fields?: FieldErrors) {
        super(message);
        this.code = code;
        this.fields = fields;
    }

    static ofField(field: string, message: string): Refusal {
        return new Refusal('INVALID_INPUT', message, {[field]: message});
    }

    get status(): number {
        return ERROR_STATUS[this.code];
    }
}

import {homedir} from 'node:os';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {choice, parse, secureAddress, wholeNumber} from '@sevenish/contract';
import {pickBy} from 'es-toolkit';
import {boolean, object, string, type InferType} from 'yup';
import {APP_SETTINGS} from './appSettings';

const MISSING = '${path} is not set.';

function address(...starts: string[]) {
    return string().test(
        'start',
        `\${path} must be an address that starts with ${starts.join(' or ')}, with any / ? # in a password percent-encoded.`,
        // PostgreSQL's addresses may name a user and no host, which URL doesn't allow.
        value =>
            value === undefined ||
            (starts.some(start => value.startsWith(start)) && URL.canParse(value.replace('@/', '@localhost/'))),
    );
}

/** pg 8 verifies the certificate in these modes, and prints a long warning that pg 9 won't. */
function withExplicitVerification(url: string): string {
    return url.includes('uselibpqcompat=true')
        ? url
        : url.replace(/(?<=[?&]sslmode=)(prefer|require|verify-ca)(?=&|$)/g, 'verify-full');
}

function databaseAddress() {
    return address('postgresql://', 'postgres://').transform(withExplicitVerification);
}

function requiredWith(other: string) {
    return string().when(other, ([value], schema) =>
        value ? schema.required(`\${path} is needed with ${other}.`) : schema,
    );
}

const settingsSchema = object({
    DATABASE_URL: databaseAddress().required(MISSING),
    DATABASE_READ_URL: databaseAddress(),
    PUBLIC_URL: secureAddress()
        .transform((value: string) => value.toLowerCase().replace(/(:443)?\/*$/, ''))
        .matches(/^\w+:\/\/[^/?#]+$/, 'PUBLIC_URL must be an https address with no path.')
        .required(MISSING),
    SECRET_KEY: string().min(32, 'SECRET_KEY must have 32 characters or more.').required(MISSING),
    SMTP_URL: address('smtp://', 'smtps://').required(MISSING),
    MAIL_FROM: string().matches(/\S@\S/, 'MAIL_FROM must hold an e-mail address.').required(MISSING),
    HOST: string().default('127.0.0.1'),
    PORT: wholeNumber('PORT', 0, 65535).default(3000),
    TRUST_PROXY: string().default('loopback'),
    // Outside the clone, which an upgrade replaces.
    MEDIA_URL: address('file:///', 's3://').default(() => pathToFileURL(join(homedir(), 'sevenish-media')).href),
    GEOCODER_URL: address('http://', 'https://'),
    PUSH_RELAY_URL: address('http://', 'https://'),
    PUSH_RELAY_TOKEN: string().trim(),
    METRICS_PORT: wholeNumber('METRICS_PORT', 1, 65535),
    LOG_LEVEL: choice(['silent', 'error', 'warn', 'info']).lowercase().default('info'),
    PUBLIC_CONTACTS: boolean().default(false),
    OPERATOR_NAME: string(),
    OPERATOR_EMAIL: string().trim().email('OPERATOR_EMAIL must be an e-mail address.'),
    ...APP_SETTINGS,
    GOOGLE_CLIENT_ID: string(),
    GOOGLE_CLIENT_SECRET: requiredWith('GOOGLE_CLIENT_ID'),
    APPLE_CLIENT_ID: string(),
    APPLE_TEAM_ID: requiredWith('APPLE_CLIENT_ID'),
    APPLE_KEY_ID: requiredWith('APPLE_CLIENT_ID'),
    APPLE_PRIVATE_KEY: requiredWith('APPLE_CLIENT_ID'),
});

export type Settings = InferType<typeof settingsSchema>;
type Environment = Record<string, string | undefined>;

/** Throws a Refusal with a message for each missing or bad setting. An empty value counts as not set. */
export function readSettings(environment: Environment): Settings {
    return parse(settingsSchema, pickBy(environment, Boolean));
}

export function readDatabaseUrl(environment: Environment): string {
    return parse(settingsSchema.pick(['DATABASE_URL']), pickBy(environment, Boolean)).DATABASE_URL;
}

import type {Knex} from 'knex';
import type {Logger} from 'pino';
import type {Geocoder} from '../adapters/geocoder';
import type {IdentityProviders} from '../adapters/identityProviders';
import type {Mailer} from '../adapters/mailer';
import type {MediaStore} from '../adapters/media';
import type {PushRelay} from '../adapters/push';
import type {Feature} from './feature';
import type {Settings} from './settings';

export interface Clock {
    now(): Date;
}

/** The signed-in person on whose behalf a service acts. */
export interface Actor {
    id: string;
    sessionId: string;
}

/** What an entry point hands to `createServer`. */
export interface ServerParts {
    settings: Settings;
    db: Knex;
    log: Logger;
    clock: Clock;
    mailer: Mailer;
    media: MediaStore;
    push?: PushRelay;
    geocoder?: Geocoder;
    identityProviders?: IdentityProviders;
    /** Where sign-in may return to, besides the phone app. */
    extraRedirectUris?: string[];
}

/** The first argument of every service. */
export interface Context extends ServerParts {
    features: Feature[];
    /** Tasks run when the server closes, last added first. */
    onClose(task: () => unknown): void;
}

/** Makes a thing once for each server, such as a cache or a pool. Tests run several servers in one process. */
export function perServer<T>(create: (context: Context) => T): (context: Context) => T {
    const made = new WeakMap<Context, T>();
    return context => {
        if (!made.has(context)) {
            made.set(context, create(context));
        }
        return made.get(context) as T;
    };
}

import type {Endpoint} from '../endpoint';

export const notificationsEndpoints = {} as const satisfies Record<string, Endpoint>;

import type {Endpoint} from '../endpoint';

export const friendsEndpoints = {} as const satisfies Record<string, Endpoint>;

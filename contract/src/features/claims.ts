import type {Endpoint} from '../endpoint';

export const claimsEndpoints = {} as const satisfies Record<string, Endpoint>;

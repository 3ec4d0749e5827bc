import type {Endpoint} from '../endpoint';

export const accountsEndpoints = {} as const satisfies Record<string, Endpoint>;

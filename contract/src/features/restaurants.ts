import type {Endpoint} from '../endpoint';

export const restaurantsEndpoints = {} as const satisfies Record<string, Endpoint>;

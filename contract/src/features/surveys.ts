import type {Endpoint} from '../endpoint';

export const surveysEndpoints = {} as const satisfies Record<string, Endpoint>;

import type {Endpoint} from '../endpoint';

export const areasEndpoints = {} as const satisfies Record<string, Endpoint>;

import type {Endpoint} from '../endpoint';

export const additionsEndpoints = {} as const satisfies Record<string, Endpoint>;

import type {Endpoint} from '../endpoint';

export const reportsEndpoints = {} as const satisfies Record<string, Endpoint>;

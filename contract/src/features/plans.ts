import type {Endpoint} from '../endpoint';

export const plansEndpoints = {} as const satisfies Record<string, Endpoint>;

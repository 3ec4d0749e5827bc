import type {Endpoint} from '../endpoint';

export const photosEndpoints = {} as const satisfies Record<string, Endpoint>;

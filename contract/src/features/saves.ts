import type {Endpoint} from '../endpoint';

export const savesEndpoints = {} as const satisfies Record<string, Endpoint>;

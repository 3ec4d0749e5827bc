import type {Endpoint} from '../endpoint';

export const ratingsEndpoints = {} as const satisfies Record<string, Endpoint>;

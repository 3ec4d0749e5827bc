import type {Area} from '@sevenish/contract';
import type {Context} from '../../server/src/platform/context';
import type {Cast} from './cast';
import type {DemoPlace} from './places';
import type {KNOWN_PLACES} from './sketches';

/** What each feature's seed builds on. */
export interface Demo {
    context: Context;
    cast: Cast;
    areas: {alderport: Area; fernhill: Area};
    /** Alderport's and then Fernhill's, each from the centre outwards. */
    places: DemoPlace[];
    known: Record<keyof typeof KNOWN_PLACES, DemoPlace>;
}

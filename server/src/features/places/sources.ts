import type {Credited} from '@sevenish/contract';

export const OSM_SOURCE = 'osm';
export const OVERTURE_SOURCE = 'overture';

/** A moderator or the owner, or a diner whose words one of them approved. */
export type Editor = 'staff' | 'diner';
export type DataSource = typeof OSM_SOURCE | typeof OVERTURE_SOURCE | `table:${string}`;
export type Source = Editor | DataSource;

const RANKS: Partial<Record<Source, number>> = {staff: 3, diner: 2, [OSM_SOURCE]: 1};

export const isEditor = (source: Source): source is Editor => source === 'staff' || source === 'diner';

export const isTable = (source: Source): boolean => source.startsWith('table:');

/** Whether the first is believed where the two disagree. */
export function outranks(one: Source, other: Source): boolean {
    return (RANKS[one] ?? 0) > (RANKS[other] ?? 0);
}

export function describeSource(source: DataSource): string {
    return source === OSM_SOURCE ? 'OpenStreetMap' : source === OVERTURE_SOURCE ? 'Overture Maps' : 'A table';
}

/** A source is credited while the place holds anything from it. */
export function creditFlags(place: {source: Source | null; fieldSources: Partial<Record<string, Source>>}): Credited {
    const sources = [place.source, ...Object.values(place.fieldSources)];
    return {fromOsm: sources.includes(OSM_SOURCE), ...(sources.includes(OVERTURE_SOURCE) && {fromOverture: true})};
}

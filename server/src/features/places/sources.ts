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

export interface ListsRoutes {
    'Lists/AddPlaces': {listId: string};
    'Lists/All': undefined;
    'Lists/Members': {listId: string};
    /** `q` is the search that the name was found by. */
    'Lists/NameNote': {listId: string; entryId: string; q?: string};
    /** The place, if any, goes into the new list. */
    'Lists/New': {placeId?: string};
    'Lists/Note': {listId: string; placeId: string};
    'Lists/NotFound': {listId: string; q?: string};
    'Lists/Rename': {listId: string};
    'Lists/Save': {placeId: string};
    'Lists/Show': {listId: string};
}

const numberOf = (uuid: string) => parseInt(uuid.slice(-8), 16);

/** Stands for which places are in which lists, in any order, so that a phone can ask whether its copy is still right. */
export function checksumOfLists(lists: {id: string; placeIds: string[]}[]): number {
    return lists
        .flatMap(({id, placeIds}) => placeIds.map(placeId => Math.imul(numberOf(id) | 1, numberOf(placeId))))
        .reduce((sum, term) => (sum + term) >>> 0, 0);
}

const PRIME = 4_294_967_291;

const lastDigits = (uuid: string, count: number) => parseInt(uuid.slice(-count), 16);

// Thirteen hexadecimal digits are as many as a number holds exactly.
const termOf = (listId: string, placeId: string) => (lastDigits(listId, 5) + 1) * lastDigits(placeId, 8);

/** A checksum of which places are in which lists, in any order. A phone sends it to see if its copy is current. */
export function checksumOfLists(lists: {id: string; placeIds: string[]}[]): number {
    return lists
        .flatMap(({id, placeIds}) => placeIds.map(placeId => termOf(id, placeId)))
        .reduce((sum, term) => (sum + term) % PRIME, 0);
}

import type {Party} from '@sevenish/contract';
import {toPerson} from '../../accounts';

export interface PartyRow {
    partyKind: Party['kind'];
    partyId: string;
    partyName: string;
    photoId: string | null;
}

export function toParty({partyKind: kind, partyId: id, partyName: name, photoId}: PartyRow): Party {
    return {kind, id, name, photoUrl: toPerson({id, displayName: name, photoId}).photoUrl};
}

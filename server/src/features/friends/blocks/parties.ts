import type {Party} from '@sevenish/contract';
import type {Context} from '../../../platform/context';
import {toPerson} from '../../accounts';

export interface PartyRow {
    partyKind: Party['kind'];
    partyId: string;
    partyName: string;
    photoId: string | null;
}

export function toParty(context: Context, {partyKind: kind, partyId: id, partyName: name, photoId}: PartyRow): Party {
    return {kind, id, name, photoUrl: toPerson(context, {id, displayName: name, photoId}).photoUrl};
}

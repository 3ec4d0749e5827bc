import {countOf, firstNameOf, type ListEntry, type ListSummary} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import type {ListChange} from './listChanges';

export const isShared = ({kind, memberCount}: ListSummary) => kind === 'crew' || memberCount > 1;

/** Only the person's own named lists can be renamed, shared or deleted. */
export const isOwnNamed = ({kind, mine}: ListSummary) => kind === 'named' && mine;

export function iconOfList(list: ListSummary) {
    if (list.kind === 'named') {
        return isShared(list) ? 'account-multiple-outline' : 'format-list-bulleted';
    }
    return list.kind === 'saved' ? 'bookmark' : 'account-group-outline';
}

export function whoShares({kind, mine, owner, memberCount, hidden}: ListSummary): string {
    if (hidden) {
        return 'Hidden by a moderator';
    }
    if (kind === 'crew') {
        return 'Your crew’s list';
    }
    if (!mine) {
        return owner ? `Shared by ${firstNameOf(owner)}` : 'Shared with you';
    }
    return memberCount > 1 ? `Shared with ${countOf(memberCount - 1, 'friend')}` : 'Private';
}

export function describeList(list: ListSummary): string {
    const notFound = list.nameCount > 0 && `${countOf(list.nameCount, 'name')} not found`;
    return compact([countOf(list.placeCount, 'place'), notFound, whoShares(list)]).join(' · ');
}

/** Who added an entry, unless it is the person's own in a private list. */
export function bylineOf({addedBy, withheld}: ListEntry, list: ListSummary | undefined, myId: string): string {
    if (!list || (!isShared(list) && addedBy?.id === myId)) {
        return '';
    }
    const adder = addedBy && `Added by ${addedBy.id === myId ? 'you' : firstNameOf(addedBy)}`;
    return compact([adder, withheld && 'Only you see these words']).join(' · ');
}

export function refusalTitle({kind, place: {name}}: ListChange): string {
    const titles = {
        add: `${name} wasn’t saved`,
        remove: `${name} wasn’t removed`,
        note: `Your note on ${name} wasn’t saved`,
    };
    return titles[kind];
}

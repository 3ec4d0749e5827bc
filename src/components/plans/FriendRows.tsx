import type {Person} from '@sevenish/contract';
import {xor} from 'es-toolkit';
import {useOnlyOffered} from '../../hooks/plans/useOnlyOffered';
import Avatar from '../Avatar';
import ChoiceRow from '../ChoiceRow';
import ShortList from './ShortList';

interface Props {
    friends: Person[];
    chosenIds: string[];
    /** How many can be ticked. */
    room: number;
    onChange(chosenIds: string[]): void;
}

const SHOWN_AT_FIRST = 12;

export default function FriendRows({friends, chosenIds, room, onChange}: Props) {
    useOnlyOffered(friends, chosenIds, onChange);
    // A ticked friend is never hidden behind Show all.
    const lastChosen = friends.map(({id}) => chosenIds.includes(id)).lastIndexOf(true);
    return (
        <ShortList items={friends} length={Math.max(SHOWN_AT_FIRST, lastChosen + 1)} noun="friends">
            {friend => (
                <ChoiceRow
                    key={friend.id}
                    role="checkbox"
                    leading={<Avatar person={friend} />}
                    title={friend.displayName}
                    selected={chosenIds.includes(friend.id)}
                    disabled={chosenIds.length >= room && !chosenIds.includes(friend.id)}
                    onPress={() => onChange(xor(chosenIds, [friend.id]))}
                />
            )}
        </ShortList>
    );
}

import type {Person} from '@sevenish/contract';
import {differenceBy} from 'es-toolkit';
import {useController, type Control, type FieldPath} from 'react-hook-form';
import {useFriends} from '../../hooks/friends/useFriends';
import {useInviteLink} from '../../hooks/friends/useInviteLink';
import MenuRow from '../MenuRow';
import IconAvatar from '../people/IconAvatar';
import ChoiceList from '../plans/ChoiceList';
import FriendRows from '../plans/FriendRows';
import SectionState from '../SectionState';
import SkeletonRows from '../SkeletonRows';

interface Props<Values extends {friendIds: string[]}> {
    control: Control<Values>;
    /** How many can be ticked. */
    room: number;
    alreadyIn?: Person[];
}

export default function FriendsField<Values extends {friendIds: string[]}>({
    control,
    room,
    alreadyIn = [],
}: Props<Values>) {
    const friends = useFriends();
    const invite = useInviteLink();
    const {field, fieldState} = useController({control, name: 'friendIds' as FieldPath<Values>});
    const others = friends.data && differenceBy(friends.data, alreadyIn, ({id}) => id);
    const chosenIds = field.value as string[];
    return (
        <ChoiceList label="Friends" chosen={chosenIds.length} limit={room} error={fieldState.error?.message}>
            <SectionState query={{...friends, data: others}} skeleton={<SkeletonRows count={3} leading="avatar" />}>
                {people => <FriendRows friends={people} chosenIds={chosenIds} room={room} onChange={field.onChange} />}
            </SectionState>
            <MenuRow
                leading={<IconAvatar icon="link-variant" />}
                title={others?.length === 0 ? 'No friends left to add' : 'Someone missing?'}
                subtitle="Share your invite link"
                accessory="export-variant"
                onPress={invite.share}
            />
        </ChoiceList>
    );
}

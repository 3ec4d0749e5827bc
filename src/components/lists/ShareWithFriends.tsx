import type {ListDetails} from '@sevenish/contract';
import {differenceBy} from 'es-toolkit';
import {useApiMutation} from '../../hooks/api/useApiMutation';
import {useFriends} from '../../hooks/friends/useFriends';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import Avatar from '../Avatar';
import Button from '../Button';
import MenuRow from '../MenuRow';
import IconAvatar from '../people/IconAvatar';
import ShortList from '../plans/ShortList';
import Row from '../Row';
import SectionHeader from '../SectionHeader';
import SectionState from '../SectionState';
import SkeletonRows from '../SkeletonRows';

interface Props {
    list: ListDetails;
}

const SHOWN_AT_FIRST = 20;

/** The friends who aren't in a list yet. */
export default function ShareWithFriends({list}: Props) {
    const navigation = useNavigation();
    const friends = useFriends();
    const sharing = useApiMutation('addListMember', {invalidates: ['getList', 'listLists']});
    return (
        <>
            <SectionHeader title="Share with" />
            <SectionState query={friends} skeleton={<SkeletonRows count={3} leading="avatar" />}>
                {people => (
                    <ShortList
                        items={differenceBy(people, list.members, ({id}) => id)}
                        length={SHOWN_AT_FIRST}
                        noun="friends">
                        {friend => (
                            <Row
                                key={friend.id}
                                leading={<Avatar person={friend} />}
                                title={friend.displayName}
                                aside={
                                    <Button
                                        compact
                                        kind="tinted"
                                        title="Share"
                                        label={`Share with ${friend.displayName}`}
                                        busy={sharing.isPending && sharing.variables.userId === friend.id}
                                        onPress={() => sharing.mutate({id: list.id, userId: friend.id})}
                                    />
                                }
                            />
                        )}
                    </ShortList>
                )}
            </SectionState>
            <MenuRow
                leading={<IconAvatar icon="account-plus-outline" />}
                title="Add a friend"
                subtitle="A list can be shared only with friends"
                onPress={() => navigation.openModal('People/AddFriend')}
            />
        </>
    );
}

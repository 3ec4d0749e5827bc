import {PLAN_LIMITS, type PlanForm} from '@sevenish/contract';
import {xor} from 'es-toolkit';
import {useController, type Control} from 'react-hook-form';
import {useFriends} from '../../services/friends/useFriends';
import {useOnlyOffered} from '../../services/plans/useOnlyOffered';
import Avatar from '../Avatar';
import ChoiceRow from '../ChoiceRow';
import IconAvatar from '../people/IconAvatar';
import SectionState from '../SectionState';
import SkeletonRows from '../SkeletonRows';
import ChoiceList from './ChoiceList';
import ShortList from './ShortList';

interface Props {
    control: Control<PlanForm>;
}

export default function FriendChoices({control}: Props) {
    const friends = useFriends();
    const {field, fieldState} = useController({control, name: 'friendIds'});
    const link = useController({control, name: 'withGuestLink', rules: {deps: 'friendIds'}}).field;
    const chosenIds = field.value ?? [];
    const full = chosenIds.length >= PLAN_LIMITS.friends;
    useOnlyOffered(friends.data, chosenIds, field.onChange);

    return (
        <ChoiceList
            label="Friends"
            chosen={chosenIds.length}
            limit={PLAN_LIMITS.friends}
            error={fieldState.error?.message}>
            <SectionState query={friends} skeleton={<SkeletonRows count={2} leading="avatar" />}>
                {people => (
                    <ShortList items={people} length={PLAN_LIMITS.friends} noun="friends">
                        {friend => (
                            <ChoiceRow
                                key={friend.id}
                                role="checkbox"
                                leading={<Avatar person={friend} />}
                                title={friend.displayName}
                                selected={chosenIds.includes(friend.id)}
                                disabled={full && !chosenIds.includes(friend.id)}
                                onPress={() => field.onChange(xor(chosenIds, [friend.id]))}
                            />
                        )}
                    </ShortList>
                )}
            </SectionState>
            <ChoiceRow
                role="checkbox"
                leading={<IconAvatar icon="link-variant" />}
                title="Guests, with a link"
                subtitle="They vote in a browser, with no app"
                selected={Boolean(link.value)}
                onPress={() => link.onChange(!link.value)}
            />
        </ChoiceList>
    );
}

import {PLAN_LIMITS} from '@sevenish/contract';
import {useController, useWatch, type Control} from 'react-hook-form';
import type {PlanForm} from '../../entities/planForm';
import {useInvitable} from '../../hooks/plans/useInvitable';
import ChoiceRow from '../ChoiceRow';
import IconAvatar from '../people/IconAvatar';
import SectionState from '../SectionState';
import SkeletonRows from '../SkeletonRows';
import ChoiceList from './ChoiceList';
import FriendRows from './FriendRows';

interface Props {
    control: Control<PlanForm>;
}

export default function FriendChoices({control}: Props) {
    const friends = useInvitable(useWatch({control, name: 'crewId'}) ?? undefined);
    const {field, fieldState} = useController({control, name: 'friendIds'});
    const link = useController({control, name: 'withGuestLink', rules: {deps: 'friendIds'}}).field;
    const chosenIds = field.value ?? [];

    return (
        <ChoiceList
            label="Friends"
            chosen={chosenIds.length}
            limit={PLAN_LIMITS.friends}
            error={fieldState.error?.message}>
            <SectionState query={friends} skeleton={<SkeletonRows count={2} leading="avatar" />}>
                {people => (
                    <FriendRows
                        friends={people}
                        chosenIds={chosenIds}
                        room={PLAN_LIMITS.friends}
                        onChange={field.onChange}
                    />
                )}
            </SectionState>
            <ChoiceRow
                role="checkbox"
                leading={<IconAvatar icon="link-variant" />}
                title="Guests, with a link"
                subtitle="They answer in a browser, with no app"
                selected={Boolean(link.value)}
                onPress={() => link.onChange(!link.value)}
            />
        </ChoiceList>
    );
}

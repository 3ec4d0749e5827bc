import type {PlanSummary} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {formatMealDay} from '../../entities/memoryWording';
import {useUnreadCount} from '../../hooks/chat/useUnreadCount';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useMinute} from '../../hooks/time/useMinute';
import UnreadCount from '../chat/UnreadCount';
import IconAvatar from '../people/IconAvatar';
import PersonRow from '../people/PersonRow';
import Text from '../Text';

interface Props {
    plan: PlanSummary;
    /** Names the plan's crew, in a list that isn't one crew's. */
    withCrew?: boolean;
}

/** Titled by the place, which people remember better than the plan's name. */
export default function PastPlanRow({plan, withCrew}: Props) {
    const navigation = useNavigation();
    const day = formatMealDay(plan, useMinute());
    const unread = useUnreadCount(plan.conversationId);
    const title = plan.winnerName ?? plan.title;
    const crewName = withCrew && plan.crew && !plan.title.includes(plan.crew.name) && plan.crew.name;
    // With no name, either no place was chosen or it is no longer listed.
    const line = compact([plan.winnerName && plan.title, crewName]).join(' · ');
    return (
        <PersonRow
            avatar={<IconAvatar icon="history" />}
            title={title}
            subtitle={line || undefined}
            label={compact([title, line, day, unread && `${unread} unread`]).join(', ')}
            aside={<Text variant="caption">{day}</Text>}
            marks={<UnreadCount count={unread} />}
            onPress={() => navigation.push('Plans/Show', {planId: plan.id})}
        />
    );
}

import type {PlanState, PlanSummary} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {markOfUnsent} from '../../entities/planAnswers';
import {markOf, whenAndWhere} from '../../entities/planWording';
import {useUnreadCount} from '../../hooks/chat/useUnreadCount';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useUnsentAnswers} from '../../hooks/plans/usePlan';
import {useMinute} from '../../hooks/time/useMinute';
import type {IconName} from '../Icon';
import IconAvatar from '../people/IconAvatar';
import PersonRow from '../people/PersonRow';
import StatusLabel from '../StatusLabel';
import UnreadCount from '../chat/UnreadCount';

interface Props {
    plan: PlanSummary;
}

const ICONS: Record<PlanState, IconName> = {
    open: 'vote-outline',
    undecided: 'scale-balance',
    decided: 'silverware-fork-knife',
    cancelled: 'calendar-remove-outline',
};

export default function PlanRow({plan}: Props) {
    const navigation = useNavigation();
    const now = useMinute();
    const unread = useUnreadCount(plan.conversationId);
    const line = whenAndWhere(plan, now);
    const mark = markOfUnsent(useUnsentAnswers(plan.id)) ?? markOf(plan, now);
    return (
        <PersonRow
            avatar={<IconAvatar icon={ICONS[plan.state]} />}
            title={plan.title}
            subtitle={line}
            subtitleLines={2}
            label={compact([plan.title, line, mark.title, unread && `${unread} unread`]).join(', ')}
            aside={<StatusLabel {...mark} />}
            marks={<UnreadCount count={unread} />}
            onPress={() => navigation.push('Plans/Show', {planId: plan.id})}
        />
    );
}

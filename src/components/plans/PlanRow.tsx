import {formatMealTime, type PlanState, type PlanSummary} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {markOf} from '../../entities/planWording';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useMinute} from '../../hooks/time/useMinute';
import type {IconName} from '../Icon';
import IconAvatar from '../people/IconAvatar';
import PersonRow from '../people/PersonRow';
import StatusLabel from '../StatusLabel';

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
    const line = compact([formatMealTime(plan, now), plan.winnerName]).join(' · ');
    const mark = markOf(plan, now);
    return (
        <PersonRow
            avatar={<IconAvatar icon={ICONS[plan.state]} />}
            title={plan.title}
            subtitle={line}
            label={`${plan.title}, ${line}, ${mark.title}`}
            aside={<StatusLabel {...mark} />}
            onPress={() => navigation.push('Plans/Show', {planId: plan.id})}
        />
    );
}

import type {Plan} from '@sevenish/contract';
import {useSendNeeds} from '../../hooks/needs/useAppliedNeeds';
import NeedsRow from './NeedsRow';

interface Props {
    plan: Plan;
}

export default function PlanNeedsRow({plan}: Props) {
    const sending = useSendNeeds('setPlanNeeds', plan.id);
    return <NeedsRow applied={plan.myNeeds} absent={plan.myRsvp?.answer === 'no'} {...sending} />;
}

import type {PlaceCard, Plan} from '@sevenish/contract';
import {useProposePlace} from '../../hooks/plans/useProposePlace';
import {useServices} from '../../hooks/useServices';
import Button from '../Button';

interface Props {
    plan: Plan;
    place: PlaceCard;
    title: string;
}

export default function ProposeButton({plan, place, title}: Props) {
    const {notices} = useServices();
    const {propose, busy} = useProposePlace(plan);
    return (
        <Button
            compact
            kind="tinted"
            title={title}
            label={`${title}: ${place.name}`}
            busy={busy}
            onPress={() => propose(place).catch(notices.toastError)}
        />
    );
}

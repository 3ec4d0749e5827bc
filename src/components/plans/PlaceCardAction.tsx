import {takesSuggestions, type PlaceCard, type Plan} from '@sevenish/contract';
import {mayChange} from '../../entities/planWording';
import StatusLabel from '../StatusLabel';
import ProposeButton from './ProposeButton';

interface Props {
    plan: Plan;
    place: PlaceCard;
}

/** Goes under a place that someone sent to the plan's thread. */
export default function PlaceCardAction({plan, place}: Props) {
    if (takesSuggestions(plan)) {
        return plan.places.some(({id}) => id === place.id) ? (
            <StatusLabel title="On the ballot" tone="open" />
        ) : (
            <ProposeButton plan={plan} place={place} title="Add to the ballot" />
        );
    }
    return mayChange(plan) && place.id !== plan.winnerId ? (
        <ProposeButton plan={plan} place={place} title={plan.winnerId ? 'Go here instead' : 'Go here'} />
    ) : null;
}

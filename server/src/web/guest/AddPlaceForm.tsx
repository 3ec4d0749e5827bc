import type {PlaceCard} from '@sevenish/contract';
import type {ReactElement} from 'react';
import type {PartProps} from './partProps';

export function AddPlaceForm({path, plan, place}: Pick<PartProps, 'path' | 'plan'> & {place: PlaceCard}): ReactElement {
    if (plan.places.some(({id}) => id === place.id)) {
        return <p className="details">On the ballot</p>;
    }
    return (
        <form method="post" action={path}>
            <button
                className="quiet add"
                name="restaurantId"
                value={place.id}
                aria-label={`Add to the vote: ${place.name}`}>
                Add to the vote
            </button>
        </form>
    );
}

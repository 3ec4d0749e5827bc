import type {Unsubscribe} from '../definitions/System';

type Receiver = (placeId: string) => void;

/** Carries a found place back to the form under the search screen, since a route's parameters hold no functions. */
export function createPlaceHandoff() {
    const receivers = new Set<Receiver>();
    return {
        give: (placeId: string) => receivers.forEach(receiver => receiver(placeId)),

        receive(receiver: Receiver): Unsubscribe {
            receivers.add(receiver);
            return () => {
                receivers.delete(receiver);
            };
        },
    };
}

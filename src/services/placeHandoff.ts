import type {Unsubscribe} from '../definitions/System';

type Receiver = (placeIds: string[]) => void;

/** Carries the ticked places back to the form under the picker, since a route's parameters hold no functions. */
export function createPlaceHandoff() {
    const receivers = new Set<Receiver>();
    return {
        give: (placeIds: string[]) => receivers.forEach(receiver => receiver(placeIds)),

        receive(receiver: Receiver): Unsubscribe {
            receivers.add(receiver);
            return () => {
                receivers.delete(receiver);
            };
        },
    };
}

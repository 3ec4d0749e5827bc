import type {EndpointName} from '@sevenish/contract';
import {useMutationState} from '@tanstack/react-query';

/** The merged fields of an endpoint's pending writes. The latest write wins. */
export function usePendingChanges(name: EndpointName): object {
    const changes = useMutationState({
        filters: {mutationKey: [name], status: 'pending'},
        select: mutation => mutation.state.variables,
    });
    return Object.assign({}, ...changes);
}

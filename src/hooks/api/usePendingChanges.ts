import type {EndpointName} from '@sevenish/contract';
import {useMutationState} from '@tanstack/react-query';

/** The fields of an endpoint's writes that are under way, the latest on top. */
export function usePendingChanges(name: EndpointName): object {
    const changes = useMutationState({
        filters: {mutationKey: [name], status: 'pending'},
        select: mutation => mutation.state.variables,
    });
    return Object.assign({}, ...changes);
}

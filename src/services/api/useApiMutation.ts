import type {EndpointName, InputOf, OutputOf} from '@sevenish/contract';
import {useMutation, type UseMutationOptions} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useServices} from '../useServices';
import {invalidate} from './keys';
import type {Send} from './send';

type Variables<N extends EndpointName> = InputOf<N> extends undefined ? void : InputOf<N>;

interface Options<N extends EndpointName, Context> extends Omit<
    UseMutationOptions<OutputOf<N>, Error, Variables<N>, Context>,
    'mutationFn'
> {
    /** The endpoints whose answers a success puts out of date. */
    invalidates?: EndpointName[];
}

/** `mutate` shows a failure as a toast. `mutateAsync` leaves it to the caller, as a form wants. */
export function useApiMutation<N extends EndpointName, Context = unknown>(
    name: N,
    {invalidates = [], ...options}: Options<N, Context> = {},
) {
    const {api, queries, notices} = useServices();
    const mutation = useMutation({
        mutationKey: [name],
        ...options,
        async mutationFn(input: Variables<N>) {
            const output = await (api.call as Send)(name, input as InputOf<N>);
            void invalidate(queries, ...invalidates);
            return output;
        },
    });
    const {mutateAsync} = mutation;
    const mutate = useCallback(
        (...args: Parameters<typeof mutateAsync>) => {
            mutateAsync(...args).catch(notices.toastError);
        },
        [mutateAsync, notices],
    );
    return {...mutation, mutate};
}

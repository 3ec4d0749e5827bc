import {Refusal, type EndpointName, type InputOf, type OutputOf} from '@sevenish/contract';
import {useMutation, type UseMutationOptions} from '@tanstack/react-query';
import {useCallback, useState} from 'react';
import {Unreachable} from '../../services/api/errors';
import {invalidate} from '../../services/api/keys';
import type {Send} from '../../services/api/send';
import {useServices} from '../useServices';

type Variables<N extends EndpointName> = InputOf<N> extends undefined ? void : InputOf<N>;

interface Options<N extends EndpointName, Context, Done> extends Omit<
    UseMutationOptions<OutputOf<N> | NoInfer<Done>, Error, Variables<N>, Context>,
    'mutationFn'
> {
    /** The endpoints to reload after a success. */
    invalidates?: EndpointName[];
    /** A write whose reply was lost may be refused when resent. Resolve if the refusal shows that it worked. */
    whenResendRefused?(refusal: Refusal, input: Variables<N>): Promise<Done>;
    /** Treats every try as a possible resend, for a form that may have been edited or reopened since the first. */
    mayHaveBeenSent?: boolean;
}

/** For `whenResendRefused`, where the write takes something away. */
export async function doneIfGone(refusal: Refusal): Promise<undefined> {
    if (refusal.status !== 404) {
        throw refusal;
    }
}

/** `mutate` shows a failure as a toast. `mutateAsync` leaves it to the caller, as a form wants. */
export function useApiMutation<N extends EndpointName, Context = unknown, Done = never>(
    name: N,
    {invalidates = [], whenResendRefused, mayHaveBeenSent, ...options}: Options<N, Context, Done> = {},
) {
    const {api, queries, notices} = useServices();
    const [unanswered] = useState(() => new Set<string>());

    function send(input: Variables<N>) {
        const request = JSON.stringify(input);
        return (api.call as Send)(name, input as InputOf<N>).catch(error => {
            if (error instanceof Unreachable) {
                unanswered.add(request);
            } else if (error instanceof Refusal && (mayHaveBeenSent || unanswered.has(request)) && whenResendRefused) {
                return whenResendRefused(error, input);
            }
            throw error;
        });
    }

    const mutation = useMutation({
        mutationKey: [name],
        ...options,
        async mutationFn(input: Variables<N>) {
            const output = await send(input);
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

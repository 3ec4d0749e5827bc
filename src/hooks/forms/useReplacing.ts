import type {EndpointName, InputOf, OutputOf} from '@sevenish/contract';
import {isEqual} from 'es-toolkit';
import {useState} from 'react';
import {isRefusal} from '../../services/api/errors';
import {apiQuery} from '../../services/api/queries';
import type {Confirmation} from '../../services/navigation/dialogs';
import {useDialogs} from '../navigation/useDialogs';
import {useServices} from '../useServices';

interface Setup<Reply, Values> {
    startedFrom: Values | null;
    storedIn(reply: Reply): Values | null;
    question(stored: Values): Pick<Confirmation, 'title' | 'message' | 'cancelTitle'>;
}

/** The server holds something other than what the request said that it `replaces`. */
export function isOutdated(error: unknown): boolean {
    return isRefusal(error, 'CONFLICT') && Boolean(error.fields?.replaces);
}

/**
 * For a form that replaces what the endpoint `name` reads. If that has changed since the form opened, the person is
 * shown it and asked first. Declining sends nothing more, and leaves the form as it is.
 */
export function useReplacing<N extends EndpointName, Values>(
    name: N,
    input: InputOf<N>,
    setup: Setup<OutputOf<N>, Values>,
) {
    const {api, queries} = useServices();
    const {confirm} = useDialogs();
    const [startedFrom] = useState(setup.startedFrom);
    // Any earlier try may have been stored with its reply lost, so replacing it needs no confirmation.
    const [tries] = useState<Values[]>([]);

    async function mayReplace(stored: Values) {
        const isOwn = tries.some(tried => isEqual(tried, stored));
        return isOwn || confirm({...setup.question(stored), confirmTitle: 'Replace', destructive: true});
    }

    return async (values: Values, send: (replaces: Values | null) => Promise<void>) => {
        tries.push(values);
        try {
            await send(startedFrom);
        } catch (error) {
            if (!isOutdated(error)) {
                throw error;
            }
            const stored = setup.storedIn(await queries.fetchQuery({...apiQuery(api, name, input), staleTime: 0}));
            if (!stored || (await mayReplace(stored))) {
                await send(stored);
            }
        }
    };
}

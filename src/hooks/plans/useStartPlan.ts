import type {InputOf} from '@sevenish/contract';
import {isEqual} from 'es-toolkit';
import {useRef} from 'react';
import {isRefusal} from '../../services/api/errors';
import {newId} from '../../utils/newId';
import {useApiMutation} from '../api/useApiMutation';
import {useDialogs} from '../navigation/useDialogs';
import {RELOADS_PLANS} from './usePlan';

type NewPlan = Omit<InputOf<'createPlan'>, 'clientId'>;

const OFFER_TO_REPLACE = {
    title: 'Your earlier try went through',
    message: 'The plan began without your latest changes. Replacing it cancels it, and invites everyone anew.',
    confirmTitle: 'Replace it',
    cancelTitle: 'Keep it',
    destructive: true,
};

/** Returns the plan's id. Resending the form, even after a lost reply, never leaves two plans running. */
export function useStartPlan(): (plan: NewPlan) => Promise<string> {
    const {confirm} = useDialogs();
    const create = useApiMutation('createPlan', {invalidates: ['listPlans']});
    const cancel = useApiMutation('cancelPlan', RELOADS_PLANS);
    const tries = useRef<{clientId: string; inDoubt: NewPlan[]}>(undefined);

    async function start(plan: NewPlan): Promise<string> {
        tries.current ??= {clientId: newId(), inDoubt: []};
        const {clientId, inDoubt} = tries.current;
        const {id, repeated} = await create.mutateAsync({...plan, clientId}).catch(error => {
            if (!isRefusal(error, 'INVALID_INPUT', 'NOT_FRIENDS', 'UNKNOWN_CREW')) {
                inDoubt.push(plan);
            }
            throw error;
        });
        const wasEdited = repeated && inDoubt.some(earlier => !isEqual(earlier, plan));
        if (!wasEdited || !(await confirm(OFFER_TO_REPLACE))) {
            return id;
        }
        await cancel.mutateAsync({id});
        tries.current = undefined;
        return start(plan);
    }

    return start;
}

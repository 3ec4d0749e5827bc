import {useApiMutation} from '../api/useApiMutation';
import {useApiQuery} from '../api/useApiQuery';

/** The meal to ask about. It goes as soon as it is dismissed, and comes back if the server couldn't be told. */
export function useRatingPrompt() {
    const prompt = useApiQuery('getRatingPrompt', undefined, {meta: {persist: false}}).data?.prompt;
    const {mutate, variables, isError} = useApiMutation('dismissRatingPrompt', {invalidates: ['getRatingPrompt']});
    const isDismissed = variables?.id === prompt?.planId && !isError;
    return {prompt: isDismissed ? undefined : prompt, dismiss: (planId: string) => mutate({id: planId})};
}

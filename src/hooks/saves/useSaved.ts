import type {PlaceCard} from '@sevenish/contract';
import {useMutation} from '@tanstack/react-query';
import {invalidate, queryKey} from '../../services/api/keys';
import {ALL_SAVED_PLACES} from '../../services/api/queries';
import {useApiQuery} from '../api/useApiQuery';
import {useServices} from '../useServices';

export function useSavedPlaces() {
    return useApiQuery('listSavedPlaces', ALL_SAVED_PLACES, {select: page => page.items});
}

/** A change shows at once, but reaches the stored list only when the server has it, so a failure undoes itself. */
export function useSaveToggle(card: PlaceCard): {saved: boolean; setSaved(save: boolean): void} {
    const {api, queries, notices} = useServices();
    const listed = useSavedPlaces().data?.some(({id}) => id === card.id) ?? false;
    const change = useMutation({
        scope: {id: 'saves'},
        mutationFn: ({place, save}: {place: PlaceCard; save: boolean}) =>
            api.call(save ? 'savePlace' : 'unsavePlace', {restaurantId: place.id}),
        async onSuccess(_reply, {place, save}) {
            const key = queryKey('listSavedPlaces', ALL_SAVED_PLACES);
            await queries.cancelQueries({queryKey: key});
            queries.setQueryData(key, page => {
                const others = page?.items.filter(({id}) => id !== place.id) ?? [];
                return {items: save ? [place, ...others] : others, nextCursor: null};
            });
            void invalidate(queries, 'listSavedPlaces', 'getMyStats');
        },
        onError: notices.toastError,
    });
    const saved = change.isPending ? change.variables.save : listed;
    return {saved, setSaved: save => change.mutate({place: card, save})};
}

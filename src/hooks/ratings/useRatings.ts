import {RATINGS_PER_PAGE, type EndpointName, type Rating} from '@sevenish/contract';
import {queryKey} from '../../services/api/keys';
import {useApiMutation} from '../api/useApiMutation';
import {useApiQuery} from '../api/useApiQuery';
import {usePagedQuery} from '../api/usePagedQuery';
import {useDialogs} from '../navigation/useDialogs';
import {useMenu, type MenuAction} from '../navigation/useMenu';
import {useNavigation} from '../navigation/useNavigation';
import {useReport} from '../reports/useReport';
import {useReportActions} from '../reports/useReportActions';
import {useAccount} from '../session/useAccount';
import {useServices} from '../useServices';

const SHOWING_RATINGS: EndpointName[] = [
    'listRatings',
    'listMyRatings',
    'getRatingPrompt',
    'getRestaurant',
    'searchRestaurants',
    'listListPlaces',
    'getMyStats',
];

/** A place's summary, and its ratings with the person's own first. */
export function useRatings(placeId: string) {
    const me = useAccount();
    const summary = useApiQuery('getRatingSummary', {id: placeId});
    const pages = usePagedQuery('listRatings', {id: placeId, limit: RATINGS_PER_PAGE});
    const others = pages.data?.filter(({author}) => author.id !== me.id);
    const mine = summary.data?.mine;
    return {
        ...pages,
        summary: summary.data,
        data: others && summary.data && (mine ? [mine, ...others] : others),
        error: pages.error ?? summary.error,
        refetch: () => Promise.all([summary.refetch(), pages.refetch()]),
    };
}

export function useRate() {
    const {queries} = useServices();
    return useApiMutation('rateRestaurant', {
        invalidates: SHOWING_RATINGS,
        async onSuccess(summary, {id}) {
            await queries.cancelQueries({queryKey: queryKey('getRatingSummary', {id})});
            queries.setQueryData(queryKey('getRatingSummary', {id}), summary);
        },
    });
}

export function useRatingMenu(placeId: string, {listed} = {listed: true}): (rating: Rating) => void {
    const me = useAccount();
    const navigation = useNavigation();
    const {confirm} = useDialogs();
    const showMenu = useMenu();
    const report = useReport();
    const reportActionsFor = useReportActions();
    const removal = useApiMutation('removeRating', {invalidates: [...SHOWING_RATINGS, 'getRatingSummary']});

    async function remove() {
        if (await confirm({title: 'Remove your rating?', confirmTitle: 'Remove', destructive: true})) {
            removal.mutate({id: placeId});
        }
    }

    const edit: MenuAction = {
        title: 'Edit rating',
        icon: 'pencil-outline',
        value: () => navigation.openModal('Contribute/Rate', {placeId}),
    };
    const againstReply = (reply: Rating['reply']): MenuAction[] =>
        reply
            ? [{title: 'Report the owner’s reply', icon: 'flag-outline', value: () => report('reply', reply.id)}]
            : [];

    return ({id, author, reply}) =>
        author.id === me.id
            ? showMenu('Your rating', [
                  ...(listed ? [edit] : []),
                  ...againstReply(reply),
                  {title: 'Remove rating', icon: 'trash-can-outline', destructive: true, value: remove},
              ])
            : showMenu(`Rating by ${author.displayName}`, [
                  ...againstReply(reply),
                  ...reportActionsFor('rating', id, author),
              ]);
}

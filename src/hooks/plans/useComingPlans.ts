import {COMING_PLANS} from '../../services/api/queries';
import {useApiQuery} from '../api/useApiQuery';

export function useComingPlans() {
    return useApiQuery('listPlans', COMING_PLANS, {select: page => page.items});
}

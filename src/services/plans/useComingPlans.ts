import {PAGE_SIZE} from '@sevenish/contract';
import {useApiQuery} from '../api/useApiQuery';

export const COMING_PLANS = {limit: PAGE_SIZE.most};

export function useComingPlans() {
    return useApiQuery('listPlans', COMING_PLANS, {select: page => page.items});
}

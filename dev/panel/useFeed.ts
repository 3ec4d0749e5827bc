import {useQuery} from '@tanstack/react-query';
import {readFeed, type PreviewFeeds} from '../preview/api';

export function useFeed<F extends keyof PreviewFeeds>(feed: F, refetchInterval?: number): PreviewFeeds[F] | undefined {
    return useQuery({queryKey: [feed], queryFn: () => readFeed(feed), refetchInterval}).data;
}
